import { getBase64Length } from './backupFormat';
import { listChildTypeNames, RECORD_TYPES } from './recordTypes';
import { getMonthStart } from '../../domain/dates';
import { getPeriod } from '../../domain/periods';
import { groupItems, indexItems, sumValues } from '../../utils/collections';

function isRecordInPeriod(typeName, record, period) {
  const range = RECORD_TYPES[typeName].getDateRange?.(record) ?? period;
  return range.startDate <= period.endDate && range.endDate >= period.startDate;
}

/** Returns the `records` that a backup of `period` holds. */
export function selectPeriodRecords(records, period) {
  const selection = {};
  for (const [typeName, { parent }] of Object.entries(RECORD_TYPES)) {
    const parentsById = parent && indexItems(selection[parent.typeName]);
    selection[typeName] = records[typeName].filter((record) =>
      parent ? parentsById.has(record[parent.key]) : isRecordInPeriod(typeName, record, period),
    );
  }
  return selection;
}

/** Returns `getReportDate(attachment)` for the attachments of `records`. */
export function createReportDateLookup({ reports, blocks }) {
  const [reportsById, blocksById] = [indexItems(reports), indexItems(blocks)];
  return ({ blockId }) => reportsById.get(blocksById.get(blockId).reportId).date;
}

/**
 * Returns `{ period, attachmentBytes }` for each year that has a report, newest first, followed by
 * its months that have one. `attachmentBytes` is the encoded size.
 */
export function listBackupPeriods(records) {
  const getReportDate = createReportDateLookup(records);
  const attachmentsByMonth = groupItems(records.attachments, (attachment) =>
    getMonthStart(getReportDate(attachment)),
  );
  const createItem = (type, months) => ({
    period: getPeriod(type, months[0]),
    attachmentBytes: sumValues(
      months.flatMap((month) => attachmentsByMonth.get(month) ?? []),
      ({ sizeBytes }) => getBase64Length(sizeBytes),
    ),
  });
  const allMonths = [...new Set(records.reports.map(({ date }) => getMonthStart(date)))];
  return [...groupItems(allMonths.sort().reverse(), (month) => month.slice(0, 4)).values()].flatMap(
    (months) => [
      createItem('year', months),
      ...months.map((month) => createItem('month', [month])),
    ],
  );
}

/**
 * Returns the time up to which every change in `records` is in a backup, given that this held at
 * `coveredUntil` and that `periodBackups` were made since.
 */
export function calculateCoveredTime(records, { coveredUntil, periodBackups }) {
  const [firstChangeTime] = listChildTypeNames(undefined)
    .flatMap((typeName) =>
      records[typeName].flatMap((record) => {
        const backup = periodBackups.findLast(({ period }) =>
          isRecordInPeriod(typeName, record, period),
        );
        return [record.createdAt, record.updatedAt].filter(
          (time) => time > coveredUntil && time > (backup?.exportedAt ?? ''),
        );
      }),
    )
    .sort();
  return firstChangeTime
    ? new Date(Date.parse(firstChangeTime) - 1).toISOString()
    : periodBackups.at(-1).exportedAt;
}
