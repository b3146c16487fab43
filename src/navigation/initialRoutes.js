const ROUTE_FACTORIES_BY_KIND = {
  block: ({ date, recordId }) => [
    { name: 'ReportEditor', params: { date } },
    { name: 'BlockEditor', params: { date, blockId: recordId ?? undefined } },
  ],
  note: ({ recordId }) => [{ name: 'NoteEditor', params: { noteId: recordId } }],
};

/** Reopens each editor that had unsaved input when the process ended. */
export function createInitialRoutes(profile, editorDrafts) {
  if (!profile) {
    return [{ name: 'ProfileSetup' }];
  }
  const tabName = editorDrafts[0]?.kind === 'note' ? 'Notes' : 'History';
  return [
    { name: 'Tabs', state: { routes: [{ name: tabName }] } },
    ...editorDrafts.flatMap((editorDraft) =>
      ROUTE_FACTORIES_BY_KIND[editorDraft.kind](editorDraft),
    ),
  ];
}
