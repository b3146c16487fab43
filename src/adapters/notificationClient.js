import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

// Without a handler, the library drops a notification that arrives in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates the Android channel, or renames it after a change of language. */
async function saveChannel(channelName) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

function scheduleReminder({ date, triggerTimeMs, title, body }) {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { date } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      channelId: CHANNEL_ID,
      date: triggerTimeMs,
    },
  });
}

/** Android can also block the channel alone. */
async function hasPermission() {
  // On Android 13 and later, `granted` ignores whether the app's notifications are enabled.
  const { status } = await Notifications.getPermissionsAsync();
  const channel =
    Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
  return status === 'granted' && channel?.importance !== Notifications.AndroidImportance.NONE;
}

export const notificationClient = {
  hasPermission,

  async requestPermission({ channelName }) {
    // Android 13 shows the permission prompt only once a channel exists.
    await saveChannel(channelName);
    await Notifications.requestPermissionsAsync();
    return hasPermission();
  },

  async replaceSchedule({ channelName, reminders }) {
    await saveChannel(channelName);
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const reminder of reminders) {
      await scheduleReminder(reminder);
    }
  },

  addPressListener(listener) {
    let lastDeliveryKey = null;

    // The launching press can arrive both as the stored response and as an event.
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      const deliveryKey = `${notification.request.identifier}:${notification.date}`;
      if (deliveryKey !== lastDeliveryKey) {
        lastDeliveryKey = deliveryKey;
        listener({ date: notification.request.content.data?.date });
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const storedResponse = Notifications.getLastNotificationResponse();
    if (storedResponse) {
      handleResponse(storedResponse);
    }
    return () => subscription.remove();
  },
};
