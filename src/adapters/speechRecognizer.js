import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { logWarning } from '../utils/logging';

const ANDROID_13_API_LEVEL = 33;
const IS_IOS = Platform.OS === 'ios';

const EVENT_FIELD_READERS = {
  start: () => ({}),
  // iOS 18 can send a result without alternatives.
  result: ({ results, isFinal }) => ({ transcript: results[0]?.transcript ?? '', isFinal }),
  error: ({ error }) => ({ code: error }),
  end: () => ({}),
};

let deactivationSubscription = null;

function normalizeLocale(locale) {
  return locale.replaceAll('_', '-').toLowerCase();
}

function cancelDeactivation() {
  deactivationSubscription?.remove();
  deactivationSubscription = null;
}

/** The library leaves the audio session active, which keeps other apps' audio paused. */
function deactivateAudioSession() {
  cancelDeactivation();
  try {
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
      notifyOthersOnDeactivation: true,
    });
  } catch (error) {
    logWarning('Failed to deactivate the audio session', error);
  }
}

export const speechRecognizer = {
  // Every iPhone has a recognizer. Its report concerns the device's locale and current connection.
  isAvailable() {
    return IS_IOS || ExpoSpeechRecognitionModule.isRecognitionAvailable();
  },

  async requestPermission() {
    const { granted } = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
    return granted;
  },

  async getModelStatus(locale) {
    // iOS lists every supported locale as installed and reports on-device support for the device's
    // locale only. If `locale` has no model, the library uses Apple's server despite `isOnDevice`.
    if (IS_IOS) {
      return 'unknown';
    }
    try {
      const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
      const isInstalled = installedLocales.map(normalizeLocale).includes(normalizeLocale(locale));
      return isInstalled ? 'installed' : 'absent';
    } catch (error) {
      // Some Android recognition services reject the query and still recognize speech.
      logWarning('Failed to list the installed speech models', error);
      return 'absent';
    }
  },

  startRecognition({ locale, isOnDevice }) {
    cancelDeactivation();
    ExpoSpeechRecognitionModule.start({
      lang: locale,
      interimResults: true,
      // Before Android 13, continuous mode restarts its partial text without a final result.
      continuous: IS_IOS || Platform.Version >= ANDROID_13_API_LEVEL,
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
    if (IS_IOS) {
      // Deactivation fails while the audio engine runs, which it does until `end`.
      deactivationSubscription ??= ExpoSpeechRecognitionModule.addListener(
        'end',
        deactivateAudioSession,
      );
    }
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
