import { useState } from 'react';

import { useBackupSelection } from './useBackupSelection';
import { useMergeReview } from './useMergeReview';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useProfile } from '../../contexts/ProfileContext';
import { useServices } from '../../contexts/ServicesContext';
import { isSameEmployee } from '../../domain/profile';
import {
  describeEmployeeQuestion,
  describeOmissionsQuestion,
  describeReplacementQuestion,
} from '../../i18n/restoreQuestions';
import { useFeedback } from '../common/useFeedback';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useOperation } from '../common/useOperation';

/** `origin` is described in `useBackupSelection`. `backup` is set until a restore has a `result`. */
export function useRestore(origin) {
  const { restoreService } = useServices();
  const { profile } = useProfile();
  const localizer = useLocalizer();
  const { requestConfirmation, showMessage } = useFeedback();
  const { runOperation, ...operation } = useOperation({ isErrorInline: true, keepsAwake: true });
  const confirmationOperation = useOperation();
  const selection = useBackupSelection(origin, runOperation);
  const { backup, clearBackup } = selection;
  const [reviewState, setReviewState] = useState(null);
  const [result, setResult] = useState(null);
  const review = backup && reviewState?.backup === backup ? reviewState.review : null;

  const confirmOmissions = (omissions) =>
    requestConfirmation(describeOmissionsQuestion(omissions, localizer));

  const runRestore = (restoreBackup, prefersBackup) =>
    runOperation(async (options) => {
      setResult(await restoreBackup(backup, { ...options, prefersBackup, confirmOmissions }));
      clearBackup();
    });

  const replaceAllData = () =>
    confirmationOperation.runOperation(async () => {
      const counts = await restoreService.countReplacedRecords(backup.period);
      if (await requestConfirmation(describeReplacementQuestion(backup, counts, localizer))) {
        await runRestore(restoreService.replaceAllData);
      }
    });

  /** Merges at once, unless the user has something to review. */
  const startMerge = () =>
    confirmationOperation.runOperation(async () => {
      const isAccepted =
        !profile ||
        isSameEmployee(profile, backup.profile) ||
        (await requestConfirmation(describeEmployeeQuestion(backup.profile, profile, localizer)));
      const nextReview =
        isAccepted &&
        (await runOperation((options) => restoreService.reviewMerge(backup, options)));
      if (nextReview && nextReview.omissions.length > 0) {
        setReviewState({ backup, review: nextReview });
      } else if (nextReview) {
        await runRestore(restoreService.mergeBackup);
      }
    });

  // Leaving during the second pass would hide whether the data was changed.
  const isRestoring = operation.progress !== null && backup !== null;
  const hasPreviousStep = review !== null || (backup !== null && selection.installations !== null);
  useLeaveGuard(isRestoring || hasPreviousStep, () => {
    if (isRestoring) {
      showMessage(localizer.translateMessage('backupProgress.leaveHint'));
    } else if (review) {
      setReviewState(null);
    } else {
      clearBackup();
    }
    return false;
  });

  const mergeReview = useMergeReview(backup, review);
  const finishMerge = () => runRestore(restoreService.mergeBackup, mergeReview.prefersBackup);

  return {
    ...operation,
    ...selection,
    mergeReview,
    result,
    startMerge,
    finishMerge,
    replaceAllData,
  };
}
