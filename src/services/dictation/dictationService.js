import { createDictationMachine } from './dictationMachine';

export function createDictationService({ speechRecognizer, device, getCurrentTime }) {
  const clock = {
    getTimeMs: () => getCurrentTime().getTime(),
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
    clearTimeout: (timerId) => clearTimeout(timerId),
  };

  return {
    createMachine: (locale) => createDictationMachine({ speechRecognizer, device, clock, locale }),
  };
}
