import { useLocalizer } from '../../contexts/LocalizerContext';
import { getIsoWeekday } from '../../domain/dates';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { SectionCard } from '../common/SectionCard';

export function EmptyReport({ report, onCopy }) {
  const { translateMessage, formatDate, formatWeekday } = useLocalizer();
  const weekday = formatWeekday(getIsoWeekday(report.date), 'wide');
  return (
    <>
      <EmptyState
        icon="clock-plus-outline"
        title={translateMessage('report.emptyTitle')}
        message={translateMessage('report.emptyMessage')}
      />
      {report.copyOptions.length > 0 && (
        <SectionCard isPadded={false}>
          {report.copyOptions.map(({ id, date, isSameWeekday }) => (
            <ListRow
              key={id}
              icon={isSameWeekday ? 'calendar-sync-outline' : 'content-copy'}
              title={translateMessage(
                isSameWeekday ? 'report.copyWeekday' : 'report.copyPrevious',
                { weekday },
              )}
              description={formatDate(date, 'weekdayMedium')}
              trailing={null}
              onPress={() => onCopy(id)}
            />
          ))}
        </SectionCard>
      )}
    </>
  );
}
