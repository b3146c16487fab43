import { createJpegDataUri } from '../../../../utils/dataUris';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  const text = value === false ? '' : String(value ?? '');
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except its own results. Arrays are concatenated; false,
 * null and undefined are omitted. The HTML is the result's `text`.
 */
export function html(literals, ...values) {
  return new Markup(
    literals.reduce((text, literal, index) => text + serializeValue(values[index - 1]) + literal),
  );
}

/** A template tag for style sheets, in which entities are not decoded. It takes no values. */
export function css([styleSheet]) {
  return new Markup(styleSheet);
}

/** The Base64 alphabet needs no escaping, which avoids scanning megabytes in an interpreter. */
export function createJpegUriMarkup(base64) {
  return new Markup(createJpegDataUri(base64));
}
