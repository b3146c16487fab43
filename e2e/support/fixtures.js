import { test as baseTest, expect } from '@playwright/test';

const LOOPBACK_HOSTNAMES = new Set(['localhost', '127.0.0.1', '[::1]']);

function isExternalUrl({ protocol, hostname }) {
  return /^https?:$/.test(protocol) && !LOOPBACK_HOSTNAMES.has(hostname);
}

async function collectBrowserErrors({ context }, runTest) {
  const browserErrors = [];
  context.on('weberror', (webError) => browserErrors.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error') {
      browserErrors.push(message.text());
    }
  });
  await runTest(browserErrors);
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

/** Fails on any console error, uncaught exception or request that would leave the computer. */
export const test = baseTest.extend({
  browserErrors: [collectBrowserErrors, { auto: true }],
  externalUrls: [blockExternalRequests, { auto: true }],
});

export { expect };
