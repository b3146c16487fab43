import { createPlaceholders, insertRows } from './statements';

const COLUMNS = [
  'id',
  'blockId',
  'kind',
  'fileName',
  'localPath',
  'mimeType',
  'sizeBytes',
  'addedAt',
];

export function createAttachmentRepository(executor) {
  /** Returns the attachments in insertion order. */
  function listAttachmentsByReportIds(reportIds) {
    return executor.selectRows(
      `SELECT ${COLUMNS} FROM attachments
       WHERE blockId IN (SELECT id FROM blocks WHERE reportId IN (${createPlaceholders(reportIds)}))
       ORDER BY rowid`,
      reportIds,
    );
  }

  async function listAttachmentIds() {
    const rows = await executor.selectRows('SELECT id FROM attachments');
    return rows.map((row) => row.id);
  }

  function deleteAttachments(ids) {
    return executor.executeStatement(
      `DELETE FROM attachments WHERE id IN (${createPlaceholders(ids)})`,
      ids,
    );
  }

  return {
    listAttachmentsByReportIds,
    listAttachmentIds,
    insertAttachments: (attachments) => insertRows(executor, 'attachments', COLUMNS, attachments),
    deleteAttachments,
  };
}
