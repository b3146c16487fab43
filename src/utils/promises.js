/** Like `Promise.all`, but rejects only after every promise has settled, so that cleanup can follow. */
export async function settleAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
