import { RewardedAdCard } from '../components/ads/RewardedAdCard';
import { EmptyState } from '../components/common/EmptyState';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { EmptyReportsNotice } from '../components/export/EmptyReportsNotice';
import { ExportOptionsCard } from '../components/export/ExportOptionsCard';
import { ExportProgress } from '../components/export/ExportProgress';
import { GenerateFooter } from '../components/export/GenerateFooter';
import { MissingDaysCard } from '../components/export/MissingDaysCard';
import { MonthSelector } from '../components/export/MonthSelector';
import { ReportChecklist } from '../components/export/ReportChecklist';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useMonthlyPdf } from '../hooks/export/useMonthlyPdf';

export function MonthlyPdfScreen({ route }) {
  const { translateMessage } = useLocalizer();
  const monthlyPdf = useMonthlyPdf(route.params.date);
  const { query, exportOperation } = monthlyPdf;
  const hasReports = query.data?.summaries.length > 0;

  const renderMonth = ({ summaries, missingDates, hasProfileChanged }) => (
    <>
      {hasReports ? (
        <ExportOptionsCard
          templateBinding={monthlyPdf.templateBinding}
          maxBytesBinding={monthlyPdf.maxBytesBinding}
          profileBinding={hasProfileChanged && monthlyPdf.profileBinding}
        />
      ) : (
        <EmptyState
          icon="file-document-multiple-outline"
          title={translateMessage('monthlyPdf.emptyTitle')}
          message={translateMessage('monthlyPdf.emptyMessage')}
        />
      )}
      <EmptyReportsNotice
        summaries={monthlyPdf.selectedSummaries}
        onDeselect={(reportIds) => monthlyPdf.setReportsSelected(reportIds, false)}
      />
      {missingDates.length > 0 && (
        <MissingDaysCard dates={missingDates} onSelect={monthlyPdf.openReport} />
      )}
      {hasReports && (
        <ReportChecklist
          summaries={summaries}
          selectedIds={monthlyPdf.selectedIds}
          onChange={monthlyPdf.setReportsSelected}
        />
      )}
      <RewardedAdCard />
    </>
  );

  return (
    <ScreenLayout
      title={translateMessage('history.monthlyPdf')}
      footer={
        hasReports && (
          <GenerateFooter
            summaries={monthlyPdf.selectedSummaries}
            disabled={!monthlyPdf.canGenerate}
            onGenerate={monthlyPdf.generatePdf}
          />
        )
      }
    >
      {exportOperation.isRunning ? (
        <ExportProgress
          progress={exportOperation.progress}
          onCancel={exportOperation.cancelOperation}
        />
      ) : (
        <ScrollContent>
          <MonthSelector period={monthlyPdf.period} onChange={monthlyPdf.setPeriod} />
          <QueryView query={query}>{renderMonth}</QueryView>
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}
