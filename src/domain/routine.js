import { getTaskKey } from './blocks';
import { getIsoWeekday } from './dates';
import { convertTimeToMinutes } from './time';
import { hasTime } from './timeRanges';
import { groupItems, sumValues } from '../utils/collections';

// `recentBlocks` are the blocks of the latest reports, each with its `date` and `taskKey`, newest day
// first and in order of time within a day.

// A use on the same weekday counts as much as a whole week of other days.
const SAME_WEEKDAY_WEIGHT = 5;
const LIKELY_TASK_COUNT = 3;

/** Groups `blocks`, orders the groups by total weight, and returns the heaviest block of each. */
function rankBlocks(blocks, getKey, getWeight) {
  const weights = new Map(blocks.map((block) => [block, getWeight(block)]));
  const getTotalWeight = (group) => sumValues(group, (block) => weights.get(block));
  return [...groupItems(blocks, getKey).values()]
    .sort((first, second) => getTotalWeight(second) - getTotalWeight(first))
    .map((group) =>
      group.reduce((best, block) => (weights.get(block) > weights.get(best) ? block : best)),
    );
}

function createDayWeigher(date) {
  const weekday = getIsoWeekday(date);
  return (block) => (getIsoWeekday(block.date) === weekday ? SAME_WEEKDAY_WEIGHT : 1);
}

/** Returns the time at which work usually starts on the weekday of `date`, or undefined. */
export function findUsualStartTime(recentBlocks, date) {
  const firstBlocks = [...groupItems(recentBlocks, (block) => block.date).values()].map(
    ([block]) => block,
  );
  return rankBlocks(firstBlocks, (block) => block.startTime, createDayWeigher(date))[0]?.startTime;
}

/** Returns one block for each task that is most likely at `startTime` and is not in `report` yet. */
export function findLikelyTasks(recentBlocks, report, startTime) {
  const usedKeys = report.blocks.map(getTaskKey);
  const getDayWeight = createDayWeigher(report.date);
  const getDistanceHours = (block) =>
    startTime
      ? Math.abs(convertTimeToMinutes(block.startTime) - convertTimeToMinutes(startTime)) / 60
      : 0;
  return rankBlocks(
    recentBlocks.filter(({ taskKey }) => !usedKeys.includes(taskKey)),
    (block) => block.taskKey,
    (block) => getDayWeight(block) / (1 + getDistanceHours(block)) ** 2,
  ).slice(0, LIKELY_TASK_COUNT);
}

/**
 * Returns `findUsualBlock(time)` for the weekday of `date`. A task is usual if it was under way at
 * `time` on most of those weekdays; the latest one decides a tie.
 */
export function createUsualBlockFinder(recentBlocks, date) {
  const weekday = getIsoWeekday(date);
  const weekdayBlocks = recentBlocks.filter((block) => getIsoWeekday(block.date) === weekday);
  const countVotes = (blocks) =>
    sumValues([...new Set(blocks.map((block) => block.date))], (blockDate) =>
      blockDate === weekdayBlocks[0].date ? 1.5 : 1,
    );

  return function findUsualBlock(time) {
    const candidates = weekdayBlocks.filter((block) => hasTime(block, time));
    const taskBlocks = [...groupItems(candidates, (block) => block.taskKey).values()].find(
      (blocks) => countVotes(blocks) > countVotes(weekdayBlocks) / 2,
    );
    if (!taskBlocks) {
      return undefined;
    }
    const getRangeKey = ({ startTime, endTime }) => startTime + endTime;
    const [block] = rankBlocks(taskBlocks, getRangeKey, () => 1);
    return hasConstantQuantity(recentBlocks, block)
      ? block
      : { ...block, outputQty: null, outputUnit: null };
  };
}

/** A lesson is always 2 periods, whereas one day's count of letters says nothing about another's. */
function hasConstantQuantity(recentBlocks, { taskKey, outputQty }) {
  const taskBlocks = recentBlocks.filter((block) => block.taskKey === taskKey);
  return taskBlocks.length > 1 && taskBlocks.every((block) => block.outputQty === outputQty);
}
