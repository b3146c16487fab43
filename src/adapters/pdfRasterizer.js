import PdfThumbnail from 'react-native-pdf-thumbnail';

import { assertJpegWritten, getExistingFile, runWriteOperation } from './fileErrors';
import { ErrorCode } from '../domain/errors';

// Above the library's default of 80, because the image is the input of text recognition.
const JPEG_QUALITY_PERCENT = 95;

function handleLibraryError(error) {
  if (error.code !== 'INVALID_PAGE') {
    throw error;
  }
  return null;
}

export const pdfRasterizer = {
  async rasterizePage(pdfUri, pageIndex, { longEdge }) {
    getExistingFile(pdfUri);
    const image = await runWriteOperation(
      // `longEdge` is a parameter of the patched library.
      () =>
        PdfThumbnail.generate(pdfUri, pageIndex, JPEG_QUALITY_PERCENT, longEdge).catch(
          handleLibraryError,
        ),
      { fallbackCode: ErrorCode.PDF_UNREADABLE },
    );
    if (image) {
      assertJpegWritten(image.uri);
    }
    return image;
  },
};
