/** Settles as `promise` does, or with the outcome of `handleTimeout()` after `timeoutMs`. */
export async function raceWithTimeout(promise, timeoutMs, handleTimeout) {
  let timerId;
  const timeout = new Promise((resolve) => {
    timerId = setTimeout(resolve, timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout.then(handleTimeout)]);
  } finally {
    clearTimeout(timerId);
  }
}
