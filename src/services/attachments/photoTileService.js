import { throwIfCancelled } from '../../domain/errors';
import { isLongImage, splitIntoTiles } from '../../domain/longImages';
import { createSerialQueue } from '../../utils/serialQueue';

// The full width of a 1,440 px screenshot, within the 4,096 px texture limit of older phones.
const TILE_ENCODING = { longEdge: 3300, quality: 0.92 };

/** Supplies the viewer with the tiles of a photo that is too long for one bitmap. */
export function createPhotoTileService({
  attachmentStore,
  fileSystem,
  imageProcessor,
  temporaryFileService,
}) {
  const { populateTemporaryDirectory, consumeFile, deleteTemporaryEntry } = temporaryFileService;
  // Each tile decodes the whole photo, so only one is created at a time.
  const enqueueOperation = createSerialQueue();

  /** Returns the photo's `size`, and the `crops` of its tiles from top to bottom, or null. */
  async function getPhotoLayout(attachment) {
    const size = await imageProcessor.getImageSize(attachmentStore.getFileUri(attachment));
    const isTiled = size.height > size.width && isLongImage(size);
    return { size, crops: isTiled ? splitIntoTiles(size, 0) : null };
  }

  /** Resolves to the display URI of a tile. Aborting `signal` cancels the tile or deletes it. */
  function openTile(attachment, crop, signal) {
    async function writeTile(directoryUri) {
      throwIfCancelled(signal);
      const sourceUri = attachmentStore.getFileUri(attachment);
      const tileUri = `${directoryUri}tile.jpg`;
      const { uri } = await imageProcessor.createJpeg({ sourceUri, crop, ...TILE_ENCODING });
      await consumeFile(uri, () => fileSystem.moveFile(uri, tileUri));
      const displayUri = await fileSystem.getDisplayUri(tileUri);
      throwIfCancelled(signal);
      signal.addEventListener('abort', () => deleteTemporaryEntry(directoryUri));
      return displayUri;
    }
    return enqueueOperation(() => populateTemporaryDirectory(writeTile));
  }

  return { getPhotoLayout, openTile };
}
