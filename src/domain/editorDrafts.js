import { ATTACHMENT_DEFAULTS } from './attachments';
import { EMPTY_BLOCK_INPUT } from './blockInput';

// An editor draft is unsaved input. Its key is `{ kind, date, recordId }`, and the files of its
// `content.attachments` are kept for as long as it exists.

/** `blockId` is undefined for a block that was never saved. `date` need not have a report yet. */
export const getBlockEditorDraftKey = (date, blockId) => ({
  kind: 'block',
  date,
  recordId: blockId,
});

export const getNoteEditorDraftKey = (noteId) => ({ kind: 'note', recordId: noteId });

export const PHOTO_IMPORT_EDITOR_DRAFT_KEY = { kind: 'photoImport' };

const NORMALIZERS_BY_KIND = {
  block: ({ pickerSource, ...content }) => ({
    // Database version 1 stored `pickerName` under another key.
    ...(pickerSource && { pickerName: pickerSource }),
    ...content,
    input: { ...EMPTY_BLOCK_INPUT, ...content.input },
    attachments: (content.attachments ?? []).map((item) => ({ ...ATTACHMENT_DEFAULTS, ...item })),
  }),
  note: (content) => ({ title: '', body: '', source: 'typed', ...content }),
  photoImport: (content) => content,
};

/** Adds the fields that the release which stored `content` did not have. */
export function normalizeEditorDraftContent(kind, content) {
  return NORMALIZERS_BY_KIND[kind](content);
}
