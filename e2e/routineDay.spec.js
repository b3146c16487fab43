import { openApp } from './support/app';
import { getButton, getField, getText } from './support/controls';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { createPhotoFile, createTodaysReport, getBlockCards, TEST_TIME } from './support/reports';

const MAX_TAP_COUNT = 11;

test('a routine day takes at most 11 taps from History to the preview', async ({ page }) => {
  const blocks = Array(5).fill({ outputQty: 10, outputUnit: 'letters' });
  await openApp(page, { now: TEST_TIME, dataset: { reports: [{ date: '2026-10-14', blocks }] } });
  const photos = await Promise.all(['a.jpg', 'b.jpg'].map((name) => createPhotoFile(name)));
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await createTodaysReport(page);
  await getButton(page, 'Copy previous report').click();
  await getBlockCards(page).nth(2).click();
  await getField(page, 'Task description').click();
  await page.keyboard.type(' with the auditors');
  await chooseFiles(page, getButton(page, 'Add photo'), photos);
  await expect(getText(page, '2 of 10 attached')).toBeVisible();
  await getButton(page, 'Save').click();
  await getButton(page, 'Mark final').click();
  await expect(getButton(page, 'Print')).toBeEnabled();

  // The system's photo picker takes one tap per photo and one to confirm.
  const tapCount = (await page.evaluate(() => window.tapCount)) + photos.length + 1;
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Final')).toBeVisible();
  await expect(getBlockCards(page)).toHaveCount(5);
  await expect(getBlockCards(page).nth(2)).toContainText('Routine task 3 with the auditors');
  await expect(getButton(page, /^[ab]\.jpg$/)).toHaveCount(2);
});
