/** These tables describe this installation. They are not the user's data, and no backup has them. */
export const LOCAL_TABLES = ['editorDrafts', 'backupState', 'backupEntries', 'attachmentDigests'];

/** Reports committed writes to the user's data. */
export function createChangeService({ addCommitListener }) {
  const isDataChange = (tableNames) => tableNames.some((name) => !LOCAL_TABLES.includes(name));
  let revision = 0;

  /** Calls `listener(tableNames)` after each change. Returns a function that removes it. */
  const addChangeListener = (listener) =>
    addCommitListener((tableNames) => isDataChange(tableNames) && listener(tableNames));

  /** Calls `listener()` after each write to `tableName`, which can be one of LOCAL_TABLES. */
  const addTableListener = (tableName, listener) =>
    addCommitListener((tableNames) => tableNames.includes(tableName) && listener());

  addChangeListener(() => {
    revision += 1;
  });

  return { addChangeListener, addTableListener, getRevision: () => revision };
}
