import { AppError, ErrorCode } from '../../domain/errors';
import { groupItems } from '../../utils/collections';

/** Loads reports in date order, each with sorted `blocks`, each of those with `attachments`. */
export async function loadReports(repositories, reportIds) {
  const reports = await repositories.reportRepository.listReportsByIds(reportIds);
  const blocks = await repositories.blockRepository.listBlocksByReportIds(reportIds);
  const attachments = await repositories.attachmentRepository.listAttachmentsByReportIds(reportIds);
  const attachmentsByBlockId = groupItems(attachments, (attachment) => attachment.blockId);
  const blocksByReportId = groupItems(
    blocks.map((block) => ({ ...block, attachments: attachmentsByBlockId.get(block.id) ?? [] })),
    (block) => block.reportId,
  );
  return reports.map((report) => ({ ...report, blocks: blocksByReportId.get(report.id) ?? [] }));
}

export async function loadReport(repositories, reportId) {
  const [report] = await loadReports(repositories, [reportId]);
  if (!report) {
    throw new AppError(ErrorCode.RECORD_NOT_FOUND, `report ${reportId} does not exist`);
  }
  return report;
}

/**
 * Returns `editDraftReport(reportId, callback)`. It calls `callback(report, repositories)` in a
 * transaction and sets `updatedAt`, or throws REPORT_FINAL.
 */
export function createDraftReportEditor({ runInTransaction, getCurrentTime }) {
  return function editDraftReport(reportId, callback) {
    return runInTransaction(async (repositories) => {
      const report = await loadReport(repositories, reportId);
      if (report.status === 'final') {
        throw new AppError(ErrorCode.REPORT_FINAL, `report ${reportId} has status final`);
      }
      const updatedAt = getCurrentTime().toISOString();
      await repositories.reportRepository.updateReport({ id: reportId, updatedAt });
      return callback(report, repositories);
    });
  };
}
