import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openNodeDatabase } from './nodeDatabase';
import { createNodeFileSystem } from './nodeFileSystem';
import { createNodeImageProcessor } from './nodeImageProcessor';
import { createPhotoJpeg, findMarkerCorner } from '../fixtures/photos';

let rootDirectory;
let fileSystem;
let sourceUri;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'dayfolio-'));
  fileSystem = createNodeFileSystem(rootDirectory);
  sourceUri = `${fileSystem.cacheDirectory}source%20file`;
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

test('the database starts without foreign keys and can be reopened', async () => {
  const filePath = path.join(rootDirectory, 'test.db');
  const connection = await openNodeDatabase(filePath);
  expect(await connection.getAllAsync('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
  await connection.execAsync('PRAGMA journal_mode = WAL; CREATE TABLE notes (body TEXT)');
  await connection.runAsync('INSERT INTO notes VALUES (?)', ['Meeting with Nguyễn 会议']);
  await connection.closeAsync();

  const reopenedConnection = await openNodeDatabase(filePath);
  expect(await reopenedConnection.getAllAsync('SELECT body FROM notes')).toEqual([
    { body: 'Meeting with Nguyễn 会议' },
  ]);
  await reopenedConnection.closeAsync();
});

test('moveFile is as strict as on the phone', async () => {
  const destinationUri = `${fileSystem.documentDirectory}destination`;
  await expect(fileSystem.moveFile(sourceUri, destinationUri)).rejects.toMatchObject({
    code: 'FILE_NOT_FOUND',
  });

  await fileSystem.writeBase64(sourceUri, 'AQID');
  await expect(fileSystem.moveFile(sourceUri, `${destinationUri}/child`)).rejects.toThrow('ENOENT');
  await fileSystem.moveFile(sourceUri, destinationUri);
  expect(await fileSystem.readBytes(destinationUri)).toEqual(Uint8Array.of(1, 2, 3));

  await fileSystem.writeBase64(sourceUri, 'AQID');
  await expect(fileSystem.moveFile(sourceUri, destinationUri)).rejects.toThrow('EEXIST');
});

test('a reader returns what a writer appended', async () => {
  const writer = await fileSystem.openWriter(sourceUri);
  await writer.writeBytes(Uint8Array.of(1, 2));
  await writer.writeBytes(Uint8Array.of(3));
  await writer.close();

  const reader = await fileSystem.openReader(sourceUri);
  expect(await reader.readBytes(1, 10)).toEqual(Uint8Array.of(2, 3));
  await reader.close();
  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual(['source file']);
});

test.each([
  ...[1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => [orientation, 0, 200, 'top-left']),
  [6, 90, 150, 'top-right'],
])(
  'createJpeg applies EXIF orientation %i, then a rotation of %i degrees',
  async (orientation, rotationDegrees, expectedWidth, expectedCorner) => {
    const photoBytes = await createPhotoJpeg({ width: 400, height: 300, orientation });
    await fileSystem.writeBytes(sourceUri, photoBytes);

    const { uri, width } = await createNodeImageProcessor(fileSystem).createJpeg({
      sourceUri,
      longEdge: 200,
      quality: 0.7,
      rotationDegrees,
    });

    expect(width).toBe(expectedWidth);
    expect(await findMarkerCorner(await fileSystem.readBytes(uri))).toBe(expectedCorner);
  },
);
