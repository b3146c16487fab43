import { useLocalizer } from '../../contexts/LocalizerContext';
import { Notice } from '../common/Notice';

const MAX_NAMED_DATES = 5;

export function OverlapTotalNotice({ summary }) {
  const { translateMessage, formatDate, formatDuration } = useLocalizer();
  const days = summary.days.filter((day) => day.overlapMinutes > 0);
  const duration = formatDuration(summary.overlapMinutes);
  const message =
    days.length > MAX_NAMED_DATES
      ? translateMessage('summary.overlapOnManyDays', { duration, count: days.length })
      : translateMessage('summary.overlap', {
          duration,
          dates: days.map(({ date }) => formatDate(date, 'dayMonth')).join(', '),
        });
  return <Notice tone="warning" message={message} />;
}
