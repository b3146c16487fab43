import { callDevControl, listStoredFiles, openApp, terminateAndRelaunch } from './support/app';
import {
  answerDialog,
  chooseMenuItem,
  fillFields,
  getButton,
  getField,
  getHeading,
  getTab,
  getText,
} from './support/controls';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { createPhotoFile, getBlockCards, getReportRows, openReportEditor } from './support/reports';
import { allowWarnings } from '../testing/warnings';
import { CLOCK_TEST } from './support/tags';

async function tapTwice(page, locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(150);
  await page.mouse.click(x + width / 2, y + height / 2);
}

test('a range in Start time sets both fields, and a note follows a chosen suggestion', async ({
  page,
}) => {
  await openReportEditor(
    page,
    { blocks: [{ description: 'Prepare lessons' }] },
    { notes: [{ title: 'Agenda', body: 'for 7A' }] },
  );
  await getButton(page, 'Add block').click();
  await getField(page, 'Start time').fill('1.30-3');
  await getField(page, 'Task description').pressSequentially('Prep');
  await expect(getField(page, 'Start time')).toHaveValue('13:30');
  await expect(getField(page, 'End time')).toHaveValue('15:00');

  await getButton(page, 'Prepare lessons').click();
  await getButton(page, 'Insert from note').first().click();
  await tapTwice(page, getButton(page, /^Agenda/));

  await expect(getField(page, 'Task description')).toHaveValue('Prepare lessons\nfor 7A');
  await expect(getField(page, 'End time')).toHaveValue('15:00');
});

test('an evening end moves a typed start, and a second suggestion replaces the first', async ({
  page,
}) => {
  const blocks = [
    { description: 'Register letters', output: 'Register', outputQty: 15 },
    { description: 'Attend the meeting' },
  ];
  await openReportEditor(page, { blocks });
  await getButton(page, 'Add block').click();
  await fillFields(page, { 'Start time': '7', 'End time': '9 pm', 'Task description': 'Reg' });
  await expect(getField(page, 'Start time')).toHaveValue('19:00');

  await getButton(page, 'Register letters').click();
  await fillFields(page, { Output: 'Minutes', 'Task description': 'Att' });
  await getButton(page, 'Attend the meeting').click();

  await expect(getField(page, 'Quantity')).toHaveValue('');
  await expect(getField(page, 'Output')).toHaveValue('Minutes');
});

test('a double tap removes one photo, and Undo restores a photo that was never saved', async ({
  page,
}) => {
  await openReportEditor(page);
  await getBlockCards(page).click();
  const photos = await Promise.all(
    ['a.jpg', 'b.jpg'].map((name, seed) => createPhotoFile(name, { seed })),
  );
  await chooseFiles(page, getButton(page, 'Add photo'), photos);
  await expect(getText(page, '2 of 10 attached')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeEnabled();

  await tapTwice(page, getButton(page, 'Remove a.jpg'));
  await expect(getText(page, '1 of 10 attached')).toBeVisible();
  await getButton(page, 'Undo').click();
  await getButton(page, 'a.jpg').click();
  await page.getByRole('switch', { name: 'Print full page' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Save').click();

  await getHeading(page, 'Daily report').waitFor();
  await getButton(page, 'a.jpg').click();
  await expect(page.getByRole('switch', { name: 'Print full page' })).toBeChecked();
  expect(await listStoredFiles(page, 'documents/attachments')).toHaveLength(2);
});

test('an import that is terminated after some of 8 photos continues at the next launch', async ({
  page,
}) => {
  await openReportEditor(page);
  await getBlockCards(page).click();
  await page.evaluate(() => {
    const { createImageBitmap } = window;
    const getImportedCount = () => document.querySelectorAll('[aria-label^=Remove]').length;
    window.createImageBitmap = (...parameters) =>
      getImportedCount() < 2 ? createImageBitmap(...parameters) : new Promise(() => {});
  });
  const photos = await Promise.all(
    Array.from({ length: 8 }, (_, seed) => createPhotoFile(`${seed}.jpg`, { seed })),
  );
  await chooseFiles(page, getButton(page, 'Add photo'), photos);
  await expect(getText(page, /^[23] of 10 attached/)).toBeVisible();

  await terminateAndRelaunch(page);

  await expect(getText(page, '8 of 10 attached')).toBeVisible();
});

test(
  'input that was typed on full storage is restored once space was freed',
  CLOCK_TEST,
  async ({ page }) => {
    allowWarnings(/editor draft failed/);
    await openReportEditor(page);
    await getBlockCards(page).click();
    await callDevControl(page, 'setControl', 'storage', 'full');
    await Promise.all([
      page.waitForEvent('console'),
      getField(page, 'Output').fill('Typed while full'),
    ]);
    await callDevControl(page, 'setControl', 'storage', null);
    await page.clock.runFor(1000);

    await terminateAndRelaunch(page);

    await expect(getField(page, 'Output')).toHaveValue('Typed while full');
  },
);

test('on full storage, a block of a Final report and a saved photo can be deleted', async ({
  page,
}) => {
  allowWarnings(/editor draft failed/);
  await openReportEditor(page, { status: 'final', blocks: [{ photoCount: 1 }, { photoCount: 1 }] });
  await callDevControl(page, 'setControl', 'storage', 'full');

  await chooseMenuItem(page, getButton(page, 'Block actions').first(), 'Delete block');
  await answerDialog(page, 'Reopen');
  await answerDialog(page, 'Delete');
  await expect(getBlockCards(page)).toHaveCount(1);
  await getBlockCards(page).click();
  await getButton(page, /^Remove /).click();
  await getButton(page, 'Save').click();

  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});

test('cancelling an edit after Reopen leaves the report Final', async ({ page }) => {
  await openReportEditor(page, { status: 'final' }, { reports: [{ date: '2026-10-14' }] });

  for (const [menuName, itemName] of [
    ['Block actions', 'Delete block'],
    ['More actions', 'Change date'],
  ]) {
    await chooseMenuItem(page, getButton(page, menuName), itemName);
    await answerDialog(page, 'Reopen');
    await expect(getButton(page, 'Reopen')).toBeHidden();
    await answerDialog(page, 'Cancel');
  }
  await chooseMenuItem(page, getButton(page, 'More actions'), 'Copy from a report');
  await answerDialog(page, 'Reopen');
  await expect(getReportRows(page)).toHaveText([/^Wed, 14 Oct/]);
  await getButton(page, 'Back').click();
  await getBlockCards(page).click();
  await answerDialog(page, 'Reopen');
  await getButton(page, 'Delete block').click();
  await answerDialog(page, 'Cancel');
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Final')).toBeVisible();

  await getBlockCards(page).click();
  await answerDialog(page, 'Reopen');
  await getField(page, 'Output').fill('Minutes');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Draft')).toBeVisible();
});

test('the title of an unnamed note follows its first line, and a new search starts at the top', async ({
  page,
}) => {
  const notes = Array.from({ length: 30 }, (_, index) => ({
    title: `Idea ${index}`,
    body: `Idea ${index}\nDetails`,
  }));
  await openApp(page, { dataset: { notes } });
  await getTab(page, 'Notes').click();
  await getButton(page, /^Idea 29/).click();
  await getField(page, 'Body').fill('Idea renamed\nDetails');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Idea renamed')).toBeVisible();
  await expect(getText(page, 'Idea 29')).toBeHidden();

  await getButton(page, /^Idea 12/).scrollIntoViewIfNeeded();
  await page.getByRole('searchbox').fill('idea');

  await expect(getText(page, 'Idea renamed')).toBeInViewport();
});

test('text beyond its limit is refused with a message and kept whole', async ({ page }) => {
  await openReportEditor(page);
  await getBlockCards(page).click();
  await getField(page, 'Unit').fill('a'.repeat(203));
  await expect(page.getByRole('alert')).toHaveText(
    'The limit is 200 characters. Remove 3 to save.',
  );

  await getButton(page, 'Save').click();
  await answerDialog(page, 'OK');

  await expect(getField(page, 'Unit')).toHaveValue('a'.repeat(203));
});
