import { createTableAccess } from './tableAccess';

const TABLE = {
  tableName: 'absences',
  columnNames: ['id', 'kind', 'startDate', 'endDate', 'remark', 'createdAt', 'updatedAt'],
};

export function createAbsenceRepository(executor) {
  return createTableAccess(executor, TABLE);
}
