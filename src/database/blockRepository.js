import {
  createPlaceholders,
  createSearchCondition,
  createSearchText,
  insertRows,
  updateRow,
} from './statements';
import { BLOCK_CONTENT_FIELDS, calculateDurationMinutes } from '../domain/blocks';
import { parseSearchTerms } from '../utils/searchText';

const COLUMNS = ['id', 'reportId', 'position', ...BLOCK_CONTENT_FIELDS];
const STORED_COLUMNS = [...COLUMNS, 'durationMinutes', 'taskKey', 'searchText'];

// One use weighs 1 on the reference date, 1/2 after 14 days and 1/5 after 28. The weights of
// all older uses have a finite sum, so a discontinued daily task ranks below a current one.
const USAGE_SCORE = 'sum(1.0 / (1 + ageDays * ageDays / 196))';
// Ranking only the latest uses keeps the cost of a short query independent of the history.
const MAX_RANKED_USES = 1000;

function encodeBlock(block) {
  const { description, implementationPoints, output, outputUnit } = block;
  return {
    ...block,
    durationMinutes: calculateDurationMinutes(block),
    taskKey: parseSearchTerms(description).join(' '),
    searchText: createSearchText([description, implementationPoints, output, outputUnit]),
  };
}

export function createBlockRepository(executor) {
  /** Each report's blocks are sorted by start time, then position. */
  function listBlocksByReportIds(reportIds) {
    return executor.selectRows(
      `SELECT ${COLUMNS} FROM blocks WHERE reportId IN (${createPlaceholders(reportIds)})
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

  return {
    listBlocksByReportIds,
    listBlockKeys: () => executor.selectRows('SELECT id, reportId, position FROM blocks'),
    listRankedTasks,
    listRankedUnits,
    insertBlocks: (blocks) =>
      insertRows(executor, 'blocks', STORED_COLUMNS, blocks.map(encodeBlock)),
    updateBlock: (block) => updateRow(executor, 'blocks', STORED_COLUMNS, encodeBlock(block)),
    deleteBlocks: (ids) =>
      executor.executeStatement(`DELETE FROM blocks WHERE id IN (${createPlaceholders(ids)})`, ids),
  };
}
