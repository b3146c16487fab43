import { ATTACHMENT_DATA_KEY, FORMAT_MARKER } from './backupFormat';
import { listChildTypeNames, RECORD_TYPES } from './recordTypes';
import { SCHEMA_VERSION } from '../../domain/settings';
import { groupItems, mapValues, omitFields } from '../../utils/collections';

const SEGMENT_LENGTH = 64 * 1024;

/** Returns the JSON of the non-empty `fields` without its closing brace. */
const serializeObjectPrefix = (fields) => JSON.stringify(fields).slice(0, -1);

function* serializeArray(items, serializeItem) {
  yield '[';
  for (let index = 0; index < items.length; index += 1) {
    yield index === 0 ? '\n' : ',\n';
    yield* serializeItem(items[index]);
  }
  yield ']';
}

function* serializeDocument({ records, ...header }) {
  const recordsByParentId = mapValues(RECORD_TYPES, ({ parent }, typeName) =>
    groupItems(records[typeName], (record) => record[parent?.key]),
  );

  function* serializeChildren(parentName, parentId) {
    for (const typeName of listChildTypeNames(parentName)) {
      yield `,"${typeName}":`;
      yield* serializeArray(recordsByParentId[typeName].get(parentId) ?? [], (record) =>
        serializeRecord(typeName, record),
      );
    }
  }

  function* serializeRecord(typeName, record) {
    const { hasFile, unexportedFields = [] } = RECORD_TYPES[typeName];
    yield serializeObjectPrefix(omitFields(record, unexportedFields));
    if (hasFile && !record.sha256) {
      yield* [`,"${ATTACHMENT_DATA_KEY}":"`, record, '"'];
    }
    yield* serializeChildren(typeName, record.id);
    yield '}';
  }

  yield serializeObjectPrefix({ format: FORMAT_MARKER, schemaVersion: SCHEMA_VERSION, ...header });
  yield* serializeChildren(undefined, undefined);
  yield '}\n';
}

/**
 * Yields the backup of `snapshot` as `{ text, attachment }` segments. If a segment has an
 * `attachment`, the Base64 content of its file follows `text`. An attachment with a `sha256` is
 * stored as a separate file, and has no such segment.
 */
export function* serializeBackup(snapshot) {
  let text = '';
  for (const token of serializeDocument(snapshot)) {
    const attachment = typeof token === 'string' ? null : token;
    text += attachment ? '' : token;
    if (attachment || text.length >= SEGMENT_LENGTH) {
      yield { text, attachment };
      text = '';
    }
  }
  yield { text, attachment: null };
}
