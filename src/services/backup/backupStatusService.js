import { calculateCoveredTime } from './backupPeriods';
import { createSnapshotLoader } from './snapshotLoader';
import { selectBackupNotice } from '../../domain/backupNotice';
import { isDeepEqual } from '../../utils/structuralSharing';

/** Tracks which changes are in a backup, and decides what History says about it. */
export function createBackupStatusService(dependencies) {
  const {
    runInTransaction,
    backupStateRepository,
    reportRepository,
    automaticBackupService,
    getCurrentTime,
  } = dependencies;
  const loadSnapshot = createSnapshotLoader(dependencies);
  let latestNotice = null;

  /**
   * Returns the result of `selectBackupNotice` on the date `today`. Its queries are queued together,
   * so that History has the notice before the rows that it would otherwise displace.
   */
  async function getNotice(today) {
    const [automatic, coverage, firstReportDate] = await Promise.all([
      automaticBackupService.getStatus(),
      backupStateRepository.getCoverage(),
      reportRepository.findFirstReportDate(),
    ]);
    const hasReport = firstReportDate !== null;
    latestNotice = selectBackupNotice({ ...automatic, ...coverage, today, hasReport });
    return latestNotice;
  }

  async function addPeriodBackup(backup) {
    const state = await backupStateRepository.getValues();
    const coverage = await backupStateRepository.getCoverage();
    const periodBackups = [
      ...state.periodBackups.filter(({ period }) => !isDeepEqual(period, backup.period)),
      backup,
    ];
    const { snapshot } = await loadSnapshot(() => {});
    const coveredUntil = calculateCoveredTime(snapshot.records, { ...coverage, periodBackups });
    return { periodBackups, coveredUntil };
  }

  async function getCoverageChanges({ exportedAt, period, includesAttachments }) {
    if (!includesAttachments) {
      // The attachments are still in no backup, so the prompt is only postponed.
      const { coveredUntil } = await backupStateRepository.getCoverage();
      return { coveredUntil, noticeDismissedAt: exportedAt };
    }
    return period
      ? addPeriodBackup({ period, exportedAt })
      : { periodBackups: [], coveredUntil: exportedAt };
  }

  /** Records that `backup`, a result of `writeBackup`, was saved or sent. */
  async function recordManualBackup(backup) {
    const { exportedAt, period, includesAttachments } = backup;
    const changes = await getCoverageChanges(backup);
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
    getLatestNotice: () => latestNotice,
    dismissNotice: () =>
      backupStateRepository.updateValues({ noticeDismissedAt: getCurrentTime().toISOString() }),
    recordManualBackup,
    getLastBackupScope: async () => (await backupStateRepository.getValues()).lastBackupScope,
  };
}
