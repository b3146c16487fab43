const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { AndroidConfig, XML } = require('expo/config-plugins');

// docs/phone-builds.md gives the reason for each.
const RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.WRITE_EXTERNAL_STORAGE (maxSdkVersion 28)',
];
const DEVELOPMENT_SOURCE_SETS = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';
const EXPECTED_CONFIG_CHANGES = [
  'colorMode',
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'locale',
  'mcc',
  'mnc',
  'navigation',
  'orientation',
  'uiMode',
];

async function readLibraryManifests(linkedPackages) {
  const manifestPaths = linkedPackages
    .filter(({ sourceDir }) => sourceDir)
    .map(({ sourceDir }) => path.join(sourceDir, 'src', 'main', 'AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  assert.ok(manifestPaths.length > 0, 'no library manifest was found');
  return Promise.all(manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })));
}

/** As in Android's manifest merger, a declaration overrides those earlier in `manifests`. */
function mergePermissions(manifests) {
  const attributesByName = new Map(
    manifests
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

async function checkAndroidPermissions({ main, ...buildTypeManifests }, linkedPackages) {
  const releaseManifests = [...(await readLibraryManifests(linkedPackages)), main];
  assert.deepEqual(mergePermissions(releaseManifests), RELEASE_PERMISSIONS);

  assert.deepEqual(Object.keys(buildTypeManifests), DEVELOPMENT_SOURCE_SETS);
  for (const [sourceSet, manifest] of Object.entries(buildTypeManifests)) {
    assert.ok(
      mergePermissions([...releaseManifests, manifest]).includes(INTERNET_PERMISSION),
      `${sourceSet} lacks ${INTERNET_PERMISSION}`,
    );
  }
}

function checkAndroidApplication(manifest) {
  const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const application = getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false', 'android:allowBackup must be false');

  const configChanges = getMainActivityOrThrow(manifest).$['android:configChanges'].split('|');
  for (const name of EXPECTED_CONFIG_CHANGES) {
    assert.ok(configChanges.includes(name), `android:configChanges lacks ${name}`);
  }
}

module.exports = { checkAndroidApplication, checkAndroidPermissions };
