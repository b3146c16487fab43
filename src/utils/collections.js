/** Returns a Map from each `getKey(item)` to its items, in their original order. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

export function sumValues(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, record[fieldName]]));
}

export function mapValues(record, getValue) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, getValue(value, key)]),
  );
}

/** Returns a Map from `getKey(item)`, by default the `id`, to the last item with that key. */
export function indexItems(items, getKey = ({ id }) => id) {
  return new Map(items.map((item) => [getKey(item), item]));
}

export function omitUndefined(record) {
  return Object.fromEntries(Object.entries(record).filter(([, value]) => value !== undefined));
}

export function omitFields(record, fieldNames) {
  const result = { ...record };
  fieldNames.forEach((fieldName) => delete result[fieldName]);
  return result;
}
