import { createDraftReportEditor, loadReport, loadReports } from './reportAggregate';
import { formatIsoDate } from '../../domain/dates';
import { AppError, ErrorCode } from '../../domain/errors';

export function createReportService({
  reportRepository,
  runInTransaction,
  attachmentStore,
  createId,
  getCurrentTime,
}) {
  const editDraftReport = createDraftReportEditor({ runInTransaction, getCurrentTime });
  const getToday = () => formatIsoDate(getCurrentTime());

  function assertNotInFuture(date) {
    if (date > getToday()) {
      throw new AppError(
        ErrorCode.DATE_IN_FUTURE,
        `date must be at most ${getToday()}, received ${date}`,
      );
    }
  }

  /** Returns the id of the report for `date`, and creates a Draft if there is none. */
  function findOrCreateReport(date) {
    return runInTransaction(async (repositories) => {
      const storedReport = await repositories.reportRepository.findReportByDate(date);
      if (storedReport) {
        return storedReport.id;
      }
      assertNotInFuture(date);
      const { defaultTemplateId } = await repositories.settingsRepository.getSettings();
      const createdAt = getCurrentTime().toISOString();
      const report = {
        id: createId(),
        date,
        templateId: defaultTemplateId,
        status: 'draft',
        profileSnapshot: await repositories.profileRepository.findProfile(),
        createdAt,
        updatedAt: createdAt,
      };
      await repositories.reportRepository.insertReports([report]);
      return report.id;
    });
  }

  function setStatus(reportId, status) {
    return runInTransaction(async (repositories) => {
      const { blocks } = await loadReport(repositories, reportId);
      if (status === 'final' && blocks.length === 0) {
        throw new AppError(ErrorCode.REPORT_EMPTY, `report ${reportId} has no blocks`);
      }
      const updatedAt = getCurrentTime().toISOString();
      await repositories.reportRepository.updateReport({ id: reportId, status, updatedAt });
    });
  }

  function setTemplate(reportId, templateId) {
    return editDraftReport(reportId, ({ id }, repositories) =>
      repositories.reportRepository.updateReport({ id, templateId }),
    );
  }

  function refreshProfileSnapshot(reportId) {
    return editDraftReport(reportId, async ({ id }, repositories) => {
      const profileSnapshot = await repositories.profileRepository.findProfile();
      await repositories.reportRepository.updateReport({ id, profileSnapshot });
    });
  }

  function changeDate(reportId, date) {
    return editDraftReport(reportId, async ({ id }, repositories) => {
      assertNotInFuture(date);
      const reportOnDate = await repositories.reportRepository.findReportByDate(date);
      if (reportOnDate && reportOnDate.id !== id) {
        throw new AppError(ErrorCode.DATE_NOT_UNIQUE, `date ${date} already has a report`);
      }
      await repositories.reportRepository.updateReport({ id, date });
    });
  }

  async function deleteReport(reportId) {
    const { blocks } = await runInTransaction(async (repositories) => {
      const report = await loadReport(repositories, reportId);
      await repositories.reportRepository.deleteReport(reportId);
      return report;
    });
    await attachmentStore.deleteFiles(blocks.flatMap((block) => block.attachments));
  }

  return {
    getToday,
    listSummaries: reportRepository.listSummaries,
    listProfileSnapshots: reportRepository.listProfileSnapshots,
    searchReports: reportRepository.searchSummaries,
    findPreviousReport: reportRepository.findPreviousReport,
    getReport: (id) => runInTransaction((repositories) => loadReport(repositories, id)),
    getReports: (ids) => runInTransaction((repositories) => loadReports(repositories, ids)),
    findOrCreateReport,
    markFinal: (reportId) => setStatus(reportId, 'final'),
    reopenReport: (reportId) => setStatus(reportId, 'draft'),
    setTemplate,
    refreshProfileSnapshot,
    changeDate,
    deleteReport,
  };
}
