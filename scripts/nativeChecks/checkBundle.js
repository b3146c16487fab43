const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { runExpo } = require('./expoTools');

// Source map paths start at the project directory.
const ENTRY_SOURCE = '/index.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|testing|bench|e2e)\/|\.test\.js$/;
// Only the output of the React Compiler imports this module.
const COMPILER_RUNTIME_SOURCE = '/node_modules/react/compiler-runtime.js';

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

/** Exports the Hermes bundle of `platform` and returns the paths of its modules. */
function listBundleSources(platform) {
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
  const sources = listBundleSources(platform);
  for (const source of [ENTRY_SOURCE, COMPILER_RUNTIME_SOURCE]) {
    assert.ok(sources.includes(source), `the source map does not list ${source}`);
  }
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
}

module.exports = { checkBundle };
