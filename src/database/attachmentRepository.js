import { createPlaceholders } from './statements';
import { createTableAccess } from './tableAccess';
import { ATTACHMENT_DEFAULTS } from '../domain/attachments';

const TABLE = {
  tableName: 'attachments',
  columnNames: [
    'id',
    'blockId',
    'kind',
    'fileName',
    'localPath',
    'mimeType',
    'sizeBytes',
    'addedAt',
    'isFullPage',
    'captureDate',
  ],
  encodeRecord: (attachment) => ({ ...ATTACHMENT_DEFAULTS, ...attachment }),
  decodeRow: (row) => ({ ...row, isFullPage: row.isFullPage === 1 }),
};

export function createAttachmentRepository(executor) {
  const table = createTableAccess(executor, TABLE);

  /** Returns the attachments in insertion order. */
  function listAttachmentsByReportIds(reportIds) {
    return table.selectRecords(
      `WHERE blockId IN (SELECT id FROM blocks WHERE reportId IN (${createPlaceholders(reportIds)}))
       ORDER BY rowid`,
      reportIds,
    );
  }

  return {
    ...table,
    listAttachmentsByReportIds,
    listAttachmentsBySize: (sizeBytes) => table.selectRecords('WHERE sizeBytes = ?', [sizeBytes]),
  };
}
