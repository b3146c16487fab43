import { existsSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import {
  addBlock,
  advanceDays,
  backUpNextDay,
  enableBackup,
  getDirectoryControls,
  getNotice,
  listBackupPaths,
  listInstallations,
  openSnapshot,
  restoreSnapshot,
  runBackup,
} from '../../../../testing/automaticBackups';
import { listFiles, readStoredData, restoreContent } from '../../../../testing/backupOperations';
import { createBackupDocument } from '../../../../testing/fixtures/backups';
import { manageEnvironments } from '../../../../testing/manageEnvironments';
import { allowWarnings } from '../../../../testing/warnings';

const createEnvironment = manageEnvironments();

async function createBackedUpPhone(options) {
  const phone = await createEnvironment(options);
  await addBlock(phone);
  await enableBackup(phone);
  return phone;
}

async function readSnapshotData(phone, indexes) {
  const otherPhone = await createEnvironment({ profile: null });
  await restoreSnapshot(otherPhone, phone, indexes);
  return readStoredData(otherPhone);
}

/** Returns the names of the files that `operation` adds to the directory. */
async function recordAddedFiles({ adapters }, operation) {
  const moveFileIn = jest.spyOn(adapters.backupDirectory, 'moveFileIn');
  await operation();
  const fileNames = moveFileIn.mock.calls.map(([uri]) => basename(uri));
  moveFileIn.mockRestore();
  return fileNames;
}

test('each content is copied once, after the marker that hides it from the gallery', async () => {
  const phone = await createEnvironment();
  await addBlock(phone, ['letter']);
  const letterName = `${await phone.adapters.calculateSha256(Buffer.from('%PDF-letter'))}.pdf`;

  expect(await recordAddedFiles(phone, () => enableBackup(phone))).toEqual([
    '.nomedia',
    letterName,
    'snapshot-2026-10-14-1200-1.json',
  ]);
  await restoreSnapshot(phone, phone);
  await phone.relaunchApp();
  expect(await recordAddedFiles(phone, () => backUpNextDay(phone, ['letter']))).toEqual([
    'snapshot-2026-10-15-1200-2.json',
  ]);
  expect(await readSnapshotData(phone)).toEqual(await readStoredData(phone));
  expect(listFiles(phone, 'cache')).toEqual([]);
});

test.each([
  ['deleting a report', ({ services }, reportId) => services.reportService.deleteReport(reportId)],
  ['Replace all', (phone) => restoreContent(phone, createBackupDocument())],
])('the data from before %s outlasts later backups of that day', async (_, deleteData) => {
  const phone = await createEnvironment();
  const reportId = await addBlock(phone, ['letter']);
  await enableBackup(phone);
  const expectedData = await readStoredData(phone);

  await deleteData(phone, reportId);
  for (const content of ['a', 'b', 'c']) {
    await addBlock(phone, [content]);
    await runBackup(phone);
  }

  expect(await readSnapshotData(phone, { snapshotIndex: 2 })).toEqual(expectedData);
});

test('choosing the directory again replaces a damaged snapshot of unchanged size', async () => {
  const phone = await createBackedUpPhone();
  const [path] = listBackupPaths(phone, /snapshot/);
  writeFileSync(path, readFileSync(path).fill(0));
  allowWarnings(/is damaged/);

  await enableBackup(phone);

  expect(await readSnapshotData(phone)).toEqual(await readStoredData(phone));
});

test('the status counts the attachments whose files the phone has lost', async () => {
  const phone = await createEnvironment();
  await addBlock(phone, ['a', 'b']);
  const { database, attachmentStore, automaticBackupService } = phone.services;
  await attachmentStore.deleteFiles((await database.attachmentRepository.listRecords()).slice(1));

  await enableBackup(phone);

  expect(await automaticBackupService.getStatus()).toMatchObject({ missingFileCount: 1 });
});

test('switching off after the directory was deleted leaves the data unprotected', async () => {
  allowWarnings(/The automatic backup failed/);
  const phone = await createBackedUpPhone();
  rmSync(getDirectoryControls(phone).pickedPath, { recursive: true });
  await runBackup(phone);

  await phone.services.automaticBackupService.disableBackup();
  advanceDays(phone, 7);

  expect(await getNotice(phone)).toMatchObject({ kind: 'overdue' });
});

test('without changes a run writes no file and no row, also in a new process', async () => {
  const phone = await createBackedUpPhone();
  advanceDays(phone, 1);
  await phone.services.settingsService.updateSettings({ adsFreeUntil: '2026-10-16T00:00:00Z' });
  await phone.relaunchApp();
  const handleWrite = jest.fn();
  phone.services.database.addCommitListener(handleWrite);
  for (const methodName of ['writeBytes', 'openWriter', 'createDirectory', 'deleteFile']) {
    phone.adapters.fileSystem[methodName] = handleWrite;
  }

  expect([await runBackup(phone), await runBackup(phone)]).toEqual([true, true]);

  expect(handleWrite).not.toHaveBeenCalled();
});

test('a reinstalled app offers the earlier backup, and 60 days of pruning leave it whole', async () => {
  const earlierPhone = await createBackedUpPhone();
  await backUpNextDay(earlierPhone);
  const earlierPaths = listBackupPaths(earlierPhone);
  const phone = await createEnvironment({ now: new Date(2026, 9, 16, 9) });
  getDirectoryControls(phone).pickedPath = getDirectoryControls(earlierPhone).pickedPath;

  const { otherInstallations } = await enableBackup(phone);
  for (let dayIndex = 0; dayIndex < 60; dayIndex += 1) {
    await backUpNextDay(phone, []);
  }

  expect(otherInstallations).toMatchObject([{ snapshots: [{ date: '2026-10-15' }, {}] }]);
  expect(earlierPaths.filter(existsSync)).toEqual(earlierPaths);
  expect(await readSnapshotData(phone, { installationIndex: 1 })).toEqual(
    await readStoredData(earlierPhone),
  );
  const [{ isOwn, snapshots }] = await listInstallations(phone);
  expect(isOwn).toBe(true);
  expect(snapshots.map(({ date }) => date.slice(5)).join(' ')).toBe(
    '12-15 12-14 12-13 12-12 12-11 12-10 12-09 11-30 10-31',
  );
});

test('a file stays while any snapshot references it, and foreign files always stay', async () => {
  const phone = await createBackedUpPhone({ now: new Date(2026, 9, 30, 12) });
  const foreignPaths = listBackupPaths(phone, /json|pdf/).map((path) =>
    join(dirname(path), `Copy of ${basename(path)}`),
  );
  foreignPaths.forEach((path) => writeFileSync(path, 'foreign'));
  const listContents = () =>
    listBackupPaths(phone, /pdf$/)
      .map((path) => readFileSync(path, 'utf8'))
      .sort();
  for (const reportId of [
    await backUpNextDay(phone, ['month-end']),
    await backUpNextDay(phone, ['transient']),
  ]) {
    await phone.services.reportService.deleteReport(reportId);
  }

  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
    expect(listContents()).toContain('%PDF-transient');
    await phone.services.automaticBackupService.chooseDirectory();
    await backUpNextDay(phone, []);
  }

  expect(listContents()).toEqual(['%PDF-2026-10-30', '%PDF-month-end', 'foreign']);
  expect(foreignPaths.filter(existsSync)).toEqual(foreignPaths);
  expect((await readSnapshotData(phone, { snapshotIndex: 7 })).reports).toHaveLength(2);
});

test('the latest snapshot stays the newest after the clock is set back', async () => {
  const phone = await createBackedUpPhone();
  for (let dayIndex = 0; dayIndex < 8; dayIndex += 1) {
    await backUpNextDay(phone, []);
  }
  advanceDays(phone, -20);

  await backUpNextDay(phone);

  expect(await readSnapshotData(phone)).toEqual(await readStoredData(phone));
});

test.each([
  ['a deleted attachment', (phone) => rmSync(listBackupPaths(phone, /pdf$/)[0])],
  ['a truncated attachment', (phone) => truncateSync(listBackupPaths(phone, /pdf$/)[0], 3)],
  ['a truncated snapshot', (phone) => truncateSync(listBackupPaths(phone, /json$/)[0], 90)],
  [
    'a deleted subdirectory',
    (phone) => rmSync(dirname(listBackupPaths(phone, /json$/)[0]), { recursive: true }),
  ],
])('the next run repairs %s without any change to the data', async (_, damageDirectory) => {
  allowWarnings(/is damaged/);
  const phone = await createBackedUpPhone();
  damageDirectory(phone);

  await runBackup(phone);

  expect(await readSnapshotData(phone)).toEqual(await readStoredData(phone));
  expect(listBackupPaths(phone)).toHaveLength(3);
});

test.each([
  ['is deleted', ({ pickedPath }) => rmSync(pickedPath, { recursive: true })],
  ['has lost its permission', (controls) => Object.assign(controls, { hasPermission: false })],
])('a directory that %s is reported until it is chosen again', async (_, removeAccess) => {
  allowWarnings(/no directory is accessible/);
  const phone = await createBackedUpPhone();
  removeAccess(getDirectoryControls(phone));

  expect(await runBackup(phone)).toBe(false);
  await phone.relaunchApp();
  expect(await getNotice(phone)).toEqual({
    kind: 'failure',
    failureReason: 'directoryUnavailable',
  });

  await enableBackup(phone);
  expect(await getNotice(phone)).toBeNull();
  expect(await readSnapshotData(phone)).toEqual(await readStoredData(phone));
});

test.each(['.json', '.pdf'])('a %s file that reads back altered does not count', async (suffix) => {
  allowWarnings(/differs from|does not have the digest/);
  const phone = await createBackedUpPhone();
  const expectedData = await readStoredData(phone);
  const { writeBytes } = phone.adapters.fileSystem;
  phone.adapters.fileSystem.writeBytes = (uri, bytes) =>
    writeBytes(uri, uri.includes('Backups') && uri.endsWith(suffix) ? bytes.with(-9, 0x78) : bytes);

  await backUpNextDay(phone);
  expect(await getNotice(phone)).toMatchObject({ failureReason: 'writeFailed' });
  expect(await readSnapshotData(phone)).toEqual(expectedData);

  phone.adapters.fileSystem.writeBytes = writeBytes;
  await runBackup(phone);
  expect(await getNotice(phone)).toBeNull();
  expect(await readSnapshotData(phone)).toEqual(await readStoredData(phone));
});

test('data that a restore would refuse writes no snapshot', async () => {
  allowWarnings(/descriptionTooShort/);
  const phone = await createBackedUpPhone();
  const { blockRepository } = phone.services.database;
  await blockRepository.updateRecord({
    ...(await blockRepository.listRecords())[0],
    description: '',
  });

  expect(await recordAddedFiles(phone, () => runBackup(phone))).toEqual([]);
  expect(await getNotice(phone)).toMatchObject({ failureReason: 'recordInvalid' });
});

test('copying stops before it takes the space that saving needs', async () => {
  allowWarnings(/availableBytes/);
  const phone = await createBackedUpPhone();
  phone.adapters.fileSystem.getAvailableBytes = async () => 30_000_000;

  expect(await recordAddedFiles(phone, () => backUpNextDay(phone))).toEqual([]);
  expect(await getNotice(phone)).toMatchObject({ failureReason: 'storageFull' });
});

test('a report that is deleted during a run is wholly absent from its snapshot', async () => {
  const phone = await createBackedUpPhone();
  advanceDays(phone, 1);
  const reportId = await addBlock(phone, ['first', 'second']);
  const { moveFileIn } = phone.adapters.backupDirectory;
  // This would never resolve if the run held the database queue or the attachment store.
  jest
    .spyOn(phone.adapters.backupDirectory, 'moveFileIn')
    .mockImplementationOnce(async (...uris) => {
      await phone.services.reportService.deleteReport(reportId);
      advanceDays(phone, 1);
      await addBlock(phone);
      return moveFileIn(...uris);
    });

  await runBackup(phone);

  expect(await readSnapshotData(phone)).toEqual(await readStoredData(phone));
});

test('a file that the phone has lost stays in the backup, and Merge brings it back', async () => {
  const phone = await createBackedUpPhone();
  const { attachmentStore, database, restoreService } = phone.services;
  await attachmentStore.deleteFiles(await database.attachmentRepository.listRecords());
  await backUpNextDay(phone, []);

  await restoreService.mergeBackup(await openSnapshot(phone));

  expect((await readStoredData(phone)).reports[0].blocks[0].attachments).toHaveLength(1);
});

test('without a persistent permission, backups pause at relaunch and continue incrementally', async () => {
  const phone = await createEnvironment();
  const controls = Object.assign(getDirectoryControls(phone), { canKeepPermission: false });
  await enableBackup(phone);
  await backUpNextDay(phone);
  controls.hasPermission = false;
  await phone.relaunchApp();

  expect(await recordAddedFiles(phone, () => backUpNextDay(phone))).toEqual([]);
  expect(await getNotice(phone)).toBeNull();
  advanceDays(phone, 1);
  expect(await getNotice(phone)).toMatchObject({ kind: 'paused' });

  expect(await recordAddedFiles(phone, () => enableBackup(phone))).toHaveLength(2);
  expect(await getNotice(phone)).toBeNull();
  expect(await readSnapshotData(phone)).toEqual(await readStoredData(phone));
});

test('choosing the installation’s own subdirectory continues in it', async () => {
  const phone = await createBackedUpPhone();
  getDirectoryControls(phone).pickedPath = dirname(listBackupPaths(phone, /json$/)[0]);

  expect(await recordAddedFiles(phone, () => enableBackup(phone))).toEqual([]);
});

test('nothing is written during a suspension or after switching off', async () => {
  const phone = await createBackedUpPhone();
  const { automaticBackupService } = phone.services;
  const resumeRuns = automaticBackupService.suspendRuns();

  expect(await recordAddedFiles(phone, () => backUpNextDay(phone))).toEqual([]);
  resumeRuns();
  expect(await recordAddedFiles(phone, () => runBackup(phone))).toHaveLength(2);

  await automaticBackupService.disableBackup();
  expect(await recordAddedFiles(phone, () => backUpNextDay(phone))).toEqual([]);
  expect(listBackupPaths(phone)).toHaveLength(5);
});
