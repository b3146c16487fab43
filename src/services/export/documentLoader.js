import { findDuplicateFiles } from './duplicateFiles';
import { createReportDocument } from './reportDocument';
import { getTaskKey } from '../../domain/blocks';
import { addDaysToDate } from '../../domain/dates';
import { isWorkedDay } from '../../domain/dayStatus';
import { AppError, ErrorCode } from '../../domain/errors';
import { getDefaultSigningDate } from '../../domain/exportSettings';
import { getPeriod, isDateInPeriod } from '../../domain/periods';
import { findTitlePeriodType } from '../../domain/reportFormat';

// A month is complete, and a longer period costs no more.
const PREVIEW_REPORT_COUNT = 31;

/** Keeps the blocks and attachments that `request` asks for, and the reports that still have blocks. */
function filterReports(reports, { categoryId, photoPlacement, omitsEvidence }) {
  const isIncluded = ({ kind }) => !omitsEvidence && (kind === 'pdf' || photoPlacement !== 'none');
  return reports
    .map((report) => ({
      ...report,
      blocks: report.blocks
        .filter((block) => !categoryId || block.categoryId === categoryId)
        .map((block) => ({
          ...block,
          taskKey: getTaskKey(block),
          attachments: block.attachments.filter(isIncluded),
        })),
    }))
    .filter(({ blocks }) => blocks.length > 0);
}

/** A document of one category does not account for every day, so it has no absences. */
function limitToCategory(summaryInputs, categoryId) {
  return {
    ...summaryInputs,
    days: summaryInputs.days.filter(isWorkedDay),
    categories: summaryInputs.categories.filter(({ id }) => id === categoryId),
  };
}

export function createDocumentLoader({
  reportRepository,
  reportService,
  summaryService,
  profileService,
  noteService,
  reportFormatService,
  attachmentStore,
  fileSystem,
}) {
  async function createDocument(request, { period, reports, note }, { localizer, signal }) {
    const { categoryId } = request;
    const today = reportService.getToday();
    const allInputs = await summaryService.loadSummaryInputs(period);
    const summaryInputs = categoryId ? limitToCategory(allInputs, categoryId) : allInputs;
    const currentProfile = request.usesCurrentProfile ? await profileService.getProfile() : null;
    const appendedPdfs = reports
      .flatMap((report) => report.blocks.flatMap((block) => block.attachments))
      .filter(({ kind }) => request.appendsPdfs && kind === 'pdf');
    return createReportDocument(
      {
        summaryInputs,
        note,
        category: categoryId ? summaryInputs.categories[0] : undefined,
        reports: reports.map((report) => ({
          ...report,
          profileSnapshot: currentProfile ?? report.profileSnapshot,
        })),
        profile: currentProfile ?? reports.at(-1).profileSnapshot,
        reportFormat: request.reportFormat ?? (await reportFormatService.getReportFormat()),
        signingDate: request.signingDate ?? getDefaultSigningDate(period, today),
        today,
        originalIdsByCopyId: await findDuplicateFiles(
          { attachmentStore, fileSystem },
          appendedPdfs,
          signal,
        ),
      },
      localizer,
    );
  }

  /** Returns the document of `request`, which docs/pdf.md describes. Without a `period` it is daily. */
  async function loadDocument(request, operation) {
    const { reportIds, noteId } = request;
    const storedReports = await reportService.getReports(reportIds);
    const note = noteId ? await noteService.findNote(noteId) : undefined;
    if (storedReports.length < new Set(reportIds).size || note === null) {
      throw new AppError(ErrorCode.RECORD_NOT_FOUND, 'reportIds or noteId names a deleted record');
    }
    const reports = filterReports(storedReports, request).filter(
      ({ date }) => !request.period || isDateInPeriod(date, request.period),
    );
    if (reports.length === 0) {
      throw new AppError(ErrorCode.REPORT_EMPTY, 'request selects no block');
    }
    const [{ date }] = reports;
    const period = request.period ?? { type: 'day', startDate: date, endDate: date };
    return createDocument(request, { period, reports, note }, operation);
  }

  /** Returns the latest report's period in `reportFormat`, without evidence. It can be empty. */
  async function loadPreviewDocument(reportFormat, operation) {
    const request = { reportFormat, usesCurrentProfile: true, omitsEvidence: true };
    const today = reportService.getToday();
    const date =
      (await reportRepository.findPreviousReport(addDaysToDate(today, 1)))?.date ?? today;
    const period = getPeriod(findTitlePeriodType(reportFormat.title) ?? 'month', date);
    const summaries = (await reportRepository.listSummaries(period)).slice(-PREVIEW_REPORT_COUNT);
    const storedReports = await reportService.getReports(summaries.map(({ id }) => id));
    const reports = filterReports(storedReports, request);
    return createDocument(request, { period, reports }, operation);
  }

  return { loadDocument, loadPreviewDocument };
}
