import { resolveRecognitionError } from './recognitionErrors';
import { applyResult, commitPartialText, EMPTY_TRANSCRIPT } from './transcript';

const MAX_DURATION_MS = 10 * 60 * 1000;
const SILENCE_TIMEOUT_MS = 60 * 1000;
const TICK_INTERVAL_MS = 1000;
// Android can emit `end` twice, and reports `busy` if it is restarted at once.
const RESTART_DELAY_MS = 250;
// An iOS setup error is not followed by `end`.
const END_TIMEOUT_MS = 2000;

/**
 * Turns recognizer events into one transcript. `status` cycles through idle, starting, listening
 * and stopping. On the return to idle, `stopReason` is `user`, `silence`, `maxDuration`,
 * `interrupted`, or one that `prepareRecognition` or an error gives. No transition discards text.
 */
export function createDictationMachine({
  speechRecognizer,
  locale,
  getTimeMs,
  prepareRecognition,
}) {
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
    clearTimeout(timerIds[timerName]);
  }

  function setTimer(timerName, callback, delayMs) {
    clearTimer(timerName);
    timerIds[timerName] = setTimeout(callback, delayMs);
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
      recording.lastSpeechTimeMs = getTimeMs();
      recording.retryCount = 0;
    }
    updateState(applyResult(state, result, getTimeMs()));
  }

  function handleError({ code }) {
    if (state.status === 'stopping') {
      // Android reports `client` after a stop; `end` or its timeout follows.
      return;
    }
    const { stopReason, ...changes } = resolveRecognitionError(code, recording);
    if (stopReason) {
      finishRecording(stopReason);
    } else {
      Object.assign(recording, changes);
      setTimer('end', handleEnd, END_TIMEOUT_MS);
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
    const timeMs = getTimeMs();
    updateState({ elapsedMs: timeMs - recording.startTimeMs });
    if (state.elapsedMs >= MAX_DURATION_MS) {
      stopListening('maxDuration');
    } else if (timeMs - recording.lastSpeechTimeMs >= SILENCE_TIMEOUT_MS) {
      stopListening('silence');
    } else {
      setTimer('tick', handleTick, TICK_INTERVAL_MS - (state.elapsedMs % TICK_INTERVAL_MS));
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
    const { stopReason, ...options } = await prepareRecognition();
    if (recording !== startedRecording) {
      return;
    }
    const startTimeMs = getTimeMs();
    Object.assign(recording, options, { startTimeMs, lastSpeechTimeMs: startTimeMs });
    if (stopReason) {
      finishRecording(stopReason);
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
