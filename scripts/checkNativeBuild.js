// Checks what can be known about the phone builds without a platform SDK.
const {
  checkAndroidApplication,
  checkAndroidPermissions,
} = require('./nativeChecks/checkAndroidManifest');
const { checkAutolinking } = require('./nativeChecks/checkAutolinking');
const { checkBundle } = require('./nativeChecks/checkBundle');
const { checkIosConfig, checkSceneSupport } = require('./nativeChecks/checkIosConfig');
const {
  checkPatchedModulesBuilt,
  checkPatchesApplied,
  checkPdfiumVersions,
  checkRecognitionScripts,
} = require('./nativeChecks/checkPatches');
const { introspectConfig, listLinkedPackages, PLATFORMS } = require('./nativeChecks/expoTools');
const { generateNativeProjects } = require('./nativeChecks/nativeProjects');

async function runCheck(description, check) {
  try {
    await check();
    console.log(`PASS ${description}`);
  } catch (error) {
    console.error(`FAIL ${description}\n${error.message}\n${error.stdout ?? ''}`);
    process.exitCode = 1;
  }
}

async function checkNativeBuild() {
  const config = introspectConfig();
  const { androidManifests, appDelegate } = await generateNativeProjects();
  const linkedPackages = { android: listLinkedPackages('android'), ios: listLinkedPackages('ios') };

  await runCheck('android: only the needed permissions, and INTERNET only in development', () =>
    checkAndroidPermissions(androidManifests, linkedPackages.android),
  );
  await runCheck('android: no system backup, and no new activity after a settings change', () =>
    checkAndroidApplication(androidManifests.main),
  );
  await runCheck('ios: only the needed usage descriptions, and no entitlement', () =>
    checkIosConfig(config),
  );
  await runCheck('ios: the scene life cycle is adopted', () =>
    checkSceneSupport(config, appDelegate),
  );
  await runCheck(
    'every patch is applied to the version that it was written for',
    checkPatchesApplied,
  );
  await runCheck('android: every patched module is built from source', checkPatchedModulesBuilt);
  await runCheck('android: the PDF viewer and rasterizer use one Pdfium', checkPdfiumVersions);
  await runCheck('ML Kit bundles only the Latin script', checkRecognitionScripts);
  for (const platform of PLATFORMS) {
    await runCheck(`${platform}: every native dependency is autolinked`, () =>
      checkAutolinking(platform, linkedPackages[platform]),
    );
    await runCheck(
      `${platform}: the bundle compiles, with the React Compiler and no development module`,
      () => checkBundle(platform),
    );
  }
}

checkNativeBuild();
