import { AppError, ErrorCode } from '../../domain/errors';
import { groupItems } from '../../utils/collections';

/** Nests flat records: each report gets its `blocks`, and each of those its `attachments`. */
export function assembleReports({ reports, blocks, attachments }) {
  const attachmentsByBlockId = groupItems(attachments, (attachment) => attachment.blockId);
  const blocksByReportId = groupItems(
    blocks.map((block) => ({ ...block, attachments: attachmentsByBlockId.get(block.id) ?? [] })),
    (block) => block.reportId,
  );
  return reports.map((report) => ({ ...report, blocks: blocksByReportId.get(report.id) ?? [] }));
}

async function loadChildren(repositories, reports) {
  const reportIds = reports.map(({ id }) => id);
  const [blocks, attachments] = await Promise.all([
    repositories.blockRepository.listBlocksByReportIds(reportIds),
    repositories.attachmentRepository.listAttachmentsByReportIds(reportIds),
  ]);
  return assembleReports({ reports, blocks, attachments });
}

/** Loads nested reports in date order, with sorted blocks. */
export async function loadReports(repositories, reportIds) {
  return loadChildren(
    repositories,
    await repositories.reportRepository.listReportsByIds(reportIds),
  );
}

export async function loadReport(repositories, reportId) {
  const [report] = await loadReports(repositories, [reportId]);
  if (!report) {
    throw new AppError(ErrorCode.RECORD_NOT_FOUND, `report ${reportId} does not exist`);
  }
  return report;
}

/** Loads the report of `date`. If none is stored, returns an empty Draft whose `id` is null. */
export async function loadReportOnDate(repositories, date) {
  const report = await repositories.reportRepository.findReportByDate(date);
  if (report) {
    return (await loadChildren(repositories, [report]))[0];
  }
  return {
    id: null,
    date,
    templateId: (await repositories.settingsRepository.getValues()).defaultTemplateId,
    status: 'draft',
    profileSnapshot: await repositories.profileRepository.findProfile(),
    blocks: [],
  };
}
