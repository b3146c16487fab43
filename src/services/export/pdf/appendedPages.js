import { addFooterMargin } from './pageFooters';
import { parsePdf } from './pdfObjects';
import { getLongEdge } from '../../../utils/imageGeometry';
import { loadPdfLib } from '../../../utils/pdfLib';

const EOF_MARKER_RANGE_BYTES = 1024;

/** Form fields and optional layers depend on catalog entries, which `copyPages` does not copy. */
function hasCatalogDependencies({ catalog }) {
  return (
    catalog.has(loadPdfLib().PDFName.of('OCProperties')) ||
    catalog.getAcroForm()?.getFields().length > 0
  );
}

async function appendCopiedPages(pdf, sourcePdf) {
  const pages = await pdf.copyPages(sourcePdf, sourcePdf.getPageIndices());
  return pages.map((page) => pdf.addPage(page));
}

async function copyPages(bytes) {
  const sourcePdf = await parsePdf(bytes);
  if (hasCatalogDependencies(sourcePdf)) {
    return null;
  }
  const pdf = await loadPdfLib().PDFDocument.create();
  (await appendCopiedPages(pdf, sourcePdf)).forEach(addFooterMargin);
  return pdf;
}

/**
 * Returns a document with the pages of the PDF `bytes` and a margin for their footers, or null if
 * they must be rasterized: pdf-lib rejects a restricted or damaged file, and changes a form.
 */
export async function copyPagesIfSupported(bytes) {
  // pdf-lib accepts a file that is truncated between two objects, and copies its pages as blank.
  if (!String.fromCharCode(...bytes.subarray(-EOF_MARKER_RANGE_BYTES)).includes('%%EOF')) {
    return null;
  }
  const [{ value = null }] = await Promise.allSettled([copyPages(bytes)]);
  return value;
}

/** Adds a page that shows the image object `ref`, which the caller embeds later. */
function appendImagePage(pdf, { image, ref }, longEdge) {
  const { drawImage, degrees } = loadPdfLib();
  const scale = longEdge / getLongEdge(image);
  const [width, height] = [image.width * scale, image.height * scale];
  const page = pdf.addPage([width, height]);
  const angles = { rotate: degrees(0), xSkew: degrees(0), ySkew: degrees(0) };
  page.pushOperators(
    ...drawImage(page.node.newXObject('Page', ref), { x: 0, y: 0, width, height, ...angles }),
  );
  addFooterMargin(page);
  return page;
}

/**
 * Adds the pages of the appended PDFs in `evidence`. Returns `labelsByPage`, and `imageSlots` as
 * `{ image, ref }` for the rasterized pages, which are `longEdge` points long.
 */
export async function appendEvidencePages(pdf, evidence, { longEdge, localizer }) {
  const labelsByPage = new Map();
  const imageSlots = [];
  for (const item of evidence.filter(({ pageCount }) => pageCount > 0)) {
    const slots = item.images.map((image) => ({ image, ref: pdf.context.nextRef() }));
    const pages = item.pdf
      ? await appendCopiedPages(pdf, item.pdf)
      : slots.map((slot) => appendImagePage(pdf, slot, longEdge));
    imageSlots.push(...slots);
    pages.forEach((page, pageIndex) => {
      const values = { number: item.number, page: pageIndex + 1, count: pages.length };
      labelsByPage.set(page, localizer.translateMessage('document.appendedPageLabel', values));
    });
  }
  return { labelsByPage, imageSlots };
}
