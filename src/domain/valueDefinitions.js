import { mapValues, pickFields } from '../utils/collections';

// A value definition is `{ defaultValue, isValid, isExported }`. A backup has the exported values.

export const defineValue = (defaultValue, isValid) => ({ defaultValue, isValid, isExported: true });

export const defineChoice = (defaultValue, choices) =>
  defineValue(defaultValue, (value) => choices.includes(value));

export const defineFlag = (defaultValue) => defineChoice(defaultValue, [true, false]);

export const defineNullable = (isValid) =>
  defineValue(null, (value) => value === null || isValid(value));

/** For a value that belongs to this phone. */
export const excludeFromBackup = (definition) => ({ ...definition, isExported: false });

export const isString = (value) => typeof value === 'string';

export const getDefaultValues = (definitions) =>
  mapValues(definitions, ({ defaultValue }) => defaultValue);

export function pickValidValues(definitions, values) {
  const names = Object.keys(definitions).filter(
    (name) => values[name] !== undefined && definitions[name].isValid(values[name]),
  );
  return pickFields(values, names);
}

export function pickExportedValues(definitions, values) {
  const names = Object.keys(definitions).filter((name) => definitions[name].isExported);
  return pickValidValues(pickFields(definitions, names), values);
}
