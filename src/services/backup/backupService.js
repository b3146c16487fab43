import { lightFormat } from 'date-fns/lightFormat';

import { assertTextSize, getBase64Length } from './backupFormat';
import { createReportDateLookup, listBackupPeriods, selectPeriodRecords } from './backupPeriods';
import { serializeBackup } from './backupSerializer';
import { countRecords } from './recordTypes';
import { createSnapshotLoader } from './snapshotLoader';
import { requireFreeSpace, verifyFileSize } from './storageChecks';
import { writeTextFile } from './textFileWriter';
import { ErrorCode, hasErrorCode } from '../../domain/errors';
import { joinFileUri } from '../../utils/fileNames';
import { createYieldingReporter } from '../yieldingReporter';

const SIZE_WARNING_BYTES = 200_000_000;
const PERIOD_NAME_LENGTHS = { year: 'yyyy'.length, month: 'yyyy-MM'.length };

function createFileName({ snapshot: { exportedAt, period }, scope }) {
  const parts = [
    'Dayfolio-backup',
    lightFormat(new Date(exportedAt), 'yyyy-MM-dd-HHmm'),
    period && `only-${period.startDate.slice(0, PERIOD_NAME_LENGTHS[period.type])}`,
    !scope.includesAttachments && 'no-attachments',
  ];
  return `${parts.filter(Boolean).join('-')}.json`;
}

/** The manual backup: one JSON file with the attachments embedded. */
export function createBackupService(dependencies) {
  const { attachmentStore, temporaryFileService, changeService, fileSystem } = dependencies;
  const loadSnapshot = createSnapshotLoader(dependencies);

  /** Sets each attachment's measured size. Removes those without a file and returns their names. */
  async function measureAttachments(records, reportProgress) {
    const { attachments } = records;
    for (const [index, attachment] of attachments.entries()) {
      await reportProgress('measuring', index / attachments.length);
      attachment.sizeBytes = await fileSystem.getFileSize(attachmentStore.getFileUri(attachment));
    }
    const getReportDate = createReportDateLookup(records);
    records.attachments = attachments.filter(({ sizeBytes }) => sizeBytes !== null);
    return attachments
      .filter(({ sizeBytes }) => sizeBytes === null)
      .map((attachment) => ({ date: getReportDate(attachment), fileName: attachment.fileName }));
  }

  /** Returns the exact size of the file. Throws if a restore would refuse that much text. */
  async function calculateFileSize(snapshot, reportProgress) {
    const encoder = new TextEncoder();
    let textBytes = 0;
    let attachmentBytes = 0;
    for (const { text, attachment } of serializeBackup(snapshot)) {
      await reportProgress('measuring', 1);
      textBytes += encoder.encode(text).length;
      attachmentBytes += getBase64Length(attachment?.sizeBytes ?? 0);
      assertTextSize(textBytes);
    }
    return { sizeBytes: textBytes + attachmentBytes, attachmentBytes };
  }

  /**
   * Reads the records and measures the backup, without writing. A null `period` covers everything.
   * Returns the plan for `writeBackup`, with the `periods` that could be chosen instead.
   */
  async function prepareBackup({
    period = null,
    includesAttachments = true,
    ...operationOptions
  } = {}) {
    const reportProgress = createYieldingReporter(operationOptions);
    const { snapshot, revision } = await loadSnapshot(() => reportProgress('loading', 0));
    const periods = listBackupPeriods(snapshot.records);
    if (period) {
      Object.assign(snapshot, { period, records: selectPeriodRecords(snapshot.records, period) });
    }
    const hasAttachments = snapshot.records.attachments.length > 0;
    if (!includesAttachments) {
      snapshot.records.attachments = [];
    }
    const missingFiles = await measureAttachments(snapshot.records, reportProgress);
    const sizes = await calculateFileSize(snapshot, reportProgress);
    return {
      ...sizes,
      isLarge: sizes.sizeBytes > SIZE_WARNING_BYTES,
      scope: { period, includesAttachments },
      snapshot,
      revision,
      periods,
      hasAttachments,
      missingFiles,
    };
  }

  async function writeSegments(uri, { snapshot, sizeBytes }, reportProgress) {
    await reportProgress('writing', 0);
    const onProgress = (writtenBytes) => reportProgress('writing', writtenBytes / sizeBytes);
    await writeTextFile({ fileSystem, uri, onProgress }, async (writeText) => {
      for (const { text, attachment } of serializeBackup(snapshot)) {
        await writeText(text);
        if (attachment) {
          await writeText(await fileSystem.readBase64(attachmentStore.getFileUri(attachment)));
        }
      }
    });
    await verifyFileSize(fileSystem, uri, sizeBytes);
  }

  async function writePlan(plan, operationOptions) {
    const { snapshot, scope, sizeBytes, missingFiles } = plan;
    await requireFreeSpace(fileSystem, sizeBytes);
    const fileName = createFileName(plan);
    const file = await temporaryFileService.populateTemporaryDirectory(async (directoryUri) => {
      const uri = joinFileUri(directoryUri, fileName);
      await writeSegments(uri, plan, createYieldingReporter(operationOptions));
      return { uri, mimeType: 'application/json' };
    });
    const { exportedAt, records } = snapshot;
    const counts = countRecords(records);
    return { ...scope, file, fileName, exportedAt, sizeBytes, counts, missingFiles };
  }

  /** Writes the backup of `plan` to the cache. A failure leaves no file. */
  async function writeBackup(plan, operationOptions) {
    try {
      return await writePlan(plan, operationOptions);
    } catch (error) {
      const isAttachmentDeleted =
        hasErrorCode(error, ErrorCode.FILE_NOT_FOUND) &&
        plan.revision !== changeService.getRevision();
      if (!isAttachmentDeleted) {
        throw error;
      }
    }
    const nextPlan = await prepareBackup({ ...plan.scope, ...operationOptions });
    return writeBackup(nextPlan, operationOptions);
  }

  return {
    prepareBackup,
    writeBackup,
    /** Takes the result of `writeBackup`. Never rejects. */
    deleteBackup: ({ file }) => temporaryFileService.deleteTemporaryEntry(file.uri),
  };
}
