import { loadPdfjs, runWithPdfDocument } from '../dev/server/pdfDocument';

async function readText(page, viewport) {
  const { items } = await page.getTextContent();
  return {
    text: items.map((item) => (item.hasEOL ? `${item.str}\n` : item.str)).join(''),
    items: items
      .filter((item) => item.str.trim() !== '')
      .map(({ str, transform, width }) => {
        const [x, y] = viewport.convertToViewportPoint(transform[4], transform[5]);
        return { text: str, x, y, width };
      }),
  };
}

/** Returns the bounding box of the unit square, which an image fills, under a transform matrix. */
function getImageBounds([a, b, c, d, e, f]) {
  return {
    x: e + Math.min(a, 0) + Math.min(c, 0),
    y: f + Math.min(b, 0) + Math.min(d, 0),
    width: Math.abs(a) + Math.abs(c),
    height: Math.abs(b) + Math.abs(d),
  };
}

/** Glyph 0 of an embedded font is the box that stands for a character which no font has. */
async function countMissingGlyphs({ fnArray, argsArray }) {
  const { OPS } = await loadPdfjs();
  const glyphs = argsArray.filter((_, index) => fnArray[index] === OPS.showText).flat(2);
  return glyphs.filter((glyph) => glyph.originalCharCode === 0).length;
}

async function readImages({ fnArray, argsArray }, viewport) {
  const { OPS, Util } = await loadPdfjs();
  const images = [];
  const savedMatrices = [];
  let matrix = viewport.transform;

  fnArray.forEach((operator, operatorIndex) => {
    const operands = argsArray[operatorIndex];
    switch (operator) {
      case OPS.save:
        savedMatrices.push(matrix);
        break;
      case OPS.paintFormXObjectBegin:
        savedMatrices.push(matrix);
        matrix = operands[0] ? Util.transform(matrix, operands[0]) : matrix;
        break;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        matrix = savedMatrices.pop();
        break;
      case OPS.transform:
        matrix = Util.transform(matrix, operands);
        break;
      case OPS.paintImageXObject:
        images.push({
          pixelWidth: operands[1],
          pixelHeight: operands[2],
          ...getImageBounds(matrix),
        });
        break;
    }
  });
  return images;
}

async function listStrokeColors({ fnArray, argsArray }) {
  const { OPS } = await loadPdfjs();
  return argsArray.filter((_, index) => fnArray[index] === OPS.setStrokeRGBColor).flat();
}

async function readPage(page) {
  const viewport = page.getViewport({ scale: 1 });
  const { text, items } = await readText(page, viewport);
  const operatorList = await page.getOperatorList();
  const images = await readImages(operatorList, viewport);
  const missingGlyphCount = await countMissingGlyphs(operatorList);
  const strokeColors = await listStrokeColors(operatorList);
  page.cleanup();
  return {
    width: viewport.width,
    height: viewport.height,
    text,
    items,
    images,
    missingGlyphCount,
    strokeColors,
  };
}

/**
 * Resolves to `{ title, pageCount, pages }`. Lengths are in points from the page's top left corner;
 * `y` is the baseline of a text item and the top edge of an image. Lines of `text` end with `\n`.
 */
export function readPdf(bytes) {
  return runWithPdfDocument(bytes, async (pdfDocument) => {
    const { info } = await pdfDocument.getMetadata();
    const pages = [];
    for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber += 1) {
      pages.push(await readPage(await pdfDocument.getPage(pageNumber)));
    }
    return { title: info.Title ?? null, pageCount: pages.length, pages };
  });
}
