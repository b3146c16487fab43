export const FILE_SYSTEM_CASES = [
  {
    title: 'a write replaces a longer file completely',
    async run({ fileSystem, fileUri }) {
      await fileSystem.writeBytes(fileUri, Uint8Array.of(1, 2, 3, 4, 5));
      await fileSystem.writeBase64(fileUri, 'CQ\ngH');
      const bytes = await fileSystem.readBytes(fileUri);
      await fileSystem.writeBytes(fileUri, Uint8Array.of(0));
      return [String(bytes), await fileSystem.readBase64(fileUri)];
    },
    expected: ['9,8,7', 'AA=='],
  },
  {
    title: 'a write refuses a missing directory, other byte types and unpadded Base64',
    run: async ({ fileSystem, fileUri, otherUri, getOutcome }) => [
      await getOutcome(fileSystem.writeBytes(`${otherUri}/child`, Uint8Array.of(1))),
      await getOutcome(fileSystem.writeBytes(fileUri, new ArrayBuffer(1))),
      await getOutcome(fileSystem.writeBytes(fileUri, 'text')),
      await getOutcome(fileSystem.writeBase64(fileUri, 'AA')),
    ],
    expected: Array(4).fill('UNEXPECTED'),
  },
  {
    title: 'a writer appends, and a reader returns any range',
    async run({ fileSystem, fileUri }) {
      const bytes = Uint8Array.of(65, 66, 67, 68, 255);
      const writer = await fileSystem.openWriter(fileUri);
      await writer.writeBytes(bytes.subarray(0, 2));
      await writer.writeBytes(bytes.subarray(2));
      await writer.close();
      const reader = await fileSystem.openReader(fileUri);
      const ranges = [
        [...(await reader.readBytes(3, 10))],
        [...(await reader.readBytes(1, 2))],
        [...(await reader.readBytes(5, 1))],
        await reader.readAscii(1, 3),
        await reader.readAscii(4, 10),
      ];
      await reader.close();
      return ranges;
    },
    expected: [[68, 255], [66, 67], [], 'BCD', '\ufffd'],
  },
  {
    title: 'a closed writer or reader rejects',
    async run({ fileSystem, fileUri, getOutcome }) {
      const writer = await fileSystem.openWriter(fileUri);
      await writer.close();
      const reader = await fileSystem.openReader(fileUri);
      await reader.close();
      return [
        await getOutcome(writer.writeBytes(Uint8Array.of(1))),
        await getOutcome(reader.readBytes(0, 1)),
      ];
    },
    expected: ['UNEXPECTED', 'UNEXPECTED'],
  },
  {
    title: 'a listing has decoded names, and is empty for a missing directory',
    async run({ fileSystem, directoryUri, otherUri }) {
      const uri = directoryUri + encodeURIComponent('Nguyễn, S.Pd. #1 [100%].pdf');
      await fileSystem.writeBytes(uri, new Uint8Array(0));
      await fileSystem.createDirectory(directoryUri);
      return [
        await fileSystem.listDirectory(directoryUri),
        await fileSystem.listDirectory(`${otherUri}/`),
        await fileSystem.getFileSize(uri),
      ];
    },
    expected: [['Nguyễn, S.Pd. #1 [100%].pdf'], [], 0],
  },
  {
    title: 'a missing file has no size, cannot be read or moved, and can be deleted',
    run: async ({ fileSystem, fileUri, otherUri, getOutcome }) => [
      await fileSystem.getFileSize(fileUri),
      await getOutcome(fileSystem.readBytes(fileUri)),
      await getOutcome(fileSystem.readBase64(fileUri)),
      await getOutcome(fileSystem.openReader(fileUri)),
      await getOutcome(fileSystem.moveFile(fileUri, otherUri)),
      await getOutcome(fileSystem.deleteFile(fileUri)),
      await getOutcome(fileSystem.deleteDirectory(`${fileUri}/child/`)),
    ],
    expected: [null, ...Array(4).fill('FILE_NOT_FOUND'), 'resolved', 'resolved'],
  },
  {
    title: 'a directory is not a file, and only deleteDirectory removes it',
    async run({ fileSystem, directoryUri, otherUri }) {
      await fileSystem.createDirectory(`${otherUri}/child/`);
      await fileSystem.deleteFile(`${otherUri}/child`);
      const results = [
        await fileSystem.getFileSize(otherUri),
        await fileSystem.listDirectory(`${otherUri}/`),
      ];
      await fileSystem.deleteDirectory(`${otherUri}/`);
      return [...results, await fileSystem.listDirectory(directoryUri)];
    },
    expected: [null, ['child'], []],
  },
  {
    title: 'a move needs an existing directory and an unused name, and otherwise changes nothing',
    async run({ fileSystem, directoryUri, fileUri, otherUri, getOutcome }) {
      await fileSystem.writeBase64(fileUri, 'AQ==');
      await fileSystem.writeBase64(otherUri, 'Ag==');
      return [
        await getOutcome(fileSystem.moveFile(fileUri, otherUri)),
        await getOutcome(fileSystem.moveFile(fileUri, fileUri)),
        await getOutcome(fileSystem.moveFile(fileUri, `${directoryUri}missing/moved`)),
        await getOutcome(fileSystem.moveFile(fileUri, `${directoryUri}moved`)),
        await fileSystem.getFileSize(fileUri),
        await fileSystem.readBase64(`${directoryUri}moved`),
        await fileSystem.readBase64(otherUri),
      ];
    },
    expected: [...Array(3).fill('UNEXPECTED'), 'resolved', null, 'AQ==', 'Ag=='],
  },
  {
    title: 'a write to a full volume rejects, loses the old content and leaves a partial file',
    async run({ fileSystem, fileUri, otherUri, getOutcome, setStorageFull }) {
      await fileSystem.writeBase64(fileUri, 'AQID');
      await setStorageFull(true);
      const results = [
        await fileSystem.getAvailableBytes(),
        await getOutcome(fileSystem.writeBytes(fileUri, Uint8Array.of(1))),
        await getOutcome(fileSystem.writeBase64(otherUri, 'AQID')),
        await fileSystem.getFileSize(fileUri),
        await fileSystem.getFileSize(otherUri),
      ];
      await setStorageFull(false);
      return results;
    },
    expected: [0, 'STORAGE_FULL', 'STORAGE_FULL', 0, 0],
  },
];
