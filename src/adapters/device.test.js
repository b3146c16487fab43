import { Directory } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { Appearance, Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { device } from './device';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-keep-awake');
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

test('takes the version from the app config', () => {
  expect(device.appVersion).toBe('1.2.3');
});

test('returns id for Indonesian where Android reports the code in', () => {
  getLocales.mockReturnValue([
    { languageTag: 'id-ID', languageCode: 'in' },
    { languageTag: 'en', languageCode: 'en' },
  ]);

  expect(device.getLanguageCodes()).toEqual(['id', 'en']);
});

test.each([true, false])('isOnline is %s by reachability, not by connection', async (expected) => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: expected });

  expect(await device.isOnline()).toBe(expected);
});

test('releases the keep-awake tag that it acquired', async () => {
  await device.setKeepAwake(true);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await device.setKeepAwake(false);
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});

test('opens the system settings', async () => {
  await device.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('creates and flags the directory on iOS only', async () => {
  const flaggedDirectories = [];
  BlobUtil.ios.excludeFromBackupKey.mockImplementation(async (path) => {
    flaggedDirectories.push({ path, exists: new Directory(`file://${path}`).exists });
  });

  await device.excludeFromCloudBackup('file:///My%20Documents/attachments/');

  expect(flaggedDirectories).toEqual(
    Platform.select({ ios: [{ path: '/My%20Documents/attachments/', exists: true }], android: [] }),
  );
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('theme mode %s sets the native color scheme to %s', (themeMode, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  device.setThemeMode(themeMode);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
