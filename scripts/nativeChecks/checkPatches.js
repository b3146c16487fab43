const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_DIRECTORY, runAutolinking } = require('./expoTools');

// docs/phone-builds.md gives the reason for each.
const EXPECTED_PATCHED_PACKAGES = [
  '@react-native-ml-kit/text-recognition',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-modules-core',
  'react-native-pdf',
  'react-native-pdf-thumbnail',
];

const readPackageFile = (packageName, filePath) =>
  fs.readFileSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName, filePath), 'utf8');

/** patch-package names a patch `@scope+name+version.patch`. */
function listPatches() {
  return fs.readdirSync(path.join(PROJECT_DIRECTORY, 'patches')).map((fileName) => {
    const segments = path.basename(fileName, '.patch').split('+');
    return { fileName, packageName: segments.slice(0, -1).join('/'), version: segments.at(-1) };
  });
}

function checkPatchesApplied() {
  const patches = listPatches();
  assert.deepEqual(patches.map(({ packageName }) => packageName).sort(), EXPECTED_PATCHED_PACKAGES);
  for (const { fileName, packageName, version } of patches) {
    const installedVersion = JSON.parse(readPackageFile(packageName, 'package.json')).version;
    assert.equal(installedVersion, version, `${fileName} is not for version ${installedVersion}`);
    execFileSync('git', ['apply', '--reverse', '--check', `patches/${fileName}`], {
      cwd: PROJECT_DIRECTORY,
      stdio: 'pipe',
    });
  }
}

/** Gradle links an Expo module's prebuilt binary unless `buildFromSource` lists its project. */
function checkPatchedModulesBuilt() {
  const { modules, configuration } = runAutolinking('resolve', 'android');
  const prebuiltNames = modules
    .filter(({ packageName }) => EXPECTED_PATCHED_PACKAGES.includes(packageName))
    .flatMap(({ projects }) => projects)
    .filter(({ publication }) => publication)
    .map(({ name }) => name);
  assert.deepEqual(configuration?.buildFromSource?.toSorted(), prebuiltNames.sort());
}

function checkRecognitionScripts() {
  const findNames = (filePath, pattern) =>
    readPackageFile('@react-native-ml-kit/text-recognition', filePath).match(pattern);
  assert.deepEqual(findNames('android/build.gradle', /com\.google\.mlkit:[\w-]+/g), [
    'com.google.mlkit:text-recognition',
  ]);
  assert.deepEqual(findNames('RNMLKitTextRecognition.podspec', /GoogleMLKit\/\w+/g), [
    'GoogleMLKit/TextRecognition',
  ]);
}

/** Gradle links one version of Pdfium, whose API both packages must have been written for. */
function checkPdfiumVersions() {
  const [viewerVersion, rasterizerVersion] = ['react-native-pdf', 'react-native-pdf-thumbnail'].map(
    (packageName) =>
      readPackageFile(packageName, 'android/build.gradle').match(
        /io\.legere:pdfiumandroid:([\d.]+)/,
      )[1],
  );
  assert.equal(rasterizerVersion, viewerVersion);
}

module.exports = {
  checkPatchedModulesBuilt,
  checkPatchesApplied,
  checkPdfiumVersions,
  checkRecognitionScripts,
};
