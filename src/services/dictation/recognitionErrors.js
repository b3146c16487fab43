const MAX_RETRY_COUNT = 3;

const SILENCE_ERROR_CODES = ['no-speech', 'speech-timeout'];
const TRANSIENT_ERROR_CODES = ['busy', 'client', 'aborted'];
const STOP_REASONS_BY_ERROR_CODE = {
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'languageUnsupported',
  network: 'network',
};
// iOS also reports these when its server-based recognizer is offline.
const POSSIBLY_OFFLINE_ERROR_CODES = ['service-not-allowed', 'audio-capture'];
// iOS reports these when an on-device model is absent or fails to load.
const MODEL_ERROR_CODES = [...POSSIBLY_OFFLINE_ERROR_CODES, 'network'];

/**
 * Decides how `recording` continues after the recognizer's error `code`. Returns a `stopReason`, or
 * the fields of `recording` to change before the recognizer restarts.
 */
export function resolveRecognitionError(code, { retryCount, isOnDevice, canUseServer, isOffline }) {
  if (SILENCE_ERROR_CODES.includes(code)) {
    return { retryCount: 0 };
  }
  if (TRANSIENT_ERROR_CODES.includes(code) && retryCount < MAX_RETRY_COUNT) {
    return { retryCount: retryCount + 1 };
  }
  if (isOnDevice && canUseServer && MODEL_ERROR_CODES.includes(code)) {
    return { isOnDevice: false };
  }
  const needsConnection = isOffline && POSSIBLY_OFFLINE_ERROR_CODES.includes(code);
  return {
    stopReason: needsConnection ? 'network' : (STOP_REASONS_BY_ERROR_CODE[code] ?? 'interrupted'),
  };
}
