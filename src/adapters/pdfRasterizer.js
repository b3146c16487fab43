import PdfThumbnail from 'react-native-pdf-thumbnail';

import { assertJpegWritten, runWriteOperation } from './fileErrors';
import { ErrorCode } from '../domain/errors';

// Above the library's default of 80, because the image is the input of text recognition.
const JPEG_QUALITY_PERCENT = 95;

export const pdfRasterizer = {
  async rasterizePage(pdfUri, pageIndex) {
    const { uri, width, height } = await runWriteOperation(
      () => PdfThumbnail.generate(pdfUri, pageIndex, JPEG_QUALITY_PERCENT),
      { fallbackCode: ErrorCode.PDF_UNREADABLE },
    );
    assertJpegWritten(uri);
    return { uri, width, height };
  },
};
