export const BACKUP_DIRECTORY_CASES = [
  {
    title: 'moveFileIn replaces a file of the same name, and copyFileOut replaces none',
    async run({ backupDirectory, fileSystem, fileUri, otherUri, getOutcome }) {
      const { uri } = await backupDirectory.pickDirectory();
      const childUri = await backupDirectory.createDirectory(uri, 'child');
      for (const base64 of ['AQID', 'BA==']) {
        await fileSystem.writeBase64(fileUri, base64);
        await backupDirectory.moveFileIn(fileUri, childUri);
      }
      const entries = await backupDirectory.listEntries(childUri);
      await backupDirectory.copyFileOut(entries[0].uri, otherUri);
      return [
        entries.map(({ name, isDirectory }) => ({ name, isDirectory })),
        await fileSystem.getFileSize(fileUri),
        await fileSystem.readBase64(otherUri),
        await getOutcome(backupDirectory.copyFileOut(entries[0].uri, otherUri)),
      ];
    },
    expected: [[{ name: 'file', isDirectory: false }], null, 'BA==', 'UNEXPECTED'],
  },
];

export const CRYPTO_CASES = [
  {
    title: 'calculateSha256 gives the hexadecimal digest of a view, with leading zeros',
    run: ({ calculateSha256 }) => calculateSha256(Uint8Array.of(0, 97, 98, 99).subarray(1)),
    expected: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  },
];

export const INTERFACE_CASES = [
  {
    title: 'no adapter passes a missing file to its library',
    run: async ({ sharing, printer, pdfRasterizer, textRecognizer, fileUri, getOutcome }) => [
      await getOutcome(sharing.shareFile({ uri: fileUri })),
      await getOutcome(sharing.saveFile({ uri: fileUri })),
      await getOutcome(printer.printFile(fileUri)),
      await getOutcome(pdfRasterizer.rasterizePage(fileUri, 0, { longEdge: 100 })),
      await getOutcome(textRecognizer.recognizeText(fileUri)),
    ],
    expected: [...Array(4).fill('FILE_NOT_FOUND'), 'RECOGNITION_FAILED'],
  },
  {
    title: 'speech events follow the call that causes them, and an abort is an error before `end`',
    async run({ speechRecognizer }) {
      const steps = [];
      const removeListener = speechRecognizer.addListener(({ type, code }) =>
        steps.push(code ?? type),
      );
      for (const methodName of ['startRecognition', 'abortRecognition']) {
        speechRecognizer[methodName]({ locale: 'en-US', isOnDevice: true });
        steps.push(methodName);
        await new Promise((resolve) => setTimeout(resolve));
      }
      removeListener();
      return steps;
    },
    expected: ['startRecognition', 'start', 'abortRecognition', 'aborted', 'end'],
  },
];
