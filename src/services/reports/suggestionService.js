import { formatIsoDate } from '../../domain/dates';

const MAX_TASK_SUGGESTIONS = 4;
const MAX_UNIT_SUGGESTIONS = 100;

/** Ranks earlier input by frequency and recency. */
export function createSuggestionService({ blockRepository, getCurrentTime }) {
  const getReferenceDate = () => formatIsoDate(getCurrentTime());

  /** Returns the latest block content of each task whose description matches `query`. */
  function suggestTasks(query) {
    const referenceDate = getReferenceDate();
    return blockRepository.listRankedTasks({ query, referenceDate, limit: MAX_TASK_SUGGESTIONS });
  }

  function suggestUnits() {
    const referenceDate = getReferenceDate();
    return blockRepository.listRankedUnits({ referenceDate, limit: MAX_UNIT_SUGGESTIONS });
  }

  return { suggestTasks, suggestUnits };
}
