import { createBackupRunner } from './backupRunner';
import { createBackupScheduler } from './backupScheduler';
import { createInstallationName } from './directoryLayout';
import { createSnapshotReader } from './snapshotReader';
import { ErrorCode, hasErrorCode } from '../../../domain/errors';
import { logWarning } from '../../../utils/logging';
import { createSerialQueue } from '../../../utils/serialQueue';
import { createYieldingReporter } from '../../yieldingReporter';

// A run shares the JavaScript thread with whatever the user is doing.
const YIELD_INTERVAL_MS = 2;

function getFailureReason({ code, details }) {
  const reasonsByCode = {
    [ErrorCode.DIRECTORY_UNAVAILABLE]: 'directoryUnavailable',
    [ErrorCode.STORAGE_FULL]: 'storageFull',
    [ErrorCode.BACKUP_INVALID]:
      details?.reason === 'storedTextTooLarge' ? 'textTooLarge' : 'recordInvalid',
  };
  return reasonsByCode[code] ?? 'writeFailed';
}

export function createAutomaticBackupService(dependencies) {
  const { backupDirectory, backupStateRepository, backupEntryRepository } = dependencies;
  const { changeService, createId, getCurrentTime } = dependencies;
  const updateDirectory = createBackupRunner(dependencies);
  const { listInstallations } = createSnapshotReader(dependencies);
  const scheduler = createBackupScheduler(changeService, runBackup);
  const enqueueOperation = createSerialQueue();
  const listeners = new Set();
  // What cannot be stored: a URI that ends with the process, and a failure on a full volume.
  let volatileState = {};
  let controller = new AbortController();
  let suspensionCount = 0;

  const notifyListeners = () => listeners.forEach((listener) => listener());
  const loadState = async () => ({
    ...(await backupStateRepository.getValues()),
    ...volatileState,
  });
  changeService.addTableListener('backupState', notifyListeners);

  /** `mode` is `off`, `on`, or `paused` until the user chooses the directory again. */
  async function getStatus() {
    const { directory, latestSnapshot, failureReason, noticeDismissedAt, missingFileCount } =
      await loadState();
    const { canKeepPermission } = backupDirectory;
    const hasPermission = Boolean(canKeepPermission ? directory?.uri : volatileState.directory);
    return {
      mode: hasPermission ? 'on' : directory ? 'paused' : 'off',
      canKeepPermission,
      directoryName: directory?.name ?? null,
      lastBackupAt: latestSnapshot?.exportedAt ?? null,
      failureReason: hasPermission ? failureReason : null,
      noticeDismissedAt,
      missingFileCount,
    };
  }

  async function setFailureReason(failureReason) {
    volatileState.failureReason = failureReason;
    notifyListeners();
    await backupStateRepository
      .updateValues({ failureReason })
      .catch((error) => logWarning(`Storing failureReason ${failureReason} failed`, error));
  }

  async function attemptRun(operationOptions) {
    if (suspensionCount > 0 || (await getStatus()).mode !== 'on') {
      return false;
    }
    const state = await loadState();
    const reportProgress = createYieldingReporter({
      ...operationOptions,
      yieldIntervalMs: YIELD_INTERVAL_MS,
      // A save makes several asynchronous calls, and each would otherwise wait for a time slice.
      onResume: backupEntryRepository.waitForQueue,
    });
    await updateDirectory(state, reportProgress);
    if (state.failureReason) {
      await setFailureReason(null);
    }
    return true;
  }

  /** Resolves to whether it brought a directory up to date. The status has the cause of a failure. */
  function runBackup({ onProgress } = {}) {
    const { signal } = controller;
    return enqueueOperation(() =>
      attemptRun({ signal, onProgress }).catch(async (error) => {
        if (!hasErrorCode(error, ErrorCode.CANCELLED)) {
          logWarning('The automatic backup failed', error);
          await setFailureReason(getFailureReason(error));
        }
        return false;
      }),
    );
  }

  function cancelRuns() {
    controller.abort();
    controller = new AbortController();
  }

  function setDirectory(directory) {
    cancelRuns();
    return enqueueOperation(async () => {
      const state = await loadState();
      const time = getCurrentTime();
      await backupStateRepository.updateValues({
        directory:
          directory && !backupDirectory.canKeepPermission ? { ...directory, uri: null } : directory,
        installationName: state.installationName ?? createInstallationName(time, createId()),
        needsScan: true,
        // A snapshot in a lost directory protects nothing.
        ...(state.failureReason === 'directoryUnavailable' && { latestSnapshot: null }),
        failureReason: null,
        // The first choice of a directory also dismisses History's notice.
        noticeDismissedAt: state.directory ? state.noticeDismissedAt : time.toISOString(),
      });
      volatileState = { directory };
      notifyListeners();
    });
  }

  /**
   * Switches the automatic backup on, in a directory that the user picks. Returns null after a
   * cancellation, and otherwise the `directory` and the `otherInstallations` that have backups in it.
   */
  async function chooseDirectory() {
    const directory = await backupDirectory.pickDirectory();
    if (!directory) {
      return null;
    }
    const installations = await listInstallations(directory);
    await setDirectory(directory);
    return { directory, otherInstallations: installations.filter(({ isOwn }) => !isOwn) };
  }

  /** Keeps a run from pruning what a restore reads. Returns a function that ends the suspension. */
  function suspendRuns() {
    suspensionCount += 1;
    cancelRuns();
    return function resumeRuns() {
      suspensionCount -= 1;
      scheduler.scheduleRun();
    };
  }

  /** Calls `listener()` when the status or the backup state changes. Returns its remover. */
  function addStatusListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    ...scheduler,
    getStatus,
    addStatusListener,
    chooseDirectory,
    /** The directory's content stays as it is. */
    disableBackup: () => setDirectory(null),
    runBackup,
    suspendRuns,
  };
}
