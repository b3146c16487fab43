// iOS discards the others.
const MAX_PENDING_COUNT = 64;

export function createNotificationClient({ hasControl, getState, updateState }) {
  const pressListeners = new Set();
  const hasPermission = async () => !hasControl('notifications', 'denied');
  let launchPress = null;

  /**
   * Presses the reminder for `date`, by default the next one. Without a listener, the press counts
   * as the one that launched the app.
   */
  function simulatePress(date = getState().reminderSchedule[0]?.date) {
    launchPress = pressListeners.size === 0 ? { date } : null;
    pressListeners.forEach((listener) => listener({ date }));
  }

  function addPressListener(listener) {
    pressListeners.add(listener);
    if (launchPress) {
      simulatePress(launchPress.date);
    }
    return () => pressListeners.delete(listener);
  }

  /** Rejects a past trigger, as iOS does. */
  async function replaceSchedule({ reminders }) {
    const pastReminder = reminders.find(({ triggerTimeMs }) => triggerTimeMs <= Date.now());
    updateState({ reminderSchedule: pastReminder ? [] : reminders.slice(0, MAX_PENDING_COUNT) });
    if (pastReminder) {
      throw new RangeError(
        `triggerTimeMs must be in the future, received ${pastReminder.triggerTimeMs}`,
      );
    }
  }

  return {
    hasPermission,
    requestPermission: hasPermission,
    replaceSchedule,
    addPressListener,
    simulatePress,
  };
}
