/**
 * Loads pdf-lib on first use, which keeps its evaluation out of startup. It is the CommonJS
 * build, because Metro's web target resolves the ES build's `tslib` import to an incompatible file.
 */
export function loadPdfLib() {
  return require('pdf-lib/cjs/index.js');
}
