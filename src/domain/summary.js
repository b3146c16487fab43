import { calculateTotalMinutes, getTaskKey } from './blocks';
import { countDays, isWorkedDay } from './dayStatus';
import { sumQuantitiesByUnit, sumQuantitiesInUnit } from './quantityTotals';
import { convertTimeToMinutes } from './time';
import { groupItems, indexItems, sumValues } from '../utils/collections';
import { compareText } from '../utils/text';

const compareByDuration = (first, second) => second.totalMinutes - first.totalMinutes;

/** Returns the minutes by which the sum of the durations exceeds the time that `blocks` cover. */
function calculateOverlapMinutes(blocks) {
  const sortedBlocks = [...blocks].sort((first, second) =>
    compareText(first.startTime, second.startTime),
  );
  let overlapMinutes = 0;
  let latestEnd = 0;
  for (const { startTime, endTime } of sortedBlocks) {
    const end = convertTimeToMinutes(endTime);
    overlapMinutes += Math.max(0, Math.min(end, latestEnd) - convertTimeToMinutes(startTime));
    latestEnd = Math.max(latestEnd, end);
  }
  return overlapMinutes;
}

const summarizeDay = (day, blocks = []) => ({
  ...day,
  status: isWorkedDay(day) && blocks.length === 0 ? 'excluded' : day.status,
  blockCount: blocks.length,
  totalMinutes: calculateTotalMinutes(blocks),
  overlapMinutes: calculateOverlapMinutes(blocks),
});

const calculateTotals = (blocks) => ({
  blockCount: blocks.length,
  totalMinutes: calculateTotalMinutes(blocks),
  quantities: sumQuantitiesByUnit(blocks),
});

function summarizeTasks(blocks) {
  return [...groupItems(blocks, (block) => block.taskKey ?? getTaskKey(block))]
    .map(([taskKey, taskBlocks]) => ({
      taskKey,
      description: taskBlocks.at(-1).description,
      ...calculateTotals(taskBlocks),
    }))
    .sort(compareByDuration);
}

function calculateProgress({ id, targetQty, targetUnit }, { year, endDate, quantities }) {
  if (targetQty === null) {
    return null;
  }
  const achievedQty = sumQuantitiesInUnit(
    quantities.filter(({ categoryId }) => categoryId === id),
    targetUnit,
  );
  const roundedPercent = Math.round((100 * achievedQty) / targetQty);
  const percent = achievedQty < targetQty ? Math.min(roundedPercent, 99) : roundedPercent;
  return { year, endDate, achievedQty, targetQty, targetUnit, percent };
}

function summarizeCategories(blocks, categories, yearToDate) {
  const blocksByCategoryId = groupItems(blocks, ({ categoryId }) => categoryId);
  const hasCurrentTarget = ({ targetQty, isArchived, createdAt }) =>
    targetQty !== null &&
    !isArchived &&
    new Date(createdAt).getFullYear() <= Number(yearToDate.year);

  function summarizeCategory(category) {
    const categoryBlocks = blocksByCategoryId.get(category?.id ?? null) ?? [];
    return {
      category,
      ...calculateTotals(categoryBlocks),
      tasks: summarizeTasks(categoryBlocks),
      progress: category && calculateProgress(category, yearToDate),
    };
  }

  const entries = categories
    .filter((category) => blocksByCategoryId.has(category.id) || hasCurrentTarget(category))
    .map(summarizeCategory)
    .sort(compareByDuration);
  return entries.length > 0 && blocksByCategoryId.has(null)
    ? [...entries, summarizeCategory(null)]
    : entries;
}

/**
 * Returns `{ year, startDate, endDate }`: the dates whose work counts toward yearly targets in a
 * summary of `period`. They end on the period's latest date that is not after `today`, or on the
 * first date of a future period. `year` is text, so that it is printed without a group separator.
 */
export function getYearToDatePeriod(period, today) {
  const [, endDate] = [period.startDate, today, period.endDate].sort();
  const year = endDate.slice(0, 4);
  return { year, startDate: `${year}-01-01`, endDate };
}

/**
 * Calculates the totals of a period. Every screen and document takes its figures from here.
 *
 * `inputs` is the result of `summaryService.loadSummaryInputs(period)`. `reports` are the stored
 * `{ date, blocks }` to count, in date order: all of the period's, or any subset of them and of
 * their blocks. For one category, also limit `inputs.categories` to it. The result has:
 *
 * - `period`, `blockCount`, `totalMinutes` (the sum of end − start), and `overlapMinutes`, the part
 *   of that sum which repeats time that another block covers.
 * - `days`: each day of `listDayStatuses` with its own three totals. The `status` of a worked day
 *   that has no block in `reports` is `excluded`; it is not worked, absent or missing.
 * - `dayCounts`: the result of `countDays`.
 * - `tasks`: `{ taskKey, description, blockCount, totalMinutes, quantities }`, longest first.
 *   `quantities` has one `{ outputQty, outputUnit }` per unit.
 * - `categories`: `{ category, blockCount, totalMinutes, quantities, tasks, progress }` for each
 *   category with blocks or a current target, longest first, then one with a null `category` for
 *   the remaining blocks. If it is empty, show `tasks` instead.
 * - `progress` is null without a target, and otherwise `{ year, endDate, achievedQty, targetQty,
 *   targetUnit, percent }`. It counts all stored work of `getYearToDatePeriod` in the target's unit,
 *   whatever `reports` holds. `percent` is an integer that reaches 100 only with the target.
 */
export function calculateSummary(inputs, reports) {
  const reportsByDate = indexItems(reports, ({ date }) => date);
  const days = inputs.days.map((day) => summarizeDay(day, reportsByDate.get(day.date)?.blocks));
  const blocks = reports.flatMap((report) => report.blocks);
  return {
    period: inputs.period,
    days,
    dayCounts: countDays(days),
    blockCount: blocks.length,
    totalMinutes: sumValues(days, (day) => day.totalMinutes),
    overlapMinutes: sumValues(days, (day) => day.overlapMinutes),
    tasks: summarizeTasks(blocks),
    categories: summarizeCategories(blocks, inputs.categories, inputs.yearToDate),
  };
}
