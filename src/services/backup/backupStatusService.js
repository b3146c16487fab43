import { calculateCoveredTime } from './backupPeriods';
import { listChildTypeNames } from './recordTypes';
import { createSnapshotLoader } from './snapshotLoader';
import { selectBackupNotice } from '../../domain/backupNotice';
import { isDeepEqual } from '../../utils/structuralSharing';

/** Tracks which changes are in a backup, and decides what History says about it. */
export function createBackupStatusService(dependencies) {
  const {
    runInTransaction,
    backupStateRepository,
    settingsRepository,
    reportRepository,
    automaticBackupService,
    getCurrentTime,
  } = dependencies;
  const loadSnapshot = createSnapshotLoader(dependencies);

  async function loadState() {
    const state = await backupStateRepository.getValues();
    // Version 1 stored only `lastBackupAt`.
    const coveredUntil = state.coveredUntil ?? (await settingsRepository.getValues()).lastBackupAt;
    return { ...state, coveredUntil: coveredUntil ?? '' };
  }

  // Changing a block or an attachment updates its report.
  const findFirstChangeTime = (since) =>
    backupStateRepository.findFirstChangeTime(listChildTypeNames(undefined), since);

  /** Returns the result of `selectBackupNotice` on the date `today`. */
  async function getNotice(today) {
    const { coveredUntil, noticeDismissedAt } = await loadState();
    const automatic = await automaticBackupService.getStatus();
    const unexportedSince = await findFirstChangeTime(coveredUntil);
    return selectBackupNotice({
      today,
      automatic,
      noticeDismissedAt,
      hasReport: (await reportRepository.findFirstReportDate()) !== null,
      unexportedSince,
      unprotectedSince:
        automatic.lastBackupAt > coveredUntil
          ? await findFirstChangeTime(automatic.lastBackupAt)
          : unexportedSince,
    });
  }

  async function addPeriodBackup(backup) {
    const state = await loadState();
    const periodBackups = [
      ...state.periodBackups.filter(({ period }) => !isDeepEqual(period, backup.period)),
      backup,
    ];
    const { snapshot } = await loadSnapshot(() => {});
    const coveredUntil = calculateCoveredTime(snapshot.records, { ...state, periodBackups });
    return { periodBackups, coveredUntil };
  }

  /** Records that the result of `writeBackup` was saved or sent. */
  async function recordManualBackup({ exportedAt, period, includesAttachments }) {
    const changes = period
      ? await addPeriodBackup({ period, exportedAt })
      : { periodBackups: [], coveredUntil: exportedAt };
    await runInTransaction(async (repositories) => {
      await repositories.backupStateRepository.updateValues({
        ...changes,
        lastBackupScope: { period, includesAttachments },
      });
      await repositories.settingsRepository.updateValues({ lastBackupAt: exportedAt });
    });
  }

  return {
    getNotice,
    dismissNotice: () =>
      backupStateRepository.updateValues({ noticeDismissedAt: getCurrentTime().toISOString() }),
    recordManualBackup,
    getLastBackupScope: async () => (await backupStateRepository.getValues()).lastBackupScope,
  };
}
