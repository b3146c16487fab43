const assert = require('node:assert/strict');
const path = require('node:path');

const { PROJECT_DIRECTORY } = require('./expoTools');

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function listUsageKeys(strings) {
  return Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY)
    .sort();
}

function checkIosConfig(config) {
  const { entitlements, infoPlist } = config.modResults.ios;
  assert.deepEqual(entitlements, {});
  assert.equal(infoPlist.UIBackgroundModes, undefined, 'UIBackgroundModes must be absent');
  assert.deepEqual(listUsageKeys(infoPlist), EXPECTED_USAGE_KEYS);

  const readStrings = (language) =>
    require(path.join(PROJECT_DIRECTORY, config.locales[language])).ios;
  for (const key of EXPECTED_USAGE_KEYS) {
    assert.equal(infoPlist[key], readStrings('en')[key], `${key} differs from locales.en`);
    for (const language of Object.keys(config.locales)) {
      assert.ok(readStrings(language)[key], `${key} is missing from locales.${language}`);
    }
  }
}

/** Built with the iOS 27 SDK, an app without the scene life cycle stops at launch. */
function checkSceneSupport(config, appDelegate) {
  const { UISceneConfigurations } =
    config.modResults.ios.infoPlist.UIApplicationSceneManifest ?? {};
  const [scene] = UISceneConfigurations?.UIWindowSceneSessionRoleApplication ?? [];
  assert.equal(scene?.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);
}

module.exports = { checkIosConfig, checkSceneSupport };
