/** Returns an unused file URI in the cache directory of `fileSystem`. */
export function createCacheUri(fileSystem, extension) {
  return `${fileSystem.cacheDirectory}${crypto.randomUUID()}${extension}`;
}
