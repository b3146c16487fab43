import { File, Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';

import { pdfRasterizer } from './pdfRasterizer';
import { createCodedError } from '../../testing/createCodedError';

// Runs the patched entry point that Metro bundles; Jest would resolve the unpatched `main`.
jest.mock('react-native-pdf-thumbnail', () => {
  require('react-native').NativeModules.PdfThumbnail = { generate: jest.fn() };
  return jest.requireActual('react-native-pdf-thumbnail/src/index.tsx');
});

const pdfFile = new File(Paths.cache, 'page.pdf');
const { generate } = NativeModules.PdfThumbnail;
const rasterizePage = () => pdfRasterizer.rasterizePage(pdfFile.uri, 3, { longEdge: 2500 });

beforeAll(() => pdfFile.write('%PDF-'));

test('the patched library passes longEdge to its native module', async () => {
  const jpegFile = new File(Paths.cache, 'page.jpg');
  jpegFile.write('jpeg');
  generate.mockResolvedValue({ uri: jpegFile.uri, width: 1766, height: 2500 });

  expect(await rasterizePage()).toHaveProperty('uri', jpegFile.uri);
  expect(generate).toHaveBeenCalledWith(pdfFile.uri, 3, 95, 2500);
});

test('resolves to null for a pageIndex past the last page', async () => {
  generate.mockRejectedValue(createCodedError('INVALID_PAGE', 'rejected'));

  expect(await rasterizePage()).toBeNull();
});

test.each(['FILE_NOT_FOUND', 'INTERNAL_ERROR'])(
  'maps %s to PDF_UNREADABLE',
  async (libraryCode) => {
    generate.mockRejectedValue(createCodedError(libraryCode, 'rejected'));

    await expect(rasterizePage()).rejects.toHaveProperty('code', 'PDF_UNREADABLE');
  },
);
