import { useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { logWarning } from '../../utils/logging';
import { useFeedback } from '../common/useFeedback';
import { useFileActions } from '../common/useFileActions';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useMountEffect } from '../common/useMountEffect';
import { useOperation } from '../common/useOperation';

/** Starts a backup on mount. A `largePlan` waits for `continueBackup(includesAttachments)`. */
export function useBackup() {
  const { backupService } = useServices();
  const { updateSettings } = useSettings();
  const { translateMessage } = useLocalizer();
  const { requestConfirmation, showMessage } = useFeedback();
  const { runOperation, ...operation } = useOperation({ isErrorInline: true, keepsAwake: true });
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
    runOperation(async (operationOptions) => {
      const plan = await backupService.prepareBackup(operationOptions);
      await (plan.isLarge ? setLargePlan(plan) : writeBackup(plan, operationOptions));
    });

  const continueBackup = (includesAttachments) =>
    runOperation((operationOptions) => {
      setLargePlan(null);
      return writeBackup(largePlan, { ...operationOptions, includesAttachments });
    });

  useMountEffect(startBackup);

  useLeaveGuard(operation.isRunning || (result !== null && !isDelivered), () => {
    if (operation.isRunning) {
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
    ...operation,
    ...fileActions,
    largePlan,
    result,
    startBackup,
    continueBackup,
  };
}
