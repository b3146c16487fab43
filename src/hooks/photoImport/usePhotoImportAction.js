import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { sumValues } from '../../utils/collections';
import { useFeedback } from '../common/useFeedback';
import { useOperation } from '../common/useOperation';
import { useRouteResult } from '../common/useRouteResult';

/** Returns the `secondaryFab` of History, and offers Undo there when the review has been saved. */
export function usePhotoImportAction() {
  const navigation = useNavigation();
  const { photoImportWriter, attachmentStore } = useServices();
  const { translateMessage, formatDate } = useLocalizer();
  const { showMessage, hideMessage, showAlert } = useFeedback();
  const { runOperation } = useOperation();
  const savedImportRef = useRef(null);

  const openReview = () => navigation.navigate('PhotoImport');

  const undoSave = (savedImport) =>
    runOperation(async () => {
      const { hasReview, keptDates } = await photoImportWriter.undoSave(savedImport);
      if (hasReview) {
        openReview();
      }
      if (keptDates.length > 0) {
        const dates = keptDates.map((date) => formatDate(date, 'dayMonth')).join(', ');
        showAlert({
          message: translateMessage('photoImport.keptMessage', { count: keptDates.length, dates }),
        });
      }
    });

  useRouteResult('savedImport', (savedImport) => {
    const { days } = savedImport;
    const items = [
      ['common.blockCount', sumValues(days, (day) => day.blockIds.length)],
      ['photoImport.photoCount', sumValues(days, (day) => day.attachmentIds.length)],
    ]
      .filter(([, count]) => count > 0)
      .map(([key, count]) => translateMessage(key, { count }))
      .join(translateMessage('photoImport.conjunction'));
    savedImportRef.current = savedImport;
    showMessage(translateMessage('photoImport.saved', { items }), {
      label: translateMessage('common.undo'),
      onPress: () => undoSave(savedImport),
    });
  });

  // Undo lasts while History is in front, and needs the files of the photos that were not saved.
  useFocusEffect(
    useCallback(
      () => () => {
        if (savedImportRef.current) {
          hideMessage();
          attachmentStore.deleteUnreferencedFiles(savedImportRef.current.review.attachments);
          savedImportRef.current = null;
        }
      },
      [attachmentStore, hideMessage],
    ),
  );

  return {
    icon: 'image-plus',
    label: translateMessage('photoImport.title'),
    onPress: openReview,
  };
}
