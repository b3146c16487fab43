import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { speechRecognizer } from './speechRecognizer';
import { allowWarnings } from '../../testing/warnings';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule:
    require('../../testing/libraryMocks/speechRecognition').createSpeechRecognitionModule(),
}));

const IS_IOS = Platform.OS === 'ios';
const OPTIONS = { locale: 'id-ID', isOnDevice: true };
const waitForEvents = () => new Promise((resolve) => setTimeout(resolve));

test('only Android can lack a recognizer', () => {
  nativeModule.isRecognitionAvailable.mockReturnValue(false);

  expect(speechRecognizer.isAvailable()).toBe(IS_IOS);
});

test.each([
  [['en-US', 'id-ID'], 'installed'],
  [['id_ID'], 'installed'],
  [['en-US'], 'absent'],
])('with models %j, id-ID is %s on Android and unknown on iOS', async (locales, androidStatus) => {
  nativeModule.state.installedLocales = locales;

  expect(await speechRecognizer.getModelStatus('id-ID')).toBe(IS_IOS ? 'unknown' : androidStatus);
});

test('the model status is absent if the query rejects', async () => {
  allowWarnings(/error_14/);
  nativeModule.getSupportedLocales.mockRejectedValueOnce(new Error('error_14'));

  expect(await speechRecognizer.getModelStatus('en-US')).toBe(IS_IOS ? 'unknown' : 'absent');
});

test.each(
  Platform.select({
    ios: [['16.4', true]],
    android: [
      [32, false],
      [33, true],
    ],
  }),
)('on system version %s, continuous is %s', (version, continuous) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  speechRecognizer.startRecognition(OPTIONS);

  expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
    lang: 'id-ID',
    interimResults: true,
    continuous,
    requiresOnDeviceRecognition: true,
  });
});

test('the audio of other apps resumes after a recording', async () => {
  speechRecognizer.startRecognition(OPTIONS);
  await waitForEvents();

  speechRecognizer.abortRecognition();
  await waitForEvents();

  expect(nativeModule.state).toMatchObject({ isRecording: false, isOtherAudioPaused: false });
});

test('the late end of a recording does not deactivate the session of the next', async () => {
  nativeModule.setAudioSessionActiveIOS.mockClear();

  speechRecognizer.abortRecognition();
  speechRecognizer.startRecognition(OPTIONS);
  await waitForEvents();

  expect(nativeModule.setAudioSessionActiveIOS).not.toHaveBeenCalled();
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
