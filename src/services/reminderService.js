import { AppError, ErrorCode } from '../domain/errors';
import { splitTime } from '../domain/time';
import { createSerialQueue } from '../utils/serialQueue';

export function createReminderService({ notificationClient }) {
  // Overlapping replacements would leave both schedules in place.
  const enqueueOperation = createSerialQueue();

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

  /** Schedules one weekly notification per working day, or none if the reminder is off. */
  function updateSchedule({ reminderEnabled, reminderTime, workingDays }, { translateMessage }) {
    const reminders = (reminderEnabled ? workingDays : []).map((isoWeekday) => ({
      isoWeekday,
      ...splitTime(reminderTime),
      title: translateMessage('reminder.title'),
      body: translateMessage('reminder.body'),
    }));
    const channelName = translateMessage('reminder.channelName');
    return enqueueOperation(() => notificationClient.replaceSchedule({ channelName, reminders }));
  }

  return {
    requirePermission,
    updateSchedule,
    addPressListener: (listener) => notificationClient.addPressListener(listener),
  };
}
