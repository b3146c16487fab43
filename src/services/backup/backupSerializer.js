import { ATTACHMENT_DATA_KEY, FORMAT_MARKER } from './backupFormat';
import { listChildTypeNames, RECORD_TYPES, VALUE_TYPES } from './recordTypes';
import { SCHEMA_VERSION } from '../../domain/settings';
import { groupItems, mapValues, omitFields } from '../../utils/collections';

const SEGMENT_LENGTH = 64 * 1024;

/** Returns the JSON of the non-empty `fields` without its closing brace. */
const serializeObjectPrefix = (fields) => JSON.stringify(fields).slice(0, -1);

function* serializeRecords(topLevelName, records, recordsByParentId) {
  const attachmentSegments = [];
  let text = '';

  function appendRecord(typeName, record, index) {
    const { hasFile, unexportedFields } = RECORD_TYPES[typeName];
    text += index === 0 ? '\n' : ',\n';
    text += serializeObjectPrefix(unexportedFields ? omitFields(record, unexportedFields) : record);
    // An attachment with a `sha256` is stored as a separate file.
    if (hasFile && !record.sha256) {
      attachmentSegments.push({ text: `${text},"${ATTACHMENT_DATA_KEY}":"`, attachment: record });
      text = '"';
    }
    for (const childName of listChildTypeNames(typeName)) {
      text += `,"${childName}":[`;
      recordsByParentId[childName]
        .get(record.id)
        ?.forEach((child, childIndex) => appendRecord(childName, child, childIndex));
      text += ']';
    }
    text += '}';
  }

  for (const [index, record] of records.entries()) {
    appendRecord(topLevelName, record, index);
    yield* attachmentSegments.splice(0);
    if (text.length >= SEGMENT_LENGTH || index === records.length - 1) {
      yield { text, typeName: topLevelName };
      text = '';
    }
  }
}

/**
 * Yields the backup of `snapshot` as `{ text, attachment, typeName }` segments. If a segment has an
 * `attachment`, the Base64 content of its file follows `text`. Only the first has `exportedAt`.
 */
export function* serializeBackup({ records, ...header }) {
  const recordsByParentId = mapValues(
    RECORD_TYPES,
    ({ parent }, typeName) =>
      parent && groupItems(records[typeName], (record) => record[parent.key]),
  );
  yield {
    text: serializeObjectPrefix({
      format: FORMAT_MARKER,
      schemaVersion: SCHEMA_VERSION,
      ...header,
    }),
  };
  for (const typeName of listChildTypeNames(undefined)) {
    yield { text: `,"${typeName}":[` };
    yield* serializeRecords(typeName, records[typeName], recordsByParentId);
    yield { text: ']' };
  }
  yield { text: '}\n' };
}

/**
 * Takes the segments of a backup without embedded attachments. Returns `parseSegment(segment)`, which
 * gives a backup that holds the data of that segment.
 */
export function createSegmentParser(segments) {
  const emptyContent = JSON.parse(
    segments.map(({ text, typeName }) => (typeName ? '' : text)).join(''),
  );
  // The report format can hold large images.
  const minimalContent = omitFields(emptyContent, Object.keys(VALUE_TYPES));
  return ({ text, typeName }) =>
    typeName
      ? { ...minimalContent, [typeName]: JSON.parse(`[${text.slice(text.indexOf('{'))}]`) }
      : emptyContent;
}
