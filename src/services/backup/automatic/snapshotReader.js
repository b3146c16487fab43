import { listChildEntries, listInstallationEntries, selectSnapshots } from './directoryLayout';
import { ErrorCode, hasErrorCode } from '../../../domain/errors';
import { indexItems } from '../../../utils/collections';
import { logWarning } from '../../../utils/logging';
import { compareText } from '../../../utils/text';
import { readBackupFile } from '../backupFile';
import { createInvalidBackupError } from '../backupFormat';

// Also matches what copying or unpacking makes of an installation's directory.
const SEARCHED_DIRECTORY_PATTERN = /dayfolio/i;

/** Reads the automatic backups of any installation. It relies on names only, and never writes. */
export function createSnapshotReader({
  backupDirectory,
  backupStateRepository,
  temporaryFileService,
  fileSystem,
}) {
  async function searchDirectory({ uri, name }) {
    const entries = await listChildEntries(backupDirectory, uri);
    const snapshots = selectSnapshots(entries);
    const installations = snapshots.length > 0 ? [{ uri, name, snapshots }] : [];
    for (const entry of entries) {
      if (entry.isDirectory && SEARCHED_DIRECTORY_PATTERN.test(entry.name)) {
        installations.push(...(await searchDirectory(entry)));
      }
    }
    return installations;
  }

  /** Returns the `{ uri, snapshots, isOwn }` of each installation in `directory`, latest first. */
  async function listInstallations(directory) {
    const { installationName } = await backupStateRepository.getValues();
    return (await searchDirectory(directory))
      .map((item) => ({ ...item, isOwn: item.name !== null && item.name === installationName }))
      .sort((first, second) =>
        compareText(second.snapshots[0].dateTime, first.snapshots[0].dateTime),
      );
  }

  /** Returns the validated content of the snapshot `uri`, or null if the file is damaged. */
  function readSnapshot(uri, reportProgress) {
    return temporaryFileService.runWithTemporaryFile(async (localUri) => {
      await backupDirectory.copyFileOut(uri, localUri);
      return readBackupFile(fileSystem, localUri, reportProgress).catch((error) => {
        const isDamaged =
          hasErrorCode(error, ErrorCode.BACKUP_INVALID) && error.details.reason !== 'versionTooNew';
        if (!isDamaged) {
          throw error;
        }
        logWarning(`The snapshot ${uri} is damaged`, error);
        return null;
      });
    });
  }

  /**
   * Reads the snapshot of `installation` at `snapshotIndex`, or the next older one that is intact.
   * The result has the `damagedSnapshots` that were skipped and the `entriesById` of the directory.
   */
  async function openSnapshot(installation, snapshotIndex, reportProgress) {
    const snapshots = installation.snapshots.slice(snapshotIndex);
    for (const [index, { uri }] of snapshots.entries()) {
      const backup = await readSnapshot(uri, reportProgress);
      if (backup) {
        const entries = await listInstallationEntries(backupDirectory, installation.uri, () =>
          reportProgress('validating', 1),
        );
        const damagedSnapshots = snapshots.slice(0, index);
        return { ...backup, entriesById: indexItems(entries), damagedSnapshots };
      }
    }
    throw createInvalidBackupError('snapshotsDamaged');
  }

  return { listInstallations, readSnapshot, openSnapshot };
}
