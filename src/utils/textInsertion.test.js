import { insertAtSelection } from './textInsertion';

test.each([
  ['at the cursor', 'ac', { start: 1, end: 1 }, { text: 'aXc', cursorIndex: 2 }],
  ['over a selection', 'abc', { start: 1, end: 2 }, { text: 'aXc', cursorIndex: 2 }],
  ['over a reversed selection', 'abc', { start: 2, end: 1 }, { text: 'aXc', cursorIndex: 2 }],
  ['on a new line without a cursor', 'a', undefined, { text: 'a\nX', cursorIndex: 3 }],
  [
    'on a new line after the last word',
    'a',
    { start: 1, end: 1 },
    { text: 'a\nX', cursorIndex: 3 },
  ],
  ['after a final space', 'a ', { start: 2, end: 2 }, { text: 'a X', cursorIndex: 3 }],
  ['into an empty field', '', undefined, { text: 'X', cursorIndex: 1 }],
])('insertAtSelection inserts %s', (_, text, selection, expectedResult) => {
  expect(insertAtSelection(text, selection, 'X')).toEqual(expectedResult);
});
