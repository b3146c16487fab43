import { createNodePdfRasterizer } from './adapters/nodePdfRasterizer';
import { closeTesseract, createNodeTextRecognizer } from './adapters/nodeTextRecognizer';
import { createTestEnvironment } from './createTestEnvironment';

/** The scan service on Tesseract and pdfjs, an ES module that Jest cannot execute. */
export async function createScanEnvironment() {
  const environment = await createTestEnvironment({
    overrideAdapters: ({ fileSystem }) => ({
      pdfRasterizer: createNodePdfRasterizer(fileSystem),
      textRecognizer: createNodeTextRecognizer(fileSystem),
    }),
  });

  /** Resolves to the text of an image, or of the first page of a PDF. */
  async function scanBytes(pickerName, bytes) {
    const { scanService } = environment.services;
    const pickFiles = async () => [await environment.createPickedFile('scan', bytes)];
    Object.assign(environment.adapters.filePicker, {
      pickPhotos: pickFiles,
      getPendingPhotos: async () => [],
      pickDocuments: pickFiles,
    });
    const scanFile = await scanService.pickScanFile(pickerName);
    return (await scanService.recognizeScanFile(scanFile, { pageNumbers: [1] })).text;
  }

  const dispose = () => Promise.all([closeTesseract(), environment.dispose()]);

  return { ...environment, scanBytes, dispose };
}
