import { truncateSync } from 'node:fs';

import { listFiles, restoreContent } from '../../../testing/backupOperations';
import {
  createBackupDocument,
  createBlockRecords,
  createReportRecord,
} from '../../../testing/fixtures/backups';
import { manageEnvironments } from '../../../testing/manageEnvironments';
import { mapValues } from '../../utils/collections';

const createEnvironment = manageEnvironments();

/** Returns an object that receives the longest `length` passed to each method of any reader. */
function trackReadLengths(fileSystem) {
  const maxLengths = {};
  const { openReader } = fileSystem;
  fileSystem.openReader = async (uri) =>
    mapValues(await openReader(uri), (method, name) => (offset, length = 0) => {
      maxLengths[name] = Math.max(maxLengths[name] ?? 0, length);
      return method(offset, length);
    });
  return maxLengths;
}

test('44 attachments of 4 MB: the warning precedes any writing, and both choices restore in bounded reads', async () => {
  const reports = [1, 2, 3, 4].map((day) =>
    createReportRecord(`report-${day}`, `2026-03-0${day}`, { blocks: createBlockRecords(day, 11) }),
  );
  const environment = await createEnvironment();
  await restoreContent(environment, createBackupDocument({ reports }));
  const { backupService, restoreService } = environment.services;
  const { fileSystem } = environment.adapters;
  for (const path of listFiles(environment, 'documents')) {
    truncateSync(new URL(fileSystem.documentDirectory + path), 4_000_000);
  }
  const maxLengths = trackReadLengths(fileSystem);

  expect((await backupService.prepareBackup()).isLarge).toBe(true);
  expect(listFiles(environment, 'cache')).toEqual([]);

  for (const includesAttachments of [true, false]) {
    const plan = await backupService.prepareBackup({ includesAttachments });
    const { file } = await backupService.writeBackup(plan);
    const { added } = await restoreService.replaceAllData(await restoreService.openBackup(file));
    expect(added).toEqual({
      reports: 4,
      blocks: 44,
      attachments: includesAttachments ? 44 : 0,
      notes: 1,
    });
  }
  expect(maxLengths.readBytes).toBeLessThan(2_000_000);
  expect(maxLengths.readAscii).toBeLessThan(2_000_000);
}, 180_000);
