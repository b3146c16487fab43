import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationClient } from './notificationClient';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

/** Returns a function that stores and emits the press of a notification with `data`, delivered at `date`. */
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
  return (date, data = null) => {
    lastResponse = { notification: { date, request: { identifier: 'monday', content: { data } } } };
    listeners.forEach((listener) => listener(lastResponse));
  };
}

test('a reminder that arrives in the foreground is presented', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  // Android shows no banner without the sound.
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test.each([
  [{ status: 'granted', granted: true }, 5, true],
  [{ status: 'denied', granted: false }, 5, false],
  [{ status: 'denied', granted: true }, 5, false],
  [{ status: 'granted', granted: true }, 2, Platform.OS === 'ios'],
])(
  'the response %j with channel importance %i gives permission %s',
  async (response, importance, isPermitted) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      Notifications.getPermissionsAsync.mockResolvedValue(response);
      return response;
    });
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });

    expect(await notificationClient.hasPermission()).toBe(false);
    expect(await notificationClient.requestPermission({ channelName: 'Pengingat' })).toBe(
      isPermitted,
    );
    expect(Notifications.setNotificationChannelAsync.mock.lastCall).toEqual(
      Platform.select({ android: ['reminders', { name: 'Pengingat', importance: 5 }] }),
    );
  },
);

test('dated triggers replace weekly ones, and a press returns the date of its reminder', async () => {
  const requests = [{ trigger: { type: 'weekly', weekday: 2, hour: 16, minute: 0 } }];
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    requests.splice(0),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    requests.push(request),
  );
  const content = { title: 'Dayfolio', body: 'Write your report' };
  const triggerTimeMs = new Date(2026, 9, 12, 16, 30).getTime();
  const emitPress = mockResponses();
  const listener = jest.fn();
  notificationClient.addPressListener(listener);

  await notificationClient.replaceSchedule({
    channelName: 'Reminders',
    reminders: [{ date: '2026-10-12', triggerTimeMs, ...content }],
  });
  emitPress(triggerTimeMs, requests[0].content.data);

  expect(requests).toMatchObject([
    { content, trigger: { type: 'date', channelId: 'reminders', date: triggerTimeMs } },
  ]);
  expect(listener.mock.calls).toEqual([[{ date: '2026-10-12' }]]);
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

test('reports each delivery until the listener is removed', () => {
  const emitPress = mockResponses();
  const listener = jest.fn();
  const removeListener = notificationClient.addPressListener(listener);

  emitPress(1000);
  emitPress(2000);
  removeListener();
  emitPress(3000);

  expect(listener).toHaveBeenCalledTimes(2);
});
