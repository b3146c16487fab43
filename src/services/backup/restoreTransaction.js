import { listChildTypeNames, loadRecords, RECORD_TYPES } from './recordTypes';
import { MAX_ROWS_PER_STATEMENT } from '../../database/statements';
import { AppError, ErrorCode } from '../../domain/errors';
import { isSameEmployee } from '../../domain/profile';
import { REPORT_FORMAT_DEFINITIONS } from '../../domain/reportFormat';
import { getDefaultValues } from '../../domain/valueDefinitions';
import { splitIntoChunks, sumValues } from '../../utils/collections';
import { isDeepEqual } from '../../utils/structuralSharing';

const getRepository = (repositories, typeName) =>
  repositories[RECORD_TYPES[typeName].repositoryName];

const replaceReportFormat = ({ reportFormatRepository }, { reportFormat }) =>
  reportFormatRepository.updateValues({
    ...getDefaultValues(REPORT_FORMAT_DEFINITIONS),
    ...reportFormat,
  });

/**
 * Stores the profile, settings and report format of a backup. The notification permission belongs to
 * the phone, so this never switches the reminder on. Returns `{ isReminderPending }`.
 */
async function replacePreferences(repositories, { backup, restoredAt }) {
  const { reminderEnabled: isLocallyEnabled } = await repositories.settingsRepository.getValues();
  const isEnabledInBackup = backup.settings.reminderEnabled ?? isLocallyEnabled;
  await repositories.profileRepository.replaceProfile(backup.profile);
  await replaceReportFormat(repositories, backup);
  await repositories.settingsRepository.updateValues({
    ...backup.settings,
    reminderEnabled: isEnabledInBackup && isLocallyEnabled,
    lastBackupAt: null,
  });
  // The phone's earlier backups are of other data, and all of the new data is in `backup`.
  await repositories.backupStateRepository.updateValues({
    coveredUntil: restoredAt,
    periodBackups: [],
  });
  return { isReminderPending: isEnabledInBackup && !isLocallyEnabled };
}

/** The start of Replace all's transaction. */
export async function prepareReplacement(repositories, restore) {
  await repositories.editorDraftRepository.deleteAllRecords();
  for (const typeName of listChildTypeNames(undefined).reverse()) {
    await getRepository(repositories, typeName).deleteAllRecords();
  }
  return replacePreferences(repositories, restore);
}

/** The start of Merge's transaction. The phone keeps whatever preferences it has set up. */
export async function prepareMerge(repositories, { backup, plan, restoredAt }) {
  if (!isDeepEqual(await loadRecords(repositories), plan.localRecords)) {
    throw new AppError(ErrorCode.UNEXPECTED, 'the local records changed after the plan was made');
  }
  const profile = await repositories.profileRepository.findProfile();
  if (!profile) {
    return replacePreferences(repositories, { backup, restoredAt });
  }
  const reportFormat = await repositories.reportFormatRepository.getValues();
  const defaultFormat = getDefaultValues(REPORT_FORMAT_DEFINITIONS);
  const backupFormat = { ...defaultFormat, ...backup.reportFormat };
  if ([reportFormat, defaultFormat].some((format) => isDeepEqual(format, backupFormat))) {
    return {};
  }
  // The format can hold the employee's signature.
  if (!isSameEmployee(profile, backup.profile) || !isDeepEqual(reportFormat, defaultFormat)) {
    return { reportFormatOutcome: 'kept' };
  }
  await replaceReportFormat(repositories, backup);
  return { reportFormatOutcome: 'applied' };
}

/** Applies `plan`. Awaits `onBatch(fraction)` between the insertions. */
export async function applyPlan(repositories, { deletedIds, updates, inserts }, onBatch) {
  // Reports can exchange their dates, which are unique after every statement.
  for (const { id } of updates.reports) {
    await repositories.reportRepository.updateRecord({ id, date: `moving:${id}` });
  }
  const rowCount = sumValues(Object.values(inserts), ({ length }) => length);
  let insertedCount = 0;
  for (const typeName of Object.keys(RECORD_TYPES)) {
    const repository = getRepository(repositories, typeName);
    await repository.deleteRecords(deletedIds[typeName]);
    for (const record of updates[typeName]) {
      await repository.updateRecord(record);
    }
    for (const batch of splitIntoChunks(inserts[typeName], MAX_ROWS_PER_STATEMENT)) {
      await onBatch(insertedCount / rowCount);
      await repository.insertRecords(batch);
      insertedCount += batch.length;
    }
  }
  await onBatch(1);
}
