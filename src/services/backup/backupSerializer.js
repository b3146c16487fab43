import { ATTACHMENT_DATA_KEY, FORMAT_MARKER, SCHEMA_VERSION } from './backupFormat';
import { pickFields } from '../../utils/collections';

const SEGMENT_LENGTH = 64 * 1024;
const ATTACHMENT_FIELDS = ['fileName', 'kind', 'mimeType', 'sizeBytes', 'addedAt'];
const SETTING_NAMES = [
  'defaultTemplateId',
  'nonPersonalizedAds',
  'themeMode',
  'language',
  'paperSize',
  'maxPdfBytes',
  'workingDays',
  'reminderEnabled',
  'reminderTime',
];

/** Returns the JSON of `fields` with one more key, up to where the value of `lastKey` starts. */
const openObject = (fields, lastKey) => `${JSON.stringify(fields).slice(0, -1)},"${lastKey}":`;

function* serializeArray(items, serializeItem) {
  yield '[';
  for (let index = 0; index < items.length; index += 1) {
    yield index === 0 ? '\n' : ',\n';
    yield* serializeItem(items[index]);
  }
  yield ']';
}

function* serializeAttachment(attachment) {
  yield `${openObject(pickFields(attachment, ATTACHMENT_FIELDS), ATTACHMENT_DATA_KEY)}"`;
  yield attachment;
  yield '"}';
}

function* serializeDocument(snapshot, includesAttachments) {
  function* serializeBlock({ attachments, ...fields }) {
    yield openObject(fields, 'attachments');
    yield* serializeArray(includesAttachments ? attachments : [], serializeAttachment);
    yield '}';
  }

  function* serializeReport({ blocks, ...fields }) {
    yield openObject(fields, 'blocks');
    yield* serializeArray(blocks, serializeBlock);
    yield '}';
  }

  const header = {
    format: FORMAT_MARKER,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: snapshot.exportedAt,
    profile: snapshot.profile,
    settings: pickFields(snapshot.settings, SETTING_NAMES),
  };
  yield openObject(header, 'reports');
  yield* serializeArray(snapshot.reports, serializeReport);
  yield ',"notes":';
  yield* serializeArray(snapshot.notes, (note) => [JSON.stringify(note)]);
  yield '}\n';
}

/**
 * Yields the backup of `snapshot` as `{ text, attachment }` segments. If a segment has an
 * `attachment`, the Base64 content of its file follows `text`.
 */
export function* serializeBackup(snapshot, includesAttachments) {
  let text = '';
  for (const token of serializeDocument(snapshot, includesAttachments)) {
    const attachment = typeof token === 'string' ? null : token;
    text += attachment ? '' : token;
    if (attachment || text.length >= SEGMENT_LENGTH) {
      yield { text, attachment };
      text = '';
    }
  }
  yield { text, attachment: null };
}
