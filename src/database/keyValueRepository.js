import { getDefaultValues, pickValidValues } from '../domain/valueDefinitions';

/** Stores the values of `definitions` as JSON, one row each. See `domain/valueDefinitions.js`. */
export function createKeyValueRepository(executor, tableName, definitions) {
  /** A value that is absent, or that this release does not offer, is its default. */
  async function getValues() {
    const rows = await executor.selectRows(`SELECT name, value FROM ${tableName}`);
    const storedValues = Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value)]));
    return { ...getDefaultValues(definitions), ...pickValidValues(definitions, storedValues) };
  }

  async function updateValues(changes) {
    const entries = Object.entries(changes);
    const invalidEntry = entries.find(([name, value]) => !definitions[name]?.isValid(value));
    if (invalidEntry) {
      throw new RangeError(`${tableName} does not accept ${JSON.stringify(invalidEntry)}`);
    }
    if (entries.length > 0) {
      await executor.executeStatement(
        `REPLACE INTO ${tableName} (name, value) VALUES ${entries.map(() => '(?, ?)')}`,
        entries.flatMap(([name, value]) => [name, JSON.stringify(value)]),
      );
    }
  }

  return { getValues, updateValues };
}
