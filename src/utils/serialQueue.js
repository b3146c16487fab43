/** Returns `enqueueOperation(operation)`, which runs operations one at a time in call order. */
export function createSerialQueue() {
  let lastSettlement = Promise.resolve();

  return function enqueueOperation(operation) {
    const result = lastSettlement.then(() => operation());
    // The caller receives the rejection through `result`.
    lastSettlement = Promise.allSettled([result]);
    return result;
  };
}
