import { createPlaceholders, createSearchCondition, insertRows, updateRow } from './statements';

const COLUMNS = ['id', 'date', 'templateId', 'status', 'profileSnapshot', 'createdAt', 'updatedAt'];
const BLOCK_COUNT = '(SELECT count(*) FROM blocks WHERE reportId = reports.id)';

const encodeReport = (report) => ({
  ...report,
  profileSnapshot: JSON.stringify(report.profileSnapshot),
});
const decodeReport = (row) => ({ ...row, profileSnapshot: JSON.parse(row.profileSnapshot) });

/** A summary's `preview` is the description of the first block that meets `previewCondition`. */
const createSummarySelect = (previewCondition) => `
  SELECT id, date, status,
    ${BLOCK_COUNT} AS blockCount,
    (SELECT total(durationMinutes) FROM blocks WHERE reportId = reports.id) AS totalMinutes,
    (SELECT description FROM blocks WHERE reportId = reports.id AND ${previewCondition}
      ORDER BY startTime, position LIMIT 1) AS preview
  FROM reports`;

export function createReportRepository(executor) {
  async function selectReports(clause, parameters) {
    const rows = await executor.selectRows(`SELECT ${COLUMNS} FROM reports ${clause}`, parameters);
    return rows.map(decodeReport);
  }

  async function selectReport(clause, parameters) {
    const [report] = await selectReports(`${clause} LIMIT 1`, parameters);
    return report ?? null;
  }

  /** Returns the latest report before `date` that has blocks, or null. */
  function findPreviousReport(date) {
    return selectReport(
      `WHERE date < ? AND EXISTS (SELECT 1 FROM blocks WHERE reportId = reports.id)
       ORDER BY date DESC`,
      [date],
    );
  }

  /** Returns `{ id, date, status, blockCount, totalMinutes, preview }` rows, newest first. */
  function listSummaries({ startDate, endDate }) {
    return executor.selectRows(
      `${createSummarySelect('TRUE')} WHERE date BETWEEN ? AND ? ORDER BY date DESC`,
      [startDate, endDate],
    );
  }

  /** Returns summaries of the reports that have a block matching `query`, newest first. */
  function searchSummaries(query, limit) {
    const { sql, parameters } = createSearchCondition('searchText', query);
    return executor.selectRows(
      `${createSummarySelect(sql)} WHERE preview IS NOT NULL ORDER BY date DESC LIMIT ?`,
      [...parameters, limit],
    );
  }

  async function listProfileSnapshots({ startDate, endDate }) {
    const reports = await selectReports('WHERE date BETWEEN ? AND ?', [startDate, endDate]);
    return reports.map((report) => report.profileSnapshot);
  }

  /** Returns `{ id, date, status, blockCount }` for every report, in date order. */
  function listReportKeys() {
    return executor.selectRows(
      `SELECT id, date, status, ${BLOCK_COUNT} AS blockCount FROM reports ORDER BY date`,
    );
  }

  return {
    findReportById: (id) => selectReport('WHERE id = ?', [id]),
    findReportByDate: (date) => selectReport('WHERE date = ?', [date]),
    findPreviousReport,
    listReportsByIds: (ids) =>
      selectReports(`WHERE id IN (${createPlaceholders(ids)}) ORDER BY date`, ids),
    listProfileSnapshots,
    listReportKeys,
    listSummaries,
    searchSummaries,
    insertReports: (reports) => insertRows(executor, 'reports', COLUMNS, reports.map(encodeReport)),
    updateReport: (changes) => updateRow(executor, 'reports', COLUMNS, encodeReport(changes)),
    deleteReport: (id) => executor.executeStatement('DELETE FROM reports WHERE id = ?', [id]),
    deleteAllReports: () => executor.executeStatement('DELETE FROM reports'),
  };
}
