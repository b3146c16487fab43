/** Reports committed writes to the user's data. Editor drafts are not part of it. */
export function createChangeService({ addCommitListener }) {
  const isDataChange = (tableNames) => tableNames.some((name) => name !== 'editorDrafts');
  let revision = 0;

  /** Calls `listener(tableNames)` after each change. Returns a function that removes it. */
  const addChangeListener = (listener) =>
    addCommitListener((tableNames) => isDataChange(tableNames) && listener(tableNames));

  addChangeListener(() => {
    revision += 1;
  });

  return { addChangeListener, getRevision: () => revision };
}
