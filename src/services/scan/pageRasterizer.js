import { createScaledPagePdf, loadSourceDocument } from './pageScaling';
import { ErrorCode, hasErrorCode } from '../../domain/errors';
import { logWarning } from '../../utils/logging';

// pdf-lib holds the whole file and its parsed objects in the JavaScript heap.
const MAX_SCALABLE_PDF_BYTES = 20 * 1024 * 1024;

/**
 * Returns `rasterizePage(pageIndex)`, which resolves to `{ uri, isLowResolution }` of a JPEG that
 * the caller deletes. `pdfRasterizer` renders one pixel per point, so the page is first scaled to
 * `longEdge` points. A page that cannot be scaled is rendered at its original size.
 */
export async function openPageRasterizer(
  { fileSystem, pdfRasterizer, temporaryFileService },
  { source, longEdge },
) {
  async function loadScalableDocument() {
    if ((await fileSystem.getFileSize(source.uri)) > MAX_SCALABLE_PDF_BYTES) {
      return null;
    }
    const bytes = await fileSystem.readBytes(source.uri);
    return loadSourceDocument(bytes, source.pageCount).catch((error) => {
      logWarning(`Loading ${source.uri} with pdf-lib failed`, error);
      return null;
    });
  }

  const sourceDocument = await loadScalableDocument();

  async function rasterizeScaledPage(pageIndex) {
    const pageUri = `${source.directoryUri}page-${pageIndex}.pdf`;
    try {
      const bytes = await createScaledPagePdf(sourceDocument, pageIndex, longEdge);
      await fileSystem.writeBytes(pageUri, bytes);
      return await pdfRasterizer.rasterizePage(pageUri, 0);
    } catch (error) {
      if (hasErrorCode(error, ErrorCode.STORAGE_FULL)) {
        throw error;
      }
      logWarning(`Scaling pageIndex ${pageIndex} of ${source.uri} failed`, error);
      return null;
    } finally {
      await temporaryFileService.deleteTemporaryEntry(pageUri);
    }
  }

  return async function rasterizePage(pageIndex) {
    const scaledImage = sourceDocument && (await rasterizeScaledPage(pageIndex));
    const { uri, width, height } =
      scaledImage ?? (await pdfRasterizer.rasterizePage(source.uri, pageIndex));
    return { uri, isLowResolution: Math.max(width, height) < longEdge / 2 };
  };
}
