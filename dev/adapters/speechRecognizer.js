import { DICTATED_SENTENCES } from './dictationScript';

const RESULT_INTERVAL_MS = 200;

// One partial result per word, then the final result, which adds the period.
const SCRIPTED_RESULTS = DICTATED_SENTENCES.flatMap((sentence) => {
  const words = sentence.slice(0, -1).split(' ');
  const partials = words.map((_, wordIndex) => words.slice(0, wordIndex + 1).join(' '));
  return [...partials, sentence].map((transcript) => ({
    type: 'result',
    transcript,
    isFinal: transcript === sentence,
  }));
});

/** With `speech=network-error`, recognition fails after the current sentence. */
export function createSpeechRecognizer({ hasControl, recordRequest }) {
  const listeners = new Set();
  let timerId = null;
  let pendingPartial = null;

  const isAvailable = () => !hasControl('speech', 'unavailable');
  const isPermitted = () => !hasControl('microphone', 'denied');

  // As on a phone, an event never arrives before the call that caused it has returned.
  function emitEvent(event) {
    queueMicrotask(() => listeners.forEach((listener) => listener(event)));
  }

  function endRecognition(lastEvent) {
    clearTimeout(timerId);
    pendingPartial = null;
    [lastEvent, { type: 'end' }].filter(Boolean).forEach(emitEvent);
  }

  const failRecognition = (code) => endRecognition({ type: 'error', code });

  function scheduleResult(resultIndex) {
    clearTimeout(timerId);
    timerId = setTimeout(() => {
      const result = SCRIPTED_RESULTS[resultIndex];
      pendingPartial = result.isFinal ? null : result;
      emitEvent(result);
      if (result.isFinal && hasControl('speech', 'network-error')) {
        failRecognition('network');
      } else if (resultIndex + 1 < SCRIPTED_RESULTS.length) {
        scheduleResult(resultIndex + 1);
      }
    }, RESULT_INTERVAL_MS);
  }

  function startRecognition({ locale, isOnDevice }) {
    recordRequest('speechRequests', { locale, isOnDevice });
    if (!isAvailable()) {
      failRecognition('service-not-allowed');
    } else if (!isPermitted()) {
      failRecognition('not-allowed');
    } else {
      emitEvent({ type: 'start' });
      scheduleResult(0);
    }
  }

  return {
    isAvailable,
    requestPermission: async () => isPermitted(),
    hasOnDeviceModel: async () => !hasControl('speech', 'network-error'),
    startRecognition,
    stopRecognition: () => endRecognition(pendingPartial && { ...pendingPartial, isFinal: true }),
    abortRecognition: () => failRecognition('aborted'),
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
