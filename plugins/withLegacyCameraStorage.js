const { withAndroidManifest } = require('expo/config-plugins');

const { replacePermission } = require('./replacePermission');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * Limits WRITE_EXTERNAL_STORAGE to Android 9 and earlier, where expo-image-picker refuses to launch
 * the camera without it. The libraries declare it for later versions too.
 */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (modConfig) => {
    replacePermission(modConfig.modResults.manifest, PERMISSION_NAME, {
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
    });
    return modConfig;
  });
};
