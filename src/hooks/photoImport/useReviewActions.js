import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { movePhotos } from '../../domain/photoImport/photoAssignment';
import { applySuggestionToProposal, editProposal } from '../../domain/photoImport/proposals';
import { excludeProposal, updatePhotos, updateProposal } from '../../domain/photoImport/review';
import { useFeedback } from '../common/useFeedback';

/** Returns the edits of a review. They depend on no state, so a keystroke renders one card. */
export function useReviewActions(updateContent) {
  const { photoImportService, adapters } = useServices();
  const { decimalSeparator } = useLocalizer();
  const { showError } = useFeedback();
  const options = { createId: adapters.createId, decimalSeparator };

  const changeProposal = (id, getProposal) =>
    updateContent((review) => updateProposal(review, id, getProposal));

  async function setDate(photos, date) {
    const assignPhotos = await photoImportService.createAssigner([date], options);
    await updateContent((review) =>
      assignPhotos(updatePhotos(review, photos, { date, proposalId: null, isExcluded: false })),
    );
  }

  return {
    assignPhotos: async (dates) =>
      updateContent(await photoImportService.createAssigner(dates, options)),
    setDate: (photos, date) => setDate(photos, date).catch(showError),
    movePhoto: (photo, target) =>
      updateContent((review) => movePhotos(review, [photo], target, options)),
    excludePhoto: (photo) =>
      updateContent((review) => updatePhotos(review, [photo], { isExcluded: true })),
    excludeProposal: (id) => updateContent((review) => excludeProposal(review, id)),
    updateInput: (id, getChanges) =>
      changeProposal(id, (proposal) => editProposal(proposal, getChanges)),
    applySuggestion: (id, block) =>
      changeProposal(id, (proposal) =>
        applySuggestionToProposal(proposal, block, decimalSeparator),
      ),
  };
}
