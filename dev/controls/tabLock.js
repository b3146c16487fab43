const LOCK_NAME = 'dayfolio-database';

/**
 * Resolves when this tab holds the lock, which it keeps until it closes: only one tab can open
 * expo-sqlite's files. Calls `onBlocked()` if it has to wait for another tab.
 */
export function acquireTabLock(onBlocked) {
  return new Promise((resolve, reject) => {
    function holdLock() {
      resolve();
      return new Promise(() => {});
    }

    function waitForLock() {
      onBlocked();
      return navigator.locks.request(LOCK_NAME, holdLock);
    }

    navigator.locks
      .request(LOCK_NAME, { ifAvailable: true }, (lock) => (lock ? holdLock() : waitForLock()))
      .catch(reject);
  });
}
