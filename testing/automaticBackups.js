import { join } from 'node:path';

import { addDays } from 'date-fns/addDays';

import { listFiles } from './backupOperations';
import { createReportWithBlocks } from './fixtures/records';
import { formatIsoDate } from '../src/domain/dates';

// Each function takes the result of createTestEnvironment.

export const getDirectoryControls = ({ adapters }) => adapters.backupDirectory.controls;

/** Returns the sorted absolute paths that match `pattern` in the directory that the picker returns. */
export function listBackupPaths(environment, pattern = /./) {
  const { pickedPath } = getDirectoryControls(environment);
  return listFiles({ rootDirectory: pickedPath }, '')
    .filter((path) => pattern.test(path))
    .map((path) => join(pickedPath, path));
}

/** Adds a block to today's report, with one PDF per item of `contents`. Returns the report's id. */
export async function addBlock({ services, clock, createPickedFile }, contents) {
  const date = formatIsoDate(clock.now);
  const pickedFiles = await Promise.all(
    (contents ?? [date]).map((text) =>
      createPickedFile(`${text}.pdf`, Buffer.from(`%PDF-${text}`)),
    ),
  );
  const { attachments } = await services.attachmentService.importFiles({
    pickedFiles,
    kind: 'pdf',
  });
  return createReportWithBlocks(services, date, [{ attachments }]);
}

export function advanceDays({ clock }, dayCount) {
  clock.now = addDays(clock.now, dayCount);
}

export const runBackup = ({ services }) => services.automaticBackupService.runBackup();

/** Chooses the directory and backs up. Returns the result of `chooseDirectory`. */
export async function enableBackup(environment) {
  const choice = await environment.services.automaticBackupService.chooseDirectory();
  await runBackup(environment);
  return choice;
}

/** Moves to the next day, adds a block and backs up. Returns the report's id. */
export async function backUpNextDay(environment, contents) {
  advanceDays(environment, 1);
  const reportId = await addBlock(environment, contents);
  await runBackup(environment);
  return reportId;
}

export async function listInstallations({ services: { restoreService } }) {
  return restoreService.listInstallations(await restoreService.pickDirectory());
}

export async function openSnapshot(environment, { installationIndex = 0, snapshotIndex = 0 } = {}) {
  const installation = (await listInstallations(environment))[installationIndex];
  return environment.services.restoreService.openSnapshot(installation, snapshotIndex);
}

/** Runs Replace all with a snapshot from the directory of `sourceEnvironment`. */
export async function restoreSnapshot(environment, sourceEnvironment, indexes) {
  getDirectoryControls(environment).pickedPath = getDirectoryControls(sourceEnvironment).pickedPath;
  await environment.services.restoreService.replaceAllData(
    await openSnapshot(environment, indexes),
  );
}

export const getNotice = ({ services, clock }) =>
  services.backupStatusService.getNotice(formatIsoDate(clock.now));
