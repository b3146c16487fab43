import { cpSync, readFileSync, rmSync } from 'node:fs';

import {
  addBlock,
  advanceDays,
  backUpNextDay,
  getNotice,
  listBackupPaths,
  restoreSnapshot,
  runBackup,
} from '../../../../testing/automaticBackups';
import { readStoredData } from '../../../../testing/backupOperations';
import { createFaultInjector } from '../../../../testing/createFaultInjector';
import { manageEnvironments } from '../../../../testing/manageEnvironments';
import { allowWarnings } from '../../../../testing/warnings';

const createEnvironment = manageEnvironments();

// Each time slice ends with a query, so a running clock would shift the operations' indexes.
jest.spyOn(Date, 'now').mockReturnValue(0);

// With the tested run's day, these days make the snapshot from before the deletion expire.
const INTERMEDIATE_DAY_COUNT = 6;

/** Prepares a run that adds a subdirectory, a file and a snapshot, and prunes snapshots and a file. */
async function prepareRun(phone) {
  const { reportService, automaticBackupService } = phone.services;
  await automaticBackupService.chooseDirectory();
  await reportService.deleteReport(await backUpNextDay(phone, ['deleted']));
  await addBlock(phone, ['kept']);
  await runBackup(phone);
  for (let dayIndex = 0; dayIndex < INTERMEDIATE_DAY_COUNT; dayIndex += 1) {
    await backUpNextDay(phone, []);
  }
  const previousData = await readStoredData(phone);
  advanceDays(phone, 1);
  await addBlock(phone, ['added']);
  return { previousData, currentData: await readStoredData(phone) };
}

/** Returns the content of the files that each complete snapshot references. Throws if one is missing. */
function listSnapshotContents(phone) {
  const readText = (path) => readFileSync(path, 'utf8');
  const filePaths = listBackupPaths(phone, /pdf$/);
  return listBackupPaths(phone, /json$/)
    .map(readText)
    .filter((text) => text.endsWith(']}\n'))
    .map((text) =>
      text
        .match(/[\da-f]{64}/g)
        .map((sha256) => readText(filePaths.find((path) => path.includes(sha256))))
        .join(),
    );
}

test.each(['storageFull', 'termination'])(
  '%s at any operation leaves every listed snapshot whole, and the next run completes',
  async (type) => {
    allowWarnings(/disk is full|injected ENOSPC|is damaged/);
    const { overrideAdapters, runWithFault } = createFaultInjector();
    const phone = await createEnvironment({ overrideAdapters, now: new Date(2026, 9, 24, 12) });
    const otherPhone = await createEnvironment({ profile: null });
    const { previousData, currentData } = await prepareRun(phone);
    const templatePath = `${otherPhone.rootDirectory}/template`;
    await phone.closeDatabase();
    cpSync(phone.rootDirectory, templatePath, { recursive: true });

    async function runFromTemplate(fault) {
      await phone.closeDatabase();
      rmSync(phone.rootDirectory, { recursive: true });
      cpSync(templatePath, phone.rootDirectory, { recursive: true });
      await phone.relaunchApp();
      const outcome = await runWithFault(fault, () => runBackup(phone));
      return { ...outcome, notice: type === 'storageFull' && (await getNotice(phone)) };
    }

    const previousContents = listSnapshotContents(phone);
    const { operationCount } = await runFromTemplate(null);
    const expectedPaths = listBackupPaths(phone, /pdf$/);
    const expectedContents = listSnapshotContents(phone);
    expect(previousContents).toContain('%PDF-deleted');
    expect(expectedContents).toEqual([
      ...Array(INTERMEDIATE_DAY_COUNT).fill('%PDF-kept'),
      '%PDF-kept,%PDF-added',
    ]);
    expect(expectedPaths).toHaveLength(2);

    for (let operationIndex = 0; operationIndex < operationCount; operationIndex += 1) {
      const { result: isComplete, notice } = await runFromTemplate({ type, operationIndex });
      await restoreSnapshot(otherPhone, phone);
      expect(isComplete ? [currentData] : [previousData, currentData]).toContainEqual(
        await readStoredData(otherPhone),
      );
      expect([...previousContents, ...expectedContents]).toEqual(
        expect.arrayContaining(listSnapshotContents(phone)),
      );
      if (!isComplete && type === 'storageFull') {
        expect(notice).toEqual({ kind: 'failure', failureReason: 'storageFull' });
      }

      if (type === 'termination') {
        await phone.relaunchApp();
      }
      await runBackup(phone);
      expect(listSnapshotContents(phone).at(-1)).toEqual(expectedContents.at(-1));
      expect(listBackupPaths(phone, /pdf$/)).toEqual(expectedPaths);
    }
  },
);
