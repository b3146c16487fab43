export function createNotificationClient({ hasControl, updateState }) {
  const pressListeners = new Set();
  let hasLaunchPress = false;

  /** Without a listener, the press counts as the one that launched the app. */
  function simulatePress() {
    hasLaunchPress = pressListeners.size === 0;
    pressListeners.forEach((listener) => listener());
  }

  function addPressListener(listener) {
    pressListeners.add(listener);
    if (hasLaunchPress) {
      simulatePress();
    }
    return () => pressListeners.delete(listener);
  }

  return {
    requestPermission: async () => !hasControl('notifications', 'denied'),
    replaceSchedule: async ({ reminders }) => updateState({ reminderSchedule: reminders }),
    addPressListener,
    simulatePress,
  };
}
