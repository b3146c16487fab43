import { test as baseTest } from '@playwright/test';

import { CLOCK_TEST } from './tags';

// A new context compiles the bundle again, which is most of a short test's time. Tests with the
// default options therefore share one context per worker, whose code cache is on disk.

async function provideSharedContext({ playwright, launchOptions }, runTests, { project }) {
  const { baseURL, viewport, locale } = project.use;
  const context = await playwright.chromium.launchPersistentContext('', {
    ...launchOptions,
    baseURL,
    viewport,
    locale,
    colorScheme: 'light',
    deviceScaleFactor: 1,
    timezoneId: undefined,
  });
  await runTests(context);
  await context.close();
}

async function provideContext(
  { context, sharedContext, baseURL, viewport, locale, timezoneId, colorScheme },
  runTest,
  { project, tags },
) {
  const hasDefaultOptions =
    viewport.width === project.use.viewport.width &&
    locale === project.use.locale &&
    timezoneId === undefined &&
    colorScheme === 'light';
  if (tags.includes(CLOCK_TEST.tag) || !hasDefaultOptions) {
    await runTest(context);
    return;
  }
  await runTest(sharedContext);
  const [blankPage, ...testPages] = sharedContext.pages();
  await Promise.all(testPages.map((page) => page.close()));
  await sharedContext.clearPermissions();
  const devTools = await sharedContext.newCDPSession(blankPage);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: baseURL,
    storageTypes: 'local_storage,file_systems',
  });
  await devTools.detach();
}

export const sharedContextTest = baseTest.extend({
  sharedContext: [provideSharedContext, { scope: 'worker' }],
  context: provideContext,
});
