const ROUTE_FACTORIES_BY_KIND = {
  block: ({ date, recordId }) => [
    { name: 'ReportEditor', params: { date } },
    { name: 'BlockEditor', params: { date, blockId: recordId ?? undefined } },
  ],
  note: ({ recordId }) => [{ name: 'NoteEditor', params: { noteId: recordId } }],
  photoImport: () => [{ name: 'PhotoImport' }],
};

/** Reopens each editor that had unsaved input when the process ended. */
export function createInitialRoutes(profile, editorDrafts) {
  if (!profile) {
    return [{ name: 'ProfileSetup' }];
  }
  const tabName = editorDrafts[0]?.kind === 'note' ? 'Notes' : 'History';
  // Saving the photo review returns to History, so no other editor can be below it.
  const getOrder = ({ kind }) => Number(kind !== 'photoImport');
  return [
    { name: 'Tabs', state: { routes: [{ name: tabName }] } },
    ...[...editorDrafts]
      .sort((first, second) => getOrder(first) - getOrder(second))
      .flatMap((editorDraft) => ROUTE_FACTORIES_BY_KIND[editorDraft.kind](editorDraft)),
  ];
}
