import { callDevControl, openApp } from './support/app';
import { getButton, getRadio, getTab, getText } from './support/controls';
import { expect, test } from './support/fixtures';
import { getReportRows, TEST_TIME } from './support/reports';
import { CLOCK_TEST } from './support/tags';

const dataset = { reports: ['08', '09', '13', '14'].map((day) => ({ date: `2026-10-${day}` })) };
const getNativeAd = (page) => page.getByRole('complementary', { name: 'Ad' });

test(
  'acceptance check 12: a completed rewarded ad hides native ads for 24 hours',
  CLOCK_TEST,
  async ({ page }) => {
    await openApp(page, { now: TEST_TIME, dataset });
    await expect(getReportRows(page).or(getNativeAd(page))).toHaveText([
      /14 Oct/,
      /13 Oct/,
      /9 Oct/,
      /^Ad/,
      /8 Oct/,
    ]);

    await getButton(page, 'Monthly PDF').click();
    await getButton(page, 'Watch ad').click();
    await getButton(page, 'Close ad').click();
    await expect(getText(page, /^Ads are off until 16 Oct 2026/)).toBeVisible();
    await getButton(page, 'Back').click();

    const expectedRequests = await callDevControl(page, 'getAdRequests');
    await page.clock.fastForward('23:55:00');
    await callDevControl(page, 'waitUntilStorageIdle');
    expect(await callDevControl(page, 'getAdRequests')).toEqual(expectedRequests);
    await expect(getReportRows(page)).toHaveCount(4);
    await expect(getNativeAd(page)).toBeHidden();
    await page.clock.fastForward('00:06:00');
    await expect(getNativeAd(page)).toBeVisible();
  },
);

test('without an ad no ad slot is rendered, and requests carry the preference', async ({
  page,
}) => {
  await openApp(page, { now: TEST_TIME, dataset });
  await expect(getNativeAd(page)).toBeVisible();
  await getRadio(page, 'Week').click();
  await expect(getNativeAd(page)).toBeHidden();
  await getRadio(page, 'Month').click();

  await callDevControl(page, 'setControl', 'ads', 'none');
  await getTab(page, 'Profile').click();
  await page.getByRole('switch', { name: 'Non-personalized ads only' }).click();
  await getTab(page, 'History').click();
  await expect(getReportRows(page)).toHaveCount(4);
  await expect(getNativeAd(page)).toBeHidden();
  await getButton(page, 'Monthly PDF').click();
  await getButton(page, 'Watch ad').click();

  await expect(getText(page, 'No ad available, try later')).toBeVisible();
  const adRequests = await callDevControl(page, 'getAdRequests');
  expect([adRequests[0], ...adRequests.slice(-2)]).toEqual([
    { method: 'loadNative', nonPersonalized: true },
    { method: 'loadNative', nonPersonalized: false },
    { method: 'loadRewarded', nonPersonalized: false },
  ]);
});
