import { createAttachmentCopier } from './attachmentCopier';
import { createInstallationOpener } from './installationDirectory';
import { createSnapshotPruner } from './snapshotPruner';
import { createSnapshotWriter } from './snapshotWriter';
import { createSnapshotLoader } from '../snapshotLoader';

const listRecordIds = (records) =>
  Object.values(records).flatMap((typeRecords) => typeRecords.map(({ id }) => id));

/**
 * Returns `updateDirectory(state, reportProgress)`, which brings this installation's directory up to
 * date: files, then the snapshot, then deletions. An interruption leaves the earlier snapshots whole.
 */
export function createBackupRunner(dependencies) {
  const { backupStateRepository, changeService } = dependencies;
  const loadSnapshot = createSnapshotLoader(dependencies);
  const openInstallation = createInstallationOpener(dependencies);
  const copyAttachments = createAttachmentCopier(dependencies);
  const writeSnapshot = createSnapshotWriter(dependencies);
  const { verifyUnknownSnapshots, deleteExpiredEntries } = createSnapshotPruner(dependencies);
  let writtenRevision = null;
  // Null until the first run, which therefore assumes that a record was deleted.
  let writtenRecordIds = null;

  /** Returns a `snapshot` whose attachments are all in the directory, and its `revision`. */
  async function prepareSnapshot(installation, reportProgress) {
    const { snapshot, revision } = await loadSnapshot(() => reportProgress('loading', 0));
    const { records } = snapshot;
    const attachments = await copyAttachments(installation, records.attachments, (fraction) =>
      reportProgress('copying', fraction),
    );
    // A file is missing either because its row was deleted meanwhile, or because it is lost.
    const missingFileCount = records.attachments.length - attachments.length;
    if (missingFileCount > 0 && revision !== changeService.getRevision()) {
      return prepareSnapshot(installation, reportProgress);
    }
    return {
      snapshot: { ...snapshot, records: { ...records, attachments } },
      revision,
      missingFileCount,
    };
  }

  /** Returns the `preDeletionIds` that follow `state` once a snapshot of `recordIds` is written. */
  function listPreDeletionIds(installation, { preDeletionIds, latestSnapshot }, recordIds) {
    const remainingIds = new Set(recordIds);
    const hasDeletion = !writtenRecordIds?.every((id) => remainingIds.has(id));
    return [...preDeletionIds, hasDeletion && latestSnapshot?.id].filter(installation.findEntry);
  }

  return async function updateDirectory(state, reportProgress) {
    const reportCheck = () => reportProgress('checking', 0);
    const installation = await openInstallation(state, reportCheck);
    if (installation.isUnchanged() && writtenRevision === changeService.getRevision()) {
      return;
    }
    await verifyUnknownSnapshots(installation, reportCheck);
    const { snapshot, revision, missingFileCount } = await prepareSnapshot(
      installation,
      reportProgress,
    );
    const latestSnapshot = await writeSnapshot(installation, snapshot, state.latestSnapshot, () =>
      reportProgress('writing', 1),
    );
    const recordIds = listRecordIds(snapshot.records);
    let { preDeletionIds } = state;
    if (latestSnapshot !== state.latestSnapshot) {
      preDeletionIds = listPreDeletionIds(installation, state, recordIds);
      await backupStateRepository.updateValues({
        latestSnapshot,
        preDeletionIds,
        missingFileCount,
      });
    }
    writtenRecordIds = recordIds;
    await deleteExpiredEntries(
      installation,
      { latestRecords: snapshot.records, preDeletionIds },
      () => reportProgress('finishing', 1),
    );
    await installation.close();
    writtenRevision = revision;
  };
}
