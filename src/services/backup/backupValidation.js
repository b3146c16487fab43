import { createInvalidBackupError, FORMAT_MARKER, SCHEMA_VERSION } from './backupFormat';
import { validateBlock } from '../../domain/blocks';
import { validateProfile } from '../../domain/profile';

const NAME_FIELDS = { report: 'date', attachment: 'fileName', note: 'title' };
const MAX_NAME_LENGTH = 60;
const REASONS_BY_VALIDATION_CODE = {
  endAfterMidnight: 'endNotAfterStart',
  endInAfternoon: 'endNotAfterStart',
  endNotAfterStart: 'endNotAfterStart',
  descriptionTooShort: 'descriptionTooShort',
};

/** Loads the schemas on first use, which keeps zod's evaluation out of startup. */
function loadSchemas() {
  return require('./backupSchemas').SCHEMAS;
}

/** Returns the location of the unvalidated `record`, which is at `index` in its array. */
function locateRecord(type, record, index, parentLocation = []) {
  const name = NAME_FIELDS[type] && record?.[NAME_FIELDS[type]];
  const shortName = typeof name === 'string' ? name.trim().slice(0, MAX_NAME_LENGTH) : '';
  return [...parentLocation, { type, number: index + 1, name: shortName }];
}

function parseRecord(type, record, location) {
  const { data, error } = loadSchemas()[type].safeParse(record, { error: () => 'fieldInvalid' });
  if (error) {
    const [{ message: reason, path }] = error.issues;
    const details = { location, field: path.join('.') };
    throw createInvalidBackupError(path.length === 0 ? 'recordInvalid' : reason, details);
  }
  return data;
}

/** Throws the first of `validationErrors`, the result of a domain rule. */
function throwIfInvalid(validationErrors, location) {
  const [field] = Object.keys(validationErrors);
  if (field) {
    const reason = REASONS_BY_VALIDATION_CODE[validationErrors[field].code] ?? 'fieldInvalid';
    throw createInvalidBackupError(reason, { location, field });
  }
}

function validateVersion({ format, schemaVersion }) {
  if (format !== FORMAT_MARKER) {
    throw createInvalidBackupError('markerMissing');
  }
  if (!Number.isInteger(schemaVersion) || schemaVersion < 1) {
    throw createInvalidBackupError('fieldInvalid', { field: 'schemaVersion' });
  }
  if (schemaVersion > SCHEMA_VERSION) {
    throw createInvalidBackupError('versionTooNew', { schemaVersion });
  }
}

/**
 * Validates the result of `readContent` and returns the backup's records in their stored form, or
 * throws BACKUP_INVALID for the first invalid one. An attachment has the `dataRange` of its
 * content and its `location`.
 */
export async function validateBackup({ content, dataRanges }, onRecord) {
  validateVersion(content);
  const backup = parseRecord('backup', content, []);
  const uniqueKeys = new Set();

  function requireUnique(key, reason, location) {
    if (uniqueKeys.has(key)) {
      throw createInvalidBackupError(reason, { location });
    }
    uniqueKeys.add(key);
  }

  function parseUniqueRecord(type, record, location) {
    const parsedRecord = parseRecord(type, record, location);
    requireUnique(`${type}:${parsedRecord.id}`, 'idDuplicated', location);
    return parsedRecord;
  }

  function parseAttachment(record, index, blockLocation) {
    const location = locateRecord('attachment', record, index, blockLocation);
    const { dataBase64, addedAt, ...fields } = parseRecord('attachment', record, location);
    const dataRange = dataRanges[Number(dataBase64)];
    return { ...fields, addedAt: addedAt ?? backup.exportedAt, dataRange, location };
  }

  function parseBlock(record, index, reportLocation) {
    const location = locateRecord('block', record, index, reportLocation);
    const block = parseUniqueRecord('block', record, location);
    throwIfInvalid(validateBlock(block), location);
    block.attachments = block.attachments.map((item, itemIndex) =>
      parseAttachment(item, itemIndex, location),
    );
    return block;
  }

  function parseReport(record, index) {
    const location = locateRecord('report', record, index);
    const report = parseUniqueRecord('report', record, location);
    requireUnique(`date:${report.date}`, 'dateDuplicated', location);
    report.blocks = report.blocks.map((item, itemIndex) => parseBlock(item, itemIndex, location));
    return report;
  }

  const profileLocation = [{ type: 'profile' }];
  const profile = parseRecord('profile', backup.profile, profileLocation);
  throwIfInvalid(validateProfile(profile), profileLocation);

  const recordCount = backup.reports.length + backup.notes.length;
  const reports = [];
  for (const record of backup.reports) {
    await onRecord(reports.length / recordCount);
    reports.push(parseReport(record, reports.length));
  }
  const notes = [];
  for (const record of backup.notes) {
    await onRecord((reports.length + notes.length) / recordCount);
    notes.push(parseUniqueRecord('note', record, locateRecord('note', record, notes.length)));
  }
  return { ...backup, profile, reports, notes };
}
