import { File, Paths } from 'expo-file-system';
import PdfThumbnail from 'react-native-pdf-thumbnail';

import { pdfRasterizer } from './pdfRasterizer';
import { createCodedError } from '../../testing/createCodedError';

jest.mock('react-native-pdf-thumbnail', () => ({ generate: jest.fn() }));

const PDF_URI = 'file:///cache/page.pdf';

test('passes the zero-based index and a percentage quality', async () => {
  const jpegFile = new File(Paths.cache, 'page.jpg');
  jpegFile.write('jpeg');
  const expectedImage = { uri: jpegFile.uri, width: 595, height: 842 };
  PdfThumbnail.generate.mockResolvedValue(expectedImage);

  expect(await pdfRasterizer.rasterizePage(PDF_URI, 0)).toEqual(expectedImage);
  expect(PdfThumbnail.generate).toHaveBeenCalledWith(PDF_URI, 0, 95);
});

test.each(['FILE_NOT_FOUND', 'INVALID_PAGE', 'INTERNAL_ERROR', 'PASSWORD_REQUIRED'])(
  'maps %s to PDF_UNREADABLE',
  async (libraryCode) => {
    PdfThumbnail.generate.mockRejectedValue(createCodedError(libraryCode, 'rejected'));

    await expect(pdfRasterizer.rasterizePage(PDF_URI, 3)).rejects.toHaveProperty(
      'code',
      'PDF_UNREADABLE',
    );
  },
);
