import { sanitizeFileNamePart } from './fileNames';

test.each([
  ['Dr. Siti, S.Pd./M.M.', 'Dr Siti S Pd M M'],
  ['../../etc', 'etc'],
  ['Nguyễn 会议', 'Nguyễn 会议'],
  ["Nur’aini Ma'ruf", 'Nuraini Maruf'],
  ['x'.repeat(300), 'x'.repeat(70)],
  ['会'.repeat(300), '会'.repeat(23)],
])('sanitizeFileNamePart converts %j', (text, expectedText) => {
  expect(sanitizeFileNamePart(text)).toBe(expectedText);
});
