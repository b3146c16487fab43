import { openApp, terminateAndRelaunch } from './support/app';
import {
  fillFields,
  getButton,
  getField,
  getHeading,
  getRadio,
  getTab,
  getText,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { getBlockCards, getReportRows, openReportEditor } from './support/reports';

const LAST_THURSDAY = {
  date: '2026-10-08',
  blocks: [
    { startTime: '07:15', endTime: '08:45', description: 'Teach class 7A' },
    { startTime: '08:45', endTime: '10:15', description: 'Teach class 8B' },
    ...Array(4)
      .fill({})
      .map((_, index) => ({ startTime: `1${index + 1}:00`, endTime: `1${index + 2}:00` })),
  ],
};

test('an empty day copies the same weekday, keeps Add block in view, and moves between days', async ({
  page,
}) => {
  await openReportEditor(
    page,
    { blocks: [] },
    { reports: [{ date: '2026-10-13' }, LAST_THURSDAY] },
  );
  await expect(getButton(page, 'Copy previous report')).toContainText('Tue, 13 Oct 2026');
  await expect(getButton(page, 'Copy last Thursday')).toContainText('Thu, 8 Oct 2026');

  await getButton(page, 'Copy last Thursday').click();
  await expect(getBlockCards(page)).toHaveCount(6);
  await expect(getButton(page, 'Add block')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Add block').click({ trial: true });
  await expect(getButton(page, 'Undo')).toBeVisible();

  await expect(getButton(page, 'Next day')).toBeDisabled();
  await getButton(page, 'Previous day').click();
  await expect(getText(page, 'Wednesday, 14 October 2026')).toBeVisible();
  await getButton(page, 'Copy previous report').click();
  await getButton(page, 'Undo').click();
  await expect(getBlockCards(page)).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getReportRows(page)).toHaveText([/^Thu, 15.*Teach/, /^Tue, 13/, /^Thu, 8/]);
});

test('likely tasks, Save and add next, and dictation enter a day without typing', async ({
  page,
}) => {
  await openReportEditor(page, { blocks: [] }, { reports: [LAST_THURSDAY] });
  await getButton(page, 'Add block').click();
  await expect(getText(page, 'Thu, 15 Oct 2026')).toBeVisible();
  await expect(getField(page, 'Start time')).toHaveValue('07:15');
  await expect(page.getByTestId('task-suggestions').getByRole('button')).toHaveCount(3);

  await getButton(page, 'Teach class 7A').click();
  await getButton(page, 'Save and add next').click();
  await getButton(page, 'Teach class 8B').click();
  await getField(page, 'Output').click();
  await getButton(page, 'Dictate').click();
  await expect(getText(page, 'The text goes into Output')).toBeVisible();
  await getButton(page, 'Record').click();
  await getText(page, /We agreed/)
    .first()
    .waitFor();
  await getButton(page, 'Stop').click();
  await expect(getField(page, 'Output')).toHaveValue(/We agreed/);
  await getButton(page, 'Save').click();
  await expect(getBlockCards(page)).toHaveText([/^07:15–08:45/, /^08:45–10:15/]);

  await terminateAndRelaunch(page);
  await expect(getHeading(page, 'History')).toBeVisible();
});

test('first run stores a six-day week', async ({ page }) => {
  await openApp(page);
  await fillFields(page, { 'Full name': 'Dewi Lestari', 'Employee ID': '42' });
  await getRadio(page, /^6 days/).click();
  await getButton(page, 'Save').click();
  await getTab(page, 'Profile').click();

  await expect(getButton(page, 'Working days')).toContainText('Fri, Sat');
});
