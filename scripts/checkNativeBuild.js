// Checks what can be known about the phone builds without a platform SDK.
const { checkAndroidManifest } = require('./nativeChecks/checkAndroidManifest');
const { checkAutolinking } = require('./nativeChecks/checkAutolinking');
const { checkBundle } = require('./nativeChecks/checkBundle');
const { checkIosConfig } = require('./nativeChecks/checkIosConfig');
const { introspectConfig, listLinkedPackages, PLATFORMS } = require('./nativeChecks/expoTools');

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
  const linkedPackages = { android: listLinkedPackages('android'), ios: listLinkedPackages('ios') };

  await runCheck('android: only the needed permissions, and no system backup', () =>
    checkAndroidManifest(config, linkedPackages.android),
  );
  await runCheck('ios: only the needed usage descriptions, and no entitlement', () =>
    checkIosConfig(config),
  );
  for (const platform of PLATFORMS) {
    await runCheck(`${platform}: every native dependency is autolinked`, () =>
      checkAutolinking(platform, linkedPackages[platform]),
    );
    await runCheck(`${platform}: the bundle compiles and has no development module`, () =>
      checkBundle(platform),
    );
  }
}

checkNativeBuild();
