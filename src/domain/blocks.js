import { MIN_DESCRIPTION_LENGTH } from './limits';
import { convertTimeToMinutes, isValidTime, END_OF_DAY } from './time';
import { sumValues } from '../utils/collections';

// A reversed range that is at most this long across midnight is probably a night shift.
const MAX_OVERNIGHT_MINUTES = 16 * 60;

/** The fields of a WorkBlock that the user enters. */
export const BLOCK_CONTENT_FIELDS = [
  'startTime',
  'endTime',
  'description',
  'implementationPoints',
  'output',
  'outputQty',
  'outputUnit',
];

export function calculateDurationMinutes({ startTime, endTime }) {
  return convertTimeToMinutes(endTime) - convertTimeToMinutes(startTime);
}

/** Overlapping minutes count once per block. */
export function calculateTotalMinutes(blocks) {
  return sumValues(blocks, calculateDurationMinutes);
}

/** Adjacent blocks do not overlap. */
export function hasOverlap(block, otherBlock) {
  return block.startTime < otherBlock.endTime && otherBlock.startTime < block.endTime;
}

export function findOverlappingBlocks(blocks) {
  return blocks.filter((block) =>
    blocks.some((otherBlock) => otherBlock !== block && hasOverlap(block, otherBlock)),
  );
}

export function getNextPosition(blocks) {
  return Math.max(-1, ...blocks.map((block) => block.position)) + 1;
}

/**
 * Checks a block in its stored form. Returns `{ code }` by field name; each code has a message
 * under `validation` in the string tables. The result is empty for a valid block.
 */
export function validateBlock(block) {
  const validationErrors = {};
  if (!isValidTime(block.startTime) || block.startTime === END_OF_DAY) {
    validationErrors.startTime = { code: 'timeInvalid' };
  }
  if (!isValidTime(block.endTime)) {
    validationErrors.endTime = { code: 'timeInvalid' };
  } else if (!validationErrors.startTime && block.endTime <= block.startTime) {
    const overnightMinutes = calculateDurationMinutes(block) + convertTimeToMinutes(END_OF_DAY);
    validationErrors.endTime = {
      code: overnightMinutes <= MAX_OVERNIGHT_MINUTES ? 'endAfterMidnight' : 'endNotAfterStart',
    };
  }
  if (Array.from(block.description.trim()).length < MIN_DESCRIPTION_LENGTH) {
    validationErrors.description = { code: 'descriptionTooShort' };
  }
  if (block.outputQty < 0) {
    validationErrors.outputQty = { code: 'quantityNegative' };
  }
  return validationErrors;
}
