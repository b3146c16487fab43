import { getDefaultLastPage, parsePageRange } from './pageRange';
import { createLocalizer } from '../i18n/localizer';

const PAGE_COUNT = 300;

test.each([
  ['1', '1', [1]],
  [' 2 ', '\u00A04', [2, 3, 4]],
  ['007', '８', [7, 8]],
  ['291', '300', [291, 292, 293, 294, 295, 296, 297, 298, 299, 300]],
])('accepts %j to %j', (firstPage, lastPage, pageNumbers) => {
  expect(parsePageRange({ firstPage, lastPage }, PAGE_COUNT)).toEqual({ pageNumbers });
});

test.each([
  ['9', '3', { lastPage: 'The last page cannot be before page 9' }],
  ['11', '21', { lastPage: 'At most 10 pages per scan. End at page 20 or earlier.' }],
  ['0', '301', { firstPage: 'Pages start at 1', lastPage: 'This PDF has only 300 pages' }],
  ['1', '9'.repeat(400), { lastPage: 'This PDF has only 300 pages' }],
  [' ', '3', { firstPage: 'Enter a page number' }],
  ...['3-5', '1 2', '1,2', '1.5', '-1', '1e1', 'two'].map((firstPage) => [
    firstPage,
    '12',
    { firstPage: 'Enter one whole number, such as 3' },
  ]),
])('refuses pages %j to %j with the cause', (firstPage, lastPage, expectedMessages) => {
  const { translateMessage } = createLocalizer('en');
  const { pageNumbers, validationErrors } = parsePageRange({ firstPage, lastPage }, PAGE_COUNT);
  const messages = Object.entries(validationErrors).map(([fieldName, error]) => [
    fieldName,
    error && translateMessage(`scan.rangeErrors.${error.code}`, error.details),
  ]);
  expect(Object.fromEntries(messages)).toEqual(expectedMessages);
  expect(pageNumbers).toBeUndefined();
});

test.each([
  ['1', 3, 3],
  ['11', 300, 20],
  ['295', 300, 300],
  ['', 300, 10],
])('from page %j of %d, the default last page is %d', (firstPage, pageCount, expectedPage) => {
  expect(getDefaultLastPage(firstPage, pageCount)).toBe(expectedPage);
});
