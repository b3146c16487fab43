import { getTaskKey } from './blocks';
import { getIsoWeekday } from './dates';
import { convertTimeToMinutes } from './time';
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
