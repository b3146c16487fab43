import { mapValues } from '../../utils/collections';

export function mergeTables(table, otherTable) {
  return {
    ...table,
    ...mapValues(otherTable, (entry, key) =>
      typeof entry === 'string' || typeof table[key] !== 'object'
        ? entry
        : mergeTables(table[key], entry),
    ),
  };
}
