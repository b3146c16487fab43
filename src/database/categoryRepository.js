import { createTableAccess } from './tableAccess';

const TABLE = {
  tableName: 'categories',
  columnNames: ['id', 'name', 'targetQty', 'targetUnit', 'isArchived', 'createdAt', 'updatedAt'],
  decodeRow: (row) => ({ ...row, isArchived: row.isArchived === 1 }),
};

export function createCategoryRepository(executor) {
  return createTableAccess(executor, TABLE);
}
