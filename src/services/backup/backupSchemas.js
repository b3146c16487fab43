import { z } from 'zod';

import { listChildTypeNames, RECORD_TYPES, VALUE_TYPES } from './recordTypes';
import { getPeriod } from '../../domain/periods';
import { normalizeProfile, PROFILE_FIELDS } from '../../domain/profile';
import { pickExportedValues } from '../../domain/valueDefinitions';
import { mapValues, pickFields } from '../../utils/collections';

// An `error` is a key of `backupReasons`. Nested records are validated separately, one at a time.

const allowAbsence = (schema, emptyValue) =>
  schema.nullish().transform((value) => value ?? emptyValue);

const VALUE_SCHEMAS = { string: z.string(), number: z.number() };
const idSchema = z.string().min(1);
// Stored times are compared as text, so they all get the format of `toISOString`.
const dateTimeSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true, local: true }))
  .transform((text) => new Date(text).toISOString());

const periodSchema = z
  .object({ type: z.enum(['month', 'year']), startDate: z.iso.date() })
  .transform(({ type, startDate }) => getPeriod(type, startDate));

const employeeIdSchema = z
  .string({ error: ({ input }) => (typeof input === 'number' ? 'employeeIdNumeric' : undefined) })
  .nullish();
const profileFieldsSchema = z.object({
  id: idSchema,
  ...Object.fromEntries(PROFILE_FIELDS.map((fieldName) => [fieldName, z.string().nullish()])),
  employeeId: employeeIdSchema,
  supervisorEmployeeId: employeeIdSchema,
  updatedAt: dateTimeSchema,
});

/** The argument of each record type's `createShape`. */
const SHAPE_COMPONENTS = {
  z,
  id: idSchema,
  dateTime: dateTimeSchema,
  timestamps: { createdAt: dateTimeSchema, updatedAt: dateTimeSchema },
  nameText: z.string().trim().min(1),
  optionalText: allowAbsence(z.string(), ''),
  profileSnapshot: profileFieldsSchema
    .partial({ id: true, updatedAt: true })
    .transform(normalizeProfile),
  convertField: ({ valueType, emptyValue }) =>
    emptyValue === undefined
      ? VALUE_SCHEMAS[valueType]
      : allowAbsence(VALUE_SCHEMAS[valueType], emptyValue),
};

function createChildrenShape(parentName) {
  const childTypes = pickFields(RECORD_TYPES, listChildTypeNames(parentName));
  return mapValues(childTypes, ({ parent, isOptional }, typeName) => {
    const schema = z
      .array(z.unknown())
      .max(parent?.maxCount ?? Infinity, { error: `tooMany.${typeName}` });
    return isOptional ? allowAbsence(schema, []) : schema;
  });
}

// A value that this release does not offer must not prevent the restore of the records.
const createValuesSchema = ({ definitions }) =>
  z
    .looseObject({})
    .catch({})
    .transform((values) => pickExportedValues(definitions, values));

export const SCHEMAS = {
  backup: z.object({
    exportedAt: dateTimeSchema,
    period: allowAbsence(periodSchema, null),
    profile: z.looseObject({}),
    ...mapValues(VALUE_TYPES, createValuesSchema),
    ...createChildrenShape(undefined),
  }),
  profile: profileFieldsSchema.transform(normalizeProfile),
  ...mapValues(RECORD_TYPES, ({ createShape }, typeName) =>
    z.object({ ...createShape(SHAPE_COMPONENTS), ...createChildrenShape(typeName) }),
  ),
};
