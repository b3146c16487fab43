import { MIN_DESCRIPTION_LENGTH } from './limits';
import {
  addMinutesToTime,
  convertTimeToMinutes,
  END_OF_DAY,
  HALF_DAY_MINUTES,
  isValidTime,
} from './time';
import { sumValues } from '../utils/collections';
import { listSearchWords } from '../utils/searchText';
import { compareText, removeNulCharacters } from '../utils/text';

// A reversed range that is at most this long across midnight is probably a night shift.
const MAX_OVERNIGHT_MINUTES = 16 * 60;
// An end that would be at most this late as p.m. was probably typed on a 12-hour clock.
const LATEST_AFTERNOON_TIME = '18:00';
const DESCRIPTION_PATTERN = new RegExp(`^.{${MIN_DESCRIPTION_LENGTH}}`, 'su');

/** Blocks with the same key describe the same task. `Chapter 1-2` is not `Chapter 12`. */
export function getTaskKey({ description }) {
  const punctuatedNumbers = description.match(/\b\d+(?:[-–.,:]\d+)+/g) ?? [];
  return [
    ...listSearchWords(description),
    ...punctuatedNumbers.map((text) => text.replace(/\D/g, '.')),
  ].join(' ');
}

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

export const compareBlocks = (first, second) =>
  compareText(first.startTime, second.startTime) || first.position - second.position;

export function getNextPosition(blocks) {
  return Math.max(-1, ...blocks.map((block) => block.position)) + 1;
}

function getReversedRangeError(block) {
  const afternoonEndTime = addMinutesToTime(block.endTime, HALF_DAY_MINUTES);
  if (
    block.endTime < block.startTime &&
    block.startTime < afternoonEndTime &&
    afternoonEndTime <= LATEST_AFTERNOON_TIME
  ) {
    return { code: 'endInAfternoon', details: { time: afternoonEndTime } };
  }
  const isOvernight =
    calculateDurationMinutes(block) + 2 * HALF_DAY_MINUTES <= MAX_OVERNIGHT_MINUTES;
  return { code: isOvernight ? 'endAfterMidnight' : 'endNotAfterStart' };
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
    validationErrors.endTime = getReversedRangeError(block);
  }
  if (!DESCRIPTION_PATTERN.test(removeNulCharacters(block.description).trim())) {
    validationErrors.description = { code: 'descriptionTooShort' };
  }
  if (block.outputQty < 0) {
    validationErrors.outputQty = { code: 'quantityNegative' };
  }
  return validationErrors;
}
