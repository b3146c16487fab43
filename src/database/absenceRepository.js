import { createTableAccess } from './tableAccess';

const TABLE = {
  tableName: 'absences',
  columnNames: ['id', 'kind', 'startDate', 'endDate', 'remark', 'createdAt', 'updatedAt'],
};

export function createAbsenceRepository(executor) {
  const table = createTableAccess(executor, TABLE);

  /** Returns the absences that have a date in the period, in date order. */
  function listAbsencesInPeriod({ startDate, endDate }) {
    return table.selectRecords('WHERE endDate >= ? AND startDate <= ? ORDER BY startDate, id', [
      startDate,
      endDate,
    ]);
  }

  return { ...table, listAbsencesInPeriod };
}
