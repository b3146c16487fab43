import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { logWarning } from '../utils/logging';

const EVENT_FIELD_READERS = {
  start: () => ({}),
  // iOS 18 can send a result without alternatives.
  result: ({ results, isFinal }) => ({ transcript: results[0]?.transcript ?? '', isFinal }),
  error: ({ error }) => ({ code: error }),
  end: () => ({}),
};

function normalizeLocale(locale) {
  return locale.replaceAll('_', '-').toLowerCase();
}

export const speechRecognizer = {
  isAvailable() {
    return ExpoSpeechRecognitionModule.isRecognitionAvailable();
  },

  async requestPermission() {
    const { granted } = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
    return granted;
  },

  // iOS lists every supported locale as installed and reports on-device support for the device's
  // locale only. If `locale` has no model after all, the library falls back to Apple's server.
  async hasOnDeviceModel(locale) {
    if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) {
      return false;
    }
    try {
      const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
      return installedLocales.map(normalizeLocale).includes(normalizeLocale(locale));
    } catch (error) {
      // Some Android recognition services reject the query and still recognize speech.
      logWarning('Failed to list the installed speech models', error);
      return false;
    }
  },

  startRecognition({ locale, isOnDevice }) {
    ExpoSpeechRecognitionModule.start({
      lang: locale,
      interimResults: true,
      continuous: true,
      maxAlternatives: 1,
      addsPunctuation: true,
      requiresOnDeviceRecognition: isOnDevice,
      iosTaskHint: 'dictation',
    });
  },

  stopRecognition() {
    ExpoSpeechRecognitionModule.stop();
  },

  abortRecognition() {
    ExpoSpeechRecognitionModule.abort();
  },

  addListener(listener) {
    const subscriptions = Object.entries(EVENT_FIELD_READERS).map(([type, readFields]) =>
      ExpoSpeechRecognitionModule.addListener(type, (event) =>
        listener({ type, ...readFields(event) }),
      ),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
