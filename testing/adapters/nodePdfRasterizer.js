import { createPdfRasterizer } from '../../dev/adapters/pdfRasterizer';
import { renderPdfPage } from '../../dev/server/pdfRendering';

/** Returns the `pdfRasterizer` adapter on pdfjs, an ES module that Jest cannot execute. */
export function createNodePdfRasterizer(fileSystem) {
  return createPdfRasterizer({ fileSystem, renderPdfPage });
}
