import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

/** Creates the Android channel, or renames it after a change of language. */
async function saveChannel(channelName) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

function scheduleReminder({ isoWeekday, hour, minute, title, body }) {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
      channelId: CHANNEL_ID,
      // The library counts from Sunday = 1.
      weekday: (isoWeekday % 7) + 1,
      hour,
      minute,
    },
  });
}

export const notificationClient = {
  async requestPermission({ channelName }) {
    // Android 13 shows the permission prompt only once a channel exists.
    await saveChannel(channelName);
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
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
        listener();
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
