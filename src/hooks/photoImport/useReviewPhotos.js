import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { ErrorCode } from '../../domain/errors';
import { EMPTY_REVIEW, listDates } from '../../domain/photoImport/review';
import { indexItems } from '../../utils/collections';
import { logWarning } from '../../utils/logging';
import { useAttachmentImport } from '../attachments/useAttachmentImport';
import { useRejectionAlert } from '../attachments/useRejectionAlert';
import { useMountEffect } from '../common/useMountEffect';

const isDuplicate = ({ error }) => error.code === ErrorCode.ATTACHMENT_DUPLICATE;

/**
 * Picks the photos of `review`, and generates their thumbnails while it is shown. A new review opens
 * the picker, and calls `onCancel` if nothing is picked.
 */
export function useReviewPhotos({
  review,
  updateContent,
  restoredContent,
  assignPhotos,
  onCancel,
}) {
  const { photoImportService, attachmentStore } = useServices();
  const showRejections = useRejectionAlert();
  const [duplicateCount, setDuplicateCount] = useState(0);
  const isImporting = Boolean(review === EMPTY_REVIEW || review.pickerName || review.pendingImport);

  async function handleImported({ attachments, rejectedFiles }) {
    const photos = [...review.attachments, ...attachments];
    if (photos.length + rejectedFiles.length === 0) {
      onCancel();
    }
    setDuplicateCount(rejectedFiles.filter(isDuplicate).length);
    showRejections(rejectedFiles.filter((file) => !isDuplicate(file)));
    await assignPhotos(listDates(photos));
  }

  const { progress, addAttachments } = useAttachmentImport({
    service: photoImportService,
    currentAttachments: review.attachments,
    updateContent,
    restoredContent,
    onFinished: handleImported,
  });
  const addPhotos = () => addAttachments('library');
  useMountEffect(() => restoredContent ?? addPhotos());

  /** Resolves to true if all `photos` can be decoded. The others are removed and named. */
  async function verifyPhotos(photos, options) {
    const unusablePhotos = await photoImportService.generateThumbnails(photos, options);
    if (unusablePhotos.length > 0) {
      await updateContent(({ attachments }) => {
        // Save and the background pass can both find a photo.
        showRejections(unusablePhotos.filter(({ id }) => indexItems(attachments).has(id)));
        return { attachments: attachments.filter(({ id }) => !indexItems(unusablePhotos).has(id)) };
      });
      attachmentStore.deleteUnreferencedFiles(unusablePhotos);
    }
    return unusablePhotos.length === 0;
  }

  const verifyInBackground = useEffectEvent((signal) =>
    verifyPhotos(review.attachments, { signal }).catch(
      (error) => signal.aborted || logWarning('Generating the thumbnails failed', error),
    ),
  );
  useEffect(() => {
    const controller = new AbortController();
    if (!isImporting) {
      verifyInBackground(controller.signal);
    }
    return () => controller.abort();
  }, [isImporting]);

  return { isImporting, importProgress: progress, duplicateCount, addPhotos, verifyPhotos };
}
