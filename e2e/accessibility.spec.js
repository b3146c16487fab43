import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { enableLargeText } from './support/largeText';
import { findLayoutDefects } from './support/layoutDefects';
import { visitEveryScreen } from './support/screenTraversal';
import { LARGE_TEST } from './support/tags';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const TABLET_VIEWPORT = { width: 1024, height: 768 };

async function expectNoViolations(page, screenName) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(descriptions, screenName).toEqual([]);
}

async function expectNoLayoutDefects(page, screenName) {
  expect.soft(await findLayoutDefects(page), screenName).toEqual([]);
}

test.slow();

for (const [colorScheme, language, details] of [
  ['light', 'en', LARGE_TEST],
  ['dark', 'id', {}],
]) {
  test.describe(() => {
    test.use({ colorScheme, locale: language, viewport: SMALL_PHONE_VIEWPORT });

    test(
      `every screen passes axe and fits 320 px: ${colorScheme}, ${language}`,
      details,
      async ({ page }) => {
        await visitEveryScreen(page, language, async (screenName) => {
          await expectNoLayoutDefects(page, screenName);
          await expectNoViolations(page, screenName);
        });
      },
    );
  });
}

test('every screen fits 320 px with 200% text', LARGE_TEST, async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await enableLargeText(page);
  await visitEveryScreen(page, 'en', (screenName) => expectNoLayoutDefects(page, screenName));
});

test('every screen fits a tablet', LARGE_TEST, async ({ page }) => {
  await visitEveryScreen(page, 'en', async (screenName) => {
    // A window that is wide from the start would get the control panel.
    await page.setViewportSize(TABLET_VIEWPORT);
    await expectNoLayoutDefects(page, screenName);
  });
});
