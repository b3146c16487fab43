import { loadReport, loadReportOnDate, loadReports } from './reportAggregate';
import { formatIsoDate } from '../../domain/dates';
import { AppError, ErrorCode } from '../../domain/errors';
import { createSearchExcerpt } from '../../utils/searchExcerpt';

/** An edit's `target` is the `{ date, reopensReport }` of `reportWriter.beginEdit`. */
export function createReportService({
  reportRepository,
  runInTransaction,
  reportWriter,
  storageReserve,
  attachmentStore,
  getCurrentTime,
}) {
  /** Stores the fields that `getChanges(repositories, report)` resolves to. */
  function updateReport(target, getChanges) {
    return runInTransaction(async (repositories) => {
      const report = await reportWriter.beginEdit(repositories, target);
      const changes = await getChanges(repositories, report);
      await repositories.reportRepository.updateRecord({ id: report.id, ...changes });
    });
  }

  /** Returns the id of the report for `date`, and creates a Draft if there is none. */
  function findOrCreateReport(date) {
    return runInTransaction(async (repositories) => {
      const storedReport = await repositories.reportRepository.findReportByDate(date);
      return (storedReport ?? (await reportWriter.beginEdit(repositories, { date }))).id;
    });
  }

  function setStatus(reportIds, status) {
    return runInTransaction(async (repositories) => {
      const updatedAt = getCurrentTime().toISOString();
      for (const id of reportIds) {
        const { blocks } = await loadReport(repositories, id);
        if (status === 'final' && blocks.length === 0) {
          throw new AppError(ErrorCode.REPORT_EMPTY, `report ${id} has no blocks`);
        }
        await repositories.reportRepository.updateRecord({ id, status, updatedAt });
      }
    });
  }

  /** An empty report on `date` is deleted. */
  function changeDate(target, date) {
    return updateReport(target, async (repositories, report) => {
      reportWriter.assertNotInFuture(date);
      const otherReport = await loadReportOnDate(repositories, date);
      if (otherReport.id !== report.id) {
        if (otherReport.blocks.length > 0) {
          throw new AppError(ErrorCode.DATE_NOT_UNIQUE, `date ${date} already has a report`);
        }
        await repositories.reportRepository.deleteRecords([otherReport.id]);
      }
      return { date };
    });
  }

  async function deleteReport(reportId) {
    const { blocks } = await storageReserve.runDeletion(async (repositories) => {
      const report = await loadReport(repositories, reportId);
      await repositories.reportRepository.deleteRecords([reportId]);
      return report;
    });
    await attachmentStore.deleteFiles(blocks.flatMap((block) => block.attachments));
  }

  /** Returns summaries with the `excerpt` of `createSearchExcerpt`. */
  async function searchReports(query, limit, excludedDate) {
    const summaries = await reportRepository.searchSummaries(query, limit, excludedDate);
    return summaries.map(({ matchedText, ...summary }) => ({
      ...summary,
      excerpt: createSearchExcerpt(matchedText, query),
    }));
  }

  return {
    getToday: () => formatIsoDate(getCurrentTime()),
    listSummaries: reportRepository.listSummaries,
    listProfileSnapshots: reportRepository.listProfileSnapshots,
    searchReports,
    getReports: (ids) => runInTransaction((repositories) => loadReports(repositories, ids)),
    getReportOnDate: (date) =>
      runInTransaction((repositories) => loadReportOnDate(repositories, date)),
    findOrCreateReport,
    markFinal: (...reportIds) => setStatus(reportIds, 'final'),
    reopenReport: (reportId) => setStatus([reportId], 'draft'),
    setTemplate: (target, templateId) => updateReport(target, () => ({ templateId })),
    refreshProfileSnapshot: (target) =>
      updateReport(target, async ({ profileRepository }) => ({
        profileSnapshot: await profileRepository.findProfile(),
      })),
    changeDate,
    deleteReport,
  };
}
