import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File, Paths } from 'expo-file-system';

import { textRecognizer } from './textRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const jpegFile = new File(Paths.cache, 'scan.jpg');
const recognizeText = () => textRecognizer.recognizeText(jpegFile.uri);

beforeEach(() => {
  TextRecognition.recognize.mockReset();
  jpegFile.write('jpeg');
});

test('passes the file URI and returns the result', async () => {
  const expectedResult = {
    text: 'Agenda',
    blocks: [{ text: 'Agenda', lines: [{ text: 'Agenda' }] }],
  };
  TextRecognition.recognize.mockResolvedValue(expectedResult);

  expect(await recognizeText()).toEqual(expectedResult);
  expect(TextRecognition.recognize).toHaveBeenCalledWith(jpegFile.uri);
});

test('maps a library error to RECOGNITION_FAILED', async () => {
  TextRecognition.recognize.mockRejectedValue(new Error('Text recognition failed'));

  await expect(recognizeText()).rejects.toHaveProperty('code', 'RECOGNITION_FAILED');
});

test('does not pass a missing file to the library', async () => {
  jpegFile.delete();

  await expect(recognizeText()).rejects.toHaveProperty('code', 'RECOGNITION_FAILED');
  expect(TextRecognition.recognize).not.toHaveBeenCalled();
});
