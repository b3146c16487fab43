import { callDevControl, listStoredFiles, terminateAndRelaunch } from './support/app';
import { answerDialog, fillFields, getButton, getField, getTab, getText } from './support/controls';
import { pickHour } from './support/datePicker';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import {
  addBlock,
  createPhotoFile,
  getBlockCards,
  getDailyTotal,
  openReportEditor,
} from './support/reports';
import { allowWarnings } from '../testing/warnings';

test('acceptance check 3: an end before the start is refused', async ({ page }) => {
  await openReportEditor(page, { blocks: [] });

  await addBlock(page, '10:00', '09:00');
  await expect(page.getByRole('alert')).toHaveText(
    'The end time must be later than the start time',
  );

  await fillFields(page, {
    'Start time': '19:00',
    'End time': '07:00',
    'Task description': 'abc',
    Quantity: '1.000',
  });
  await expect(page.getByRole('alert')).toHaveText([
    /split the block at midnight/,
    /at least 5 characters/,
    /Type either “1000” or “1”\./,
  ]);

  await getButton(page, 'Back').click();
  await answerDialog(page, 'Discard');
  await expect(getText(page, 'No blocks yet')).toBeVisible();
});

test('times are prefilled, typed loosely, picked or set by a duration chip', async ({ page }) => {
  await openReportEditor(page);
  await getButton(page, 'Add block').click();
  await expect(getField(page, 'Start time')).toHaveValue('09:00');

  await getButton(page, '30 m').click();
  await expect(getField(page, 'End time')).toHaveValue('09:30');

  await getButton(page, 'Choose end').click();
  await pickHour(page, 11);
  await expect(getField(page, 'End time')).toHaveValue('11:30');

  await fillFields(page, {
    'Start time': '10 pm',
    'End time': '0',
    'Task description': 'Night duty',
  });
  await expect(getField(page, 'Start time')).toHaveValue('22:00');
  await expect(getField(page, 'End time')).toHaveValue('24:00');
  await getButton(page, 'Save').click();
  await expect(getBlockCards(page).last()).toContainText('22:00–24:002 h');
});

test('a suggested task fills only the empty fields, and units are suggested', async ({ page }) => {
  const block = {
    description: 'Register letters',
    output: 'Register',
    outputQty: 24,
    outputUnit: 'letters',
  };
  await openReportEditor(page, { blocks: [block, { outputUnit: 'pages' }] });
  await getButton(page, 'Add block').click();

  await fillFields(page, { Quantity: '7', 'Task description': 'regi' });
  await getButton(page, 'Register letters').click();

  await expect(getField(page, 'Task description')).toHaveValue('Register letters');
  await expect(getField(page, 'End time')).toHaveValue('11:00');
  await expect(getField(page, 'Output')).toHaveValue('Register');
  await expect(getField(page, 'Quantity')).toHaveValue('7');
  await getField(page, 'Unit').fill('pa');
  await getButton(page, 'pages').click();
  await expect(getField(page, 'Unit')).toHaveValue('pages');
});

test('input survives termination with a picker open, and counts only once saved', async ({
  page,
}) => {
  await openReportEditor(page);
  await getButton(page, 'Add block').click();
  await fillFields(page, { 'End time': '12', 'Task description': 'Unsaved work' });
  await chooseFiles(page, getButton(page, 'Take photo'), await createPhotoFile('site.jpg'));
  await expect(getButton(page, 'site.jpg')).toBeVisible();
  await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Add photo').click()]);

  await terminateAndRelaunch(page);

  await expect(page.getByRole('dialog')).toContainText('closed before your file was added');
  await answerDialog(page, 'OK');
  await expect(getField(page, 'Task description')).toHaveValue('Unsaved work');
  await expect(getButton(page, 'site.jpg').locator('img')).toBeAttached();
  await getButton(page, 'Back').click();
  await answerDialog(page, 'Keep editing');
  await getButton(page, 'Back').click();
  await answerDialog(page, 'Discard');
  await expect(getDailyTotal(page)).toContainText('1 h');
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});

test('with full storage, Save shows an error, keeps the input and can be retried', async ({
  page,
}) => {
  allowWarnings(/disk is full/);
  await openReportEditor(page, { blocks: [] });
  await callDevControl(page, 'setControl', 'storage', 'full');

  await addBlock(page, '8', '9', 'Kept in memory');
  await expect(page.getByRole('dialog')).toContainText('Storage is full');
  await answerDialog(page, 'OK');

  await callDevControl(page, 'setControl', 'storage', null);
  await getButton(page, 'Save').click();
  await expect(getBlockCards(page)).toHaveText([/Kept in memory/]);
});

test('a note is inserted at the cursor or over the selection, and outlives its deletion', async ({
  page,
}) => {
  const blocks = [{ description: 'Attend  today', output: 'REPLACED' }];
  await openReportEditor(
    page,
    { blocks },
    { notes: [{ title: 'Agenda', body: 'the briefing' }, { title: 'Other' }] },
  );
  await getBlockCards(page).click();
  await getField(page, 'Quantity').fill('3');

  await getField(page, 'Task description').click();
  for (const key of ['End', ...Array(' today'.length).fill('ArrowLeft')]) {
    await page.keyboard.press(key);
  }
  await getButton(page, 'Insert from note').first().click();
  await page.getByRole('searchbox').fill('brief');
  await expect(getButton(page, /^Other/)).toBeHidden();
  await getButton(page, /^Agenda/).click();
  await expect(getField(page, 'Task description')).toHaveValue('Attend the briefing today');

  await getField(page, 'Output').press('ControlOrMeta+a');
  await getButton(page, 'Insert from note').nth(2).click();
  await getButton(page, /^Agenda/).click();
  await expect(getField(page, 'Output')).toHaveValue('the briefing');
  await expect(getField(page, 'Quantity')).toHaveValue('3');

  await getButton(page, 'Save').click();
  await expect(getBlockCards(page)).toContainText('the briefing · 3');
  await getButton(page, 'Back').click();
  await getTab(page, 'Notes').click();
  await getButton(page, /^Agenda/).click();
  await getButton(page, 'Delete note').click();
  await answerDialog(page, 'Delete');
  await expect(getButton(page, /Typed ·/)).toHaveText([/^Other/]);
  await getTab(page, 'History').click();
  await expect(getText(page, 'Attend the briefing today')).toBeVisible();
});
