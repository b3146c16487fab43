import { createPrinter } from '../../dev/adapters/printer';
import { printHtmlToPdf } from '../../dev/server/printing';

export { closeChromium } from '../../dev/server/printing';

/** Returns the `printer` adapter on headless Chromium. Call `closeChromium()` after the last job. */
export function createNodePrinter(fileSystem) {
  return createPrinter({ fileSystem, printHtmlToPdf, openPrintDialog: () => {} });
}
