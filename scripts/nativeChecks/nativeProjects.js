const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { XML } = require('expo/config-plugins');

const { PROJECT_DIRECTORY, runExpo } = require('./expoTools');

async function readAndroidManifests(sourceDirectory) {
  const manifests = {};
  for (const sourceSet of fs.readdirSync(sourceDirectory)) {
    const manifestPath = path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml');
    manifests[sourceSet] = await XML.readXMLAsync({ path: manifestPath });
  }
  return manifests;
}

/**
 * Runs `expo prebuild` on a copy of the configuration, since it also edits package.json. Returns the
 * files that introspection omits: `androidManifests` by source set, and the `appDelegate` source.
 */
async function generateNativeProjects() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dayfolio-prebuild-'));
  const getPaths = (name) => [path.join(PROJECT_DIRECTORY, name), path.join(directory, name)];
  try {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      fs.cpSync(...getPaths(name), { recursive: true });
    }
    fs.symlinkSync(...getPaths('node_modules'), 'junction');
    runExpo(['prebuild', directory, '--no-install']);
    return {
      androidManifests: await readAndroidManifests(path.join(directory, 'android/app/src')),
      appDelegate: fs.readFileSync(path.join(directory, 'ios/Dayfolio/AppDelegate.swift'), 'utf8'),
    };
  } finally {
    fs.rmSync(directory, { recursive: true, force: true });
  }
}

module.exports = { generateNativeProjects };
