import { isAttachmentEntry, listInstallationEntries } from './directoryLayout';
import { indexItems } from '../../../utils/collections';

/** The `id` of the installation's directory itself. */
export const ROOT_ID = '.';

// On Android each check is a synchronous call to another process.
const ATTACHMENTS_PER_GROUP = 100;

/**
 * Returns `loadEntries(state, onStep, onScan)`, which resolves to the `{ id, uri, sizeBytes,
 * isVerified }` of everything that this installation has in the directory. The stored index holds the
 * verified entries. Listing is slow on Android, so a scan happens only when that index can be wrong.
 */
export function createDirectoryIndex({ backupDirectory, backupEntryRepository }) {
  /** Checks every snapshot, and a group of the attachments that changes with each snapshot. */
  async function hasExpectedSizes(entries, { latestSnapshot }, onStep) {
    const groupCount = Math.ceil(entries.length / ATTACHMENTS_PER_GROUP);
    const groupIndex = (latestSnapshot?.sequenceNumber ?? 0) % groupCount;
    const files = entries.filter((entry) =>
      isAttachmentEntry(entry)
        ? parseInt(entry.id.slice(0, 4), 16) % groupCount === groupIndex
        : entry.sizeBytes !== null,
    );
    for (const { uri, sizeBytes } of files) {
      await onStep();
      if ((await backupDirectory.getFileSize(uri)) !== sizeBytes) {
        return false;
      }
    }
    return true;
  }

  async function findOrCreateRoot({ directory, installationName }) {
    const root = [directory, ...(await backupDirectory.listEntries(directory.uri))].find(
      ({ name }) => name === installationName,
    );
    return root?.uri ?? backupDirectory.createDirectory(directory.uri, installationName);
  }

  async function scanEntries(storedEntries, state, onStep) {
    const root = { id: ROOT_ID, uri: await findOrCreateRoot(state), isDirectory: true };
    const listedEntries = await listInstallationEntries(backupDirectory, root.uri, onStep);
    const unmatchedEntries = indexItems(storedEntries);
    const entries = [];
    for (const { id, uri, isDirectory } of indexItems([root, ...listedEntries]).values()) {
      await onStep();
      const sizeBytes = isDirectory ? null : await backupDirectory.getFileSize(uri);
      const storedEntry = unmatchedEntries.get(id);
      // The latest snapshot is read again, because damage can leave its size unchanged.
      const isVerified =
        isDirectory || (storedEntry?.sizeBytes === sizeBytes && id !== state.latestSnapshot?.id);
      entries.push({ id, uri, sizeBytes, isVerified });
      if (isDirectory) {
        await backupEntryRepository.replaceEntry({ id, uri, sizeBytes });
      } else if (isVerified && storedEntry.uri !== uri) {
        await backupEntryRepository.updateRecord({ id, uri });
      }
      if (isVerified) {
        unmatchedEntries.delete(id);
      }
    }
    await backupEntryRepository.deleteRecords([...unmatchedEntries.keys()]);
    return entries;
  }

  return async function loadEntries(state, onStep, onScan) {
    const storedEntries = await backupEntryRepository.listRecords();
    if (!state.needsScan && (await hasExpectedSizes(storedEntries, state, onStep))) {
      return storedEntries.map((entry) => ({ ...entry, isVerified: true }));
    }
    await onScan();
    return scanEntries(storedEntries, state, onStep);
  };
}
