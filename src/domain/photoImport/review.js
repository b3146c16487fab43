import { parseProposal } from './proposals';
import { groupItems } from '../../utils/collections';
import { compareText } from '../../utils/text';
import { MAX_ATTACHMENTS_PER_BLOCK } from '../limits';

// A review is the editor draft of "Add from photos". Each of its `attachments` is a photo, which also
// has its `captureTime`, the `date` and `proposalId` that it is assigned to, and `isExcluded`.
// A proposal with the id of a stored block stands for that block. If the block is deleted during the
// review, the proposal becomes a new block.
export const EMPTY_REVIEW = { attachments: [], proposals: [] };

export const createReviewPhoto = (attachment) => ({
  ...attachment,
  date: attachment.captureDate,
  proposalId: null,
  isExcluded: false,
});

/** Returns `assigned`, `excluded`, `undated`, or `unassigned` for a photo that no block has room for. */
export function getPhotoStatus({ date, proposalId, isExcluded }) {
  if (isExcluded) {
    return 'excluded';
  }
  if (date === null) {
    return 'undated';
  }
  return proposalId === null ? 'unassigned' : 'assigned';
}

export const listPhotosByStatus = (review, ...statuses) =>
  review.attachments.filter((photo) => statuses.includes(getPhotoStatus(photo)));

/** Returns the distinct, sorted dates of photos or proposals. */
export const listDates = (records) =>
  [...new Set(records.map(({ date }) => date).filter(Boolean))].sort();

/**
 * Returns the blocks that `report` has once `review` is saved, each with the `photos` that it gains
 * and its remaining `capacity`. A proposal without photos counts only if the user has edited it.
 */
export function listReviewBlocks(review, { date, blocks }) {
  const photosById = groupItems(listPhotosByStatus(review, 'assigned'), (item) => item.proposalId);
  const createReviewBlock = (id, storedCount, fields) => {
    const photos = photosById.get(id) ?? [];
    const capacity = MAX_ATTACHMENTS_PER_BLOCK - storedCount - photos.length;
    return { id, date, photos, capacity, ...fields };
  };
  return [
    ...blocks.map(({ attachments, ...content }) =>
      createReviewBlock(content.id, attachments.length, {
        isStored: true,
        sortTime: content.startTime,
        content,
        validationErrors: {},
      }),
    ),
    ...review.proposals
      .filter((proposal) => proposal.date === date && !blocks.some(({ id }) => id === proposal.id))
      .filter((proposal) => proposal.isEdited || photosById.has(proposal.id))
      .map((proposal) =>
        createReviewBlock(proposal.id, 0, {
          isStored: false,
          sortTime: proposal.sortTime,
          ...parseProposal(proposal),
        }),
      ),
  ].sort((first, second) => compareText(first.sortTime, second.sortTime));
}

export const isChangedBlock = ({ isStored, photos }) => !isStored || photos.length > 0;

export function updatePhotos(review, photos, changes) {
  const ids = new Set(photos.map(({ id }) => id));
  return {
    ...review,
    attachments: review.attachments.map((item) =>
      ids.has(item.id) ? { ...item, ...changes } : item,
    ),
  };
}

export function updateProposal(review, id, getProposal) {
  return {
    ...review,
    proposals: review.proposals.map((item) => (item.id === id ? getProposal(item) : item)),
  };
}

/** The proposal keeps its input, and returns with any of its photos. */
export function excludeProposal(review, id) {
  const photos = review.attachments.filter(({ proposalId }) => proposalId === id);
  return updateProposal(updatePhotos(review, photos, { isExcluded: true }), id, (proposal) => ({
    ...proposal,
    isEdited: false,
  }));
}
