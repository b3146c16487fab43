import { applyResult, commitPartialText, EMPTY_TRANSCRIPT } from './transcript';
import { logWarning } from '../../utils/logging';

const MAX_DURATION_MS = 10 * 60 * 1000;
const SILENCE_TIMEOUT_MS = 60 * 1000;
const TICK_INTERVAL_MS = 1000;
// Android can emit `end` twice, and reports `busy` if it is restarted at once.
const RESTART_DELAY_MS = 250;
// An iOS setup error is not followed by `end`.
const END_TIMEOUT_MS = 2000;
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

/**
 * Turns recognizer events into one transcript. `status` cycles through idle, starting, listening
 * and stopping. On the return to idle, `stopReason` is `user`, `silence`, `maxDuration`,
 * `interrupted` or a value of STOP_REASONS_BY_ERROR_CODE. No transition discards text.
 */
export function createDictationMachine({ speechRecognizer, device, clock, locale }) {
  const listeners = new Set();
  const timerIds = {};
  let state = { ...EMPTY_TRANSCRIPT, status: 'idle', elapsedMs: 0, stopReason: null };
  // The data of one recording, from `startListening` until the return to idle.
  let recording = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function clearTimer(timerName) {
    clock.clearTimeout(timerIds[timerName]);
  }

  function setTimer(timerName, callback, delayMs) {
    clearTimer(timerName);
    timerIds[timerName] = clock.setTimeout(callback, delayMs);
  }

  /** Releases the microphone and returns to idle. */
  function finishRecording(stopReason) {
    if (!recording) {
      return;
    }
    Object.keys(timerIds).forEach(clearTimer);
    if (recording.removeListener) {
      recording.removeListener();
      speechRecognizer.abortRecognition();
    }
    recording = null;
    updateState({ ...commitPartialText(state), status: 'idle', stopReason });
  }

  function failRecording(errorCode) {
    const isOffline = recording.needsConnection && POSSIBLY_OFFLINE_ERROR_CODES.includes(errorCode);
    finishRecording(
      isOffline ? 'network' : (STOP_REASONS_BY_ERROR_CODE[errorCode] ?? 'interrupted'),
    );
  }

  function startRecognizer() {
    recording.isRecognizerActive = true;
    speechRecognizer.startRecognition({ locale, isOnDevice: recording.isOnDevice });
  }

  function handleEnd() {
    clearTimer('end');
    recording.isRecognizerActive = false;
    if (state.status === 'stopping') {
      finishRecording(recording.stopReason);
    } else {
      updateState(commitPartialText(state));
      setTimer('restart', startRecognizer, RESTART_DELAY_MS);
    }
  }

  function handleResult(result) {
    if (result.transcript.trim() !== '') {
      recording.lastSpeechTimeMs = clock.getTimeMs();
      recording.retryCount = 0;
    }
    updateState(applyResult(state, result));
  }

  function handleError({ code }) {
    if (state.status === 'stopping') {
      // Android reports `client` after a stop; `end` or its timeout follows.
      return;
    }
    const isSilence = SILENCE_ERROR_CODES.includes(code);
    recording.retryCount = isSilence ? 0 : recording.retryCount + 1;
    if (
      isSilence ||
      (TRANSIENT_ERROR_CODES.includes(code) && recording.retryCount <= MAX_RETRY_COUNT)
    ) {
      setTimer('end', handleEnd, END_TIMEOUT_MS);
    } else {
      failRecording(code);
    }
  }

  function handleStart() {
    // A late `end` or error of the previous run must not restart this one.
    recording.isRecognizerActive = true;
    clearTimer('restart');
    if (state.status === 'listening') {
      clearTimer('end');
    }
  }

  function handleEvent(event) {
    const handlers = {
      start: handleStart,
      result: handleResult,
      error: handleError,
      end: handleEnd,
    };
    handlers[event.type](event);
  }

  function handleTick() {
    const timeMs = clock.getTimeMs();
    updateState({ elapsedMs: timeMs - recording.startTimeMs });
    if (state.elapsedMs >= MAX_DURATION_MS) {
      stopListening('maxDuration');
    } else if (timeMs - recording.lastSpeechTimeMs >= SILENCE_TIMEOUT_MS) {
      stopListening('silence');
    } else {
      setTimer('tick', handleTick, TICK_INTERVAL_MS - (state.elapsedMs % TICK_INTERVAL_MS));
    }
  }

  /** Returns how the recognizer must run, and an `errorCode` if it cannot. */
  async function inspectRecognizer() {
    try {
      const isOnDevice = await speechRecognizer.hasOnDeviceModel(locale);
      const options = { isOnDevice, needsConnection: !isOnDevice && !(await device.isOnline()) };
      if (!speechRecognizer.isAvailable()) {
        return { ...options, errorCode: 'service-not-allowed' };
      }
      return (await speechRecognizer.requestPermission()) ? options : { errorCode: 'not-allowed' };
    } catch (error) {
      logWarning('Inspecting the speech recognizer failed', error);
      return { errorCode: 'service-not-allowed' };
    }
  }

  /** Starts a recording whose text is appended to the transcript. */
  async function startListening() {
    if (recording) {
      return;
    }
    const startedRecording = { retryCount: 0 };
    recording = startedRecording;
    updateState({ status: 'starting', elapsedMs: 0, stopReason: null });
    const { errorCode, ...options } = await inspectRecognizer();
    if (recording !== startedRecording) {
      return;
    }
    const startTimeMs = clock.getTimeMs();
    Object.assign(recording, options, { startTimeMs, lastSpeechTimeMs: startTimeMs });
    if (errorCode) {
      failRecording(errorCode);
      return;
    }
    recording.removeListener = speechRecognizer.addListener(handleEvent);
    updateState({ status: 'listening' });
    setTimer('tick', handleTick, TICK_INTERVAL_MS);
    startRecognizer();
  }

  /** Waits for the recognizer's last result, then returns to idle with `stopReason`. */
  function stopListening(stopReason) {
    if (state.status !== 'listening') {
      return;
    }
    if (!recording.isRecognizerActive) {
      finishRecording(stopReason);
      return;
    }
    recording.stopReason = stopReason;
    clearTimer('tick');
    updateState({ status: 'stopping' });
    setTimer('end', handleEnd, END_TIMEOUT_MS);
    speechRecognizer.stopRecognition();
  }

  function addListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getState: () => state,
    addListener,
    startListening,
    stopListening: () => stopListening('user'),
    interruptListening: () => finishRecording('interrupted'),
  };
}
