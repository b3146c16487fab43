import { AppError, ErrorCode } from '../../domain/errors';
import { splitIntoChunks, sumValues } from '../../utils/collections';

const ROWS_PER_BATCH = 200;

export async function deleteAllRecords(repositories) {
  await repositories.editorDraftRepository.deleteAllDrafts();
  await repositories.reportRepository.deleteAllReports();
  await repositories.noteRepository.deleteAllNotes();
}

/** A reminder can open the Report editor while files are staged, which would invalidate the plan. */
export async function assertReportsUnchanged({ reportRepository }, localKeys) {
  const reportKeys = await reportRepository.listReportKeys();
  if (JSON.stringify(reportKeys) !== JSON.stringify(localKeys.reports)) {
    throw new AppError(ErrorCode.UNEXPECTED, 'the local reports changed after localKeys was read');
  }
}

/**
 * Stores the profile and settings of a backup. The notification permission belongs to the phone, so
 * this never switches the reminder on. Returns whether it is on in the backup and off here.
 */
export async function replaceProfileAndSettings(repositories, { profile, settings }) {
  const { reminderEnabled: isLocallyEnabled } = await repositories.settingsRepository.getSettings();
  const isEnabledInBackup = settings.reminderEnabled ?? isLocallyEnabled;
  await repositories.profileRepository.replaceProfile(profile);
  await repositories.settingsRepository.updateSettings({
    ...settings,
    reminderEnabled: isEnabledInBackup && isLocallyEnabled,
  });
  return isEnabledInBackup && !isLocallyEnabled;
}

/** Inserts the records of `plan`. Awaits `onBatch(fraction)` between the statements. */
export async function insertRecords(repositories, { plan, attachments, updatedAt, onBatch }) {
  const { reportRepository, blockRepository, attachmentRepository, noteRepository } = repositories;
  const tables = [
    { rows: plan.reports, insertRows: reportRepository.insertReports },
    { rows: plan.blocks, insertRows: blockRepository.insertBlocks },
    { rows: attachments, insertRows: attachmentRepository.insertAttachments },
    { rows: plan.notes, insertRows: noteRepository.insertNotes },
  ];
  const rowCount = sumValues(tables, ({ rows }) => rows.length);
  let insertedCount = 0;
  for (const { rows, insertRows } of tables) {
    for (const batch of splitIntoChunks(rows, ROWS_PER_BATCH)) {
      await onBatch(insertedCount / rowCount);
      await insertRows(batch);
      insertedCount += batch.length;
    }
  }
  for (const changes of plan.reportChanges) {
    await reportRepository.updateReport({ ...changes, updatedAt });
  }
  await onBatch(1);
}
