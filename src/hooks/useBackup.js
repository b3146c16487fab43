import { useEffect, useEffectEvent, useState } from 'react';

import { useBackupTask } from './useBackupTask';
import { useFeedback } from './useFeedback';
import { useFileActions } from './useFileActions';
import { useLeaveGuard } from './useLeaveGuard';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { logWarning } from '../utils/logging';

/** Starts a backup on mount. A `largePlan` waits for `continueBackup(includesAttachments)`. */
export function useBackup() {
  const { backupService } = useServices();
  const { updateSettings } = useSettings();
  const { translateMessage } = useLocalizer();
  const { requestConfirmation, showMessage } = useFeedback();
  const { runTask, ...task } = useBackupTask();
  const [largePlan, setLargePlan] = useState(null);
  const [result, setResult] = useState(null);
  const [isDelivered, setIsDelivered] = useState(false);

  // The file in the cache does not count as a backup, because the next launch deletes it.
  const fileActions = useFileActions(result?.file, () => {
    setIsDelivered(true);
    updateSettings({ lastBackupAt: result.exportedAt }).catch((error) =>
      logWarning('Storing lastBackupAt failed', error),
    );
  });

  async function writeBackup(plan, options) {
    setResult(await backupService.writeBackup(plan, options));
  }

  const startBackup = () =>
    runTask(async (taskOptions) => {
      const plan = await backupService.prepareBackup(taskOptions);
      await (plan.isLarge ? setLargePlan(plan) : writeBackup(plan, taskOptions));
    });

  const continueBackup = (includesAttachments) =>
    runTask((taskOptions) => {
      setLargePlan(null);
      return writeBackup(largePlan, { ...taskOptions, includesAttachments });
    });

  const handleMount = useEffectEvent(startBackup);
  useEffect(() => {
    handleMount();
  }, []);

  useLeaveGuard(task.isRunning || (result !== null && !isDelivered), () => {
    if (task.isRunning) {
      showMessage(translateMessage('backupProgress.leaveHint'));
      return false;
    }
    return requestConfirmation({
      title: translateMessage('backup.leaveTitle'),
      message: translateMessage('backup.leaveMessage'),
      confirmLabel: translateMessage('backup.leave'),
    });
  });

  return {
    ...task,
    ...fileActions,
    largePlan,
    result,
    startBackup,
    continueBackup,
  };
}
