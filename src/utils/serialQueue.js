/** Returns `enqueueTask(task)`, which runs tasks one at a time in call order. */
export function createSerialQueue() {
  let lastSettlement = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastSettlement.then(() => task());
    // The caller receives the rejection through `result`.
    lastSettlement = Promise.allSettled([result]);
    return result;
  };
}
