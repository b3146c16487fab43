import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

// Each function takes the result of createTestEnvironment.

/** `content` is a backup document, its text or its bytes. */
export async function openBackupContent(environment, content) {
  const isSerialized = typeof content === 'string' || ArrayBuffer.isView(content);
  const bytes = Buffer.from(isSerialized ? content : JSON.stringify(content));
  const pickedFile = await environment.createPickedFile('backup.json', bytes);
  return environment.services.restoreService.openBackup(pickedFile);
}

/** `methodName` is `replaceAllData` or `mergeBackup`. */
export async function restoreContent(
  environment,
  content,
  methodName = 'replaceAllData',
  options = {},
) {
  const { restoreService } = environment.services;
  const backup = await openBackupContent(environment, content);
  try {
    return await restoreService[methodName](backup, options);
  } finally {
    await restoreService.closeBackup(backup);
  }
}

/** Returns the result of `writeBackup` with the `text` of its file. */
export async function exportBackup({ services: { backupService } }, options) {
  const result = await backupService.writeBackup(
    await backupService.prepareBackup(options),
    options,
  );
  return { ...result, text: readFileSync(new URL(result.file.uri), 'utf8') };
}

/** Returns the sorted, relative paths of the files in `documents` or `cache`, except the reserve. */
export function listFiles({ rootDirectory }, directoryName) {
  const directoryPath = join(rootDirectory, directoryName);
  return [...readdirSync(directoryPath, { recursive: true, withFileTypes: true })]
    .filter((entry) => entry.isFile() && entry.name !== 'reserve.bin')
    .map((entry) =>
      relative(directoryPath, join(entry.parentPath, entry.name)).replaceAll('\\', '/'),
    )
    .sort();
}

/**
 * Returns all user data. An attachment has the `digest` of its file in place of its id and path, so
 * this throws if a row has no file. `orphanedFiles` are the files that nothing references.
 */
export async function readStoredData(environment) {
  const { database, reportService, attachmentStore } = environment.services;
  const referencedIds = new Set();

  function digestAttachment({ id, localPath, ...fields }) {
    referencedIds.add(id);
    const bytes = readFileSync(new URL(attachmentStore.getFileUri({ localPath })));
    return { ...fields, digest: createHash('sha256').update(bytes).digest('hex') };
  }
  const digestAttachments = (record) => ({
    ...record,
    attachments: record.attachments?.map(digestAttachment),
  });

  const reports = await reportService.getReports(await database.reportRepository.listIds());
  const editorDrafts = await database.editorDraftRepository.listEditorDrafts();
  return {
    profile: await database.profileRepository.findProfile(),
    settings: await database.settingsRepository.getValues(),
    reports: reports.map((report) => ({ ...report, blocks: report.blocks.map(digestAttachments) })),
    reportFormat: await database.reportFormatRepository.getValues(),
    categories: await database.categoryRepository.listRecords(),
    absences: await database.absenceRepository.listRecords(),
    notes: await database.noteRepository.listRecords(),
    editorDrafts: editorDrafts.map((editorDraft) => ({
      ...editorDraft,
      content: digestAttachments(editorDraft.content),
    })),
    orphanedFiles: listFiles(environment, 'documents').filter(
      (path) => !referencedIds.has(/([^/]+)\.\w+$/.exec(path)[1]),
    ),
  };
}
