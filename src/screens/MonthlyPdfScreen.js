import { RewardedAdCard } from '../components/ads/RewardedAdCard';
import { EmptyState } from '../components/common/EmptyState';
import { Notice } from '../components/common/Notice';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { DayListCard } from '../components/export/DayListCard';
import { ExportOptionsCard } from '../components/export/ExportOptionsCard';
import { GenerateFooter } from '../components/export/GenerateFooter';
import { PeriodSelector } from '../components/export/PeriodSelector';
import { ReportChecklist } from '../components/export/ReportChecklist';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useMonthlyPdf } from '../hooks/export/useMonthlyPdf';

export function MonthlyPdfScreen({ route }) {
  const { translateMessage, getValidationMessage } = useLocalizer();
  const monthlyPdf = useMonthlyPdf(route.params.date);
  const { query, periodError, selectedReports } = monthlyPdf;
  const { usesCurrentProfile } = monthlyPdf.bindings;

  const renderOverview = ({
    reports,
    missingDates,
    overlapDates,
    categoryId,
    isHeaderOutdated,
  }) => (
    <>
      {isHeaderOutdated && !usesCurrentProfile.value && (
        <Notice
          message={translateMessage('monthlyPdf.profileChanged')}
          action={{
            label: translateMessage('report.useCurrentProfile'),
            onPress: () => usesCurrentProfile.onChange(true),
          }}
        />
      )}
      {reports.length === 0 && (
        <EmptyState
          icon="file-document-multiple-outline"
          title={translateMessage('monthlyPdf.emptyTitle')}
          message={translateMessage(
            categoryId ? 'monthlyPdf.noCategoryWork' : 'monthlyPdf.emptyMessage',
          )}
        />
      )}
      <DayListCard kind="missing" dates={missingDates} onSelect={monthlyPdf.promptForMissingDay} />
      <DayListCard kind="overlap" dates={overlapDates} onSelect={monthlyPdf.openReport} />
      {reports.length > 0 && (
        <ReportChecklist
          reports={reports}
          selectedReports={selectedReports}
          onChange={monthlyPdf.setReportsSelected}
          onMarkAllFinal={monthlyPdf.markAllFinal}
        />
      )}
      <RewardedAdCard />
    </>
  );

  return (
    <ScreenLayout
      title={translateMessage('history.monthlyPdf')}
      footer={
        query.data?.reports.length > 0 && (
          <GenerateFooter
            summaries={selectedReports}
            fileType={monthlyPdf.bindings.fileType.value}
            disabled={!monthlyPdf.canGenerate}
            onGenerate={monthlyPdf.generateFile}
          />
        )
      }
    >
      <ScrollContent>
        <PeriodSelector period={monthlyPdf.period} onChange={monthlyPdf.changePeriod} />
        {periodError && <Notice tone="error" message={getValidationMessage(periodError)} />}
        <ExportOptionsCard bindings={monthlyPdf.bindings} overview={query.data} />
        <QueryView query={query}>{(overview) => overview && renderOverview(overview)}</QueryView>
      </ScrollContent>
    </ScreenLayout>
  );
}
