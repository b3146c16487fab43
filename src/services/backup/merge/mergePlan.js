import { mergeReports } from './reportMerge';
import { compareBlocks } from '../../../domain/blocks';
import { indexItems, mapValues } from '../../../utils/collections';
import { assembleReports } from '../../reports/reportAggregate';
import { RECORD_TYPES } from '../recordTypes';
import { createRestorePlan } from '../restorePlan';

/** Returns a Map from each id in the backup to the id that its record has after the merge. */
function mergeFlatRecords({ plan, resolveDifference }, typeName, localRecords, backupRecords) {
  const { getContentKey, comparedFields, overridesRecord, listDates } = RECORD_TYPES[typeName];
  const localRecordsById = indexItems(localRecords);
  const localRecordsByKey = indexItems(localRecords, getContentKey);
  const mergedIds = new Map();
  const unmatchedRecords = [];

  function compareRecords(localRecord, backupRecord) {
    mergedIds.set(backupRecord.id, localRecord.id);
    const localKey = getContentKey(localRecord);
    const isEqual =
      localKey === getContentKey(backupRecord) &&
      comparedFields.every((fieldName) => localRecord[fieldName] === backupRecord[fieldName]);
    if (!isEqual && resolveDifference(typeName, localRecord, backupRecord)) {
      plan.updates[typeName].push({ ...backupRecord, id: localRecord.id });
      if (localRecordsByKey.get(localKey) === localRecord) {
        localRecordsByKey.delete(localKey);
      }
    }
  }

  function insertRecord(backupRecord, localOnlyRecords) {
    const localRecord =
      overridesRecord && localOnlyRecords.find((record) => overridesRecord(backupRecord, record));
    if (!localRecord || resolveDifference(typeName, localRecord, backupRecord)) {
      mergedIds.set(backupRecord.id, backupRecord.id);
      plan.inserts[typeName].push(backupRecord);
    }
  }

  // Ids match first, so that no record counts as a duplicate of a version that is being replaced.
  for (const backupRecord of backupRecords) {
    const localRecord = localRecordsById.get(backupRecord.id);
    const key = getContentKey(backupRecord);
    if (localRecord && (getContentKey(localRecord) === key || !localRecordsByKey.has(key))) {
      compareRecords(localRecord, backupRecord);
    } else {
      unmatchedRecords.push(backupRecord);
    }
  }
  const newRecords = [];
  for (const backupRecord of unmatchedRecords) {
    const localRecord =
      localRecordsByKey.get(getContentKey(backupRecord)) ?? localRecordsById.get(backupRecord.id);
    if (localRecord) {
      compareRecords(localRecord, backupRecord);
    } else {
      newRecords.push(backupRecord);
    }
  }
  const matchedIds = new Set(mergedIds.values());
  const localOnlyRecords = localRecords.filter(({ id }) => !matchedIds.has(id));
  newRecords.forEach((backupRecord) => insertRecord(backupRecord, localOnlyRecords));
  for (const record of listDates ? [...plan.inserts[typeName], ...plan.updates[typeName]] : []) {
    listDates(record).forEach((date) => plan.changedDates.add(date));
  }
  return mergedIds;
}

/**
 * Returns the restore plan of a Merge, and writes nothing. A difference takes the backup's version
 * if `prefersBackup(differenceId)`. `compareFiles` is described in `attachmentMerge.js`.
 */
export async function planMerge({ localRecords, backupRecords, prefersBackup, compareFiles }) {
  const plan = createRestorePlan();
  const omitRecord = (typeName, record, reason) =>
    plan.omissions.push({ typeName, record, reason });

  /** Records a difference, and returns whether the backup's version is chosen. */
  function resolveDifference(typeName, localRecord, backupRecord, details) {
    const id = JSON.stringify([typeName, localRecord.id, backupRecord.id ?? backupRecord.location]);
    plan.differences.push({ id, typeName, localRecord, backupRecord, ...details });
    if (!prefersBackup(id)) {
      omitRecord(typeName, backupRecord, 'versionKept');
    }
    return prefersBackup(id);
  }

  const context = { plan, omitRecord, resolveDifference, compareFiles };
  const mergedIds = mapValues(
    RECORD_TYPES,
    ({ getContentKey }, typeName) =>
      getContentKey &&
      mergeFlatRecords(context, typeName, localRecords[typeName], backupRecords[typeName]),
  );
  const categoriesById = indexItems([...backupRecords.categories, ...localRecords.categories]);
  const nestReports = (records, getCategoryId) =>
    assembleReports({
      ...records,
      blocks: records.blocks.map((block) => {
        const categoryId = getCategoryId(block.categoryId) ?? null;
        return { ...block, categoryId, categoryName: categoriesById.get(categoryId)?.name };
      }),
    }).map((report) => ({
      ...report,
      blocks: report.blocks.sort(compareBlocks).map((block) => ({ ...block, date: report.date })),
    }));
  await mergeReports(
    context,
    nestReports(localRecords, (id) => id),
    nestReports(backupRecords, (id) => mergedIds.categories.get(id)),
  );
  return plan;
}
