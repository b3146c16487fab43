import { assemblePageText } from './pageText';
import {
  createRecognition,
  generateParagraph,
  layOutColumn,
  layOutTable,
  layOutText,
} from '../../../../testing/fixtures/textLayouts';

const assembleText = (blocks) => assemblePageText(createRecognition(blocks));

/** Returns the text of `texts` set without paragraph spacing and recognized as one block. */
function assembleSingleBlock(texts, options) {
  return assembleText([layOutColumn(texts, { y: 60, gap: 0, width: 300, ...options }).flat()]);
}

test.each([
  ['short lines', ['Budi Santoso', 'Jalan Merdeka 12', 'Bandung 40111', 'Indonesia']],
  ['lowercase short lines', ['paper', 'ink', 'staples', 'folders']],
  ['lines of similar length', ['Prepared the budget for March', 'Checked the records of April']],
  ['a heading above a paragraph', ['Background', generateParagraph(1, 40)]],
  ['fields', ['Subject: annual budget review for the school library', 'place: Room 4']],
  ...['•', '-', '1.', '2)', '(a)', 'b.', 'iv.', '1.2.'].map((marker) => [
    `items marked ${marker}`,
    [1, 2, 3].map((seed) => `${marker} ${generateParagraph(seed, 7 * seed).toLowerCase()}`),
  ]),
])('keeps the line breaks of %s', (_, texts) => {
  expect(assembleSingleBlock(texts)).toBe(texts.join('\n'));
});

test('joins the hanging lines of a list item, whatever their case', () => {
  const texts = [
    '1. Attended the annual coordination meeting with the Regional Planning Agency Of West Java',
    '2. Sent the minutes',
  ];
  expect(assembleSingleBlock(texts, { indent: -12 })).toBe(texts.join('\n'));
});

test('starts a paragraph at a first-line indent', () => {
  const texts = [1, 2, 3, 4].map((seed) => generateParagraph(seed, 30 + seed));
  expect(assembleSingleBlock(texts, { indent: 20 })).toBe(texts.join('\n'));
});

test('keeps a full-width heading in a larger font on its own line', () => {
  const [heading, body] = ['Annual Review of the School Library', generateParagraph(1, 40)];
  const block = [
    ...layOutText(heading, { y: 60, fontSize: 14 }),
    ...layOutText(body, { y: 77, width: 230 }),
  ];
  expect(assembleText([block])).toBe(`${heading}\n${body}`);
});

test('joins item numbers that are recognized apart from their text', () => {
  const rows = [1, 2, 3].map((number) => [`${number}.`, generateParagraph(number, 14)]);
  expect(assembleText(layOutTable(rows, { y: 60, columnWidths: [35, 300], gap: 0 }))).toBe(
    rows.map((row) => row.join(' ')).join('\n'),
  );
});

test('keeps the last line of a chat message with the message when its time is beside it', () => {
  const blocks = [
    layOutText('Please send the monthly report before', { y: 60 }),
    layOutText('the meeting', { y: 73 }),
    layOutText('09.11', { x: 200, y: 75, fontSize: 8 }),
  ];
  expect(assembleText(blocks)).toBe('Please send the monthly report before the meeting\t09.11');
});

test('joins a line that the recognizer split at a wide space', () => {
  const blocks = [
    layOutText('The committee discussed the annual budget and', { y: 60 }),
    layOutText('approved the proposal', { y: 73 }),
    layOutText('for the school library', { x: 162, y: 73 }),
    layOutText('in October.', { y: 86 }),
  ];
  expect(assembleText(blocks)).toBe(blocks.map(([{ text }]) => text).join(' '));
});

test.each([
  ['implementa-', 'tion today.', 'implementation today.'],
  ['com-', 'mittee today.', 'committee today.'],
  ['follow-', 'up today.', 'follow-up today.'],
  ['kegiatan-', 'kegiatan itu.', 'kegiatan-kegiatan itu.'],
  ['2025-', '2026 plan.', '2025-2026 plan.'],
  ['plan -', 'and more.', 'plan - and more.'],
])('joins %j and %j as %j', (lineEnd, nextLine, expectedEnd) => {
  const lineStart = 'The committee discussed the';
  expect(assembleSingleBlock([`${lineStart} ${lineEnd}`, nextLine])).toBe(
    `${lineStart} ${expectedEnd}`,
  );
});
