import { lightFormat } from 'date-fns/lightFormat';

import { createInvalidBackupError, getBase64Length, MAX_TEXT_BYTES } from './backupFormat';
import { serializeBackup } from './backupSerializer';
import { countRecords, loadRecords, VALUE_TYPES } from './recordTypes';
import { requireFreeSpace, verifyFileSize } from './storageChecks';
import { writeTextFile } from './textFileWriter';
import { createYieldingReporter } from './yieldingReporter';
import { pickExportedValues } from '../../domain/valueDefinitions';
import { indexItems } from '../../utils/collections';
import { joinFileUri } from '../../utils/fileNames';

const SIZE_WARNING_BYTES = 200_000_000;

function createFileName(exportedAt, includesAttachments) {
  const timestamp = lightFormat(new Date(exportedAt), 'yyyy-MM-dd-HHmm');
  return `Dayfolio-backup-${timestamp}${includesAttachments ? '' : '-no-attachments'}.json`;
}

export function createBackupService({
  runInTransaction,
  attachmentStore,
  temporaryFileService,
  fileSystem,
  getCurrentTime,
}) {
  function loadSnapshot() {
    return runInTransaction(async (repositories) => {
      const snapshot = {
        exportedAt: getCurrentTime().toISOString(),
        profile: await repositories.profileRepository.findProfile(),
        records: await loadRecords(repositories),
      };
      for (const [typeName, { repositoryName, definitions }] of Object.entries(VALUE_TYPES)) {
        snapshot[typeName] = pickExportedValues(
          definitions,
          await repositories[repositoryName].getValues(),
        );
      }
      return snapshot;
    });
  }

  /** Sets each attachment's measured size. Removes those without a file and returns their names. */
  async function measureAttachments(records, reportProgress) {
    const { attachments } = records;
    for (const [index, attachment] of attachments.entries()) {
      await reportProgress('measuring', index / attachments.length);
      attachment.sizeBytes = await fileSystem.getFileSize(attachmentStore.getFileUri(attachment));
    }
    const blocksById = indexItems(records.blocks);
    const reportsById = indexItems(records.reports);
    const missingFiles = attachments
      .filter(({ sizeBytes }) => sizeBytes === null)
      .map(({ blockId, fileName }) => ({
        date: reportsById.get(blocksById.get(blockId).reportId).date,
        fileName,
      }));
    records.attachments = attachments.filter(({ sizeBytes }) => sizeBytes !== null);
    return missingFiles;
  }

  /** Returns the exact size of the file. Throws if a restore would refuse that much text. */
  async function calculateFileSize(snapshot, includesAttachments, reportProgress) {
    const encoder = new TextEncoder();
    let textBytes = 0;
    let base64Bytes = 0;
    for (const { text, attachment } of serializeBackup(snapshot, includesAttachments)) {
      await reportProgress('measuring', 1);
      textBytes += encoder.encode(text).length;
      base64Bytes += getBase64Length(attachment?.sizeBytes ?? 0);
      if (textBytes > MAX_TEXT_BYTES) {
        throw createInvalidBackupError('storedTextTooLarge');
      }
    }
    return textBytes + base64Bytes;
  }

  /**
   * Reads the records and measures the backup, without writing. Returns the plan for
   * `writeBackup`. `isLarge` means that `sizeBytes` exceeds SIZE_WARNING_BYTES; only such a plan
   * has `sizeWithoutAttachmentsBytes` and can be written without attachments.
   */
  async function prepareBackup(operationOptions) {
    const reportProgress = createYieldingReporter(operationOptions);
    await reportProgress('loading', 0);
    const snapshot = await loadSnapshot();
    const missingFiles = await measureAttachments(snapshot.records, reportProgress);
    const sizeBytes = await calculateFileSize(snapshot, true, reportProgress);
    const isLarge = sizeBytes > SIZE_WARNING_BYTES;
    const sizeWithoutAttachmentsBytes = isLarge
      ? await calculateFileSize(snapshot, false, reportProgress)
      : null;
    return { snapshot, missingFiles, sizeBytes, sizeWithoutAttachmentsBytes, isLarge };
  }

  async function writeSegments({ uri, segments, sizeBytes, reportProgress }) {
    await reportProgress('writing', 0);
    const onProgress = (writtenBytes) => reportProgress('writing', writtenBytes / sizeBytes);
    await writeTextFile({ fileSystem, uri, onProgress }, async (writeText) => {
      for (const { text, attachment } of segments) {
        await writeText(text);
        if (attachment) {
          await writeText(await fileSystem.readBase64(attachmentStore.getFileUri(attachment)));
        }
      }
    });
    await verifyFileSize(fileSystem, uri, sizeBytes);
  }

  /** Writes the backup of `plan` to the cache. A failure leaves no file. */
  async function writeBackup(plan, { includesAttachments = true, ...operationOptions } = {}) {
    const { snapshot } = plan;
    const sizeBytes = includesAttachments ? plan.sizeBytes : plan.sizeWithoutAttachmentsBytes;
    await requireFreeSpace(fileSystem, sizeBytes);
    const fileName = createFileName(snapshot.exportedAt, includesAttachments);
    const file = await temporaryFileService.populateTemporaryDirectory(async (directoryUri) => {
      const uri = joinFileUri(directoryUri, fileName);
      await writeSegments({
        uri,
        segments: serializeBackup(snapshot, includesAttachments),
        sizeBytes,
        reportProgress: createYieldingReporter(operationOptions),
      });
      return { uri, mimeType: 'application/json' };
    });
    const counts = countRecords(snapshot.records);
    return {
      file,
      fileName,
      exportedAt: snapshot.exportedAt,
      sizeBytes,
      includesAttachments,
      counts: includesAttachments ? counts : { ...counts, attachments: 0 },
      missingFiles: includesAttachments ? plan.missingFiles : [],
    };
  }

  return { prepareBackup, writeBackup };
}
