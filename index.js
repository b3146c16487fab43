import { registerRootComponent } from 'expo';

import { App } from './App';
import { adProvider } from './src/adapters/adProvider';
import { backupDirectory } from './src/adapters/backupDirectory';
import { calculateSha256 } from './src/adapters/calculateSha256';
import { clipboard } from './src/adapters/clipboard';
import { createId } from './src/adapters/createId';
import { DateTimePicker } from './src/adapters/DateTimePicker';
import { device } from './src/adapters/device';
import { filePicker } from './src/adapters/filePicker';
import { fileSystem } from './src/adapters/fileSystem';
import { imageProcessor } from './src/adapters/imageProcessor';
import { notificationClient } from './src/adapters/notificationClient';
import { openDatabase } from './src/adapters/openDatabase';
import { pdfRasterizer } from './src/adapters/pdfRasterizer';
import { PdfViewer } from './src/adapters/PdfViewer';
import { printer } from './src/adapters/printer';
import { sharing } from './src/adapters/sharing';
import { speechRecognizer } from './src/adapters/speechRecognizer';
import { textRecognizer } from './src/adapters/textRecognizer';

const adapters = {
  adProvider,
  backupDirectory,
  calculateSha256,
  clipboard,
  createId,
  DateTimePicker,
  device,
  filePicker,
  fileSystem,
  imageProcessor,
  notificationClient,
  openDatabase,
  pdfRasterizer,
  PdfViewer,
  printer,
  sharing,
  speechRecognizer,
  textRecognizer,
};

// This evaluates App.js before the first render, in time to keep the splash screen visible.
const appElement = <App adapters={adapters} />;

function Root() {
  return appElement;
}

registerRootComponent(Root);
