import { compareBlocks } from './blocks';
import { groupItems } from '../utils/collections';

const getKey = ({ taskKey }) => taskKey;

/**
 * `blockLists` has the `{ startTime, position, taskKey, description }` blocks of each report of a
 * period. Returns, per report, one description for each task other than that of its first block.
 * The period's least frequent tasks come first, so that a truncated line distinguishes routine days.
 */
export function listOtherTasks(blockLists) {
  const taskLists = blockLists.map((blocks) =>
    [...groupItems([...blocks].sort(compareBlocks), getKey).values()].map(([block]) => block),
  );
  const usesByTaskKey = groupItems(taskLists.flat(), getKey);
  const countUses = ({ taskKey }) => usesByTaskKey.get(taskKey).length;
  return taskLists.map((tasks) =>
    tasks
      .slice(1)
      .sort((first, second) => countUses(first) - countUses(second))
      .map(({ description }) => description),
  );
}
