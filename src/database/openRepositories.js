import { createAbsenceRepository } from './absenceRepository';
import { createAttachmentRepository } from './attachmentRepository';
import { createBackupEntryRepository } from './backupEntryRepository';
import { createBackupStateRepository } from './backupStateRepository';
import { createBlockRepository } from './blockRepository';
import { createCategoryRepository } from './categoryRepository';
import { createConnection } from './connection';
import { createEditorDraftRepository } from './editorDraftRepository';
import { createKeyValueRepository } from './keyValueRepository';
import { createNoteRepository } from './noteRepository';
import { createProfileRepository } from './profileRepository';
import { createReportRepository } from './reportRepository';
import { AppError, ErrorCode, hasErrorCode } from '../domain/errors';
import { runMigrations } from './migrations/runMigrations';
import { REPORT_FORMAT_DEFINITIONS } from '../domain/reportFormat';
import { SETTING_DEFINITIONS } from '../domain/settings';

// The page cache grows to at most 24 MB, which holds the searched text of about ten years.
const CONNECTION_PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA cache_size = -24000';

function createRepositories(executor) {
  return {
    absenceRepository: createAbsenceRepository(executor),
    attachmentRepository: createAttachmentRepository(executor),
    backupEntryRepository: createBackupEntryRepository(executor),
    backupStateRepository: createBackupStateRepository(executor),
    blockRepository: createBlockRepository(executor),
    categoryRepository: createCategoryRepository(executor),
    editorDraftRepository: createEditorDraftRepository(executor),
    noteRepository: createNoteRepository(executor),
    profileRepository: createProfileRepository(executor),
    reportFormatRepository: createKeyValueRepository(
      executor,
      'reportFormat',
      REPORT_FORMAT_DEFINITIONS,
    ),
    reportRepository: createReportRepository(executor),
    settingsRepository: createKeyValueRepository(executor, 'settings', SETTING_DEFINITIONS),
  };
}

/**
 * Opens and migrates the database; a failure leaves its file as it is. Returns the repositories
 * and `runInTransaction(callback)`, whose callback must use only the repositories it receives.
 */
export async function openRepositories(openDatabase) {
  try {
    const connection = createConnection(await openDatabase());
    await connection.executor.executeScript(CONNECTION_PRAGMAS);
    await runMigrations(connection);
    return {
      ...createRepositories(connection.executor),
      addCommitListener: connection.addCommitListener,
      runInTransaction: (callback) =>
        connection.runInTransaction((executor) => callback(createRepositories(executor))),
    };
  } catch (error) {
    throw hasErrorCode(error, ErrorCode.DATABASE_TOO_NEW) ||
      hasErrorCode(error, ErrorCode.STORAGE_FULL)
      ? error
      : new AppError(ErrorCode.DATABASE_UNAVAILABLE, error.message, { cause: error });
  }
}
