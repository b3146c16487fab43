import { createCacheUri } from './cacheFiles';
import { convertToAppError, ErrorCode } from '../../src/domain/errors';

export function createPdfRasterizer({ fileSystem, renderPdfPage }) {
  async function renderPage(pdfUri, pageIndex, longEdge) {
    try {
      return await renderPdfPage(await fileSystem.readBytes(pdfUri), { pageIndex, longEdge });
    } catch (cause) {
      throw convertToAppError(cause, ErrorCode.PDF_UNREADABLE);
    }
  }

  async function rasterizePage(pdfUri, pageIndex, { longEdge }) {
    const image = await renderPage(pdfUri, pageIndex, longEdge);
    if (!image) {
      return null;
    }
    const { jpegBase64, width, height } = image;
    const uri = createCacheUri(fileSystem, '.jpg');
    await fileSystem.writeBase64(uri, jpegBase64);
    return { uri, width, height };
  }

  return { rasterizePage };
}
