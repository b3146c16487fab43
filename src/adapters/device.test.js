import { Directory } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { Appearance, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { device } from './device';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-keep-awake');
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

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

test('keeps a recreated activity awake although the destroyed one left its tag', async () => {
  const tags = new Set();
  let isWindowAwake = false;
  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    isWindowAwake ||= tags.size === 0;
    tags.add(tag);
  });
  deactivateKeepAwake.mockImplementation(async (tag) => {
    tags.delete(tag);
    isWindowAwake &&= tags.size > 0;
  });
  await device.setKeepAwake(true);
  isWindowAwake = false;

  await device.setKeepAwake(true);
  expect(isWindowAwake).toBe(true);

  await device.setKeepAwake(false);
  expect(isWindowAwake).toBe(false);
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
