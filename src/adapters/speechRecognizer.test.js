import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';

import { speechRecognizer } from './speechRecognizer';
import { allowWarnings } from '../../testing/warnings';
import { logWarning } from '../utils/logging';

jest.mock('../utils/logging');
jest.mock('expo-speech-recognition', () => {
  const { EventEmitter } = require('expo');
  return {
    ExpoSpeechRecognitionModule: Object.assign(new EventEmitter(), {
      isRecognitionAvailable: jest.fn(),
      requestPermissionsAsync: jest.fn(),
      supportsOnDeviceRecognition: jest.fn(),
      getSupportedLocales: jest.fn(),
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
    }),
  };
});

test.each([true, false])('returns %s for availability and permission', async (expected) => {
  nativeModule.isRecognitionAvailable.mockReturnValue(expected);
  nativeModule.requestPermissionsAsync.mockResolvedValue({ granted: expected });

  expect(speechRecognizer.isAvailable()).toBe(expected);
  expect(await speechRecognizer.requestPermission()).toBe(expected);
});

test.each([
  [true, ['en-US', 'id-ID'], true],
  [true, ['id_ID'], true],
  [true, ['en-US'], false],
  [false, ['id-ID'], false],
])(
  'with on-device support %s and models %j, id-ID is %s',
  async (isSupported, installedLocales, expected) => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(isSupported);
    nativeModule.getSupportedLocales.mockResolvedValue({ locales: ['id-ID'], installedLocales });

    expect(await speechRecognizer.hasOnDeviceModel('id-ID')).toBe(expected);
  },
);

test('treats a failed model query as no model', async () => {
  allowWarnings(/error_14/);
  const error = new Error('error_14');
  nativeModule.supportsOnDeviceRecognition.mockReturnValue(true);
  nativeModule.getSupportedLocales.mockRejectedValue(error);

  expect(await speechRecognizer.hasOnDeviceModel('id-ID')).toBe(false);
  expect(logWarning).toHaveBeenCalledWith(expect.any(String), error);
});

test('starts continuous recognition with partial results', () => {
  speechRecognizer.startRecognition({ locale: 'id-ID', isOnDevice: true });

  expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
    lang: 'id-ID',
    interimResults: true,
    continuous: true,
    requiresOnDeviceRecognition: true,
  });
});

test.each([
  ['stopRecognition', 'stop'],
  ['abortRecognition', 'abort'],
])('%s calls %s', (methodName, nativeMethodName) => {
  speechRecognizer[methodName]();

  expect(nativeModule[nativeMethodName]).toHaveBeenCalledTimes(1);
});

test('translates events until the listener is removed', () => {
  const events = [];
  const removeListener = speechRecognizer.addListener((event) => events.push(event));

  nativeModule.emit('start', null);
  nativeModule.emit('result', { isFinal: false, results: [{ transcript: 'roll call' }] });
  nativeModule.emit('result', { isFinal: true, results: [] });
  nativeModule.emit('error', { error: 'no-speech', message: 'No speech', code: 7 });
  nativeModule.emit('end', null);
  removeListener();
  nativeModule.emit('end', null);

  expect(events).toEqual([
    { type: 'start' },
    { type: 'result', transcript: 'roll call', isFinal: false },
    { type: 'result', transcript: '', isFinal: true },
    { type: 'error', code: 'no-speech' },
    { type: 'end' },
  ]);
});
