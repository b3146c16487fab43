const isContainer = (value) => Array.isArray(value) || value?.constructor === Object;

/**
 * Returns a value that equals `nextValue` and reuses each equal part of `previousValue`, so that
 * memoized components skip the parts that did not change.
 */
export function shareStructure(previousValue, nextValue) {
  if (
    previousValue === nextValue ||
    !isContainer(nextValue) ||
    previousValue?.constructor !== nextValue.constructor
  ) {
    return nextValue;
  }
  const keys = Object.keys(nextValue);
  const result = Array.isArray(nextValue) ? [] : {};
  let isEqual = keys.length === Object.keys(previousValue).length;
  for (const key of keys) {
    result[key] = shareStructure(previousValue[key], nextValue[key]);
    isEqual &&= key in previousValue && result[key] === previousValue[key];
  }
  return isEqual ? previousValue : result;
}

/** Compares arrays and plain objects by content, in any key order. */
export const isDeepEqual = (value, otherValue) => shareStructure(value, otherValue) === value;
