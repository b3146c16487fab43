import { createDocumentLoader } from './documentLoader';
import { renderWorkbook } from './excel/workbook';
import { createPdfRenderer } from './pdf/pdfRenderer';
import { createOverviewLoader } from './periodOverview';
import { createStageReporter } from './stageReporter';
import { joinFileUri } from '../../utils/fileNames';

const PREVIEW_LONG_EDGE = 1600;

/** docs/pdf.md describes the requests and the results. */
export function createExportService(dependencies) {
  const { settingsService, temporaryFileService, fileSystem, pdfRasterizer } = dependencies;
  const { loadDocument, loadPreviewDocument } = createDocumentLoader(dependencies);
  const fileFormats = {
    pdf: {
      extension: 'pdf',
      mimeType: 'application/pdf',
      renderFile: createPdfRenderer(dependencies),
    },
    excel: {
      extension: 'xlsx',
      mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      renderFile: renderWorkbook,
    },
  };

  /** Renders `reportDocument` to a new file in the cache. A failure leaves no file. */
  async function exportDocument(reportDocument, options, { localizer, signal, onProgress }) {
    const { fileType = 'pdf' } = options;
    const { extension, mimeType, renderFile } = fileFormats[fileType];
    const { paperSize, defaultTemplateId } = await settingsService.getSettings();
    const templateId = options.templateId ?? reportDocument.templateId ?? defaultTemplateId;
    const reportProgress = createStageReporter({ signal, onProgress });
    const { bytes, ...details } = await renderFile(
      reportDocument,
      { ...options, templateId, paperSize, localizer },
      { signal, reportProgress },
    );
    const fileName = `${reportDocument.baseFileName}.${extension}`;
    // The viewer reloads only when the URI changes, so each export has its own directory.
    return temporaryFileService.populateTemporaryDirectory(async (directoryUri) => {
      const uri = joinFileUri(directoryUri, fileName);
      await fileSystem.writeBytes(uri, bytes);
      await reportProgress('finishing', 1);
      return {
        ...details,
        uri,
        directoryUri,
        fileName,
        fileType,
        mimeType,
        sizeBytes: bytes.length,
      };
    });
  }

  async function renderPageImage(pdfUri, pageIndex) {
    const { uri, ...size } = await pdfRasterizer.rasterizePage(pdfUri, pageIndex, {
      longEdge: PREVIEW_LONG_EDGE,
    });
    return { ...size, base64: await temporaryFileService.consumeFile(uri, fileSystem.readBase64) };
  }

  /** Resolves to JPEGs, `{ base64, width, height }`, of a first and a signed page in `reportFormat`. */
  async function renderFormatPreview(reportFormat, operation) {
    const reportDocument = await loadPreviewDocument(reportFormat, operation);
    const { periodTemplateId: templateId } = await settingsService.getSettings();
    const file = await exportDocument(reportDocument, { templateId }, operation);
    return temporaryFileService.consumeFile(file.directoryUri, async () => [
      await renderPageImage(file.uri, 0),
      await renderPageImage(file.uri, file.pageCount - 1),
    ]);
  }

  return {
    getPeriodOverview: createOverviewLoader(dependencies),
    loadDocument,
    exportDocument,
    renderFormatPreview,
    deleteExport: ({ directoryUri }) => temporaryFileService.deleteTemporaryEntry(directoryUri),
  };
}
