import { createAbsenceService } from './absenceService';
import { createAdService } from './adService';
import { createAttachmentImporter } from './attachments/attachmentImporter';
import { createAttachmentService } from './attachments/attachmentService';
import { createAttachmentStore } from './attachments/attachmentStore';
import { createPhotoTileService } from './attachments/photoTileService';
import { createAutomaticBackupService } from './backup/automatic/automaticBackupService';
import { createBackupService } from './backup/backupService';
import { createBackupStatusService } from './backup/backupStatusService';
import { createRestoreService } from './backup/restoreService';
import { createCategoryService } from './categoryService';
import { createChangeService } from './changeService';
import { createDictationService } from './dictation/dictationService';
import { createEditorDraftService } from './editorDraftService';
import { createReportFormatService } from './export/reportFormatService';
import { createMaintenanceService } from './maintenanceService';
import { createNoteService } from './noteService';
import { createPhotoImportService } from './photoImport/photoImportService';
import { createPhotoImportWriter } from './photoImport/photoImportWriter';
import { createProfileService } from './profileService';
import { createQueryCache } from './queryCache';
import { createReminderService } from './reminderService';
import { createBlockService } from './reports/blockService';
import { createReportService } from './reports/reportService';
import { createReportWriter } from './reports/reportWriter';
import { createSuggestionService } from './reports/suggestionService';
import { createScanService } from './scan/scanService';
import { createSettingsService } from './settingsService';
import { createTemporaryFileService } from './temporaryFileService';
import { openRepositories } from '../database/openRepositories';
import { createExportService } from './export/exportService';
import { createStorageReserve } from './storageReserve';
import { createSummaryService } from './summaryService';

// A factory receives the adapters, the repositories, the clock and the services above it.
const SERVICE_FACTORIES = {
  changeService: createChangeService,
  queryCache: createQueryCache,
  storageReserve: createStorageReserve,
  temporaryFileService: createTemporaryFileService,
  attachmentStore: createAttachmentStore,
  attachmentImporter: createAttachmentImporter,
  attachmentService: createAttachmentService,
  photoTileService: createPhotoTileService,
  maintenanceService: createMaintenanceService,
  profileService: createProfileService,
  settingsService: createSettingsService,
  summaryService: createSummaryService,
  absenceService: createAbsenceService,
  categoryService: createCategoryService,
  editorDraftService: createEditorDraftService,
  reportWriter: createReportWriter,
  reportService: createReportService,
  blockService: createBlockService,
  suggestionService: createSuggestionService,
  photoImportService: createPhotoImportService,
  photoImportWriter: createPhotoImportWriter,
  noteService: createNoteService,
  dictationService: createDictationService,
  scanService: createScanService,
  reportFormatService: createReportFormatService,
  exportService: createExportService,
  backupService: createBackupService,
  restoreService: createRestoreService,
  automaticBackupService: createAutomaticBackupService,
  backupStatusService: createBackupStatusService,
  adService: createAdService,
  reminderService: createReminderService,
};

/** Reading a missing dependency throws, so that it fails at startup and not at its first use. */
function requireDependencies(serviceName, dependencies) {
  return new Proxy(dependencies, {
    get(target, name) {
      if (target[name] === undefined) {
        throw new ReferenceError(`${serviceName} depends on ${String(name)}, which is undefined`);
      }
      return target[name];
    },
  });
}

/** Opens the database and builds every service. `database` is exposed for seeding and tests. */
export async function createServices(adapters, { getCurrentTime = () => new Date() } = {}) {
  const database = await openRepositories(adapters.openDatabase);
  const services = {};
  for (const [serviceName, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[serviceName] = createService(
      requireDependencies(serviceName, { ...adapters, ...database, ...services, getCurrentTime }),
    );
  }
  return { ...services, adapters, database };
}
