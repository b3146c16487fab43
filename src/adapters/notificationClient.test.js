import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationClient } from './notificationClient';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

/** Returns a function that stores and emits the press of a notification delivered at `date`. */
function mockResponses() {
  const listeners = new Set();
  let lastResponse = null;
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (date) => {
    lastResponse = { notification: { date, request: { identifier: 'monday' } } };
    listeners.forEach((listener) => listener(lastResponse));
  };
}

test.each([true, false])(
  'creates the Android channel and returns permission %s',
  async (granted) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await notificationClient.requestPermission({ channelName: 'Pengingat' })).toBe(granted);
    expect(Notifications.setNotificationChannelAsync.mock.lastCall).toEqual(
      Platform.select({ android: ['reminders', { name: 'Pengingat', importance: 5 }] }),
    );
  },
);

test('replaces the schedule and counts weekdays from Sunday', async () => {
  const requests = ['obsolete'];
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    requests.splice(0),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    requests.push(request),
  );
  const content = { title: 'Dayfolio', body: 'Write your report' };
  const time = { hour: 16, minute: 30 };

  await notificationClient.replaceSchedule({
    channelName: 'Reminders',
    reminders: [1, 6, 7].map((isoWeekday) => ({ isoWeekday, ...time, ...content })),
  });

  expect(requests).toMatchObject(
    [2, 7, 1].map((weekday) => ({
      content,
      trigger: { type: 'weekly', channelId: 'reminders', weekday, ...time },
    })),
  );
});

test('reports the launching press once, despite a repeated event and a second subscription', () => {
  const emitPress = mockResponses();
  const listener = jest.fn();
  emitPress(1000);

  const removeListener = notificationClient.addPressListener(listener);
  expect(listener).toHaveBeenCalledTimes(1);

  emitPress(1000);
  removeListener();
  notificationClient.addPressListener(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports each delivery of a repeating reminder until the listener is removed', () => {
  const emitPress = mockResponses();
  const listener = jest.fn();
  const removeListener = notificationClient.addPressListener(listener);

  emitPress(1000);
  emitPress(2000);
  removeListener();
  emitPress(3000);

  expect(listener).toHaveBeenCalledTimes(2);
});
