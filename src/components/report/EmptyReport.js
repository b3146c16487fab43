import { useLocalizer } from '../../contexts/LocalizerContext';
import { getIsoWeekday } from '../../domain/dates';
import { useOpenAbsence } from '../../hooks/absences/useOpenAbsence';
import { AbsenceRow } from '../absences/AbsenceRow';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { SectionCard } from '../common/SectionCard';

export function EmptyReport({ report, onCopy }) {
  const { translateMessage, formatDate, formatWeekday } = useLocalizer();
  const openAbsence = useOpenAbsence();
  const weekday = formatWeekday(getIsoWeekday(report.date), 'wide');
  return (
    <>
      {report.absence && (
        <SectionCard isPadded={false}>
          <AbsenceRow absence={report.absence} />
        </SectionCard>
      )}
      <EmptyState
        icon="clock-plus-outline"
        title={translateMessage(report.absence ? 'absence.noReportTitle' : 'report.emptyTitle')}
        message={translateMessage(
          report.absence ? 'absence.noReportMessage' : 'report.emptyMessage',
        )}
      />
      {!report.absence && (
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
          <ListRow
            icon="calendar-remove-outline"
            title={translateMessage('absence.didNotWork')}
            description={translateMessage('absence.didNotWorkHint')}
            trailing={null}
            onPress={() => openAbsence(report.date)}
          />
        </SectionCard>
      )}
    </>
  );
}
