const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_DIRECTORY } = require('./expoTools');
const { dependencies } = require('../../package.json');

function hasNativeCode(packageName, platform) {
  const directoryNames = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  return directoryNames.some((directoryName) =>
    fs.existsSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName, directoryName)),
  );
}

// Autolinking derives the import from the Gradle namespace, which can differ from the class's package.
function checkPackageImport({ name, sourceDir, packageImportPath }) {
  const [, javaPackage, className] = packageImportPath.match(/^import ([\w.]+)\.(\w+);/);
  const declaredPackages = fs
    .readdirSync(sourceDir, { recursive: true })
    .filter((filePath) =>
      [`${className}.java`, `${className}.kt`].includes(path.basename(filePath)),
    )
    .map((filePath) => fs.readFileSync(path.join(sourceDir, filePath), 'utf8'))
    .map((sourceCode) => sourceCode.match(/^package ([\w.]+)/m)?.[1]);
  assert.ok(
    declaredPackages.includes(javaPackage),
    `${name} is linked as ${javaPackage}.${className}, but the class is in [${declaredPackages}]`,
  );
}

function checkAutolinking(platform, linkedPackages) {
  const linkedNames = new Set(linkedPackages.map(({ name }) => name));
  const unlinkedNames = Object.keys(dependencies).filter(
    (name) => hasNativeCode(name, platform) && !linkedNames.has(name),
  );
  assert.deepEqual(unlinkedNames, []);
  linkedPackages.filter(({ packageImportPath }) => packageImportPath).forEach(checkPackageImport);
}

module.exports = { checkAutolinking };
