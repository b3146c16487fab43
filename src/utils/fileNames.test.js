import { sanitizeFileNamePart } from './fileNames';

test.each([
  ['Dr. Siti, S.Pd./M.M.', 'Dr Siti S Pd M M'],
  ['../../etc', 'etc'],
  ['Nguyễn 会议', 'Nguyễn 会议'],
  ['x'.repeat(300), 'x'.repeat(48)],
])('sanitizeFileNamePart converts %j', (text, expectedText) => {
  expect(sanitizeFileNamePart(text)).toBe(expectedText);
});
