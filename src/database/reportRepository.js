import { createPlaceholders, createSearchCondition } from './statements';
import { createTableAccess } from './tableAccess';
import { SEARCHABLE_BLOCK_FIELDS } from '../domain/blockFields';
import { normalizeProfile } from '../domain/profile';
import { listOtherTasks } from '../domain/taskPreview';
import { omitFields } from '../utils/collections';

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
  (SELECT total(durationMinutes) FROM blocks WHERE reportId = reports.id) AS totalMinutes,
  (SELECT count(*) FROM blocks CROSS JOIN attachments ON blockId = blocks.id
   WHERE reportId = reports.id) AS attachmentCount`;

// More than one line of a card holds.
const TASK_PREVIEW_LENGTH = 150;
const TASK_PREVIEWS_JSON = `(SELECT json_group_array(json_object(
    'startTime', startTime, 'position', position,
    'taskKey', substr(taskKey, 1, ${TASK_PREVIEW_LENGTH}),
    'description', substr(description, 1, ${TASK_PREVIEW_LENGTH})))
  FROM blocks WHERE reportId = reports.id)`;

const HAS_BLOCKS = 'EXISTS (SELECT 1 FROM blocks WHERE reportId = reports.id)';

const selectFromFirstBlock = (expression, condition = 'TRUE') =>
  `(SELECT ${expression} FROM blocks WHERE reportId = reports.id AND ${condition}
    ORDER BY startTime, position LIMIT 1)`;

export function createReportRepository(executor) {
  const table = createTableAccess(executor, TABLE);

  /** Returns the latest report before `date` that has blocks, or null. */
  function findPreviousReport(date, { isSameWeekday = false } = {}) {
    return table.selectRecord(
      `WHERE date < ? AND (NOT ? OR strftime('%w', date) = strftime('%w', ?))
         AND ${HAS_BLOCKS} ORDER BY date DESC`,
      [date, isSameWeekday, date],
    );
  }

  /** Returns the date of the earliest report that has blocks, or null. */
  async function findFirstReportDate() {
    const [row] = await executor.selectRows(
      `SELECT date FROM reports WHERE ${HAS_BLOCKS} ORDER BY date LIMIT 1`,
    );
    return row?.date ?? null;
  }

  /**
   * Returns `{ id, date, status, blockCount, totalMinutes, attachmentCount, preview, otherTasks }`
   * rows, newest first. `otherTasks` is a result of `listOtherTasks`.
   */
  async function listSummaries({ startDate, endDate }) {
    const rows = await executor.selectRows(
      `SELECT ${SUMMARY_COLUMNS}, ${selectFromFirstBlock('description')} AS preview,
         ${TASK_PREVIEWS_JSON} AS blocksJson
       FROM reports WHERE date BETWEEN ? AND ? ORDER BY date DESC`,
      [startDate, endDate],
    );
    const taskLists = listOtherTasks(rows.map(({ blocksJson }) => JSON.parse(blocksJson)));
    return rows.map((row, index) => ({
      ...omitFields(row, ['blocksJson']),
      otherTasks: taskLists[index],
    }));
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
    const reports = await table.selectRecords(
      `WHERE date BETWEEN ? AND ? AND ${HAS_BLOCKS} ORDER BY date`,
      [startDate, endDate],
    );
    return reports.map((report) => report.profileSnapshot);
  }

  function deleteEmptyReports({ startDate, endDate }) {
    return executor.executeStatement(
      `DELETE FROM reports WHERE date BETWEEN ? AND ? AND NOT ${HAS_BLOCKS}`,
      [startDate, endDate],
    );
  }

  return {
    ...table,
    deleteEmptyReports,
    findFirstReportDate,
    findReportByDate: (date) => table.selectRecord('WHERE date = ?', [date]),
    findPreviousReport,
    listReportsByIds: (ids) =>
      table.selectRecords(`WHERE id IN (${createPlaceholders(ids)}) ORDER BY date`, ids),
    listProfileSnapshots,
    listSummaries,
    searchSummaries,
  };
}
