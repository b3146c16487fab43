import { normalizeDigits } from '../utils/text';

export const MAX_PAGES_PER_SCAN = 10;

/** Returns `{ pageNumber }` or `{ error }`. */
function parsePageNumber(text, pageCount) {
  const digits = normalizeDigits(text).trim();
  if (digits === '') {
    return { error: { code: 'required' } };
  }
  if (!/^\d+$/.test(digits)) {
    return { error: { code: 'notInteger' } };
  }
  const pageNumber = Number(digits);
  if (pageNumber < 1) {
    return { error: { code: 'belowMinimum' } };
  }
  return pageNumber > pageCount
    ? { error: { code: 'aboveMaximum', details: { count: pageCount } } }
    : { pageNumber };
}

const getMaxLastPage = (firstPage, pageCount) =>
  Math.min(firstPage + MAX_PAGES_PER_SCAN - 1, pageCount);

/** Returns the end of the longest range from `firstPageText`, or from page 1 if that is invalid. */
export function getDefaultLastPage(firstPageText, pageCount) {
  return getMaxLastPage(parsePageNumber(firstPageText, pageCount).pageNumber ?? 1, pageCount);
}

/**
 * Returns the one-based `pageNumbers` of a typed range, or `validationErrors` with a
 * `{ code, details }` for `firstPage`, `lastPage` or both.
 */
export function parsePageRange({ firstPage, lastPage }, pageCount) {
  const first = parsePageNumber(firstPage, pageCount);
  const last = parsePageNumber(lastPage, pageCount);
  if (first.error || last.error) {
    return { validationErrors: { firstPage: first.error, lastPage: last.error } };
  }
  const length = last.pageNumber - first.pageNumber + 1;
  if (length < 1 || length > MAX_PAGES_PER_SCAN) {
    const details = {
      limit: MAX_PAGES_PER_SCAN,
      firstPage: first.pageNumber,
      maxLastPage: getMaxLastPage(first.pageNumber, pageCount),
    };
    const code = length < 1 ? 'reversed' : 'tooLong';
    return { validationErrors: { lastPage: { code, details } } };
  }
  return { pageNumbers: Array.from({ length }, (_, offset) => first.pageNumber + offset) };
}
