import { expect, test as baseTest } from '@playwright/test';

import { takeUnexpectedWarnings } from '../../testing/warnings';

// react-native-web has no native animation driver.
const LIBRARY_WARNING_PATTERN = /^Animated: `useNativeDriver`/;
const LOOPBACK_HOSTNAMES = new Set(['localhost', '127.0.0.1', '[::1]']);

function isExternalUrl({ protocol, hostname }) {
  return /^https?:$/.test(protocol) && !LOOPBACK_HOSTNAMES.has(hostname);
}

async function collectBrowserErrors({ context }, runTest) {
  const browserErrors = [];
  const warnings = [];
  context.on('weberror', (webError) => browserErrors.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error') {
      browserErrors.push(message.text());
    } else if (message.type() === 'warning' && !LIBRARY_WARNING_PATTERN.test(message.text())) {
      warnings.push(message.text().split('\n', 1)[0]);
    }
  });
  await runTest(browserErrors);
  expect.soft(takeUnexpectedWarnings(warnings), 'warnings without allowWarnings').toEqual([]);
  expect(browserErrors, 'console errors and uncaught exceptions').toEqual([]);
}

async function blockExternalRequests({ context }, runTest) {
  const externalUrls = [];
  await context.route(isExternalUrl, (route) => {
    externalUrls.push(route.request().url());
    return route.abort();
  });
  await runTest(externalUrls);
  expect(externalUrls, 'requests to hosts other than loopback').toEqual([]);
}

/** Fails on a console error, an unexpected warning, an uncaught exception or an external request. */
export const test = baseTest.extend({
  browserErrors: [collectBrowserErrors, { auto: true }],
  externalUrls: [blockExternalRequests, { auto: true }],
});

export { expect };
