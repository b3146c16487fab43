import { useState } from 'react';

import { useBackupStatusQuery } from './useBackupStatusQuery';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFeedback } from '../common/useFeedback';
import { useMountEffect } from '../common/useMountEffect';
import { useOperation } from '../common/useOperation';

/**
 * Calls the function `initialAction` on mount, if there is one. After the user has chosen a directory
 * with another installation's backups, `otherBackup` is the `{ directory, dateTime }` of the latest.
 */
export function useAutomaticBackup(initialAction) {
  const { automaticBackupService } = useServices();
  const { translateMessage } = useLocalizer();
  const { requestConfirmation, showMessage } = useFeedback();
  const { runOperation, isRunning, progress } = useOperation({ keepsAwake: true });
  const query = useBackupStatusQuery(automaticBackupService.getStatus);
  const [otherBackup, setOtherBackup] = useState(null);

  // A run gets no `signal`, so that it continues after the user leaves the screen.
  const actions = {
    chooseDirectory: () =>
      runOperation(async ({ onProgress }) => {
        const choice = await automaticBackupService.chooseDirectory();
        if (choice) {
          const [snapshot] = choice.otherInstallations.flatMap(({ snapshots }) => snapshots);
          setOtherBackup(snapshot && { directory: choice.directory, dateTime: snapshot.dateTime });
          await automaticBackupService.runBackup({ onProgress });
        }
      }),
    runBackup: () =>
      runOperation(async ({ onProgress }) => {
        if (await automaticBackupService.runBackup({ onProgress })) {
          showMessage(translateMessage('automaticBackup.upToDate'));
        }
      }),
    disableBackup: () =>
      runOperation(async () => {
        const isConfirmed = await requestConfirmation({
          title: translateMessage('automaticBackup.disableTitle'),
          message: translateMessage('automaticBackup.disableMessage'),
          confirmLabel: translateMessage('automaticBackup.disable'),
        });
        if (isConfirmed) {
          await automaticBackupService.disableBackup();
        }
      }),
  };

  useMountEffect(() => actions[initialAction]?.());

  return { ...actions, query, isRunning, progress, otherBackup };
}
