// A transcript is the committed `finalText` and the recognizer's interim result, `partialText`.

export const EMPTY_TRANSCRIPT = { finalText: '', partialText: '' };

export function getTranscriptText({ finalText, partialText }) {
  return `${finalText} ${partialText}`.trim();
}

export function commitPartialText(transcript) {
  return { finalText: getTranscriptText(transcript), partialText: '' };
}

/** A result replaces the partial text, unless it is empty; a final result then commits it. */
export function applyResult({ finalText, partialText }, { transcript, isFinal }) {
  const nextTranscript = { finalText, partialText: transcript.trim() || partialText };
  return isFinal ? commitPartialText(nextTranscript) : nextTranscript;
}
