const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');
const PLATFORMS = ['android', 'ios'];

function runTool(modulePath, toolArguments) {
  return execFileSync(process.execPath, [require.resolve(modulePath), ...toolArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runExpo(toolArguments) {
  return runTool('expo/bin/cli', toolArguments);
}

function runAutolinking(command, platform) {
  return JSON.parse(runTool('expo/bin/autolinking', [command, '--platform', platform, '--json']));
}

/** Returns the app config, with the native files that its plugins produce in `modResults`. */
function introspectConfig() {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  return { ...config, modResults: config._internal.modResults };
}

/** Returns the linked packages. `sourceDir` and `packageImportPath` exist only for Android. */
function listLinkedPackages(platform) {
  const expoModules = runAutolinking('resolve', platform).modules.map(
    ({ packageName, projects }) => ({
      name: packageName,
      sourceDir: projects?.[0]?.sourceDir,
    }),
  );
  const reactNativeModules = Object.values(
    runAutolinking('react-native-config', platform).dependencies,
  )
    .filter(({ platforms }) => platforms[platform])
    .map(({ name, platforms }) => ({ name, ...platforms[platform] }));
  return [...expoModules, ...reactNativeModules];
}

module.exports = {
  introspectConfig,
  listLinkedPackages,
  PLATFORMS,
  PROJECT_DIRECTORY,
  runAutolinking,
  runExpo,
};
