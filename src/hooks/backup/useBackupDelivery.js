import { useEffect, useRef, useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { logWarning } from '../../utils/logging';
import { useFeedback } from '../common/useFeedback';
import { useFileActions } from '../common/useFileActions';

/**
 * Returns the Share and Save actions of `result`, which comes from `writeBackup`. Its file is only in
 * the cache, so it counts as a backup once it is saved or the user confirms that it was sent.
 */
export function useBackupDelivery(result) {
  const { backupService, backupStatusService } = useServices();
  const { translateMessage } = useLocalizer();
  const { requestConfirmation } = useFeedback();
  const [deliveredResult, setDeliveredResult] = useState(null);
  const sharedResultRef = useRef(null);

  function recordDelivery() {
    setDeliveredResult(result);
    return backupStatusService
      .recordManualBackup(result)
      .catch((error) => logWarning('Recording the manual backup failed', error));
  }

  // Closing the share sheet looks the same to the app as sending the file.
  async function confirmDelivery() {
    const isSent = await requestConfirmation({
      title: translateMessage('backup.sentTitle'),
      message: translateMessage('backup.sentMessage'),
      confirmLabel: translateMessage('backup.sent'),
      cancelLabel: translateMessage('backup.notSent'),
    });
    if (isSent) {
      await recordDelivery();
    }
  }

  const fileActions = useFileActions(result?.file, {
    onSaved: recordDelivery,
    onShared: confirmDelivery,
  });

  function shareFile() {
    sharedResultRef.current = result;
    return fileActions.shareFile();
  }

  useEffect(
    () => () => {
      // The receiving app can read a shared file at any later time, so the next launch deletes it.
      if (result && result !== sharedResultRef.current) {
        backupService.deleteBackup(result);
      }
    },
    [backupService, result],
  );

  return { ...fileActions, shareFile, isDelivered: deliveredResult === result };
}
