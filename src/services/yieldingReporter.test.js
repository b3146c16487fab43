import { setImmediate } from 'node:timers';

import { createYieldingReporter } from './yieldingReporter';

// Fake timers never fire by themselves, like those of an Android app in the background.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports progress and receives a cancellation while timers are stopped', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const reportProgress = createYieldingReporter({ signal: controller.signal, onProgress });

  await reportProgress('reading', 0.5);
  expect(onProgress).toHaveBeenLastCalledWith({ stage: 'reading', fraction: 0.5 });

  setImmediate(() => controller.abort());
  await expect(reportProgress('writing', 0)).rejects.toHaveProperty('code', 'CANCELLED');
});
