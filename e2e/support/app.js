import { test } from '@playwright/test';

import { shiftDate } from './shiftDate';
import { CLOCK_TEST } from './tags';

/** Calls a function of `window.devControls` and resolves to its result. */
export function callDevControl(page, functionName, ...parameters) {
  return page.evaluate(
    ([name, values]) => window.devControls[name](...values),
    [functionName, parameters],
  );
}

/**
 * Opens the app. `query` holds controls, as `{ ads: 'none' }` or `'ads=none'`. `dataset` is in the
 * format of `seedDataset`: `{}` adds only a profile, and none leaves a fresh install. `now` sets the
 * clock, which keeps running; give a string an offset if the test sets `timezoneId`.
 */
export async function openApp(page, { query = {}, dataset, now } = {}) {
  if (now && test.info().tags.includes(CLOCK_TEST.tag)) {
    await page.clock.install({ time: now });
  } else if (now) {
    await page.addInitScript(shiftDate, new Date(now) - Date.now());
  }
  await page.addInitScript(`window.initialDataset = ${JSON.stringify(dataset)}`);
  await page.goto(`/?${new URLSearchParams(query)}`);
  await page.waitForFunction(() => window.devControls?.getState().phase === 'running', null, {
    timeout: 0,
  });
}

/** Reloads without any lifecycle event that the app handles, once the running writes are done. */
export async function terminateAndRelaunch(page) {
  await callDevControl(page, 'waitUntilStorageIdle');
  await page.reload();
}

/** Resolves to the paths of the files in `directoryPath`, apart from the storage reserve. */
export async function listStoredFiles(page, directoryPath = '') {
  const paths = await callDevControl(page, 'listStoredFiles');
  return paths.filter((path) => path.startsWith(directoryPath) && !path.includes('/reserve/'));
}
