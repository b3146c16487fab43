import {
  addBlock,
  advanceDays,
  enableBackup,
  getDirectoryControls,
  getNotice,
} from '../../../testing/automaticBackups';
import { exportBackup, restoreContent } from '../../../testing/backupOperations';
import { createBackupDocument } from '../../../testing/fixtures/backups';
import { manageEnvironments } from '../../../testing/manageEnvironments';
import { getPeriod } from '../../domain/periods';

const createEnvironment = manageEnvironments();

/** Returns the kind of History's notice after `dayCount` more days. */
async function getNoticeKind(phone, dayCount = 0) {
  advanceDays(phone, dayCount);
  return (await getNotice(phone))?.kind ?? null;
}

async function deliverBackup(phone, options) {
  await phone.services.backupStatusService.recordManualBackup(await exportBackup(phone, options));
}

test('the offer follows the first report with a block, and does not return once dismissed', async () => {
  const phone = await createEnvironment();
  await phone.services.reportService.findOrCreateReport('2026-10-14');
  expect(await getNoticeKind(phone)).toBeNull();

  await addBlock(phone);
  expect(await getNoticeKind(phone)).toBe('offer');

  await phone.services.backupStatusService.dismissNotice();
  await deliverBackup(phone);
  expect(await getNoticeKind(phone, 400)).toBeNull();
});

test('the prompt comes seven days after the oldest change that is in no backup', async () => {
  const phone = await createEnvironment();
  getDirectoryControls(phone).canKeepPermission = false;
  await addBlock(phone);
  await deliverBackup(phone);
  advanceDays(phone, 20);
  const since = phone.clock.now.toISOString();
  await phone.services.noteService.saveNote({ body: 'Agenda', source: 'typed' });

  expect(await getNoticeKind(phone, 6)).toBeNull();
  await addBlock(phone);
  advanceDays(phone, 1);
  expect(await getNotice(phone)).toEqual({ kind: 'overdue', since });

  await phone.services.backupStatusService.dismissNotice();
  expect([await getNoticeKind(phone, 6), await getNoticeKind(phone, 1)]).toEqual([null, 'overdue']);
  await deliverBackup(phone);
  expect(await getNoticeKind(phone)).toBeNull();
});

test('a backup without attachments only postpones the prompt', async () => {
  const phone = await createEnvironment();
  await addBlock(phone);
  advanceDays(phone, 7);

  await deliverBackup(phone, { includesAttachments: false });

  expect([await getNoticeKind(phone, 6), await getNoticeKind(phone, 1)]).toEqual([null, 'overdue']);
});

test('with automatic backup the prompt is monthly, unless its runs stop', async () => {
  const phone = await createEnvironment();
  await addBlock(phone);
  await enableBackup(phone);

  expect([await getNoticeKind(phone, 29), await getNoticeKind(phone, 1)]).toEqual([
    null,
    'monthly',
  ]);
  await deliverBackup(phone);
  expect(await getNoticeKind(phone, 60)).toBeNull();

  await addBlock(phone);
  expect(await getNoticeKind(phone, 7)).toBe('unfinished');
});

test('backups of periods end the prompt only when they hold every change', async () => {
  const phone = await createEnvironment({ now: new Date(2026, 8, 30, 12) });
  await phone.services.backupStatusService.dismissNotice();
  for (const dayCount of [1, 10]) {
    await addBlock(phone);
    advanceDays(phone, dayCount);
  }

  await deliverBackup(phone, { period: getPeriod('month', '2026-10-01') });
  expect(await getNotice(phone)).toMatchObject({ since: new Date(2026, 8, 30, 12).toISOString() });

  await deliverBackup(phone, { period: getPeriod('month', '2026-09-01') });
  expect(await getNoticeKind(phone, 30)).toBeNull();
});

test('Replace all resets the last backup, and the restored data causes no prompt', async () => {
  const phone = await createEnvironment();
  const { settingsService, backupStatusService } = phone.services;
  await backupStatusService.dismissNotice();
  await deliverBackup(phone, { period: getPeriod('year', '2026-01-01') });

  await restoreContent(phone, createBackupDocument(), 'mergeBackup');
  expect((await settingsService.getSettings()).lastBackupAt).toBe(phone.clock.now.toISOString());

  await restoreContent(phone, createBackupDocument());
  expect((await settingsService.getSettings()).lastBackupAt).toBeNull();
  expect(await getNoticeKind(phone, 30)).toBeNull();
});

test('the last backup of version 1 counts after an upgrade', async () => {
  const phone = await createEnvironment();
  await addBlock(phone);

  await phone.services.settingsService.updateSettings({
    lastBackupAt: phone.clock.now.toISOString(),
  });

  expect(await getNoticeKind(phone, 30)).toBe('offer');
});
