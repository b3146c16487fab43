import { DICTATED_SENTENCES } from './dictationScript';

const RESULT_INTERVAL_MS = 200;
const PAUSE_MS = 1200;

// One partial result per word, then the sentence with its period. As on iOS 16 and 17, only the
// first sentence gets a final result, and the partial text restarts after a pause.
const SCRIPT = DICTATED_SENTENCES.flatMap((sentence, sentenceIndex) => {
  const words = sentence.slice(0, -1).split(' ');
  const partials = words.map((_, wordIndex) => words.slice(0, wordIndex + 1).join(' '));
  return [...partials, sentence].map((transcript, resultIndex) => ({
    delayMs: sentenceIndex > 1 && resultIndex === 0 ? PAUSE_MS : RESULT_INTERVAL_MS,
    result: { type: 'result', transcript, isFinal: sentenceIndex === 0 && transcript === sentence },
  }));
});

/**
 * Has an on-device model unless a `speech` control is set. With `speech=network-error`, recognition
 * fails after the first sentence.
 */
export function createSpeechRecognizer({ getState, hasControl, recordRequest }) {
  const listeners = new Set();
  let timerId = null;

  const isAvailable = () => !hasControl('speech', 'unavailable');
  const hasModel = () => !getState().controls.speech;
  const isPermitted = () => !hasControl('microphone', 'denied');

  // As on a phone, an event never arrives before the call that caused it has returned.
  function emitEvent(event) {
    queueMicrotask(() => listeners.forEach((listener) => listener(event)));
  }

  function failRecognition(code) {
    clearTimeout(timerId);
    emitEvent({ type: 'error', code });
    emitEvent({ type: 'end' });
  }

  function scheduleResult(stepIndex) {
    const { delayMs, result } = SCRIPT[stepIndex];
    clearTimeout(timerId);
    timerId = setTimeout(() => {
      emitEvent(result);
      if (result.isFinal && hasControl('speech', 'network-error')) {
        failRecognition('network');
      } else if (stepIndex + 1 < SCRIPT.length) {
        scheduleResult(stepIndex + 1);
      }
    }, delayMs);
  }

  function startRecognition({ locale, isOnDevice }) {
    recordRequest('speechRequests', { locale, isOnDevice });
    if (!isAvailable()) {
      failRecognition('service-not-allowed');
    } else if (!isPermitted()) {
      failRecognition('not-allowed');
    } else if (isOnDevice && !hasModel()) {
      failRecognition('language-not-supported');
    } else {
      emitEvent({ type: 'start' });
      scheduleResult(0);
    }
  }

  return {
    isAvailable,
    requestPermission: async () => isPermitted(),
    getModelStatus: async () => (hasModel() ? 'installed' : 'absent'),
    startRecognition,
    // Android can answer a stop with this error and no final result.
    stopRecognition: () => failRecognition('client'),
    abortRecognition: () => failRecognition('aborted'),
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
