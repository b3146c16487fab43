import * as fc from 'fast-check';

import { applyResult, EMPTY_TRANSCRIPT, getTranscriptText } from './transcript';

const RESULT_INTERVAL_MS = 200;
const PAUSE_MS = 1500;
const SENTENCE = 'The meeting approved the budget';

/** A step is the text of a partial result, `{ final }` or a further delay in milliseconds. */
function transcribeSteps(steps) {
  let transcript = EMPTY_TRANSCRIPT;
  let timeMs = 0;
  for (const step of steps) {
    if (typeof step === 'number') {
      timeMs += step;
    } else {
      timeMs += RESULT_INTERVAL_MS;
      const result = { transcript: step.final ?? step, isFinal: step.final !== undefined };
      transcript = applyResult(transcript, result, timeMs);
    }
  }
  return getTranscriptText(transcript);
}

test.each([
  [[SENTENCE, PAUSE_MS, 'Next'], `${SENTENCE} Next`],
  [[SENTENCE, PAUSE_MS, 'Next', 'Next item', { final: 'Next item.' }], `${SENTENCE} Next item.`],
  [[SENTENCE, PAUSE_MS, 'The', 'The next item'], `${SENTENCE} The next item`],
  [[SENTENCE, PAUSE_MS, 'The meeting', 'The meeting ended'], `${SENTENCE} The meeting ended`],
  [[SENTENCE, PAUSE_MS, '25', '25 people came'], `${SENTENCE} 25 people came`],
  [[SENTENCE, PAUSE_MS, { final: 'Next' }], `${SENTENCE} Next`],
  [[SENTENCE, PAUSE_MS, '', 'Next'], `${SENTENCE} Next`],
  [['The meeting approve the budget', PAUSE_MS, SENTENCE, 'Next'], `${SENTENCE} Next`],
  [['Rapat selesai', PAUSE_MS, 'Rapat selesai.', 'Berikutnya'], 'Rapat selesai. Berikutnya'],
  [['Item 1', PAUSE_MS, 'Item', 'Item 2'], 'Item 1 Item 2'],
  [['No', PAUSE_MS, 'Next'], 'No Next'],
])('a new utterance follows the partial text: %j', (steps, expectedText) => {
  expect(transcribeSteps(steps)).toBe(expectedText);
});

test.each([
  [['roll', PAUSE_MS, 'roll call']],
  [['roll', PAUSE_MS, 'Role call']],
  [['I scream', 'Ice cream']],
  [['wreck a nice beach', 'recognize speech']],
  [['The meeting a proved the budge it', PAUSE_MS, SENTENCE]],
  [['We need too by paper', PAUSE_MS, 'We need to buy paper.']],
  [['rapat di mulai jam sembilan', PAUSE_MS, 'Rapat dimulai jam 9']],
  [[SENTENCE, 'The meeting approved', 'The meeting approved a budget']],
  [['one hundred twenty five thousand', '125,000']],
  [['dua puluh lima ribu', PAUSE_MS, { final: '25.000' }]],
  [['for', PAUSE_MS, { final: '4' }]],
])('a revision replaces the partial text: %j', (steps) => {
  expect(transcribeSteps(steps)).toBe(steps.at(-1).final ?? steps.at(-1));
});

test('every word is kept once, whether or not the partial text restarts at a pause', () => {
  const anyWord = fc.constantFrom(...'the a meeting budget 12 rapat surat di kantor'.split(' '));
  const anyUtterance = fc.record({
    words: fc.array(anyWord, { minLength: 2, maxLength: 9 }),
    isRestart: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(anyUtterance, { maxLength: 6 }), (utterances) => {
      let partialWords = [];
      const steps = utterances.flatMap(({ words, isRestart }) => {
        partialWords = isRestart ? [] : partialWords;
        return [
          PAUSE_MS,
          ...words.map((word) => (partialWords = [...partialWords, word]).join(' ')),
        ];
      });

      expect(transcribeSteps(steps)).toBe(utterances.flatMap(({ words }) => words).join(' '));
    }),
    { seed: 5, numRuns: 500 },
  );
});
