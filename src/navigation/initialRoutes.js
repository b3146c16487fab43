function createEditorRoutes({ kind, reportId, recordId }) {
  if (kind === 'note') {
    return [{ name: 'NoteEditor', params: { noteId: recordId } }];
  }
  return [
    { name: 'ReportEditor', params: { reportId } },
    { name: 'BlockEditor', params: { reportId, blockId: recordId ?? undefined } },
  ];
}

/** Reopens each editor that had unsaved input when the process ended. */
export function createInitialRoutes(profile, editorDrafts) {
  if (!profile) {
    return [{ name: 'ProfileSetup' }];
  }
  const tabName = editorDrafts[0]?.kind === 'note' ? 'Notes' : 'History';
  return [
    { name: 'Tabs', state: { routes: [{ name: tabName }] } },
    ...editorDrafts.flatMap(createEditorRoutes),
  ];
}
