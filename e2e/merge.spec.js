import { openApp } from './support/app';
import { answerDialog, getButton, getRadio, getTab, getText } from './support/controls';
import { chooseFiles, createJsonFile } from './support/files';
import { expect, test } from './support/fixtures';
import { getReportRows, TEST_TIME } from './support/reports';
import {
  createBackupDocument,
  createBlockRecord,
  createNoteRecord,
  createReportRecord,
} from '../testing/fixtures/backups';
import { createBlockContent, TEST_PROFILE } from '../testing/fixtures/records';

const NOTE = {
  id: 'note-1',
  title: 'Agenda',
  body: 'Budget',
  createdAt: '2026-01-01T00:00:00.000Z',
};

async function startMerge(page, content) {
  const reports = [
    { id: 'moved', date: '2026-10-06', blocks: [{ id: 'a', ...createBlockContent() }] },
  ];
  await openApp(page, {
    now: TEST_TIME,
    dataset: { profile: TEST_PROFILE, reports, notes: [NOTE] },
  });
  await getTab(page, 'Profile').click();
  await chooseFiles(
    page,
    getButton(page, 'Restore from JSON'),
    createJsonFile(createBackupDocument(content)),
  );
  await getButton(page, 'Merge').click();
}

test('the review shows both versions, and the result names changed dates and omissions', async ({
  page,
}) => {
  await startMerge(page, {
    reports: [
      createReportRecord('new', '2026-10-06'),
      createReportRecord('moved', '2026-10-07', { blocks: [createBlockRecord('a')] }),
    ],
    notes: [createNoteRecord(NOTE.id, { ...NOTE, body: 'Budget\nStaff schedule' })],
  });
  await expect(getRadio(page, /^This phone.*Budget/)).toBeChecked();
  await expect(getRadio(page, /^Backup Newer.*Staff schedule/)).not.toBeChecked();
  await expect(getText(page, /Task new-block-0.*another day’s work/)).toBeVisible();

  await getRadio(page, /^Backup.*7 Oct/).click();
  await expect(getText(page, 'Will be left out')).toBeHidden();
  await getButton(page, 'Finish merge').click();

  await expect(getText(page, '6 Oct 2026, 7 Oct 2026')).toBeVisible();
  await expect(getText(page, /Note “Agenda”: this phone’s version was kept/)).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getReportRows(page)).toHaveText([/7 Oct.*Sort incoming/, /6 Oct.*Task new/]);
});

test('a backup with another employee ID needs a confirmation that names both people', async ({
  page,
}) => {
  await startMerge(page, {
    profile: { ...createBackupDocument().profile, fullName: 'Agus Salim', employeeId: '42' },
  });

  await expect(page.getByRole('dialog')).toContainText(/Agus Salim \(42\).*Ratna Wulandari/);
  await answerDialog(page, 'Cancel');
  await expect(getButton(page, 'Replace all')).toBeVisible();
});
