import { expect } from '@playwright/test';

import { sharedContextTest } from './sharedContext';
import { takeUnexpectedWarnings } from '../../testing/warnings';

// react-native-web has no native animation driver.
const LIBRARY_WARNING_PATTERN = /^Animated: `useNativeDriver`/;
const LOOPBACK_HOSTNAMES = new Set(['localhost', '127.0.0.1', '[::1]']);

function isExternalUrl({ protocol, hostname }) {
  return /^https?:$/.test(protocol) && !LOOPBACK_HOSTNAMES.has(hostname);
}

/** Resolves when `runTest()` does, and has `listeners` on `context` until then. */
async function runWithListeners(context, listeners, runTest) {
  Object.entries(listeners).forEach((entry) => context.on(...entry));
  await runTest();
  Object.entries(listeners).forEach((entry) => context.off(...entry));
}

async function collectBrowserErrors({ context }, runTest) {
  const browserErrors = [];
  const warnings = [];
  const listeners = {
    weberror: (webError) => browserErrors.push(webError.error().stack),
    console(message) {
      if (message.type() === 'error') {
        browserErrors.push(message.text());
      } else if (message.type() === 'warning' && !LIBRARY_WARNING_PATTERN.test(message.text())) {
        warnings.push(message.text().split('\n', 1)[0]);
      }
    },
  };
  await runWithListeners(context, listeners, () => runTest(browserErrors));
  expect.soft(takeUnexpectedWarnings(warnings), 'warnings without allowWarnings').toEqual([]);
  expect(browserErrors, 'console errors and uncaught exceptions').toEqual([]);
}

// The launch options make every such request fail.
async function collectExternalRequests({ context }, runTest) {
  const externalUrls = [];
  const handleRequest = (request) =>
    isExternalUrl(new URL(request.url())) && externalUrls.push(request.url());
  await runWithListeners(context, { request: handleRequest }, () => runTest(externalUrls));
  expect(externalUrls, 'requests to hosts other than loopback').toEqual([]);
}

/** Fails on a console error, an unexpected warning, an uncaught exception or an external request. */
export const test = sharedContextTest.extend({
  browserErrors: [collectBrowserErrors, { auto: true }],
  externalUrls: [collectExternalRequests, { auto: true }],
});

export { expect };
