import { ATTACHMENT_DATA_KEY } from './backupFormat';
import { overridesAbsence } from '../../domain/absences';
import { ATTACHMENT_DEFAULTS } from '../../domain/attachments';
import { BLOCK_FIELDS } from '../../domain/blockFields';
import { validateBlock } from '../../domain/blocks';
import { getCategoryKey } from '../../domain/categories';
import { formatIsoDate } from '../../domain/dates';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENTS_PER_BLOCK,
  MAX_BLOCKS_PER_REPORT,
} from '../../domain/limits';
import {
  ABSENCE_KINDS,
  ATTACHMENT_KINDS,
  NOTE_SOURCES,
  REPORT_STATUSES,
  TEMPLATE_IDS,
} from '../../domain/options';
import { listPeriodDates } from '../../domain/periods';
import { REPORT_FORMAT_DEFINITIONS } from '../../domain/reportFormat';
import { SETTING_DEFINITIONS } from '../../domain/settings';
import {
  describeAbsence,
  describeAttachment,
  describeBlock,
  describeCategory,
  describeReport,
} from '../../i18n/recordDescriptions';
import { groupItems, mapValues, omitUndefined } from '../../utils/collections';

/** The content is either embedded, or a separate file with a known digest and a permitted size. */
function validateAttachmentContent({ [ATTACHMENT_DATA_KEY]: data, sha256, sizeBytes }) {
  if (data !== undefined || (sha256 && (sizeBytes ?? Infinity) <= MAX_ATTACHMENT_BYTES)) {
    return {};
  }
  return { [sha256 ? 'sizeBytes' : ATTACHMENT_DATA_KEY]: { code: 'fieldInvalid' } };
}

/**
 * What a backup holds, in insertion order. A key is a table name and its key in the file.
 *
 * - `parent` nests the records in those of another type. `isOptional` types can be absent.
 * - `createShape` returns the zod fields, and `validateRecord` applies the domain's rules.
 *   `completeRecord(record, parentRecord, backup)` supplies defaults that depend on other records.
 * - `getDateRange` decides whether a backup of one period has the record. By default it does.
 * - `nameField` names a record in an error, and `describeRecord` returns its lines in Merge's
 *   review, of which the first is its name.
 * - Merge treats records with equal `getContentKey` or `id` as one, and reviews them if that key or
 *   one of the `comparedFields` differs. It also reviews a new record that `overridesRecord` of the
 *   phone, and reports its `listDates` as changed. `merge/reportMerge.js` merges the nested types.
 */
export const RECORD_TYPES = {
  categories: {
    repositoryName: 'categoryRepository',
    icon: 'shape-outline',
    isOptional: true,
    nameField: 'name',
    createShape: ({ z, id, nameText, timestamps }) => ({
      id,
      name: nameText,
      targetQty: z.number().positive().nullable().default(null),
      targetUnit: z.string().nullable().default(null),
      isArchived: z.boolean().default(false),
      ...timestamps,
    }),
    getContentKey: getCategoryKey,
    comparedFields: ['targetQty', 'targetUnit', 'isArchived'],
    describeRecord: describeCategory,
  },
  reports: {
    repositoryName: 'reportRepository',
    icon: 'file-document-outline',
    nameField: 'date',
    uniqueFields: ['id', 'date'],
    createShape: ({ z, id, profileSnapshot, timestamps }) => ({
      id,
      date: z.iso.date(),
      templateId: z.enum(TEMPLATE_IDS),
      status: z.enum(REPORT_STATUSES),
      profileSnapshot,
      ...timestamps,
    }),
    getDateRange: ({ date }) => ({ startDate: date, endDate: date }),
    describeRecord: describeReport,
  },
  blocks: {
    repositoryName: 'blockRepository',
    icon: 'clock-outline',
    parent: { typeName: 'reports', key: 'reportId', maxCount: MAX_BLOCKS_PER_REPORT },
    createShape: ({ z, id, dateTime, convertField }) => ({
      id,
      position: z.int(),
      ...mapValues(BLOCK_FIELDS, convertField),
      updatedAt: dateTime.nullish(),
    }),
    completeRecord: ({ updatedAt, categoryId }, report, backup) => ({
      updatedAt: updatedAt ?? report.updatedAt,
      categoryId: backup.categories.some(({ id }) => id === categoryId) ? categoryId : null,
    }),
    validateRecord: validateBlock,
    describeRecord: describeBlock,
  },
  attachments: {
    repositoryName: 'attachmentRepository',
    icon: 'paperclip',
    parent: { typeName: 'blocks', key: 'blockId', maxCount: MAX_ATTACHMENTS_PER_BLOCK },
    isOptional: true,
    hasFile: true,
    nameField: 'fileName',
    uniqueFields: [],
    unexportedFields: ['id', 'blockId', 'localPath'],
    createShape: ({ z, dateTime }) => ({
      fileName: z.string(),
      kind: z.enum(ATTACHMENT_KINDS),
      mimeType: z.string(),
      sizeBytes: z.int().nonnegative().nullish(),
      addedAt: dateTime.nullish(),
      isFullPage: z.boolean().default(ATTACHMENT_DEFAULTS.isFullPage),
      captureDate: z.iso.date().nullable().default(ATTACHMENT_DEFAULTS.captureDate),
      [ATTACHMENT_DATA_KEY]: z.string().optional(),
      sha256: z.string().optional(),
    }),
    validateRecord: validateAttachmentContent,
    completeRecord: ({ addedAt }, _, backup) => ({ addedAt: addedAt ?? backup.exportedAt }),
    describeRecord: describeAttachment,
  },
  absences: {
    repositoryName: 'absenceRepository',
    icon: 'calendar-remove-outline',
    isOptional: true,
    nameField: 'startDate',
    createShape: ({ z, id, optionalText, timestamps }) => ({
      id,
      kind: z.enum(ABSENCE_KINDS),
      startDate: z.iso.date(),
      endDate: z.iso.date(),
      remark: optionalText,
      ...timestamps,
    }),
    validateRecord: ({ startDate, endDate }) =>
      endDate < startDate ? { endDate: { code: 'fieldInvalid' } } : {},
    getDateRange: (absence) => absence,
    getContentKey: ({ startDate, endDate }) => `${startDate}/${endDate}`,
    comparedFields: ['kind', 'remark'],
    overridesRecord: overridesAbsence,
    listDates: listPeriodDates,
    describeRecord: describeAbsence,
  },
  notes: {
    repositoryName: 'noteRepository',
    icon: 'note-text-outline',
    nameField: 'title',
    createShape: ({ z, id, timestamps }) => ({
      id,
      title: z.string(),
      body: z.string(),
      source: z.enum(NOTE_SOURCES),
      ...timestamps,
    }),
    getDateRange({ createdAt, updatedAt }) {
      const dates = [createdAt, updatedAt].map((time) => formatIsoDate(new Date(time))).sort();
      return { startDate: dates[0], endDate: dates[1] };
    },
    getContentKey: ({ title, body }) => JSON.stringify([title, body]),
    comparedFields: [],
    describeRecord: ({ title, body }) => [title, body],
  },
};

/** The key-value tables, whose exported values are an object in the file. */
export const VALUE_TYPES = {
  settings: { repositoryName: 'settingsRepository', definitions: SETTING_DEFINITIONS },
  reportFormat: {
    repositoryName: 'reportFormatRepository',
    definitions: REPORT_FORMAT_DEFINITIONS,
  },
};

const TYPE_NAMES_BY_PARENT = groupItems(
  Object.keys(RECORD_TYPES),
  (typeName) => RECORD_TYPES[typeName].parent?.typeName,
);

/** Returns the types nested in `parentName`, or the top-level ones if that is undefined. */
export const listChildTypeNames = (parentName) => TYPE_NAMES_BY_PARENT.get(parentName) ?? [];

/** Returns every stored record, as one flat array per type. */
export async function loadRecords(repositories) {
  const records = {};
  for (const [typeName, { repositoryName }] of Object.entries(RECORD_TYPES)) {
    records[typeName] = await repositories[repositoryName].listRecords();
  }
  return records;
}

/** Counts `records` by type. An optional top-level type is left out unless it has records. */
export function countRecords(records) {
  return omitUndefined(
    mapValues(RECORD_TYPES, ({ isOptional, parent }, typeName) =>
      isOptional && !parent && records[typeName].length === 0
        ? undefined
        : records[typeName].length,
    ),
  );
}
