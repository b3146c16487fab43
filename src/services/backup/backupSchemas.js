import { z } from 'zod';

import { MAX_ATTACHMENTS_PER_BLOCK, MAX_BLOCKS_PER_REPORT } from '../../domain/limits';
import {
  ATTACHMENT_KINDS,
  ISO_WEEKDAYS,
  LANGUAGE_SETTINGS,
  MAX_PDF_BYTES_OPTIONS,
  NOTE_SOURCES,
  PAPER_SIZE_IDS,
  REPORT_STATUSES,
  TEMPLATE_IDS,
  THEME_MODES,
} from '../../domain/options';
import { normalizeProfileFields, PROFILE_FIELDS } from '../../domain/profile';
import { END_OF_DAY, isValidTime } from '../../domain/time';

// An `error` is a key of `backupReasons`. Nested records are validated separately, one at a time.

const idSchema = z.string().min(1);
const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '');
// Stored times are compared as text, so they all get the format of `toISOString`.
const dateTimeSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true, local: true }))
  .transform((text) => new Date(text).toISOString());
const recordsSchema = z.array(z.unknown());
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
const normalizeProfile = (profile) => ({ ...profile, ...normalizeProfileFields(profile) });

// A preference that this release does not offer must not prevent the restore of the records.
const createSetting = (schema) => schema.optional().catch(undefined);

const settingsSchema = z.object({
  defaultTemplateId: createSetting(z.enum(TEMPLATE_IDS)),
  nonPersonalizedAds: createSetting(z.boolean()),
  themeMode: createSetting(z.enum(THEME_MODES)),
  language: createSetting(z.enum(LANGUAGE_SETTINGS)),
  paperSize: createSetting(z.enum(PAPER_SIZE_IDS)),
  maxPdfBytes: createSetting(z.literal(MAX_PDF_BYTES_OPTIONS)),
  workingDays: createSetting(
    z
      .array(z.literal(ISO_WEEKDAYS))
      .transform((days) => ISO_WEEKDAYS.filter((day) => days.includes(day))),
  ),
  reminderEnabled: createSetting(z.boolean()),
  reminderTime: createSetting(
    z.string().refine((time) => isValidTime(time) && time !== END_OF_DAY),
  ),
});

export const SCHEMAS = {
  backup: z.object({
    exportedAt: dateTimeSchema,
    profile: z.looseObject({}),
    settings: settingsSchema.catch({}),
    reports: recordsSchema,
    notes: recordsSchema,
  }),
  profile: profileFieldsSchema.transform(normalizeProfile),
  report: z.object({
    id: idSchema,
    date: z.iso.date(),
    templateId: z.enum(TEMPLATE_IDS),
    status: z.enum(REPORT_STATUSES),
    profileSnapshot: profileFieldsSchema
      .partial({ id: true, updatedAt: true })
      .transform(normalizeProfile),
    createdAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
    blocks: recordsSchema.max(MAX_BLOCKS_PER_REPORT, { error: 'tooManyBlocks' }),
  }),
  block: z.object({
    id: idSchema,
    position: z.int(),
    startTime: z.string(),
    endTime: z.string(),
    description: z.string(),
    implementationPoints: optionalTextSchema,
    output: optionalTextSchema,
    outputQty: z.number().nullable().default(null),
    outputUnit: z.string().nullable().default(null),
    attachments: recordsSchema
      .max(MAX_ATTACHMENTS_PER_BLOCK, { error: 'tooManyAttachments' })
      .default([]),
  }),
  attachment: z.object({
    fileName: z.string(),
    kind: z.enum(ATTACHMENT_KINDS),
    mimeType: z.string(),
    sizeBytes: z.int().nonnegative().nullish(),
    addedAt: dateTimeSchema.nullish(),
    dataBase64: z.string(),
  }),
  note: z.object({
    id: idSchema,
    title: z.string(),
    body: z.string(),
    source: z.enum(NOTE_SOURCES),
    createdAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
  }),
};
