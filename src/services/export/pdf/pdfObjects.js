import { sumValues } from '../../../utils/collections';
import { loadPdfLib } from '../../../utils/pdfLib';

// pdf-lib yields with a timer after this many objects, and Android stops timers in the background.
const OBJECTS_PER_TICK = Infinity;
// Upper bounds of what is written around the objects: a header and an xref entry each, and the trailer.
const OVERHEAD_BYTES_PER_OBJECT = 48;
const OVERHEAD_BYTES_PER_FILE = 500;

export function parsePdf(bytes) {
  return loadPdfLib().PDFDocument.load(bytes, {
    parseSpeed: OBJECTS_PER_TICK,
    throwOnInvalidObject: true,
  });
}

/** pdf-lib copies a stream byte by byte, which in an interpreter takes most of the time of saving. */
function enableBulkCopying({ context }) {
  const { PDFRawStream, copyStringIntoBuffer } = loadPdfLib();

  class BulkCopyStream extends PDFRawStream {
    copyBytesInto(buffer, startOffset) {
      this.updateDict();
      let offset = startOffset + this.dict.copyBytesInto(buffer, startOffset);
      offset += copyStringIntoBuffer('\nstream\n', buffer, offset);
      buffer.set(this.contents, offset);
      offset += this.contents.length;
      return offset + copyStringIntoBuffer('\nendstream', buffer, offset) - startOffset;
    }
  }

  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream) {
      context.assign(ref, new BulkCopyStream(object.dict, object.contents));
    }
  }
}

export function serializePdf(pdf) {
  enableBulkCopying(pdf);
  // Object streams are deflated in JavaScript, which is slow and saves little beside the photos.
  return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}

/** Returns an upper bound of the length of `serializePdf(pdf)`. */
export async function estimatePdfBytes(pdf) {
  await pdf.flush();
  return (
    OVERHEAD_BYTES_PER_FILE +
    sumValues(
      pdf.context.enumerateIndirectObjects(),
      ([, object]) => object.sizeInBytes() + OVERHEAD_BYTES_PER_OBJECT,
    )
  );
}

/** Resolves to pdf-lib's embedder, which has the `width` and `height` of the JPEG. */
export function parseJpeg(bytes) {
  // The embedder reads the header from the start of the underlying buffer.
  return loadPdfLib().JpegEmbedder.for(bytes.byteOffset === 0 ? bytes : new Uint8Array(bytes));
}
