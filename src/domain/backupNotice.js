import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseIsoDate } from './dates';

const WEEKLY_PROMPT_DAYS = 7;
const MONTHLY_PROMPT_DAYS = 30;
const PROMPT_KINDS_BY_MODE = { off: 'overdue', paused: 'paused', on: 'unfinished' };

/**
 * Returns History's one message about backups, as `{ kind, since, failureReason }`, or null.
 * `mode` is that of the automatic backup. `unprotectedSince` is the time of the oldest change
 * that is in no backup, and `unexportedSince` that of the oldest in no manual backup.
 */
export function selectBackupNotice({
  today,
  mode,
  failureReason,
  canKeepPermission,
  hasReport,
  unprotectedSince,
  unexportedSince,
  noticeDismissedAt,
}) {
  const isOlderThan = (time, dayCount) =>
    time !== null && differenceInCalendarDays(parseIsoDate(today), new Date(time)) >= dayCount;
  const isDismissed = (dayCount) =>
    noticeDismissedAt !== null && !isOlderThan(noticeDismissedAt, dayCount);

  if (failureReason) {
    return { kind: 'failure', failureReason };
  }
  const promptDayCount = mode === 'paused' ? 1 : WEEKLY_PROMPT_DAYS;
  if (isOlderThan(unprotectedSince, promptDayCount) && !isDismissed(promptDayCount)) {
    return { kind: PROMPT_KINDS_BY_MODE[mode], since: unprotectedSince };
  }
  if (mode === 'off') {
    return canKeepPermission && hasReport && noticeDismissedAt === null ? { kind: 'offer' } : null;
  }
  // A directory on the phone is lost with the phone.
  return isOlderThan(unexportedSince, MONTHLY_PROMPT_DAYS) && !isDismissed(MONTHLY_PROMPT_DAYS)
    ? { kind: 'monthly', since: unexportedSince }
    : null;
}
