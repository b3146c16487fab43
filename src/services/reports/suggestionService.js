import { createEmptyBlockInput } from '../../domain/blockInput';
import { clearArchivedCategories } from '../../domain/categories';
import { formatIsoDate } from '../../domain/dates';
import { findLikelyTasks, findUsualStartTime } from '../../domain/routine';
import { parseTimeRangeInput } from '../../domain/timeInput';

const MAX_TASK_SUGGESTIONS = 4;
const MAX_UNIT_SUGGESTIONS = 100;

/** Ranks earlier input by frequency and recency. */
export function createSuggestionService({
  blockRepository,
  reportRepository,
  categoryRepository,
  getCurrentTime,
}) {
  const getReferenceDate = () => formatIsoDate(getCurrentTime());

  /** Returns the latest block content of each task whose description matches `query`. */
  async function suggestTasks(query) {
    const referenceDate = getReferenceDate();
    return clearArchivedCategories(
      await blockRepository.listRankedTasks({ query, referenceDate, limit: MAX_TASK_SUGGESTIONS }),
      await categoryRepository.listRecords(),
    );
  }

  function suggestUnits() {
    const referenceDate = getReferenceDate();
    return blockRepository.listRankedUnits({ referenceDate, limit: MAX_UNIT_SUGGESTIONS });
  }

  /** Returns the reports to offer for copying into `date`, as `{ id, date, isSameWeekday }`. */
  async function suggestReports(date) {
    const options = [];
    for (const isSameWeekday of [false, true]) {
      const report = await reportRepository.findPreviousReport(date, { isSameWeekday });
      if (report && report.id !== options[0]?.id) {
        options.push({ id: report.id, date: report.date, isSameWeekday });
      }
    }
    return options;
  }

  /** Returns the `input` that a new block of `report` starts with, and `listLikelyBlocks(input)`. */
  async function suggestNewBlock(report) {
    const recentBlocks = await blockRepository.listRecentBlocks(report.date);
    const input = createEmptyBlockInput(
      report.blocks,
      findUsualStartTime(recentBlocks, report.date),
    );
    const categories = await categoryRepository.listRecords();
    const listLikelyBlocks = (currentInput) =>
      clearArchivedCategories(
        findLikelyTasks(recentBlocks, report, parseTimeRangeInput(currentInput).startTime),
        categories,
      );
    return { input, listLikelyBlocks };
  }

  return { suggestTasks, suggestUnits, suggestReports, suggestNewBlock };
}
