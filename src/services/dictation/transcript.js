import { isNewUtterance, normalizeUtterance } from './utterances';

/**
 * A transcript is the committed `finalText` and the recognizer's interim result, `partialText`,
 * whose words last changed at `partialTimeMs`.
 */
export const EMPTY_TRANSCRIPT = { finalText: '', partialText: '', partialTimeMs: 0 };

export function getTranscriptText({ finalText, partialText }) {
  return `${finalText} ${partialText}`.trim();
}

export function commitPartialText(transcript) {
  return { ...EMPTY_TRANSCRIPT, finalText: getTranscriptText(transcript) };
}

/**
 * A result replaces the partial text, unless it is empty or begins a new utterance, which follows
 * that text. A final result is then committed.
 */
export function applyResult(transcript, result, timeMs) {
  const { finalText, partialText, partialTimeMs } = transcript;
  const { isFinal } = result;
  const text = result.transcript.trim() || partialText;
  const isNew = isNewUtterance(partialText, text, { isFinal, delayMs: timeMs - partialTimeMs });
  const hasSameWords = normalizeUtterance(text) === normalizeUtterance(partialText);
  const nextTranscript = {
    finalText: isNew ? getTranscriptText(transcript) : finalText,
    partialText: text,
    partialTimeMs: hasSameWords ? partialTimeMs : timeMs,
  };
  return isFinal ? commitPartialText(nextTranscript) : nextTranscript;
}
