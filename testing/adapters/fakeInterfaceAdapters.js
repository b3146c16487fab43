import { useEffect } from 'react';
import { Button, View } from 'react-native';

import { createSpeechRecognizer } from '../../dev/adapters/speechRecognizer';
import { createDevState } from '../../dev/controls/devState';
import { adProvider } from '../../src/adapters/adProvider';
import { loadPdfLib } from '../../src/utils/pdfLib';

function DateTimePicker({ value, labels, onConfirm }) {
  return <Button title={labels.confirm} onPress={() => onConfirm(value)} />;
}

function PdfViewer({ onLoad }) {
  useEffect(() => onLoad?.(1), [onLoad]);
  return <View testID="pdf-viewer" />;
}

/** The adapters that screens need in addition to those of `createTestEnvironment`. */
export function createFakeInterfaceAdapters({ fileSystem, device, createId }) {
  async function printToFile() {
    const pdfDocument = await loadPdfLib().PDFDocument.create();
    pdfDocument.addPage();
    const uri = `${fileSystem.cacheDirectory}${createId()}.pdf`;
    await fileSystem.writeBytes(uri, await pdfDocument.save());
    return uri;
  }

  return {
    DateTimePicker,
    PdfViewer,
    adProvider,
    printer: { printToFile },
    sharing: { shareFile: jest.fn(), saveFile: jest.fn() },
    filePicker: {
      pickPhotos: jest.fn(async () => []),
      pickDocuments: jest.fn(async () => []),
      getPendingPhotos: jest.fn(async () => []),
    },
    textRecognizer: { recognizeText: jest.fn() },
    speechRecognizer: createSpeechRecognizer(createDevState({ microphone: 'denied' })),
    notificationClient: {
      hasPermission: async () => true,
      replaceSchedule: async () => {},
      addPressListener: jest.fn(() => () => {}),
    },
    device: {
      ...device,
      appVersion: '1.2.3',
      getLanguageCodes: () => ['en'],
      isOnline: async () => true,
      setThemeMode: () => {},
      setKeepAwake: async () => {},
    },
  };
}
