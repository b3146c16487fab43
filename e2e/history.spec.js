import { openApp } from './support/app';
import {
  answerDialog,
  fillFields,
  getButton,
  getHeading,
  getRadio,
  getText,
} from './support/controls';
import { navigateToDay, pickDate } from './support/datePicker';
import { expect, test } from './support/fixtures';
import {
  addBlock,
  createTodaysReport,
  getBlockCards,
  getDailyTotal,
  getReportRows,
  TEST_TIME,
} from './support/reports';
import { CLOCK_TEST } from './support/tags';

const createDataset = (dates) => ({ reports: dates.map((date) => ({ date })) });

test('acceptance check 1: a fresh install asks for the profile, then shows an empty History', async ({
  page,
}) => {
  await openApp(page);
  await expect(getHeading(page, 'Profile setup')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(6);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter your full name',
    'Enter your employee ID',
  ]);

  await fillFields(page, { 'Full name': 'Ratna Wulandari', 'Employee ID': '198703142010012023' });
  await getButton(page, 'Save').click();

  await expect(getText(page, 'No reports in this period')).toBeVisible();
  await page.reload();
  await expect(getText(page, 'No reports in this period')).toBeVisible();
});

test('acceptance check 4: picking a date that has a report opens that report', async ({ page }) => {
  await openApp(page, { now: '2026-03-10T09:00', dataset: createDataset(['2026-03-03']) });

  await getButton(page, 'New report').click();
  await expect(await navigateToDay(page, '2026-03-11')).toBeDisabled();
  await pickDate(page, '2026-03-03');

  await expect(getText(page, 'Tuesday, 3 March 2026')).toBeVisible();
  await expect(getBlockCards(page)).toHaveCount(1);
  await getButton(page, 'Back').click();
  await expect(getReportRows(page)).toHaveCount(1);
});

test('acceptance check 7: Week lists only the reports of the current week', async ({ page }) => {
  const dataset = createDataset([
    '2025-12-31',
    '2026-09-30',
    '2026-10-11',
    '2026-10-12',
    '2026-10-14',
  ]);
  await openApp(page, { now: TEST_TIME, dataset });
  await expect(getReportRows(page)).toHaveText([/14 Oct/, /12 Oct/, /11 Oct/]);

  await getRadio(page, 'Week').click();
  await expect(getReportRows(page)).toHaveText([/14 Oct/, /12 Oct/]);

  await getButton(page, 'Previous period').click();
  await expect(getReportRows(page)).toHaveText([/11 Oct/]);
  await getRadio(page, 'Year').click();
  await expect(getReportRows(page)).toHaveCount(4);
});

test('a long press deletes a report after a confirmation', async ({ page }) => {
  await openApp(page, { now: TEST_TIME, dataset: createDataset(['2026-10-12', '2026-10-14']) });

  await getReportRows(page).last().click({ delay: 900 });
  await answerDialog(page, 'Cancel');
  await getReportRows(page).first().click({ delay: 900 });
  await answerDialog(page, 'Delete');

  await expect(getReportRows(page)).toHaveText([/12 Oct/]);
});

test(
  'the week cells show each status, open their day without storing it, and follow the date',
  CLOCK_TEST,
  async ({ page }) => {
    const reports = [{ date: '2026-10-12', status: 'final' }, { date: '2026-10-14' }];
    await openApp(page, { now: TEST_TIME, dataset: { reports } });
    await getRadio(page, 'Week').click();
    const todayCell = page.locator('[aria-current=date]');

    await expect(getButton(page, 'Monday, 12 October 2026: Final')).toBeEnabled();
    await expect(getButton(page, 'Wednesday, 14 October 2026: Draft')).toBeEnabled();
    await expect(getButton(page, 'Saturday, 17 October 2026: Non-working day')).toBeEnabled();
    await expect(todayCell).toHaveAccessibleName(/^Thursday/);

    await todayCell.click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Tuesday, 13 October 2026: Missing').click();
    await addBlock(page, '8', '9');
    await expect(getBlockCards(page)).toHaveCount(1);
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Tuesday, 13 October 2026: Draft')).toBeVisible();
    await expect(getReportRows(page)).toHaveText([/14 Oct/, /13 Oct/, /12 Oct/]);

    await page.clock.fastForward(4 * 24 * 60 * 60 * 1000);
    await expect(todayCell).toHaveAccessibleName('Monday, 19 October 2026: No report yet');
  },
);

test('an absence is recorded in three taps, extended over a weekend and deleted', async ({
  page,
}) => {
  await openApp(page, { now: TEST_TIME, dataset: createDataset(['2026-10-01']) });

  await getButton(page, 'Friday, 9 October 2026: Missing').click();
  await getButton(page, 'Did not work').click();
  await getRadio(page, 'Permission').click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Permission').click();
  await getRadio(page, 'Sick').click();
  await getButton(page, 'Last day').click();
  await pickDate(page, '2026-10-12');
  await expect(getText(page, 'Counts as 2 working days.')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Sick')).toContainText('9 Oct – 12 Oct 2026');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Summary: 1 day · 1 h · 2 absent · 7 missing')).toBeVisible();

  await getButton(page, 'Monday, 12 October 2026: Sick').click({ delay: 900 });
  await getButton(page, 'Delete absence').click();
  await answerDialog(page, 'Delete');
  await expect(getButton(page, 'Friday, 9 October 2026: Missing')).toBeVisible();
});

test('Year groups by month, a six-week month shows its first card, and a split week has one month', async ({
  page,
}) => {
  const reports = [
    { date: '2026-08-28', blocks: [] },
    {
      date: '2026-08-31',
      blocks: [{}, { description: 'Site visit', pdfFileNames: ['order.pdf'] }],
    },
    { date: '2026-10-14' },
  ];
  await openApp(page, { now: TEST_TIME, dataset: { reports } });
  await getRadio(page, 'Year').click();

  await getButton(page, 'August 2026 1 day · 2 h · 20 missing').click();
  await expect(getButton(page, 'Monday, 31 August 2026: Draft')).toBeVisible();
  await expect(getReportRows(page).first()).toHaveText(
    /Routine task 1Site visit2 blocks · 2 h · 1 attachment$/,
  );
  await expect(getReportRows(page).first()).toBeInViewport({ ratio: 1 });

  await getRadio(page, 'Week').click();
  await getButton(page, 'Next period').click();
  await getButton(page, 'Previous period').click();
  await expect(getButton(page, 'Friday, 31 July 2026: No report')).toBeVisible();
  await getButton(page, 'Monthly PDF').click();
  await expect(getText(page, 'July 2026')).toBeVisible();
  await getButton(page, 'Back').click();
  await getRadio(page, 'Month').click();
  await expect(getText(page, 'July 2026')).toBeVisible();

  await getButton(page, 'Today').click();
  await expect(getReportRows(page)).toHaveText([/14 Oct/]);
});

test('search finds a report of any year by its block text', async ({ page }) => {
  const reports = [
    { date: '2024-02-05', blocks: [{}, { description: 'Café inspection' }] },
    { date: '2026-10-14' },
  ];
  await openApp(page, { now: TEST_TIME, dataset: { reports } });

  await getButton(page, 'Search reports').click();
  await page.getByRole('searchbox').fill('CAFE');

  await expect(getReportRows(page)).toHaveText([/5 Feb 2024.*Café inspection/]);
  await getReportRows(page).click();
  await expect(getText(page, 'Monday, 5 February 2024')).toBeVisible();
});

for (const [timezoneId, now] of [
  ['Asia/Jakarta', '2026-09-01T06:30+07:00'],
  ['Pacific/Kiritimati', '2026-09-01T00:10+14:00'],
  ['Pacific/Pago_Pago', '2026-09-01T23:30-11:00'],
]) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`today and the periods follow the local date in ${timezoneId}`, async ({ page }) => {
      const dataset = createDataset([
        '2026-08-31',
        '2026-09-01',
        '2026-09-06',
        '2026-09-30',
        '2026-10-01',
      ]);
      await openApp(page, { now, dataset });

      await expect(getReportRows(page)).toHaveText([/30 Sep/, /6 Sep/, /1 Sep/]);
      await getRadio(page, 'Week').click();
      await expect(getReportRows(page)).toHaveText([/6 Sep/, /1 Sep/, /31 Aug/]);
      await createTodaysReport(page);
      await expect(getText(page, 'Tuesday, 1 September 2026')).toBeVisible();
    });
  });
}

test.describe(() => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('daylight saving time changes neither a duration nor the valid times', async ({ page }) => {
    await openApp(page, { now: '2026-03-29T12:00+02:00', dataset: {} });
    await createTodaysReport(page);

    await addBlock(page, '01:00', '04:00');
    await expect(getDailyTotal(page)).toContainText('3 h');
    await addBlock(page, '02:30', '03:00');
    await expect(getBlockCards(page).last()).toContainText('02:30–03:00');
  });
});

test('Year has a heading for each month without a report that has missing days', async ({
  page,
}) => {
  await openApp(page, {
    now: '2026-04-01T12:00',
    dataset: createDataset(['2025-12-31', '2026-02-02']),
  });
  await getRadio(page, 'Year').click();

  await expect(getButton(page, /^\w+ 2026/)).toHaveText([
    /^March.*22 missing/,
    /^February.*19 missing/,
    /^January.*22 missing/,
  ]);
});
