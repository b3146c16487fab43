import { loadPdfLib } from '../../../utils/pdfLib';

// A placeholder is a tiny bitmap whose pixel size encodes an index. Engines print color emoji as
// images of at least 20 px, and WebKit draws a 1 × 1 image as a rectangle.
const MIN_SIZE = 2;
const WIDTH_COUNT = 16;
const BMP_HEADER_BYTES = 62;
const BMP_ROW_BYTES = 4;

const encodeUint32 = (value) =>
  String.fromCharCode(value & 0xff, (value >> 8) & 0xff, (value >> 16) & 0xff, value >>> 24);

/** Returns the data URI of a gray BMP with one bit per pixel. */
export function createPlaceholderUri(index) {
  const width = MIN_SIZE + (index % WIDTH_COUNT);
  const height = MIN_SIZE + Math.floor(index / WIDTH_COUNT);
  const pixelBytes = height * BMP_ROW_BYTES;
  const fileHeader = [BMP_HEADER_BYTES + pixelBytes, 0, BMP_HEADER_BYTES];
  // Header size, width, height, planes and bit depth, compression, data size, resolution, colors.
  const infoHeader = [40, width, height, 0x10001, 0, pixelBytes, 0, 0, 2, 0];
  const palette = [0xcccccc, 0xffffff];
  const header = [...fileHeader, ...infoHeader, ...palette].map(encodeUint32).join('');
  return `data:image/bmp;base64,${btoa(`BM${header}${'\0'.repeat(pixelBytes)}`)}`;
}

/**
 * Returns `{ ref, index }` for each placeholder object of `pdf`, or null unless their indexes are
 * exactly those below `expectedCount`.
 */
export function findPlaceholders(pdf, expectedCount) {
  const { PDFName, PDFStream } = loadPdfLib();
  const getEntry = ({ dict }, key) => dict.lookup(PDFName.of(key));
  const placeholders = pdf.context
    .enumerateIndirectObjects()
    .filter(
      ([, object]) =>
        object instanceof PDFStream && getEntry(object, 'Subtype') === PDFName.of('Image'),
    )
    .flatMap(([ref, image]) => {
      const [column, row] = ['Width', 'Height'].map(
        (key) => getEntry(image, key).asNumber() - MIN_SIZE,
      );
      return column < WIDTH_COUNT ? { ref, index: row * WIDTH_COUNT + column } : [];
    });
  const indexes = [...new Set(placeholders.map(({ index }) => index))];
  const isExact =
    indexes.length === expectedCount &&
    indexes.every((index) => index >= 0 && index < expectedCount);
  return isExact ? placeholders : null;
}
