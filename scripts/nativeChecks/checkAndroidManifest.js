const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { AndroidConfig, XML } = require('expo/config-plugins');

// docs/phone-builds.md gives the reason for each.
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.WRITE_EXTERNAL_STORAGE (maxSdkVersion 28)',
];

async function readLibraryManifests(linkedPackages) {
  const manifestPaths = linkedPackages
    .filter(({ sourceDir }) => sourceDir)
    .map(({ sourceDir }) => path.join(sourceDir, 'src', 'main', 'AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  assert.ok(manifestPaths.length > 0, 'no library manifest was found');
  return Promise.all(manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })));
}

/** As in Android's manifest merger, the app's declaration overrides a library's. */
function mergePermissions(libraryManifests, appManifest) {
  const attributesByName = new Map(
    [...libraryManifests, appManifest]
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .map(({ $: attributes }) => [attributes['android:name'], attributes]),
  );
  return [...attributesByName]
    .filter(([, attributes]) => attributes['tools:node'] !== 'remove')
    .map(([name, { 'android:maxSdkVersion': maxSdkVersion }]) =>
      maxSdkVersion ? `${name} (maxSdkVersion ${maxSdkVersion})` : name,
    )
    .sort();
}

async function checkAndroidManifest(config, linkedPackages) {
  const appManifest = config.modResults.android.manifest;
  const libraryManifests = await readLibraryManifests(linkedPackages);
  assert.deepEqual(mergePermissions(libraryManifests, appManifest), EXPECTED_PERMISSIONS);

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
  assert.equal(application.$['android:allowBackup'], 'false', 'android:allowBackup must be false');
}

module.exports = { checkAndroidManifest };
