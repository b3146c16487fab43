import { createDirectoryIndex, ROOT_ID } from './directoryIndex';
import { indexItems } from '../../../utils/collections';

/**
 * Returns `openInstallation(state, onStep)`, which gives one run access to this installation's
 * directory and keeps its index up to date. A run that does not reach `close` makes the next one scan.
 */
export function createInstallationOpener(dependencies) {
  const { backupDirectory, backupEntryRepository, backupStateRepository, temporaryFileService } =
    dependencies;
  const loadEntries = createDirectoryIndex(dependencies);

  return async function openInstallation(state, onStep) {
    let { needsScan } = state;

    async function setNeedsScan(value) {
      if (needsScan !== value) {
        await backupStateRepository.updateValues({ needsScan: value });
        needsScan = value;
      }
    }

    const entriesById = indexItems(await loadEntries(state, onStep, () => setNeedsScan(true)));

    /** Adds `entry` to the index, once its content is known to be complete. */
    async function confirmEntry(entry, referencedDigests) {
      await backupEntryRepository.replaceEntry(entry, referencedDigests);
      entriesById.set(entry.id, { ...entry, isVerified: true });
    }

    async function findOrCreateDirectory(id) {
      if (!entriesById.has(id)) {
        const uri = await backupDirectory.createDirectory(entriesById.get(ROOT_ID).uri, id);
        await confirmEntry({ id, uri, sizeBytes: null });
      }
      return entriesById.get(id).uri;
    }

    /** Adds the file that `writeContent(localUri)` writes to the cache. Returns its URI. */
    async function addFile({ directoryName = ROOT_ID, fileName }, writeContent) {
      await setNeedsScan(true);
      const directoryUri = await findOrCreateDirectory(directoryName);
      return temporaryFileService.runWithTemporaryFile(async (localUri) => {
        await writeContent(localUri);
        return backupDirectory.moveFileIn(localUri, directoryUri);
      }, fileName);
    }

    async function deleteEntry({ id, uri }) {
      await setNeedsScan(true);
      await backupDirectory.deleteFile(uri);
      await backupEntryRepository.deleteRecords([id]);
      entriesById.delete(id);
    }

    return {
      findEntry: (id) => entriesById.get(id),
      listEntries: () => [...entriesById.values()],
      addFile,
      confirmEntry,
      deleteEntry,
      /** Whether the directory was found as the previous run left it, and is still so. */
      isUnchanged: () => !needsScan,
      close: () => setNeedsScan(false),
    };
  };
}
