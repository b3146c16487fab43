import { createPlaceholders, createSearchCondition } from './statements';
import { createTableAccess } from './tableAccess';
import { SEARCHABLE_BLOCK_FIELDS } from '../domain/blockFields';
import { normalizeProfile } from '../domain/profile';

const TABLE = {
  tableName: 'reports',
  columnNames: ['id', 'date', 'templateId', 'status', 'profileSnapshot', 'createdAt', 'updatedAt'],
  encodeRecord: (report) => ({
    ...report,
    profileSnapshot: JSON.stringify(report.profileSnapshot),
  }),
  decodeRow: (row) => ({
    ...row,
    profileSnapshot: normalizeProfile(JSON.parse(row.profileSnapshot)),
  }),
};

const SUMMARY_COLUMNS = `id, date, status,
  (SELECT count(*) FROM blocks WHERE reportId = reports.id) AS blockCount,
  (SELECT total(durationMinutes) FROM blocks WHERE reportId = reports.id) AS totalMinutes`;

const selectFromFirstBlock = (expression, condition = 'TRUE') =>
  `(SELECT ${expression} FROM blocks WHERE reportId = reports.id AND ${condition}
    ORDER BY startTime, position LIMIT 1)`;

export function createReportRepository(executor) {
  const table = createTableAccess(executor, TABLE);

  /** Returns the latest report before `date` that has blocks, or null. */
  function findPreviousReport(date, { isSameWeekday = false } = {}) {
    return table.selectRecord(
      `WHERE date < ? AND (NOT ? OR strftime('%w', date) = strftime('%w', ?))
         AND EXISTS (SELECT 1 FROM blocks WHERE reportId = reports.id)
       ORDER BY date DESC`,
      [date, isSameWeekday, date],
    );
  }

  /** Returns `{ id, date, status, blockCount, totalMinutes, preview }` rows, newest first. */
  function listSummaries({ startDate, endDate }) {
    return executor.selectRows(
      `SELECT ${SUMMARY_COLUMNS}, ${selectFromFirstBlock('description')} AS preview
       FROM reports WHERE date BETWEEN ? AND ? ORDER BY date DESC`,
      [startDate, endDate],
    );
  }

  /**
   * Returns summaries of the reports that have a block matching `query`, newest first, each with
   * that block's `matchedText`.
   */
  function searchSummaries(query, limit, excludedDate = '') {
    const { sql, parameters } = createSearchCondition('searchText', query);
    const blockText = `concat_ws(' · ', ${SEARCHABLE_BLOCK_FIELDS.map((name) => `nullif(${name}, '')`)})`;
    return executor.selectRows(
      `SELECT ${SUMMARY_COLUMNS}, ${selectFromFirstBlock('description', sql)} AS preview,
         ${selectFromFirstBlock(blockText, sql)} AS matchedText
       FROM reports WHERE preview IS NOT NULL AND date != ? ORDER BY date DESC LIMIT ?`,
      [...parameters, ...parameters, excludedDate, limit],
    );
  }

  async function listProfileSnapshots({ startDate, endDate }) {
    const reports = await table.selectRecords('WHERE date BETWEEN ? AND ?', [startDate, endDate]);
    return reports.map((report) => report.profileSnapshot);
  }

  return {
    ...table,
    findReportByDate: (date) => table.selectRecord('WHERE date = ?', [date]),
    findPreviousReport,
    listReportsByIds: (ids) =>
      table.selectRecords(`WHERE id IN (${createPlaceholders(ids)}) ORDER BY date`, ids),
    listProfileSnapshots,
    listSummaries,
    searchSummaries,
  };
}
