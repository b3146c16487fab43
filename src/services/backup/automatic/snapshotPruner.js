import { isAttachmentEntry, listDigests, selectSnapshots } from './directoryLayout';
import { createSnapshotReader } from './snapshotReader';
import { selectExpiredSnapshots } from '../../../domain/snapshotRetention';

/** Each function takes the result of `openInstallation`, so it sees only this installation's files. */
export function createSnapshotPruner(dependencies) {
  const { backupEntryRepository } = dependencies;
  const { readSnapshot } = createSnapshotReader(dependencies);

  /** Indexes each snapshot that an interrupted run left, or deletes it if it cannot be restored. */
  async function verifyUnknownSnapshots(installation, onStep) {
    const entries = selectSnapshots(installation.listEntries());
    for (const entry of entries.filter(({ isVerified }) => !isVerified)) {
      const backup = await readSnapshot(entry.uri, onStep);
      await (backup
        ? installation.confirmEntry(entry, listDigests(backup.records))
        : installation.deleteEntry(entry));
    }
  }

  /** Deletes the expired snapshots, and then the files that no snapshot references. */
  async function deleteExpiredEntries(installation, { latestRecords, preDeletionIds }, onStep) {
    const snapshots = selectSnapshots(installation.listEntries());
    for (const entry of selectExpiredSnapshots(snapshots, preDeletionIds)) {
      await onStep();
      await installation.deleteEntry(entry);
    }
    const latestDigests = new Set(listDigests(latestRecords));
    for (const entry of installation.listEntries().filter(isAttachmentEntry)) {
      if (!latestDigests.has(entry.id)) {
        await onStep();
        if (!(await backupEntryRepository.isDigestReferenced(entry.id))) {
          await installation.deleteEntry(entry);
        }
      }
    }
  }

  return { verifyUnknownSnapshots, deleteExpiredEntries };
}
