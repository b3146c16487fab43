import { loadPdfLib } from '../../../utils/pdfLib';

// Lengths are in points.
const FONT_SIZE = 9;
const REPORT_BASELINE = 24;
const ADDED_MARGIN = 26;
const ADDED_MARGIN_BASELINE = 13;

const getRotationDegrees = (page) => ((page.getRotation().angle % 360) + 360) % 360;

/** Returns the displayed area. A box can name its corners in any order. */
function getVisibleBox(page) {
  const boxes = [page.getMediaBox(), page.getCropBox()];
  const getInterval = (offset, length) => [
    Math.max(...boxes.map((box) => box[offset] + Math.min(box[length], 0))),
    Math.min(...boxes.map((box) => box[offset] + Math.max(box[length], 0))),
  ];
  const [[left, right], [bottom, top]] = [getInterval('x', 'width'), getInterval('y', 'height')];
  return { left, right, bottom, top };
}

/**
 * Returns the displayed `width` of `page`, and `getPosition(x, y)`, which converts a displayed
 * distance from the bottom left corner to drawing options.
 */
function getPageFrame(page) {
  const { left, right, bottom, top } = getVisibleBox(page);
  const rotationDegrees = getRotationDegrees(page);
  const convertPoint = {
    0: (x, y) => ({ x: left + x, y: bottom + y }),
    90: (x, y) => ({ x: right - y, y: bottom + x }),
    180: (x, y) => ({ x: right - x, y: top - y }),
    270: (x, y) => ({ x: left + y, y: top - x }),
  }[rotationDegrees];
  return {
    width: rotationDegrees % 180 === 0 ? right - left : top - bottom,
    getPosition: (x, y) => ({
      ...convertPoint(x, y),
      rotate: loadPdfLib().degrees(rotationDegrees),
    }),
  };
}

/** Extends an appended page downward, because a footer on it could cover a stamp or a signature. */
export function addFooterMargin(page) {
  const { left, right, bottom, top } = getVisibleBox(page);
  const { width, getPosition } = getPageFrame(page);
  const corner = getPosition(0, -ADDED_MARGIN);
  const [x, y] = [Math.min(left, corner.x), Math.min(bottom, corner.y)];
  const box = [x, y, Math.max(right, corner.x) - x, Math.max(top, corner.y) - y];
  page.setMediaBox(...box);
  page.setCropBox(...box);
  // The original box can have hidden content there.
  page.drawRectangle({ ...corner, width, height: ADDED_MARGIN, color: loadPdfLib().grayscale(1) });
}

/** Numbers every page. The standard fonts encode only Windows-1252, so no user text is drawn. */
export async function drawPageFooters(pdf, fontName, labelsByPage) {
  const font = await pdf.embedFont(fontName);
  const pages = pdf.getPages();
  pages.forEach((page, pageIndex) => {
    const label = labelsByPage.get(page);
    const { width, getPosition } = getPageFrame(page);
    const baseline = label ? ADDED_MARGIN_BASELINE : REPORT_BASELINE;
    const text = [label, `${pageIndex + 1} / ${pages.length}`].filter(Boolean).join('   ·   ');
    const x = (width - font.widthOfTextAtSize(text, FONT_SIZE)) / 2;
    page.drawText(text, { ...getPosition(x, baseline), font, size: FONT_SIZE });
  });
}
