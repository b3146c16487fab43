import { throwIfCancelled } from '../domain/errors';

/** Settles as `promise` does, or rejects with CANCELLED as soon as the optional `signal` aborts. */
export async function raceWithSignal(promise, signal) {
  let handleAbort;
  const abortEvent = new Promise((resolve) => {
    handleAbort = resolve;
  });
  if (signal?.aborted) {
    handleAbort();
  }
  signal?.addEventListener('abort', handleAbort);
  try {
    return await Promise.race([promise, abortEvent.then(() => throwIfCancelled(signal))]);
  } finally {
    signal?.removeEventListener('abort', handleAbort);
  }
}
