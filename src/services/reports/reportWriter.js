import { loadReportOnDate } from './reportAggregate';
import { BLOCK_CONTENT_FIELDS } from '../../domain/blockFields';
import { getNextPosition } from '../../domain/blocks';
import { formatIsoDate } from '../../domain/dates';
import { AppError, ErrorCode } from '../../domain/errors';
import { MAX_BLOCKS_PER_REPORT } from '../../domain/limits';
import { omitUndefined, pickFields } from '../../utils/collections';

/** The rules that every change to a report follows. Each function runs in its caller's transaction. */
export function createReportWriter({ createId, getCurrentTime }) {
  function assertNotInFuture(date) {
    const today = formatIsoDate(getCurrentTime());
    if (date > today) {
      throw new AppError(
        ErrorCode.DATE_IN_FUTURE,
        `date must be at most ${today}, received ${date}`,
      );
    }
  }

  /**
   * Returns the report of `date` as it was, after storing it as a Draft with a new `updatedAt`. A
   * Final report throws REPORT_FINAL unless `reopensReport`, so it reopens only with a change.
   */
  async function beginEdit(repositories, { date, reopensReport }) {
    const report = await loadReportOnDate(repositories, date);
    const updatedAt = getCurrentTime().toISOString();
    if (report.id === null) {
      assertNotInFuture(date);
      const newReport = { ...report, id: createId(), createdAt: updatedAt, updatedAt };
      await repositories.reportRepository.insertRecords([newReport]);
      return newReport;
    }
    if (report.status === 'final' && !reopensReport) {
      throw new AppError(ErrorCode.REPORT_FINAL, `report ${report.id} has status final`);
    }
    await repositories.reportRepository.updateRecord({ id: report.id, status: 'draft', updatedAt });
    return report;
  }

  /** Inserts one block with a new id per item of `contents`. Returns the ids. */
  async function appendBlocks({ blockRepository }, report, contents) {
    const blockCount = report.blocks.length + contents.length;
    if (blockCount > MAX_BLOCKS_PER_REPORT) {
      throw new AppError(
        ErrorCode.BLOCK_LIMIT_REACHED,
        `blockCount must be at most ${MAX_BLOCKS_PER_REPORT}, received ${blockCount}`,
      );
    }
    const firstPosition = getNextPosition(report.blocks);
    const blocks = contents.map((content, index) => ({
      ...omitUndefined(pickFields(content, BLOCK_CONTENT_FIELDS)),
      id: createId(),
      reportId: report.id,
      position: firstPosition + index,
      updatedAt: getCurrentTime().toISOString(),
    }));
    await blockRepository.insertRecords(blocks);
    return blocks.map(({ id }) => id);
  }

  return { assertNotInFuture, beginEdit, appendBlocks };
}
