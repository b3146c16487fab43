import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { printer } from './printer';
import { createCodedError } from '../../testing/createCodedError';

jest.mock('expo-print');

const PAGE = { html: '<head></head><body>$&</body>', width: 595, height: 842 };
const margins = { top: 10, right: 20, bottom: 30, left: 40 };
const pdfFile = new File(Paths.cache, 'Nguyễn, #1 100%.pdf');

beforeAll(() => pdfFile.write('%PDF'));

afterEach(() => jest.restoreAllMocks());

test('sets the margins by exactly one mechanism', async () => {
  printToFileAsync.mockResolvedValue({ uri: pdfFile.uri, numberOfPages: 1 });

  expect(await printer.printToFile({ ...PAGE, margins })).toBe(pdfFile.uri);
  expect(printToFileAsync).toHaveBeenCalledWith(
    Platform.select({
      ios: { ...PAGE, margins },
      android: {
        ...PAGE,
        html: '<head><style>@page { margin: 10pt 20pt 30pt 40pt; }</style></head><body>$&</body>',
        textZoom: 100,
      },
    }),
  );
});

test.each([
  [1e9, 'PRINT_FAILED'],
  [0, 'STORAGE_FULL'],
])('maps a failed job with %d free bytes to %s', async (freeBytes, expectedCode) => {
  printToFileAsync.mockRejectedValue(createCodedError('ERR_PDF_SAVING', 'not saved'));
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeBytes);

  await expect(printer.printToFile({ ...PAGE, margins })).rejects.toHaveProperty(
    'code',
    expectedCode,
  );
});

test('resolves if the print dialog is cancelled', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE', 'incomplete'));

  await expect(printer.printFile(pdfFile.uri)).resolves.toBeUndefined();
  expect(printAsync).toHaveBeenCalledWith({ uri: pdfFile.uri });
});

test('reports any other dialog error as PRINT_FAILED', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED', 'offline'));

  await expect(printer.printFile(pdfFile.uri)).rejects.toHaveProperty('code', 'PRINT_FAILED');
});

test('does not open the dialog for a missing file', async () => {
  const uri = `${Paths.cache.uri}missing.pdf`;

  await expect(printer.printFile(uri)).rejects.toHaveProperty('code', 'FILE_NOT_FOUND');
  expect(printAsync).not.toHaveBeenCalledWith({ uri });
});
