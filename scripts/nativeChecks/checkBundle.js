const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { runExpo } = require('./expoTools');

// Source map paths start at the project directory.
const ENTRY_PATH = '/index.js';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|testing|bench|e2e)\/|\.test\.js$/;
// Only the output of the React Compiler imports this module.
const COMPILER_RUNTIME_PATH = '/node_modules/react/compiler-runtime.js';

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

/** Exports the Hermes bundle of `platform` and returns the paths of its modules. */
function listModulePaths(platform) {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dayfolio-export-'));
  try {
    runExpo(['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory]);
    const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
    return readJson(path.join(outputDirectory, `${fileMetadata[platform].bundle}.map`)).sources;
  } finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function checkBundle(platform) {
  const modulePaths = listModulePaths(platform);
  for (const modulePath of [ENTRY_PATH, COMPILER_RUNTIME_PATH]) {
    assert.ok(modulePaths.includes(modulePath), `the source map does not list ${modulePath}`);
  }
  assert.deepEqual(
    modulePaths.filter((modulePath) => DEVELOPMENT_PATH_PATTERN.test(modulePath)),
    [],
  );
}

module.exports = { checkBundle };
