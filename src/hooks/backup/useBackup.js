import { useState } from 'react';

import { useBackupDelivery } from './useBackupDelivery';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFeedback } from '../common/useFeedback';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useMountEffect } from '../common/useMountEffect';
import { useOperation } from '../common/useOperation';

/**
 * Starts a backup of everything on mount. `createBackup(changes)` starts again with `changes` to
 * `plan.scope`. While `needsSizeChoice`, nothing is written until `changes.includesAttachments` is given.
 */
export function useBackup() {
  const { backupService } = useServices();
  const { translateMessage } = useLocalizer();
  const { requestConfirmation, showMessage } = useFeedback();
  const { runOperation, ...operation } = useOperation({ isErrorInline: true, keepsAwake: true });
  const [{ plan, result, needsSizeChoice }, setState] = useState({});
  const { isDelivered, ...fileActions } = useBackupDelivery(result);

  const createBackup = (changes) =>
    runOperation(async (operationOptions) => {
      setState({ plan });
      const nextPlan = await backupService.prepareBackup({
        ...plan?.scope,
        ...changes,
        ...operationOptions,
      });
      const isSizeAccepted = needsSizeChoice && changes?.includesAttachments;
      const needsChoice = nextPlan.isLarge && !isSizeAccepted;
      setState({ plan: nextPlan, needsSizeChoice: needsChoice });
      if (!needsChoice) {
        const nextResult = await backupService.writeBackup(nextPlan, operationOptions);
        setState({ plan: nextPlan, result: nextResult });
      }
    });

  useMountEffect(createBackup);

  const showWaitMessage = () =>
    showMessage(
      translateMessage(operation.isRunning ? 'backupProgress.leaveHint' : 'backup.savingHint'),
    );
  const isBusy = operation.isRunning || fileActions.isSaving;
  useLeaveGuard(isBusy || (result !== undefined && !isDelivered), () => {
    if (isBusy) {
      showWaitMessage();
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
    plan,
    result,
    needsSizeChoice,
    // A new backup deletes the file that Save is copying.
    createBackup: fileActions.isSaving ? showWaitMessage : createBackup,
  };
}
