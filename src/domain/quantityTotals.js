import { groupItems } from '../utils/collections';
import { listSearchWords } from '../utils/searchText';

// A double holds 15 decimal digits exactly, so rounding each partial sum removes its binary error.
const SIGNIFICANT_DIGITS = 15;

/** Units that differ only in case, accents, spacing or punctuation are one unit. */
const getUnitKey = (unit) => listSearchWords(unit ?? '').join(' ');

const sumQuantities = (items) =>
  items.reduce(
    (sum, { outputQty }) => Number((sum + outputQty).toPrecision(SIGNIFICANT_DIGITS)),
    0,
  );

/** Each total takes the unit of its first item. */
function sumGroups(items, getKey) {
  return [...groupItems(items, getKey).values()]
    .map((group) => ({ outputQty: sumQuantities(group), outputUnit: group[0].outputUnit }))
    .sort((first, second) => second.outputQty - first.outputQty);
}

/**
 * Adds the `{ outputQty, outputUnit }` of `items` within each unit, and returns the totals in the
 * same form, largest first. A unit is written as in the larger part of its total.
 */
export function sumQuantitiesByUnit(items) {
  const totalsByUnitText = sumGroups(
    items.filter(({ outputQty }) => outputQty !== null),
    ({ outputUnit }) => outputUnit,
  );
  return sumGroups(totalsByUnitText, ({ outputUnit }) => getUnitKey(outputUnit));
}

/** Returns the sum of those `items` that are measured in `unit`. */
export function sumQuantitiesInUnit(items, unit) {
  return sumQuantities(
    items.filter(({ outputUnit }) => getUnitKey(outputUnit) === getUnitKey(unit)),
  );
}
