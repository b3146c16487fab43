import { ATTACHMENT_DATA_KEY, createInvalidBackupError, FORMAT_MARKER } from './backupFormat';
import { listChildTypeNames, RECORD_TYPES } from './recordTypes';
import { validateProfile } from '../../domain/profile';
import { SCHEMA_VERSION } from '../../domain/settings';
import { mapValues, omitFields, sumValues } from '../../utils/collections';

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
  const name = record?.[RECORD_TYPES[type].nameField];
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
 * Validates the result of `readContent`, or throws BACKUP_INVALID for the first invalid record.
 * Returns the backup's header and its `records` as `loadRecords` would. An attachment has the
 * `dataRange` of its content and its `location`.
 */
export async function validateBackup({ content, dataRanges }, onRecord) {
  validateVersion(content);
  const backup = parseRecord('backup', content, []);
  const profileLocation = [{ type: 'profile' }];
  const profile = parseRecord('profile', backup.profile, profileLocation);
  throwIfInvalid(validateProfile(profile), profileLocation);

  const records = mapValues(RECORD_TYPES, () => []);
  const childTypeNames = mapValues(RECORD_TYPES, (_, typeName) => listChildTypeNames(typeName));
  const uniqueKeys = new Set();

  function addRecord(typeName, input, index, parentRecord, parentLocation) {
    const {
      parent,
      hasFile,
      uniqueFields = ['id'],
      validateRecord,
      completeRecord,
    } = RECORD_TYPES[typeName];
    const location = locateRecord(typeName, input, index, parentLocation);
    const record = parseRecord(typeName, input, location);
    for (const fieldName of uniqueFields) {
      const key = `${typeName}.${fieldName}:${record[fieldName]}`;
      if (uniqueKeys.has(key)) {
        throw createInvalidBackupError(`${fieldName}Duplicated`, { location });
      }
      uniqueKeys.add(key);
    }
    throwIfInvalid(validateRecord?.(record) ?? {}, location);
    records[typeName].push({
      ...omitFields(record, childTypeNames[typeName]),
      ...(parent && { [parent.key]: parentRecord.id }),
      ...(hasFile && { dataRange: dataRanges[Number(record[ATTACHMENT_DATA_KEY])], location }),
      ...completeRecord?.(record, parentRecord, backup),
    });
    for (const childName of childTypeNames[typeName]) {
      record[childName].forEach((child, childIndex) =>
        addRecord(childName, child, childIndex, record, location),
      );
    }
  }

  const topLevelNames = listChildTypeNames(undefined);
  const totalCount = sumValues(topLevelNames, (typeName) => backup[typeName].length);
  let validatedCount = 0;
  for (const typeName of topLevelNames) {
    for (const [index, input] of backup[typeName].entries()) {
      await onRecord(validatedCount / totalCount);
      addRecord(typeName, input, index);
      validatedCount += 1;
    }
  }
  return { ...omitFields(backup, topLevelNames), profile, records };
}
