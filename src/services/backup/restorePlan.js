import { getNextPosition } from '../../domain/blocks';
import { MAX_BLOCKS_PER_REPORT } from '../../domain/limits';
import { groupItems, pickFields } from '../../utils/collections';

const REPORT_HEADER_FIELDS = ['status', 'templateId', 'profileSnapshot'];

/** Replace all plans against these keys, because it deletes every local record first. */
export const EMPTY_KEYS = { reports: [], blocks: [], noteIds: [] };

export async function loadLocalKeys({ reportRepository, blockRepository, noteRepository }) {
  return {
    reports: await reportRepository.listReportKeys(),
    blocks: await blockRepository.listBlockKeys(),
    noteIds: await noteRepository.listNoteIds(),
  };
}

/** Returns why `localReport` cannot take `blockCount` blocks of `report`, or null if it can. */
function findSkipReason(localReport, report, blockCount) {
  if (localReport.id === report.id) {
    return 'reportExists';
  }
  if (localReport.status === 'final') {
    return 'reportFinal';
  }
  return localReport.blockCount + blockCount > MAX_BLOCKS_PER_REPORT ? 'blockLimit' : null;
}

/**
 * Applies the merge rules. Returns the `reports`, `blocks` and `notes` to insert, the
 * `reportChanges` of the local reports that gain blocks, and `omissions` as
 * `{ date, reason, count }` for the blocks that the report of that date will not have.
 */
export function planRestore(backup, localKeys) {
  const reportsById = new Map(localKeys.reports.map((report) => [report.id, report]));
  const reportsByDate = new Map(localKeys.reports.map((report) => [report.date, report]));
  const reportIdsByBlockId = new Map(localKeys.blocks.map(({ id, reportId }) => [id, reportId]));
  const blocksByReportId = groupItems(localKeys.blocks, (block) => block.reportId);
  const noteIds = new Set(localKeys.noteIds);
  const plan = {
    reports: [],
    blocks: [],
    notes: backup.notes.filter(({ id }) => !noteIds.has(id)),
    reportChanges: [],
    omissions: [],
  };

  function omitBlocks({ date }, reason, blocks) {
    if (blocks.length > 0) {
      plan.omissions.push({ date, reason, count: blocks.length });
    }
  }

  function extendReport(localReport, report, newBlocks) {
    const skipReason = findSkipReason(localReport, report, newBlocks.length);
    if (skipReason) {
      omitBlocks(report, skipReason, newBlocks);
    } else if (newBlocks.length > 0) {
      const reportId = localReport.id;
      const firstPosition = getNextPosition(blocksByReportId.get(reportId) ?? []);
      // A report with `blockCount` 0 exists only because its date was opened.
      const headerFields = localReport.blockCount === 0 ? REPORT_HEADER_FIELDS : [];
      plan.reportChanges.push({ ...pickFields(report, headerFields), id: reportId });
      plan.blocks.push(
        ...newBlocks.map((block, index) => ({
          ...block,
          reportId,
          position: firstPosition + index,
        })),
      );
    }
  }

  for (const report of backup.reports) {
    const localReport = reportsById.get(report.id) ?? reportsByDate.get(report.date);
    const newBlocks = report.blocks.filter(({ id }) => !reportIdsByBlockId.has(id));
    const collidingBlocks = report.blocks.filter(
      ({ id }) => reportIdsByBlockId.has(id) && reportIdsByBlockId.get(id) !== localReport?.id,
    );
    omitBlocks(report, 'blockExists', collidingBlocks);
    if (localReport) {
      extendReport(localReport, report, newBlocks);
    } else if (newBlocks.length > 0 || collidingBlocks.length === 0) {
      plan.reports.push(report);
      plan.blocks.push(...newBlocks.map((block) => ({ ...block, reportId: report.id })));
    }
  }
  return plan;
}
