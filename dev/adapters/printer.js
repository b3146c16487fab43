import { createCacheUri } from './cacheFiles';
import { convertToAppError, ErrorCode } from '../../src/domain/errors';

export function createPrinter({ fileSystem, printHtmlToPdf, openPrintDialog }) {
  async function printToFile(printJob) {
    const pdfBytes = await printHtmlToPdf(printJob).catch((error) => {
      throw convertToAppError(error, ErrorCode.PRINT_FAILED);
    });
    const uri = createCacheUri(fileSystem, '.pdf');
    await fileSystem.writeBytes(uri, pdfBytes);
    return uri;
  }

  async function printFile(uri) {
    await openPrintDialog({ uri, bytes: await fileSystem.readBytes(uri) });
  }

  return { printToFile, printFile };
}
