import { logWarning } from '../utils/logging';

const MAX_RESULT_COUNT = 16;

/** Holds the latest query results until the next write, so that a screen can load ahead of a tap. */
export function createQueryCache({ changeService }) {
  const resultsByKey = new Map();
  const prefetchListeners = new Set();
  changeService.addChangeListener(() => resultsByKey.clear());

  /** Resolves to the result that is stored under `cacheKey`, or else to that of `loadData`. */
  async function loadResult({ cacheKey, loadData }) {
    const revision = changeService.getRevision();
    const result = resultsByKey.get(cacheKey) ?? (await loadData());
    if (revision === changeService.getRevision()) {
      resultsByKey.delete(cacheKey);
      resultsByKey.set(cacheKey, result);
    }
    if (resultsByKey.size > MAX_RESULT_COUNT) {
      resultsByKey.delete(resultsByKey.keys().next().value);
    }
    return result;
  }

  /** Never rejects: the screen's own query repeats a failure and shows it. */
  async function prefetchResult(query) {
    const { cacheKey } = query;
    await loadResult(query).catch((error) => logWarning(`Prefetching ${cacheKey} failed`, error));
    if (resultsByKey.has(cacheKey)) {
      prefetchListeners.forEach((listener) => listener(cacheKey, resultsByKey.get(cacheKey)));
    }
  }

  /** Calls `listener(cacheKey, result)` after each prefetch. Returns a function that removes it. */
  function addPrefetchListener(listener) {
    prefetchListeners.add(listener);
    return () => prefetchListeners.delete(listener);
  }

  return {
    getResult: (cacheKey) => resultsByKey.get(cacheKey),
    loadResult,
    prefetchResult,
    addPrefetchListener,
  };
}
