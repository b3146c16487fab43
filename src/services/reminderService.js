import { set as setDateFields } from 'date-fns/set';

import { MAX_ABSENCE_DAYS } from '../domain/absences';
import { addDaysToDate, formatIsoDate, parseIsoDate } from '../domain/dates';
import { AppError, ErrorCode } from '../domain/errors';
import { splitTime } from '../domain/time';
import { createSerialQueue } from '../utils/serialQueue';
import { isDeepEqual } from '../utils/structuralSharing';

// iOS keeps at most 64 pending notifications. This is twelve five-day weeks.
const MAX_REMINDER_COUNT = 60;
// Reminders resume after the longest absence, even if the app is not opened during it.
const SCHEDULED_DAY_COUNT = MAX_ABSENCE_DAYS + 90;
// iOS rejects a trigger whose time has passed when the request arrives.
const MIN_LEAD_TIME_MS = 2000;
const REMINDED_STATUSES = ['pending', 'upcoming'];

export function createReminderService({
  notificationClient,
  settingsRepository,
  summaryService,
  getCurrentTime,
}) {
  // Overlapping replacements would leave both schedules in place.
  const enqueueOperation = createSerialQueue();
  // null until this process has replaced the schedule, because a force stop on Android cancels it.
  let currentSchedule = null;

  /** Asks for the notification permission, and throws if it is denied. */
  async function requirePermission({ translateMessage }) {
    const channelName = translateMessage('reminder.channelName');
    if (!(await notificationClient.requestPermission({ channelName }))) {
      throw new AppError(
        ErrorCode.NOTIFICATION_PERMISSION_DENIED,
        'the notification permission was denied',
      );
    }
  }

  /** Returns `{ date, triggerTimeMs }` for the next working days that have no blocks or absence. */
  async function listTriggers() {
    const { reminderEnabled, reminderTime } = await settingsRepository.getValues();
    if (!reminderEnabled) {
      return [];
    }
    const startDate = formatIsoDate(getCurrentTime());
    const { days } = await summaryService.getCalendar({
      startDate,
      endDate: addDaysToDate(startDate, SCHEDULED_DAY_COUNT),
    });
    const { hour: hours, minute: minutes } = splitTime(reminderTime);
    return days
      .filter(({ status }) => REMINDED_STATUSES.includes(status))
      .slice(0, MAX_REMINDER_COUNT)
      .map(({ date }) => ({
        date,
        triggerTimeMs: setDateFields(parseIsoDate(date), { hours, minutes }).getTime(),
      }))
      .filter(({ triggerTimeMs }) => triggerTimeMs > getCurrentTime().getTime() + MIN_LEAD_TIME_MS);
  }

  /** Makes the scheduled notifications match the stored data, the time zone and the language. */
  function updateSchedule({ language, translateMessage, formatDate }) {
    return enqueueOperation(async () => {
      const schedule = { language, triggers: await listTriggers() };
      if (isDeepEqual(currentSchedule, schedule)) {
        return;
      }
      // A failed replacement leaves an unknown schedule.
      currentSchedule = null;
      await notificationClient.replaceSchedule({
        channelName: translateMessage('reminder.channelName'),
        reminders: schedule.triggers.map((trigger) => ({
          ...trigger,
          title: translateMessage('reminder.title'),
          body: translateMessage('reminder.body', {
            date: formatDate(trigger.date, 'weekdayDayMonth'),
          }),
        })),
      });
      currentSchedule = schedule;
    });
  }

  /** Calls `listener(date)` with the day that a pressed reminder was for. Returns a function that removes it. */
  function addPressListener(listener) {
    return notificationClient.addPressListener(({ date }) => {
      const today = formatIsoDate(getCurrentTime());
      // A notification of version 1.0 has no date, and a date can be ahead after a change of time zone.
      listener(date !== undefined && date < today ? date : today);
    });
  }

  return {
    hasPermission: () => notificationClient.hasPermission(),
    requirePermission,
    updateSchedule,
    addPressListener,
  };
}
