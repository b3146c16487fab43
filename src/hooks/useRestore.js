import { useEffect, useEffectEvent, useState } from 'react';

import { useBackupTask } from './useBackupTask';
import { useFeedback } from './useFeedback';
import { useLeaveGuard } from './useLeaveGuard';
import { useTask } from './useTask';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useProfile } from '../contexts/ProfileContext';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';

function describeReplacement(localCounts, backupCounts, translateMessage) {
  const translateCount = (key, type) => translateMessage(key, { count: localCounts[type] });
  const deletionText =
    localCounts.reports + localCounts.notes === 0
      ? translateMessage('restore.replaceEmptyMessage')
      : translateMessage('restore.replaceMessage', {
          reports: translateCount('common.reportCount', 'reports'),
          attachments: translateCount('backupRecords.attachmentCount', 'attachments'),
          notes: translateCount('backupRecords.noteCount', 'notes'),
        });
  return backupCounts.attachments === 0
    ? `${deletionText}\n\n${translateMessage('restore.noAttachments')}`
    : deletionText;
}

/** Opens the file picker on mount. `backup` is the validated file, until a restore has a `result`. */
export function useRestore() {
  const { restoreService } = useServices();
  const { reloadProfile } = useProfile();
  const { reloadSettings } = useSettings();
  const { translateMessage } = useLocalizer();
  const { requestConfirmation, showMessage } = useFeedback();
  const { runTask, ...task } = useBackupTask();
  const confirmationTask = useTask();
  const [backup, setBackup] = useState(null);
  const [result, setResult] = useState(null);

  const chooseFile = () =>
    runTask(async (taskOptions) => {
      const pickedFile = await restoreService.pickBackupFile();
      if (pickedFile) {
        setBackup(null);
        setBackup(await restoreService.openBackup(pickedFile, taskOptions));
      }
    });

  const runRestore = (restoreBackup) =>
    runTask(async (taskOptions) => {
      setResult(await restoreBackup(backup, taskOptions));
      setBackup(null);
      await Promise.all([reloadProfile(), reloadSettings()]);
    });

  const replaceAllData = () =>
    confirmationTask.runTask(async () => {
      const localCounts = await restoreService.countLocalRecords();
      const isConfirmed = await requestConfirmation({
        title: translateMessage('restore.replaceTitle'),
        message: describeReplacement(localCounts, backup.counts, translateMessage),
        confirmLabel: translateMessage('restore.replace'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await runRestore(restoreService.replaceAllData);
      }
    });

  const handleMount = useEffectEvent(chooseFile);
  useEffect(() => {
    handleMount();
  }, []);

  useEffect(
    () => () => {
      if (backup) {
        restoreService.closeBackup(backup);
      }
    },
    [backup, restoreService],
  );

  // Leaving during the second pass would hide whether the data was changed.
  useLeaveGuard(task.progress !== null && backup !== null, () => {
    showMessage(translateMessage('backupProgress.leaveHint'));
    return false;
  });

  const mergeBackup = () => runRestore(restoreService.mergeBackup);
  return { ...task, backup, result, chooseFile, mergeBackup, replaceAllData };
}
