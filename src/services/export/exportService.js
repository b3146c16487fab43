import { createPdfAssembler } from './pdf/pdfAssembler';
import { createPhotoFitter } from './pdf/photoFitter';
import { createPhotoLoader } from './pdf/photoLoader';
import { estimateTextBytes, planPrintJobs } from './pdf/printJobs';
import { createPrintQueue } from './pdf/printQueue';
import { createStageReporter } from './pdf/stageReporter';
import { AppError, ErrorCode, throwIfCancelled } from '../../domain/errors';
import { sumValues } from '../../utils/collections';
import { joinFileUri, sanitizeFileNamePart } from '../../utils/fileNames';
import { renderPrintJob } from './pdf/templates/document';
import { getPageSetup, TEMPLATES } from './pdf/templates/templates';

/** Returns what every print job of a document shares. `kind` is `daily` or `monthly`. */
function createDocumentContext({ kind, reports, templateId, includesPhotos, localizer }) {
  const { date, profileSnapshot: profile } = reports.at(-1);
  const isDaily = kind === 'daily';
  const heading = localizer.translateMessage(`pdf.titles.${kind}`);
  const joinNameParts = (...parts) => [heading, ...parts].filter(Boolean).join(' - ');
  const isoPeriod = isDaily ? date : date.slice(0, 'yyyy-MM'.length);
  return {
    kind,
    reports,
    includesPhotos,
    localizer,
    date,
    profile,
    template: TEMPLATES[templateId],
    title: joinNameParts(localizer.formatDate(date, isDaily ? 'long' : 'month'), profile.fullName),
    fileName: `${joinNameParts(isoPeriod, sanitizeFileNamePart(profile.fullName))}.pdf`,
  };
}

export function createExportService(dependencies) {
  const { reportService, settingsService, temporaryFileService, fileSystem } = dependencies;
  const loadPhotos = createPhotoLoader(dependencies);
  const printHtml = createPrintQueue(dependencies);

  async function readPhotoData(sections) {
    const base64ByUri = new Map();
    for (const { uri } of sections.flatMap((section) => section.photos)) {
      base64ByUri.set(uri, await fileSystem.readBase64(uri));
    }
    return base64ByUri;
  }

  /** Returns `{ bytes, pageCount }`. Only one job's HTML is in memory at a time. */
  async function printDocument(context, photoFiles, { signal, reportProgress }) {
    const pageSetup = getPageSetup(
      context.template,
      (await settingsService.getSettings()).paperSize,
    );
    const assembler = createPdfAssembler(context);
    const jobs = planPrintJobs(context.reports, photoFiles);
    for (const [jobIndex, job] of jobs.entries()) {
      reportProgress('printing', jobIndex / jobs.length);
      const base64ByUri = await readPhotoData(job.sections);
      const html = renderPrintJob({ ...context, base64ByUri }, job);
      await assembler.appendPdf(await printHtml({ html, ...pageSetup }, signal));
    }
    reportProgress('finishing', 0);
    return assembler.finishDocument();
  }

  /** Prints again, with smaller photos, only if the measured file exceeds `maxBytes`. */
  async function printWithinLimit(context, thumbnails, maxBytes, operation) {
    const fitter = createPhotoFitter(dependencies, thumbnails, operation);
    try {
      let textBytes = estimateTextBytes(context.reports);
      for (;;) {
        const { photoFiles, canShrink } = await fitter.fitPhotos(maxBytes - textBytes);
        const pdf = await printDocument(context, photoFiles, operation);
        if (pdf.bytes.length <= maxBytes || !canShrink) {
          return pdf;
        }
        textBytes = pdf.bytes.length - sumValues(photoFiles, (file) => file.sizeBytes);
      }
    } finally {
      await fitter.deleteEncodedFiles();
    }
  }

  // The viewer reloads only when the URI changes, so each export has its own directory.
  function writeExport(fileName, bytes, signal) {
    return temporaryFileService.populateTemporaryDirectory(async (directoryUri) => {
      const uri = joinFileUri(directoryUri, fileName);
      await fileSystem.writeBytes(uri, bytes);
      throwIfCancelled(signal);
      return { uri, directoryUri, fileName, mimeType: 'application/pdf', sizeBytes: bytes.length };
    });
  }

  function deleteExport({ directoryUri }) {
    return temporaryFileService.deleteTemporaryEntry(directoryUri);
  }

  async function exportDocument({
    maxBytes,
    includesPhotos = true,
    signal,
    onProgress,
    ...source
  }) {
    const context = createDocumentContext({ ...source, includesPhotos });
    const operation = { signal, reportProgress: createStageReporter(onProgress) };
    const { thumbnails, unavailablePhotos } = await loadPhotos(
      includesPhotos ? context.reports : [],
      operation,
    );
    const limitBytes = maxBytes ?? Infinity;
    const { bytes, pageCount } = await printWithinLimit(context, thumbnails, limitBytes, operation);
    return {
      ...(await writeExport(context.fileName, bytes, signal)),
      pageCount,
      photoCount: thumbnails.length,
      unavailablePhotos,
      exceededLimitBytes: bytes.length > limitBytes ? limitBytes : null,
    };
  }

  /** Exports a report in its own template. docs/pdf.md describes the result. */
  async function exportDailyPdf({ reportId, ...options }) {
    const report = await reportService.getReport(reportId);
    return exportDocument({
      ...options,
      kind: 'daily',
      reports: [report],
      templateId: report.templateId,
    });
  }

  /** Exports one month in date order, then the recap. A `profile` replaces every snapshot. */
  async function exportMonthlyPdf({ reportIds, profile, ...options }) {
    const reports = await reportService.getReports(reportIds);
    if (reports.length === 0 || reports.length < new Set(reportIds).size) {
      throw new AppError(
        ErrorCode.RECORD_NOT_FOUND,
        `found ${reports.length} reports for ${reportIds.length} reportIds`,
      );
    }
    return exportDocument({
      ...options,
      kind: 'monthly',
      reports: reports.map((report) => ({
        ...report,
        profileSnapshot: profile ?? report.profileSnapshot,
      })),
    });
  }

  return { exportDailyPdf, exportMonthlyPdf, deleteExport };
}
