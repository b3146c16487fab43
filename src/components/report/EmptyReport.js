import { useLocalizer } from '../../contexts/LocalizerContext';
import { getIsoWeekday } from '../../domain/dates';
import { useOpenAbsence } from '../../hooks/absences/useOpenAbsence';
import { AbsenceRow } from '../absences/AbsenceRow';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { SectionCard } from '../common/SectionCard';

export function EmptyReport({ report: { date, absence, copyOptions }, onCopy }) {
  const { translateMessage, formatDate, formatWeekday } = useLocalizer();
  const openAbsence = useOpenAbsence();
  const weekday = formatWeekday(getIsoWeekday(date), 'wide');

  if (absence) {
    return (
      <>
        <SectionCard isPadded={false}>
          <AbsenceRow absence={absence} />
        </SectionCard>
        <EmptyState
          icon="calendar-check-outline"
          title={translateMessage('absence.noReportTitle')}
          message={translateMessage('absence.noReportMessage')}
        />
      </>
    );
  }
  // The actions come first, so that a small screen shows them without scrolling.
  return (
    <>
      <SectionCard isPadded={false}>
        {copyOptions.map((option) => (
          <ListRow
            key={option.id}
            icon={option.isSameWeekday ? 'calendar-sync-outline' : 'content-copy'}
            title={translateMessage(
              option.isSameWeekday ? 'report.copyWeekday' : 'report.copyPrevious',
              { weekday },
            )}
            description={formatDate(option.date, 'weekdayMedium')}
            trailing={null}
            onPress={() => onCopy(option.id)}
          />
        ))}
        <ListRow
          icon="calendar-remove-outline"
          title={translateMessage('absence.didNotWork')}
          description={translateMessage('absence.didNotWorkHint')}
          trailing={null}
          onPress={() => openAbsence(date)}
        />
      </SectionCard>
      <EmptyState
        icon="clock-plus-outline"
        title={translateMessage('report.emptyTitle')}
        message={translateMessage('report.emptyMessage')}
      />
    </>
  );
}
