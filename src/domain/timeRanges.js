import {
  addMinutesToTime,
  convertMinutesToTime,
  convertTimeToMinutes,
  END_OF_DAY,
  START_OF_DAY,
} from './time';
import { parseTimeRangeInput, splitTimeRangeInput } from './timeInput';

// A time range is `{ startTime, endTime }` and excludes its end. Every block is one.

const ROUNDING_MINUTES = 15;
const MIN_DURATION_MINUTES = 30;

const getEarliestTime = (...times) => times.sort()[0];
const getLatestTime = (...times) => times.sort().at(-1);

export const isTimeRange = ({ startTime, endTime }) =>
  Boolean(startTime && endTime) && startTime < endTime;

export const hasTime = (range, time) => range.startTime <= time && time < range.endTime;

export function roundTimeDown(time) {
  const minutes = convertTimeToMinutes(time);
  return convertMinutesToTime(minutes - (minutes % ROUNDING_MINUTES));
}

/** Returns the range between the `occupiedRanges` that lie wholly before and after `time`. */
export function findFreeRange(occupiedRanges, time) {
  const endTimes = occupiedRanges.map(({ endTime }) => endTime);
  const startTimes = occupiedRanges.map(({ startTime }) => startTime);
  return {
    startTime: getLatestTime(START_OF_DAY, ...endTimes.filter((endTime) => endTime <= time)),
    endTime: getEarliestTime(END_OF_DAY, ...startTimes.filter((startTime) => startTime > time)),
  };
}

/** Returns the part of `range` that lies in the free range around `time`. */
export function clipTimeRange(range, occupiedRanges, time) {
  const freeRange = findFreeRange(occupiedRanges, time);
  return {
    startTime: getLatestTime(range.startTime, freeRange.startTime),
    endTime: getEarliestTime(range.endTime, freeRange.endTime),
  };
}

/** Returns the quarter hours around the sorted `times`, as far as `occupiedRanges` permit. */
export function proposeTimeRange(times, occupiedRanges) {
  const startTime = roundTimeDown(times[0]);
  const endTime = getLatestTime(
    addMinutesToTime(startTime, MIN_DURATION_MINUTES),
    addMinutesToTime(roundTimeDown(times.at(-1)), ROUNDING_MINUTES),
  );
  return clipTimeRange({ startTime, endTime }, occupiedRanges, times[0]);
}

/** Returns the text of both time fields after `changes`, as `HH:mm` wherever it is a time. */
export function normalizeTimeInput(input, changes) {
  const texts = { ...splitTimeRangeInput(input), ...changes };
  const times = parseTimeRangeInput(texts);
  // The meaning of an end hour depends on the start.
  return times.startTime ? { ...times, endTime: times.endTime ?? texts.endTime } : texts;
}
