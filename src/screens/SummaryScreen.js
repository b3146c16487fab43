import { AbsenceRow } from '../components/absences/AbsenceRow';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionCard } from '../components/common/SectionCard';
import { CategoryTotalsCard } from '../components/summary/CategoryTotalsCard';
import { OverlapTotalNotice } from '../components/summary/OverlapTotalNotice';
import { SummaryFigures } from '../components/summary/SummaryFigures';
import { TaskTotalsList } from '../components/summary/TaskTotalsList';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useSummary } from '../hooks/summary/useSummary';

export function SummaryScreen({ route }) {
  const { period } = route.params;
  const { translateMessage, formatPeriod } = useLocalizer();
  const query = useSummary(period);

  const renderSummary = (summary) => (
    <ScrollContent>
      <SummaryFigures summary={summary} />
      {summary.overlapMinutes > 0 && <OverlapTotalNotice summary={summary} />}
      {summary.categories.map((totals) => (
        <CategoryTotalsCard
          key={totals.category?.id ?? ''}
          totals={totals}
          periodMinutes={summary.totalMinutes}
        />
      ))}
      {summary.categories.length === 0 && summary.tasks.length > 0 && (
        <SectionCard title={translateMessage('summary.tasks')}>
          <TaskTotalsList tasks={summary.tasks} maxMinutes={summary.tasks[0].totalMinutes} />
        </SectionCard>
      )}
      {summary.absences.length > 0 && (
        <SectionCard title={translateMessage('summary.absences')} isPadded={false}>
          {summary.absences.map((absence) => (
            <AbsenceRow
              key={absence.id}
              absence={absence}
              dayCount={summary.days.filter((day) => day.absence?.id === absence.id).length}
            />
          ))}
        </SectionCard>
      )}
    </ScrollContent>
  );

  return (
    <ScreenLayout title={translateMessage('summary.title')} subtitle={formatPeriod(period)}>
      <QueryView query={query}>{renderSummary}</QueryView>
    </ScreenLayout>
  );
}
