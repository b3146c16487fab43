import { createAttachmentCopier } from './attachmentCopier';
import { createInstallationOpener } from './installationDirectory';
import { createSnapshotPruner } from './snapshotPruner';
import { createSnapshotWriter } from './snapshotWriter';
import { createSnapshotLoader } from '../snapshotLoader';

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

  /** Returns a `snapshot` whose attachments are all in the directory, and its `revision`. */
  async function prepareSnapshot(installation, reportProgress) {
    const { snapshot, revision } = await loadSnapshot(() => reportProgress('loading', 0));
    const { records } = snapshot;
    const attachments = await copyAttachments(installation, records.attachments, (fraction) =>
      reportProgress('copying', fraction),
    );
    // A file is missing either because its row was deleted meanwhile, or because it is lost.
    const isOutdated =
      attachments.length < records.attachments.length && revision !== changeService.getRevision();
    return isOutdated
      ? prepareSnapshot(installation, reportProgress)
      : { snapshot: { ...snapshot, records: { ...records, attachments } }, revision };
  }

  return async function updateDirectory(state, reportProgress) {
    const reportCheck = () => reportProgress('checking', 0);
    const installation = await openInstallation(state, reportCheck);
    if (installation.isUnchanged() && writtenRevision === changeService.getRevision()) {
      return;
    }
    await verifyUnknownSnapshots(installation, reportCheck);
    const { snapshot, revision } = await prepareSnapshot(installation, reportProgress);
    const latestSnapshot = await writeSnapshot(installation, snapshot, state.latestSnapshot, () =>
      reportProgress('writing', 1),
    );
    if (latestSnapshot !== state.latestSnapshot) {
      await backupStateRepository.updateValues({ latestSnapshot });
    }
    await deleteExpiredEntries(installation, snapshot.records, () =>
      reportProgress('finishing', 1),
    );
    await installation.close();
    writtenRevision = revision;
  };
}
