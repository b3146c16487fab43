import { EventEmitter } from 'expo';
import { Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';
const SUPPORTED_LOCALES = ['en-US', 'id-ID'];

/** Models expo-speech-recognition's native module. Tests read and change its `state`. */
export function createSpeechRecognitionModule() {
  const emitter = new EventEmitter();
  const state = { installedLocales: ['en-US'], isRecording: false, isOtherAudioPaused: false };

  function endRecognition() {
    state.isRecording = false;
    emitter.emit('end', null);
  }

  return Object.assign(emitter, {
    state,
    isRecognitionAvailable: jest.fn(() => true),
    requestPermissionsAsync: async () => ({ granted: true }),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: jest.fn(async () => ({
      locales: SUPPORTED_LOCALES,
      installedLocales: IS_IOS ? SUPPORTED_LOCALES : state.installedLocales,
    })),
    start: jest.fn(() =>
      queueMicrotask(() => {
        Object.assign(state, { isRecording: true, isOtherAudioPaused: IS_IOS });
        emitter.emit('start', null);
      }),
    ),
    stop: () => queueMicrotask(endRecognition),
    abort: () =>
      queueMicrotask(() => {
        emitter.emit('error', { error: 'aborted', message: 'Speech recognition aborted.' });
        endRecognition();
      }),
    setAudioSessionActiveIOS: jest.fn((isActive, options) => {
      if (!IS_IOS && options) {
        throw new Error('Received 2 arguments, but 1 was expected');
      }
      if (state.isRecording) {
        throw new Error('Session deactivation failed');
      }
      state.isOtherAudioPaused &&= isActive || !options?.notifyOthersOnDeactivation;
    }),
  });
}
