import { createScaledPagePdf, loadSourceDocument } from './pageScaling';
import { loadPdfLib } from '../../utils/pdfLib';

const { decodePDFRawStream, PDFDocument, PDFName } = loadPdfLib();

/** Scales page 0 of a two-page PDF. `getEntries(otherPage)` returns its dictionary entries. */
async function scalePage(getEntries, { isInherited = false } = {}) {
  const pdfDocument = await PDFDocument.create();
  const [page, otherPage] = [pdfDocument.addPage([400, 500]), pdfDocument.addPage()];
  page.drawText('Scanned page');
  const node = isInherited ? page.node.Parent() : page.node;
  for (const [name, value] of Object.entries(getEntries(otherPage))) {
    page.node.delete(PDFName.of(name));
    node.set(PDFName.of(name), pdfDocument.context.obj(value));
  }
  const sourceDocument = await loadSourceDocument(await pdfDocument.save(), 2);
  return (await PDFDocument.load(await createScaledPagePdf(sourceDocument, 0, 2500))).getPage(0);
}

describe.each([false, true])('with isInherited %s', (isInherited) => {
  test.each([
    [{ MediaBox: [0, 0, 400, 500] }, 5, [0, 0, 2000, 2500]],
    [{ MediaBox: [0, 0, 500, 400], Rotate: 90 }, 5, [0, 0, 2500, 2000]],
    [{ MediaBox: [-100, 200, 300, 700] }, 5, [-500, 1000, 2000, 2500]],
    [{ MediaBox: [400, 500, 0, 0] }, 5, [0, 0, 2000, 2500]],
    [{ MediaBox: [0, 0, 10000, 5000] }, 0.25, [0, 0, 2500, 1250]],
    [{ CropBox: [50, 100, 250, 350], TrimBox: [60, 110, 240, 340] }, 10, [500, 1000, 2000, 2500]],
    [{ CropBox: [100, -50, 900, 900], Rotate: 270 }, 5, [500, 0, 1500, 2500]],
  ])('%j is scaled by %d', async (entries, scale, [x, y, width, height]) => {
    const page = await scalePage(() => entries, { isInherited });
    for (const box of [page.getMediaBox(), page.getCropBox(), page.getTrimBox()]) {
      expect(box).toEqual({ x, y, width, height });
    }
    expect(page.getRotation().angle).toBe(entries.Rotate ?? 0);
    const firstStream = decodePDFRawStream(page.node.Contents().lookup(0)).decode();
    expect(Buffer.from(firstStream).toString()).toContain(`${scale} 0 0 ${scale} 0 0 cm`);
  });
});

test('scales annotations and patterns with the content', async () => {
  const { node } = await scalePage(() => ({
    Annots: [{ Subtype: 'FreeText', Rect: [10, 20, 30, 40] }],
    Resources: { Pattern: { Gradient: { Matrix: [2, 0, 0, 2, 10, 20] } } },
  }));
  expect(node.Annots().toString()).toContain('/Rect [ 50 100 150 200 ]');
  expect(node.Resources().toString()).toContain('/Matrix [ 10 0 0 10 50 100 ]');
});

test('does not copy the page that a link points to', async () => {
  const page = await scalePage((otherPage) => ({
    Annots: [{ Subtype: 'Link', Dest: [otherPage.ref, 'Fit'] }],
  }));
  const objects = page.doc.context.enumerateIndirectObjects();
  expect(objects.filter(([, object]) => object.toString().includes('/MediaBox'))).toHaveLength(1);
});

test('rejects a CropBox outside the MediaBox', async () => {
  await expect(scalePage(() => ({ CropBox: [600, 600, 700, 700] }))).rejects.toThrow(RangeError);
});
