import { createSnapshotName, listDigests, selectSnapshots } from './directoryLayout';
import { AppError, ErrorCode } from '../../../domain/errors';
import { sumValues } from '../../../utils/collections';
import { runWithReader } from '../backupFile';
import { assertTextSize } from '../backupFormat';
import { serializeBackup } from '../backupSerializer';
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
    for (const { text } of serializeBackup(snapshot)) {
      await onStep();
      const bytes = encoder.encode(text);
      segments.push({ text, offset, length: bytes.length, sha256: await calculateSha256(bytes) });
      offset += bytes.length;
      assertTextSize(offset);
    }
    return segments;
  }

  /** The digest leaves out `exportedAt`, whose first occurrence is its own field. */
  function calculateContentDigest([firstSegment, ...otherSegments], exportedAt) {
    const parts = [
      firstSegment.text.replace(exportedAt, ''),
      ...otherSegments.map(({ sha256 }) => sha256),
    ];
    return calculateSha256(encoder.encode(parts.join('')));
  }

  function hasContent(uri, segments, onStep) {
    return temporaryFileService.runWithTemporaryFile('snapshot.json', async (localUri) => {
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
    const contentDigest = await calculateContentDigest(segments, exportedAt);
    if (
      contentDigest === latestSnapshot?.contentDigest &&
      installation.findEntry(latestSnapshot.id)
    ) {
      return latestSnapshot;
    }
    // A snapshot that a restore would refuse must not displace the older ones.
    const content = JSON.parse(segments.map(({ text }) => text).join(''));
    await validateBackup({ content, dataRanges: [] }, onStep);

    const [newestEntry] = selectSnapshots(installation.listEntries());
    const sequenceNumber =
      Math.max(newestEntry?.sequenceNumber ?? 0, latestSnapshot?.sequenceNumber ?? 0) + 1;
    const id = createSnapshotName(exportedAt, sequenceNumber);
    await installation.confirmEntry(
      await addSnapshotFile(installation, id, segments, onStep),
      listDigests(records),
    );
    return { id, sequenceNumber, exportedAt, contentDigest };
  };
}
