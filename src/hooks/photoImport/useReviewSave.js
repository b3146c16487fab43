import { StackActions, useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { isChangedBlock, listPhotosByStatus } from '../../domain/photoImport/review';
import { useFeedback } from '../common/useFeedback';
import { useOperation } from '../common/useOperation';

/** Saves `review`, whose `days` are `{ report, blocks }`, and hands the result to History. */
export function useReviewSave({ review, days, verifyPhotos, closeEditorDraft, leaveScreen }) {
  const { photoImportWriter } = useServices();
  const { translateMessage, formatDate } = useLocalizer();
  const { requestConfirmation } = useFeedback();
  const { runOperation, cancelOperation, progress } = useOperation({ keepsAwake: true });
  const [saveAttempt, setSaveAttempt] = useState({ count: 0, invalidBlockId: undefined });
  const [savedImport, setSavedImport] = useState(null);

  // A reminder can open a report above this screen during Save.
  useFocusEffect(
    useCallback(() => {
      if (savedImport) {
        leaveScreen(StackActions.popTo('Tabs', { screen: 'History', params: { savedImport } }));
      }
    }, [leaveScreen, savedImport]),
  );

  const confirmOmission = (count) =>
    count === 0 ||
    requestConfirmation({
      title: translateMessage('photoImport.omissionTitle', { count }),
      message: translateMessage('photoImport.omissionMessage'),
      confirmLabel: translateMessage('photoImport.omissionConfirm'),
      cancelLabel: translateMessage('editor.keepEditing'),
    });

  const confirmReopening = (dates) =>
    dates.length === 0 ||
    requestConfirmation({
      title: translateMessage('photoImport.reopenTitle', { count: dates.length }),
      message: translateMessage('photoImport.reopenMessage', {
        count: dates.length,
        dates: dates.map((date) => formatDate(date, 'dayMonth')).join(', '),
      }),
      confirmLabel: translateMessage('report.reopen'),
    });

  function saveReview() {
    const invalidBlock = days
      .flatMap(({ blocks }) => blocks)
      .find(({ validationErrors }) => Object.keys(validationErrors).length > 0);
    setSaveAttempt({ count: saveAttempt.count + 1, invalidBlockId: invalidBlock?.id });
    if (invalidBlock) {
      return;
    }
    const finalDates = days
      .filter(({ report, blocks }) => report.status === 'final' && blocks.some(isChangedBlock))
      .map(({ report }) => report.date);
    runOperation(async ({ signal, onProgress }) => {
      if (
        (await confirmOmission(listPhotosByStatus(review, 'undated', 'unassigned').length)) &&
        (await confirmReopening(finalDates))
      ) {
        onProgress({ fraction: 0 });
        if (await verifyPhotos(listPhotosByStatus(review, 'assigned'), { signal, onProgress })) {
          setSavedImport(
            await closeEditorDraft(() => photoImportWriter.saveReview(review, finalDates)),
          );
        }
      }
    });
  }

  return {
    saveAttempt,
    saveProgress: savedImport ? { fraction: 1 } : progress,
    saveReview,
    cancelSave: cancelOperation,
  };
}
