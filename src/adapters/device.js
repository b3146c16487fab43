import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { Appearance, Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { fileSystem } from './fileSystem';

const KEEP_AWAKE_TAG = 'dayfolio';

export const device = {
  appVersion: Constants.expoConfig.version,

  // Not `languageCode`: before Android 15 it is the obsolete `in` for Indonesian.
  getLanguageCodes() {
    return getLocales().map(({ languageTag }) => languageTag.split('-')[0]);
  },

  async isOnline() {
    const { isInternetReachable } = await getNetworkStateAsync();
    return isInternetReachable;
  },

  // Android cannot release a tag while it has no activity, and ignores an activation while it holds
  // one, so the tag is always released first. Both calls go to one native queue, in order.
  async setKeepAwake(isEnabled) {
    await Promise.all([
      deactivateKeepAwake(KEEP_AWAKE_TAG),
      isEnabled && activateKeepAwakeAsync(KEEP_AWAKE_TAG),
    ]);
  },

  setThemeMode(themeMode) {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  },

  openSystemSettings() {
    return Linking.openSettings();
  },

  async excludeFromCloudBackup(directoryUri) {
    if (Platform.OS !== 'ios') {
      return;
    }
    // The flag is an attribute of the directory, which may not exist yet on the first launch.
    await fileSystem.createDirectory(directoryUri);
    // The library prepends the scheme and parses the result as a URL, so the path stays encoded.
    await BlobUtil.ios.excludeFromBackupKey(directoryUri.replace('file://', ''));
  },
};
