import { callDevControl, listStoredFiles, openApp } from './support/app';
import { answerDialog, chooseOption, getButton, getTab, getText } from './support/controls';
import { chooseFiles, createJsonFile, downloadFile } from './support/files';
import { expect, test } from './support/fixtures';
import { getBlockCards, getReportRows } from './support/reports';
import { SAMPLE_PROFILE } from '../dev/sampleData/sampleProfile';
import {
  createAttachmentRecord,
  createBackupDocument,
  createBlockRecord,
  createReportRecord,
} from '../testing/fixtures/backups';
import { allowWarnings } from '../testing/warnings';

const NOW = '2026-03-06T12:00';
const DATASET = {
  reports: [
    { date: '2026-03-02', status: 'final', blocks: [{ pdfFileNames: ['Register.pdf'] }] },
    { date: '2026-03-03', blocks: [{ photoCount: 1 }] },
  ],
  notes: [{ title: 'Agenda', body: 'Budget review' }],
};

async function openProfileTab(page) {
  await openApp(page, { now: NOW, dataset: DATASET });
  await getTab(page, 'Profile').click();
}

const chooseBackup = (page, content, buttonName = 'Restore from JSON') =>
  chooseFiles(page, getButton(page, buttonName), createJsonFile(content));

async function downloadBackup(page) {
  await getButton(page, 'Backup to JSON').click();
  const { fileName, bytes } = await downloadFile(page, getButton(page, 'Save'));
  await expect(getText(page, `Saved as ${fileName}`)).toBeVisible();
  await getButton(page, 'Back').click();
  return JSON.parse(bytes);
}

test('acceptance check 10: a backup restores on a fresh install', async ({ page, context }) => {
  await openProfileTab(page);
  const backup = await downloadBackup(page);
  await expect(getButton(page, 'Backup to JSON')).toContainText('Last backup: 6 Mar 2026');

  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await openApp(page);
  await expect(getText(page, 'Welcome to Dayfolio')).toBeVisible();
  await chooseBackup(page, backup);
  await getButton(page, 'Replace all').click();
  await answerDialog(page, 'Replace');
  await getButton(page, 'Done').click();

  await expect(getReportRows(page)).toHaveText([/3 Mar.*Draft/, /2 Mar.*Final/]);
  await getReportRows(page).first().click();
  await expect(getButton(page, 'IMG_0001.jpg').locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await getButton(page, 'Back').click();
  await getTab(page, 'Notes').click();
  await expect(getButton(page, /^Agenda/)).toHaveCount(1);
  await getTab(page, 'Profile').click();
  await expect(getText(page, SAMPLE_PROFILE.fullName)).toBeVisible();
  expect(await downloadBackup(page)).toEqual({ ...backup, exportedAt: expect.any(String) });
});

test('acceptance check 11: an invalid file is refused and changes nothing', async ({ page }) => {
  allowWarnings(/backup is invalid/);
  await openProfileTab(page);
  const backup = await downloadBackup(page);
  const expectedFiles = await listStoredFiles(page, 'documents');

  for (const [content, expectedCause] of [
    [{ name: 'shopping list' }, 'This file was not created by Backup to JSON.'],
    [JSON.stringify(backup).slice(0, -200), 'The file is incomplete'],
    [{ ...backup, schemaVersion: 2 }, 'Update the app'],
  ]) {
    await chooseBackup(page, content);
    await expect(getText(page, 'Not a valid backup file')).toBeVisible();
    await expect(page.getByText(expectedCause)).toBeVisible();
    await getButton(page, 'Back').click();
  }

  expect(await listStoredFiles(page, 'documents')).toEqual(expectedFiles);
  expect(await downloadBackup(page)).toEqual({ ...backup, exportedAt: expect.any(String) });
});

test('Merge shows the counts, and names skipped blocks and damaged attachments', async ({
  page,
}) => {
  await openProfileTab(page);
  const profile = { ...createBackupDocument().profile, ...SAMPLE_PROFILE };
  const reports = ['02', '03', '04'].map((day) =>
    createReportRecord(day, `2026-03-${day}`, { profileSnapshot: profile }),
  );
  reports[2].blocks[0].attachments.push(
    createAttachmentRecord('', { fileName: 'scan.pdf', dataBase64: 'QU*D' }),
  );
  await chooseBackup(page, createBackupDocument({ profile, reports }));
  await getButton(page, 'Merge').click();
  await expect(getText(page, /adds that block and deletes none/)).toBeVisible();
  await getButton(page, 'Finish merge').click();
  await expect(page.getByRole('dialog')).toContainText('4 Mar 2026, scan.pdf');
  await answerDialog(page, 'Restore the rest');

  await expect(getText(page, / added, /)).toHaveText([
    '1 added, 2 skipped',
    '2 added, 1 skipped',
    '2 added, 2 skipped',
    '1 added, 0 skipped',
  ]);
  await expect(
    getText(page, /Block “2 Mar 2026, .*: the report on this phone is Final/),
  ).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getReportRows(page)).toHaveCount(3);
  await getReportRows(page).nth(1).click();
  await expect(getBlockCards(page)).toHaveCount(2);
});

test('Replace all states what it deletes, and can be retried after full storage', async ({
  page,
}) => {
  allowWarnings(/disk is full/);
  await openProfileTab(page);
  const report = createReportRecord('report', '2026-03-05', { blocks: [createBlockRecord('a')] });
  await chooseBackup(page, createBackupDocument({ reports: [report] }));
  await getButton(page, 'Replace all').click();
  await expect(page.getByRole('dialog')).toContainText(
    /deletes 2 reports, 2 attachments and 1 note.*This backup has no attachments/s,
  );

  await callDevControl(page, 'setControl', 'storage', 'full');
  await answerDialog(page, 'Replace');
  await expect(getText(page, /^Storage is full/)).toHaveText(
    'Storage is full. Free some space, then restore again. Your data has not changed.',
  );
  expect(await listStoredFiles(page, 'documents/attachments')).toHaveLength(2);

  await callDevControl(page, 'setControl', 'storage', null);
  await getButton(page, 'Replace all').click();
  await answerDialog(page, 'Replace');
  await getButton(page, 'Done').click();
  await expect(getReportRows(page)).toHaveText([/5 Mar/]);
  expect(await listStoredFiles(page, 'documents')).toEqual([]);
});

test('a backup counts only once it is saved or confirmed as sent, and leaving deletes it', async ({
  page,
}) => {
  allowWarnings(/availableBytes/);
  await openProfileTab(page);
  await callDevControl(page, 'setControl', 'storage', 'full');
  await getButton(page, 'Backup to JSON').click();
  await expect(getText(page, /^Storage is full/)).toBeVisible();
  expect(await listStoredFiles(page, 'cache')).toEqual([]);

  await callDevControl(page, 'setControl', 'storage', null);
  await getButton(page, 'Leave attachments out').click();
  await expect(getText(page, 'Photos and PDFs are not in this backup.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('Leave without saving the backup?');
  await answerDialog(page, 'Leave');
  await expect.poll(() => listStoredFiles(page, 'cache')).toEqual([]);

  await getButton(page, 'Backup to JSON').click();
  await expect(getText(page, /Original photos can hold the location/)).toBeVisible();
  await getButton(page, 'Share').click();
  await answerDialog(page, 'Not sent');
  await getButton(page, 'Back').click();
  await answerDialog(page, 'Leave');
  await expect(getButton(page, 'Backup to JSON')).toContainText('No backup created yet');

  await getButton(page, 'Backup to JSON').click();
  await chooseOption(page, 'Period', 'March 2026');
  const { filePath } = await downloadFile(page, getButton(page, 'Share'));
  await answerDialog(page, 'Yes, it was sent');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Backup to JSON')).toContainText(/6 Mar 2026.*only March 2026/);

  await chooseFiles(page, getButton(page, 'Restore from JSON'), filePath);
  await expect(getText(page, /^Merge is recommended/)).toBeVisible();
  const sharedFiles = (await listStoredFiles(page, 'cache')).filter((path) =>
    /Dayfolio/.test(path),
  );
  expect(sharedFiles).toHaveLength(2);
});
