import { createSnapshotName, listDigests, selectSnapshots } from './directoryLayout';
import { AppError, ErrorCode } from '../../../domain/errors';
import { sumValues } from '../../../utils/collections';
import { isDeepEqual } from '../../../utils/structuralSharing';
import { runWithReader } from '../backupFile';
import { assertTextSize } from '../backupFormat';
import { createSegmentParser, serializeBackup } from '../backupSerializer';
import { validateBackup } from '../backupValidation';
import { requireFreeSpace } from '../storageChecks';
import { writeTextFile } from '../textFileWriter';

/**
 * Returns `writeSnapshot(installation, snapshot, latestSnapshot, onStep)`, which resolves to the new
 * `latestSnapshot` of the backup state. It writes nothing if the previous one has the same content.
 */
export function createSnapshotWriter({
  backupDirectory,
  temporaryFileService,
  fileSystem,
  calculateSha256,
}) {
  const encoder = new TextEncoder();

  async function encodeSegments(snapshot, onStep) {
    const segments = [];
    let offset = 0;
    for (const segment of serializeBackup(snapshot)) {
      await onStep();
      const bytes = encoder.encode(segment.text);
      segments.push({
        ...segment,
        offset,
        length: bytes.length,
        sha256: await calculateSha256(bytes),
      });
      offset += bytes.length;
      assertTextSize(offset);
    }
    return segments;
  }

  /** Equal data gives equal digests, whatever its `exportedAt`. */
  async function listSegmentDigests([firstSegment, ...otherSegments], exportedAt) {
    return [
      await calculateSha256(encoder.encode(firstSegment.text.replace(exportedAt, ''))),
      ...otherSegments.map(({ sha256 }) => sha256),
    ];
  }

  /** A snapshot that a restore would refuse must not displace the older ones. */
  async function validateSegments(segments, validatedDigests, onStep) {
    const parseSegment = createSegmentParser(segments);
    for (const segment of segments.filter(({ sha256 }) => !validatedDigests.has(sha256))) {
      await validateBackup({ content: parseSegment(segment), dataRanges: [] }, onStep);
    }
  }

  function hasContent(uri, segments, onStep) {
    return temporaryFileService.runWithTemporaryFile(async (localUri) => {
      await backupDirectory.copyFileOut(uri, localUri);
      return runWithReader(fileSystem, localUri, async ({ reader, fileBytes }) => {
        for (const { offset, length, sha256 } of segments) {
          await onStep();
          if ((await calculateSha256(await reader.readBytes(offset, length))) !== sha256) {
            return false;
          }
        }
        return fileBytes === sumValues(segments, ({ length }) => length);
      });
    });
  }

  async function addSnapshotFile(installation, fileName, segments, onStep) {
    const sizeBytes = sumValues(segments, ({ length }) => length);
    await requireFreeSpace(fileSystem, 2 * sizeBytes);
    const uri = await installation.addFile({ fileName }, (localUri) =>
      writeTextFile({ fileSystem, uri: localUri, onProgress: onStep }, async (writeText) => {
        for (const { text } of segments) {
          await writeText(text);
        }
      }),
    );
    const entry = { id: fileName, uri, sizeBytes };
    if (!(await hasContent(uri, segments, onStep))) {
      await installation.deleteEntry(entry);
      throw new AppError(ErrorCode.UNEXPECTED, `${uri} differs from the content that was written`);
    }
    return entry;
  }

  return async function writeSnapshot(installation, snapshot, latestSnapshot, onStep) {
    const { exportedAt, records } = snapshot;
    const segments = await encodeSegments(snapshot, onStep);
    const segmentDigests = await listSegmentDigests(segments, exportedAt);
    const previousDigests = latestSnapshot?.segmentDigests;
    if (isDeepEqual(previousDigests, segmentDigests) && installation.findEntry(latestSnapshot.id)) {
      return latestSnapshot;
    }
    await validateSegments(segments, new Set(previousDigests), onStep);

    const [newestEntry] = selectSnapshots(installation.listEntries());
    const sequenceNumber =
      Math.max(newestEntry?.sequenceNumber ?? 0, latestSnapshot?.sequenceNumber ?? 0) + 1;
    const id = createSnapshotName(exportedAt, sequenceNumber);
    await installation.confirmEntry(
      await addSnapshotFile(installation, id, segments, onStep),
      listDigests(records),
    );
    return { id, sequenceNumber, exportedAt, segmentDigests };
  };
}
