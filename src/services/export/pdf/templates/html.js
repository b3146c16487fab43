const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  const text = value === false ? '' : String(value ?? '');
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except its own results. Arrays are concatenated; false,
 * null and undefined are omitted. The HTML text is the result's `source`.
 */
export function html(literals, ...values) {
  return new Markup(
    literals.reduce(
      (source, literal, index) => source + serializeValue(values[index - 1]) + literal,
    ),
  );
}

/** A template tag for style sheets, in which entities are not decoded. It takes no values. */
export function css([styleSheet]) {
  return new Markup(styleSheet);
}

/** The Base64 alphabet needs no escaping, which avoids scanning megabytes in an interpreter. */
export function createJpegDataUri(base64) {
  return new Markup(`data:image/jpeg;base64,${base64}`);
}
