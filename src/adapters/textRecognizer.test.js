import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File, Paths } from 'expo-file-system';

import { textRecognizer } from './textRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const jpegFile = new File(Paths.cache, 'scan.jpg');
const recognizeText = () => textRecognizer.recognizeText(jpegFile.uri);
const createLibraryError = (domain) =>
  Object.assign(new Error('Text recognition failed'), { domain });

beforeEach(() => {
  TextRecognition.recognize.mockReset();
  jpegFile.write('jpeg');
});

test('maps the rejection of a nil result on iOS to an empty result', async () => {
  TextRecognition.recognize.mockRejectedValue(createLibraryError('RCTErrorDomain'));

  expect(await recognizeText()).toEqual({ text: '', blocks: [] });
  expect(TextRecognition.recognize).toHaveBeenCalledWith(jpegFile.uri);
});

test('maps a library error to RECOGNITION_FAILED', async () => {
  TextRecognition.recognize.mockRejectedValue(createLibraryError('com.google.mlkit'));

  await expect(recognizeText()).rejects.toHaveProperty('code', 'RECOGNITION_FAILED');
});

test('does not pass a missing file to the library', async () => {
  jpegFile.delete();

  await expect(recognizeText()).rejects.toHaveProperty('code', 'RECOGNITION_FAILED');
  expect(TextRecognition.recognize).not.toHaveBeenCalled();
});
