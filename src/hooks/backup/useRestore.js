import { useEffect, useState } from 'react';

import { useMergeReview } from './useMergeReview';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useProfile } from '../../contexts/ProfileContext';
import { useServices } from '../../contexts/ServicesContext';
import { isSameEmployee } from '../../domain/profile';
import { useFeedback } from '../common/useFeedback';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useMountEffect } from '../common/useMountEffect';
import { useOperation } from '../common/useOperation';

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
  const { profile } = useProfile();
  const { translateMessage } = useLocalizer();
  const { requestConfirmation, showMessage } = useFeedback();
  const { runOperation, ...operation } = useOperation({ isErrorInline: true, keepsAwake: true });
  const confirmationOperation = useOperation();
  const [backup, setBackup] = useState(null);
  const [review, setReview] = useState(null);
  const [result, setResult] = useState(null);

  const chooseFile = () =>
    runOperation(async (operationOptions) => {
      const pickedFile = await restoreService.pickBackupFile();
      if (pickedFile) {
        setBackup(null);
        setReview(null);
        setBackup(await restoreService.openBackup(pickedFile, operationOptions));
      }
    });

  const runRestore = (restoreBackup, prefersBackup) =>
    runOperation(async (operationOptions) => {
      setResult(await restoreBackup(backup, { ...operationOptions, prefersBackup }));
      setBackup(null);
      setReview(null);
    });

  const replaceAllData = () =>
    confirmationOperation.runOperation(async () => {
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

  function confirmOtherEmployee() {
    const formatEmployee = ({ fullName, employeeId }) => `${fullName} (${employeeId})`;
    return requestConfirmation({
      title: translateMessage('merge.otherEmployeeTitle'),
      message: translateMessage('merge.otherEmployeeMessage', {
        backupEmployee: formatEmployee(backup.profile),
        localEmployee: formatEmployee(profile),
      }),
      confirmLabel: translateMessage('restore.merge'),
    });
  }

  /** Merges at once, unless the user has something to review. */
  const startMerge = () =>
    confirmationOperation.runOperation(async () => {
      if (profile && !isSameEmployee(profile, backup.profile) && !(await confirmOtherEmployee())) {
        return;
      }
      const nextReview = await runOperation((options) =>
        restoreService.reviewMerge(backup, options),
      );
      if (nextReview && nextReview.omissions.length > 0) {
        setReview(nextReview);
      } else if (nextReview) {
        await runRestore(restoreService.mergeBackup);
      }
    });

  useMountEffect(chooseFile);

  useEffect(
    () => () => {
      if (backup) {
        restoreService.closeBackup(backup);
      }
    },
    [backup, restoreService],
  );

  // Leaving during the second pass would hide whether the data was changed.
  const isRestoring = operation.progress !== null && backup !== null;
  useLeaveGuard(isRestoring || review !== null, () => {
    if (isRestoring) {
      showMessage(translateMessage('backupProgress.leaveHint'));
    } else {
      setReview(null);
    }
    return false;
  });

  const mergeReview = useMergeReview(backup, review);
  const finishMerge = () => runRestore(restoreService.mergeBackup, mergeReview.prefersBackup);

  return {
    ...operation,
    backup,
    mergeReview,
    result,
    chooseFile,
    startMerge,
    finishMerge,
    replaceAllData,
  };
}
