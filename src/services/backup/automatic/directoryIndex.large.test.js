import { existsSync, rmSync } from 'node:fs';

import { backUpNextDay, enableBackup, listBackupPaths } from '../../../../testing/automaticBackups';
import { restoreContent } from '../../../../testing/backupOperations';
import {
  createBackupDocument,
  createBlockRecords,
  createReportRecord,
} from '../../../../testing/fixtures/backups';
import { manageEnvironments } from '../../../../testing/manageEnvironments';
import { addDaysToDate } from '../../../domain/dates';

const createEnvironment = manageEnvironments();

test('any one of 400 attachments that is deleted from the directory is copied again within five snapshots', async () => {
  const phone = await createEnvironment();
  const reports = Array.from({ length: 20 }, (_, index) =>
    createReportRecord(`report-${index}`, addDaysToDate('2026-03-01', index), {
      blocks: createBlockRecords(index, 20),
    }),
  );
  await restoreContent(phone, createBackupDocument({ reports }));
  await enableBackup(phone);

  for (const path of listBackupPaths(phone, /pdf$/).slice(0, 6)) {
    rmSync(path);
    for (let dayIndex = 0; dayIndex < 5; dayIndex += 1) {
      await backUpNextDay(phone, []);
    }

    expect(existsSync(path)).toBe(true);
  }
});
