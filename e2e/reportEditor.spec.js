import { openApp } from './support/app';
import {
  answerDialog,
  chooseMenuItem,
  chooseOption,
  getButton,
  getField,
  getRadio,
  getTab,
  getText,
} from './support/controls';
import { pickDate } from './support/datePicker';
import { expect, test } from './support/fixtures';
import {
  addBlock,
  createTodaysReport,
  getBlockCards,
  getDailyTotal,
  getReportRows,
  openReportEditor,
  TEST_TIME,
} from './support/reports';
import { allowWarnings } from '../testing/warnings';

test('acceptance check 2: a block from 08:00 to 10:30 totals 2 h 30 m', async ({ page }) => {
  await openApp(page, { now: TEST_TIME, dataset: {} });
  await createTodaysReport(page);
  await expect(getButton(page, 'Mark final')).toBeDisabled();

  await addBlock(page, '08:00', '10:30', 'Sort incoming letters');

  await expect(getBlockCards(page)).toHaveText([/08:00–10:30.*Sort incoming letters/]);
  await expect(getDailyTotal(page)).toContainText('2 h 30 m');
  await page.reload();
  await expect(getReportRows(page)).toHaveText([
    /Draft.*Sort incoming letters.*1 block · 2 h 30 m/,
  ]);
});

test('an overlapping block is saved, sorted and flagged', async ({ page }) => {
  await openReportEditor(page, {
    blocks: [
      { startTime: '08:00', endTime: '10:00' },
      { startTime: '11:00', endTime: '12:00' },
    ],
  });

  await addBlock(page, '9', '11');

  await expect(getDailyTotal(page)).toContainText('5 h');
  await expect(getBlockCards(page).filter({ hasText: 'Overlaps' })).toHaveText([
    /^08:00/,
    /^09:00/,
  ]);
});

test('duplicating reaches the limit of 20 blocks, and deleting leaves it', async ({ page }) => {
  await openReportEditor(page, { blocks: Array(19).fill({}) });
  const firstMenu = getButton(page, 'Block actions').first();

  await chooseMenuItem(page, firstMenu, 'Duplicate');
  await expect(getBlockCards(page)).toHaveCount(20);
  await expect(getText(page, 'A report can have at most 20 blocks')).toBeVisible();
  await expect(getButton(page, 'Add block')).toBeDisabled();

  await chooseMenuItem(page, firstMenu, 'Delete block');
  await answerDialog(page, 'Delete');
  await expect(getButton(page, 'Add block')).toBeEnabled();
});

test('a Final report asks to be reopened before any edit', async ({ page }) => {
  await openReportEditor(page, { status: 'final' });

  await getButton(page, 'Add block').click();
  await answerDialog(page, 'Cancel');
  await getBlockCards(page).click();
  await answerDialog(page, 'Cancel');
  await expect(getText(page, 'Final')).toBeVisible();

  await chooseOption(page, 'Template', 'Compact');
  await answerDialog(page, 'Reopen');
  await expect(getText(page, 'Draft')).toBeVisible();
  await expect(getButton(page, 'Template')).toContainText('Compact');
});

test('a report keeps its profile snapshot until "Use current profile"', async ({ page }) => {
  await openReportEditor(page, {}, { profile: { fullName: 'Earlier Name', employeeId: '1' } });
  await getButton(page, 'Back').click();
  await getTab(page, 'Profile').click();
  await getButton(page, 'Edit profile').click();
  await getField(page, 'Full name').fill('Later Name');
  await getButton(page, 'Save').click();
  await getTab(page, 'History').click();

  await getReportRows(page).click();
  await expect(getText(page, 'Earlier Name')).toBeVisible();

  await getButton(page, 'Use current profile').click();
  await expect(getText(page, 'Later Name')).toBeVisible();
  await expect(getButton(page, 'Use current profile')).toBeHidden();
});

test('blocks are copied from the previous or a chosen report, with Undo', async ({ page }) => {
  const reports = [
    { date: '2026-10-12', blocks: [{ description: 'Monday briefing' }] },
    { date: '2026-10-14', blocks: [{}, {}, {}] },
  ];
  await openReportEditor(page, { blocks: [] }, { reports });

  await getButton(page, 'Copy previous report').click();
  await expect(getBlockCards(page)).toHaveCount(3);
  await getButton(page, 'Undo').click();
  await expect(getText(page, 'No blocks yet')).toBeVisible();

  await chooseMenuItem(page, getButton(page, 'More actions'), 'Copy from a report');
  await getButton(page, /Monday briefing/).click();
  await expect(getBlockCards(page)).toHaveText([/Monday briefing/]);
});

test('the menu changes the date to an unused one, and deletes the report', async ({ page }) => {
  allowWarnings(/already has a report/);
  await openReportEditor(page, {}, { reports: [{ date: '2026-10-14' }] });
  const menuButton = getButton(page, 'More actions');

  await chooseMenuItem(page, menuButton, 'Change date');
  await pickDate(page, '2026-10-14');
  await expect(page.getByRole('dialog')).toContainText('That date already has a report');
  await answerDialog(page, 'OK');

  await chooseMenuItem(page, menuButton, 'Change date');
  await pickDate(page, '2026-10-13');
  await expect(getText(page, 'Tuesday, 13 October 2026')).toBeVisible();

  await chooseMenuItem(page, menuButton, 'Delete report');
  await answerDialog(page, 'Delete');
  await expect(getReportRows(page)).toHaveText([/14 Oct/]);
});

test('a block takes one of the active categories, and its card names it', async ({ page }) => {
  const categories = [{ name: 'Records' }, { name: 'Census', isArchived: true }];
  await openReportEditor(page, {}, { categories });

  await getBlockCards(page).click();
  await getButton(page, 'Category').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/No category/, /Records/]);
  await getRadio(page, 'Records').click();
  await getButton(page, 'Save').click();

  await expect(getBlockCards(page)).toContainText('Records');
});
