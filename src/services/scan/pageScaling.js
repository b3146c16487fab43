import { loadPdfLib } from '../../utils/pdfLib';

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];
// Without these entries, every page box defaults to the MediaBox and a unit to 1/72 inch.
const SIZE_ENTRY_NAMES = ['CropBox', 'BleedBox', 'TrimBox', 'ArtBox', 'UserUnit'];

/** Rejects if the file is encrypted, or if pdf-lib does not find `expectedPageCount` pages in it. */
export async function loadSourceDocument(bytes, expectedPageCount) {
  const { ParseSpeeds, PDFDocument } = loadPdfLib();
  const sourceDocument = await PDFDocument.load(bytes, {
    parseSpeed: ParseSpeeds.Fast,
    updateMetadata: false,
  });
  // pdf-lib skips a page that it cannot parse, which shifts the indexes of the following pages.
  const pageCount = sourceDocument.getPageCount();
  if (pageCount !== expectedPageCount) {
    throw new RangeError(`pageCount must be ${expectedPageCount}, received ${pageCount}`);
  }
  return sourceDocument;
}

/** Returns the intersection of the CropBox and the MediaBox, whose corners can be in any order. */
function getVisibleBox(page) {
  const boxes = [page.getMediaBox(), page.getCropBox()];
  const left = Math.max(...boxes.map(({ x, width }) => Math.min(x, x + width)));
  const right = Math.min(...boxes.map(({ x, width }) => Math.max(x, x + width)));
  const bottom = Math.max(...boxes.map(({ y, height }) => Math.min(y, y + height)));
  const top = Math.min(...boxes.map(({ y, height }) => Math.max(y, y + height)));
  if (right <= left || top <= bottom) {
    throw new RangeError(`MediaBox and CropBox must intersect, received ${JSON.stringify(boxes)}`);
  }
  return { x: left, y: bottom, width: right - left, height: top - bottom };
}

/** A link references its target page, which `copyPages` would copy with all of its resources. */
function removeLinks(page) {
  const { PDFDict, PDFName } = loadPdfLib();
  const annotations = page.node.Annots();
  for (let index = (annotations?.size() ?? 0) - 1; index >= 0; index -= 1) {
    const subtype = annotations.lookupMaybe(index, PDFDict)?.get(PDFName.of('Subtype'));
    if (subtype === PDFName.of('Link')) {
      annotations.remove(index);
    }
  }
}

/** A pattern is positioned in page space, so the transform of the content does not apply to it. */
function scalePatterns(page, scale) {
  const { PDFArray, PDFDict, PDFName, PDFStream } = loadPdfLib();
  const { context } = page.doc;
  const patterns = page.node.Resources()?.lookupMaybe(PDFName.of('Pattern'), PDFDict);
  for (const pattern of new Set(patterns?.values().map((value) => context.lookup(value)))) {
    const dictionary = pattern instanceof PDFStream ? pattern.dict : pattern;
    const matrix = dictionary.lookupMaybe(PDFName.of('Matrix'), PDFArray);
    const values = matrix?.asArray().map((value) => value.asNumber()) ?? IDENTITY_MATRIX;
    dictionary.set(PDFName.of('Matrix'), context.obj(values.map((value) => value * scale)));
  }
}

/** Returns a PDF of the page at `pageIndex` whose visible area has a long edge of `longEdge` pt. */
export async function createScaledPagePdf(sourceDocument, pageIndex, longEdge) {
  const { PDFDocument, PDFName } = loadPdfLib();
  const scaledDocument = await PDFDocument.create({ updateMetadata: false });
  removeLinks(sourceDocument.getPage(pageIndex));
  const [page] = await scaledDocument.copyPages(sourceDocument, [pageIndex]);
  scaledDocument.addPage(page);

  const { x, y, width, height } = getVisibleBox(page);
  const scale = longEdge / Math.max(width, height);
  // `page.scale` leaves the origin, and a CropBox that differs from the MediaBox, unscaled.
  page.scaleContent(scale, scale);
  page.scaleAnnotations(scale, scale);
  scalePatterns(page, scale);
  page.setMediaBox(x * scale, y * scale, width * scale, height * scale);
  SIZE_ENTRY_NAMES.forEach((name) => page.node.delete(PDFName.of(name)));

  return scaledDocument.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
