import {
  createPlaceholders,
  createSearchCondition,
  createSearchText,
  MAX_ROWS_PER_STATEMENT,
} from './statements';
import { createTableAccess } from './tableAccess';
import {
  BLOCK_CONTENT_FIELDS,
  EMPTY_BLOCK_CONTENT,
  listSearchableTexts,
} from '../domain/blockFields';
import { calculateDurationMinutes, getTaskKey } from '../domain/blocks';
import { splitIntoChunks } from '../utils/collections';

const TABLE = {
  tableName: 'blocks',
  columnNames: ['id', 'reportId', 'position', ...BLOCK_CONTENT_FIELDS, 'updatedAt'],
  derivedColumnNames: ['durationMinutes', 'taskKey', 'searchText'],
  // The derived columns need every content field, also in an update.
  encodeRecord: (block) => ({
    ...EMPTY_BLOCK_CONTENT,
    ...block,
    durationMinutes: calculateDurationMinutes(block),
    taskKey: getTaskKey(block),
    searchText: createSearchText(listSearchableTexts(block)),
  }),
};

// One use weighs 1 on the reference date, 1/2 after 14 days and 1/5 after 28. The weights of
// all older uses have a finite sum, so a discontinued daily task ranks below a current one.
const USAGE_SCORE = 'sum(1.0 / (1 + ageDays * ageDays / 196))';
// Ranking only the latest uses keeps the cost of a short query independent of the history.
const MAX_RANKED_USES = 1000;
// Four six-day weeks.
const RECENT_REPORT_COUNT = 24;

export function createBlockRepository(executor) {
  const table = createTableAccess(executor, TABLE);

  /** Each report's blocks are sorted by start time, then position. */
  function listBlocksByReportIds(reportIds) {
    return table.selectRecords(
      `WHERE reportId IN (${createPlaceholders(reportIds)})
       ORDER BY reportId, startTime, position`,
      reportIds,
    );
  }

  /** Groups the blocks that meet `condition`, and ranks the groups by frequency and recency. */
  function selectRankedGroups({ columnNames, groupKey, condition, referenceDate, limit }) {
    // With max(), SQLite takes the other columns from the row that has the maximum. CROSS JOIN
    // makes the date index the outer loop.
    return executor.selectRows(
      `SELECT ${columnNames}, max(date) AS lastUsedDate FROM (
         SELECT blocks.*, date, julianday(?) - julianday(date) AS ageDays
         FROM reports CROSS JOIN blocks ON reports.id = reportId
         WHERE ${condition.sql} ORDER BY date DESC LIMIT ${MAX_RANKED_USES})
       GROUP BY ${groupKey} ORDER BY ${USAGE_SCORE} DESC LIMIT ?`,
      [referenceDate, ...condition.parameters, limit],
    );
  }

  /** Returns the content of the latest block of each task whose description matches `query`. */
  function listRankedTasks({ query, referenceDate, limit }) {
    return selectRankedGroups({
      columnNames: BLOCK_CONTENT_FIELDS,
      groupKey: 'taskKey',
      condition: createSearchCondition('taskKey', query),
      referenceDate,
      limit,
    });
  }

  async function listRankedUnits({ referenceDate, limit }) {
    const rows = await selectRankedGroups({
      columnNames: ['outputUnit'],
      groupKey: 'lower(outputUnit)',
      condition: { sql: 'outputUnit IS NOT NULL', parameters: [] },
      referenceDate,
      limit,
    });
    return rows.map((row) => row.outputUnit);
  }

  /** Returns the `recentBlocks` of `domain/routine.js`, from the reports before `date`. */
  function listRecentBlocks(date) {
    return executor.selectRows(
      `SELECT date, taskKey, ${BLOCK_CONTENT_FIELDS}
       FROM (SELECT id, date FROM reports WHERE date < ? ORDER BY date DESC LIMIT ${RECENT_REPORT_COUNT}) AS recent
       CROSS JOIN blocks ON recent.id = reportId ORDER BY date DESC, startTime, position`,
      [date],
    );
  }

  /** Returns the period's blocks in order of time, with the fields that `calculateSummary` reads. */
  function listSummaryBlocks({ startDate, endDate }) {
    return executor.selectRows(
      `SELECT date, startTime, endTime, description, taskKey, outputQty, outputUnit, categoryId
       FROM reports CROSS JOIN blocks ON reports.id = reportId
       WHERE date BETWEEN ? AND ? ORDER BY date, startTime, position`,
      [startDate, endDate],
    );
  }

  /** Returns the period's `{ categoryId, outputUnit, outputQty }` sums, per unit as it was typed. */
  function listCategoryQuantities({ startDate, endDate }) {
    return executor.selectRows(
      `SELECT categoryId, outputUnit, total(outputQty) AS outputQty
       FROM reports CROSS JOIN blocks ON reports.id = reportId
       WHERE date BETWEEN ? AND ? AND categoryId IS NOT NULL GROUP BY categoryId, outputUnit`,
      [startDate, endDate],
    );
  }

  /**
   * Returns `{ taskKey, description, lastUsedDate, blockCount, assignedCount, otherCategoryCount }`
   * for each task that matches `query`, latest first. `assignedCount` blocks are in `categoryId`.
   */
  function searchTasks(query, limit, categoryId) {
    const { sql, parameters } = createSearchCondition('taskKey', query);
    return executor.selectRows(
      `SELECT taskKey, description, max(date) AS lastUsedDate, count(*) AS blockCount,
         count(*) FILTER (WHERE categoryId = ?) AS assignedCount,
         count(*) FILTER (WHERE categoryId != ?) AS otherCategoryCount
       FROM blocks JOIN reports ON reports.id = reportId WHERE ${sql}
       GROUP BY taskKey ORDER BY lastUsedDate DESC, blockCount DESC, taskKey LIMIT ?`,
      [categoryId, categoryId, ...parameters, limit],
    );
  }

  /** Sets the category of the blocks of `taskKeys`: all, or those with a defined `previousCategoryId`. */
  async function updateTaskCategory({ taskKeys, previousCategoryId, categoryId, updatedAt }) {
    const previousParameters = [previousCategoryId === undefined, previousCategoryId ?? null];
    for (const chunk of splitIntoChunks(taskKeys, MAX_ROWS_PER_STATEMENT)) {
      await executor.executeStatement(
        `UPDATE blocks SET categoryId = ?, updatedAt = ?
         WHERE categoryId IS NOT ? AND (? OR categoryId IS ?)
           AND taskKey IN (${createPlaceholders(chunk)})`,
        [categoryId, updatedAt, categoryId, ...previousParameters, ...chunk],
      );
    }
  }

  return {
    ...table,
    listSummaryBlocks,
    listCategoryQuantities,
    searchTasks,
    updateTaskCategory,
    listBlocksByReportIds,
    listRecentBlocks,
    listRankedTasks,
    listRankedUnits,
  };
}
