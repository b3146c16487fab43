import { groupPhotos } from './photoGroups';
import { createProposal } from './proposals';
import { listPhotosByStatus, listReviewBlocks, updatePhotos } from './review';
import { compareText } from '../../utils/text';
import { MAX_ATTACHMENTS_PER_BLOCK, MAX_BLOCKS_PER_REPORT } from '../limits';
import { createUsualBlockFinder } from '../routine';
import { END_OF_DAY } from '../time';
import { hasTime, isTimeRange, proposeTimeRange } from '../timeRanges';

// Each function returns the changed review. `options` is `{ createId, decimalSeparator }`.

const listOccupiedRanges = (blocks) => blocks.map(({ content }) => content).filter(isTimeRange);

const comparePhotos = (first, second) =>
  compareText(first.date ?? '', second.date ?? '') ||
  compareText(first.captureTime ?? END_OF_DAY, second.captureTime ?? END_OF_DAY);

/** Assigns `photos` to the block `{ id, date, content }`, which is new if it has no `id`. */
export function movePhotos(review, photos, target, { createId, decimalSeparator }) {
  const { id = createId(), date, content } = target;
  const proposals = review.proposals.some(
    (proposal) => proposal.id === id && proposal.date === date,
  )
    ? review.proposals
    : [
        // A stored block keeps its id when its report moves to another date.
        ...review.proposals.filter((proposal) => proposal.id !== id),
        createProposal({ id, date, block: content, decimalSeparator }),
      ];
  return updatePhotos({ ...review, proposals }, photos, {
    date,
    proposalId: id,
    isExcluded: false,
  });
}

/**
 * Returns the targets of `movePhotos` for one photo of `report`: the day's `blocks`, each with
 * `isFull`, and a `newBlock` unless the day has no room for one.
 */
export function listMoveTargets(review, photo, report) {
  const otherBlocks = listReviewBlocks(updatePhotos(review, [photo], { isExcluded: true }), report);
  const hasRoom = otherBlocks.length < MAX_BLOCKS_PER_REPORT;
  const blocks = listReviewBlocks(updatePhotos(review, [photo], { isExcluded: false }), report)
    .filter((block) => hasRoom || otherBlocks.some(({ id }) => id === block.id))
    .map((block) => ({
      ...block,
      isFull: block.capacity < (block.id === photo.proposalId ? 0 : 1),
    }));
  const content = photo.captureTime
    ? proposeTimeRange([photo.captureTime], listOccupiedRanges(otherBlocks))
    : {};
  return { blocks, newBlock: hasRoom ? { date: report.date, content } : null };
}

/** Assigns each unassigned photo of `report`'s day to the block of its time, or to a new proposal. */
export function assignPhotos(initialReview, { report, recentBlocks }, options) {
  let review = {
    ...initialReview,
    attachments: [...initialReview.attachments].sort(comparePhotos),
  };
  const { date } = report;
  const remainingPhotos = [];
  for (const photo of listPhotosByStatus(review, 'unassigned').filter(
    (item) => item.date === date,
  )) {
    const matches = listReviewBlocks(review, report).filter(({ content }) =>
      photo.captureTime
        ? isTimeRange(content) && hasTime(content, photo.captureTime)
        : content.startTime === null,
    );
    // Of overlapping blocks, the one that started last is the more specific.
    const block = matches.reverse().find(({ capacity }) => capacity > 0);
    if (block) {
      review = movePhotos(review, [photo], block, options);
    } else if (matches.length === 0 || !photo.captureTime) {
      remainingPhotos.push(photo);
    }
  }

  const blocks = listReviewBlocks(review, report);
  const findUsualBlock = createUsualBlockFinder(recentBlocks, date);
  return groupPhotos(remainingPhotos, listOccupiedRanges(blocks), findUsualBlock)
    .slice(0, Math.max(0, MAX_BLOCKS_PER_REPORT - blocks.length))
    .reduce(
      (result, { block, photos }) =>
        movePhotos(
          result,
          photos.slice(0, MAX_ATTACHMENTS_PER_BLOCK),
          { date, content: block },
          options,
        ),
      review,
    );
}
