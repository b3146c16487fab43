import { useCallback } from 'react';

import { useReviewActions } from './useReviewActions';
import { useReviewPhotos } from './useReviewPhotos';
import { useReviewSave } from './useReviewSave';
import { useServices } from '../../contexts/ServicesContext';
import { PHOTO_IMPORT_EDITOR_DRAFT_KEY } from '../../domain/editorDrafts';
import { EMPTY_REVIEW, listDates, listReviewBlocks } from '../../domain/photoImport/review';
import { useDeferredDeletion } from '../attachments/useDeferredDeletion';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useEditorDraft } from '../common/useEditorDraft';
import { useQuery } from '../common/useQuery';

/** Loads the review that was interrupted or undone. Its `data` is null if there is none. */
export function useRestoredReview() {
  const { editorDraftService } = useServices();
  return useQuery(
    useCallback(
      () => editorDraftService.findContent(PHOTO_IMPORT_EDITOR_DRAFT_KEY),
      [editorDraftService],
    ),
    { isLive: false },
  );
}

/** Queries the reports of the days in `review`. `data` is undefined until one of them has loaded. */
function useReviewReports(review) {
  const { reportService } = useServices();
  // An import adds its dates one by one.
  const dates = review.pendingImport ? [] : listDates([...review.attachments, ...review.proposals]);
  const datesJson = JSON.stringify(dates);
  const query = useQuery(
    useCallback(
      () => Promise.all(JSON.parse(datesJson).map((date) => reportService.getReportOnDate(date))),
      [reportService, datesJson],
    ),
  );
  return dates.length > 0 && query.data?.length === 0 ? { ...query, data: undefined } : query;
}

/** `restoredContent` is the data of `useRestoredReview`. */
export function usePhotoImport(restoredContent) {
  const scheduleDeletion = useDeferredDeletion();
  const {
    content: review,
    hasChanges,
    updateContent,
    closeEditorDraft,
    discardEditorDraft,
  } = useEditorDraft({
    editorDraftKey: PHOTO_IMPORT_EDITOR_DRAFT_KEY,
    savedContent: EMPTY_REVIEW,
    restoredContent,
  });
  const reportQuery = useReviewReports(review);
  const days = (reportQuery.data ?? []).map((report) => ({
    report,
    blocks: listReviewBlocks(review, report),
  }));
  const leaveScreen = useDiscardGuard(hasChanges, async () => {
    await discardEditorDraft();
    scheduleDeletion(review.attachments);
  });

  const actions = useReviewActions(updateContent);
  const { verifyPhotos, ...photoPicker } = useReviewPhotos({
    review,
    updateContent,
    restoredContent,
    assignPhotos: actions.assignPhotos,
    onCancel: leaveScreen,
  });
  const saveOperation = useReviewSave({
    review,
    days,
    verifyPhotos,
    closeEditorDraft,
    leaveScreen,
  });

  return { review, days, reportQuery, actions, ...photoPicker, ...saveOperation };
}
