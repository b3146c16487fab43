import { createAdProvider } from './adProvider';
import { createBackupDirectory } from './backupDirectory';
import { DateTimePicker } from './DateTimePicker';
import { createDevice } from './device';
import { createDirectoryPicker } from './directoryPicker';
import { createFilePicker } from './filePicker';
import { createImageProcessor } from './imageProcessor';
import { createNotificationClient } from './notificationClient';
import { createPdfRasterizer } from './pdfRasterizer';
import { PdfViewer } from './PdfViewer';
import { createPrintDialog } from './printDialog';
import { createPrinter } from './printer';
import { printHtmlToPdf, recognizeImageText, renderPdfPage } from './serverClient';
import { createSharing } from './sharing';
import { createSpeechRecognizer } from './speechRecognizer';
import { createTextRecognizer } from './textRecognizer';
import { calculateSha256 } from '../../src/adapters/calculateSha256';
import { clipboard } from '../../src/adapters/clipboard';
import { createId } from '../../src/adapters/createId';

/** Returns the complete adapter set on top of the given storage adapters. */
export function createBrowserAdapters({ fileSystem, openDatabase }, devState) {
  return {
    openDatabase,
    fileSystem,
    filePicker: createFilePicker(fileSystem),
    imageProcessor: createImageProcessor(fileSystem),
    printer: createPrinter({
      fileSystem,
      printHtmlToPdf,
      openPrintDialog: createPrintDialog(devState),
    }),
    sharing: createSharing(fileSystem),
    backupDirectory: createBackupDirectory(fileSystem, createDirectoryPicker(devState)),
    calculateSha256,
    PdfViewer,
    pdfRasterizer: createPdfRasterizer({ fileSystem, renderPdfPage }),
    textRecognizer: createTextRecognizer({ fileSystem, recognizeImageText }),
    speechRecognizer: createSpeechRecognizer(devState),
    DateTimePicker,
    adProvider: createAdProvider(devState),
    notificationClient: createNotificationClient(devState),
    clipboard,
    createId,
    device: createDevice(devState),
  };
}
