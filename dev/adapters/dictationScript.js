/** What the fake speech recognizer dictates after each start, one final result per sentence. */
export const DICTATED_SENTENCES = [
  'The team meeting started at nine.',
  'We agreed to finish the archive inventory by Friday.',
  'Dewi will send the budget draft to the finance office tomorrow.',
];
