import { throwIfCancelled } from '../../../domain/errors';
import { sumValues } from '../../../utils/collections';

// In descending order of file size. A photo is not legible below 480 px.
const REDUCED_ENCODINGS = [
  { longEdge: 720, quality: 0.65 },
  { longEdge: 640, quality: 0.6 },
  { longEdge: 560, quality: 0.55 },
  { longEdge: 480, quality: 0.5 },
  { longEdge: 480, quality: 0.35 },
];
// The number of photos that are encoded before their compression ratio is extrapolated.
const MIN_SAMPLE_COUNT = 3;

const sumSizes = (files) => sumValues(files, (file) => file.sizeBytes);

/** Selects the encoding of one export's photos. The caller must call `deleteEncodedFiles`. */
export function createPhotoFitter(
  { imageProcessor, fileSystem, temporaryFileService },
  thumbnails,
  { signal, reportProgress },
) {
  // The largest files dominate the total, so they are the most representative sample.
  const sources = [...thumbnails].sort((first, second) => second.sizeBytes - first.sizeBytes);
  const totalSourceBytes = sumSizes(sources);
  const remainingEncodings = sources.length > 0 ? [...REDUCED_ENCODINGS] : [];
  const encodedUris = [];
  let photoFiles = thumbnails;

  async function deleteEncodedFiles() {
    for (const uri of encodedUris.splice(0)) {
      await temporaryFileService.deleteTemporaryEntry(uri);
    }
  }

  /** Returns null as soon as the extrapolated total exceeds `budgetBytes`. */
  async function encodePhotos(encoding, budgetBytes) {
    const encodedFiles = [];
    let sourceBytes = 0;
    let encodedBytes = 0;
    for (const source of sources) {
      throwIfCancelled(signal);
      reportProgress('fitting', encodedFiles.length / sources.length);
      const { uri } = await imageProcessor.createJpeg({ sourceUri: source.uri, ...encoding });
      encodedUris.push(uri);
      const sizeBytes = await fileSystem.getFileSize(uri);
      encodedFiles.push({ id: source.id, uri, sizeBytes });
      sourceBytes += source.sizeBytes;
      encodedBytes += sizeBytes;
      const extrapolatedBytes = (encodedBytes / sourceBytes) * totalSourceBytes;
      if (encodedFiles.length >= MIN_SAMPLE_COUNT && extrapolatedBytes > budgetBytes) {
        return null;
      }
    }
    return encodedFiles;
  }

  /**
   * Returns `photoFiles` in the best encoding that fits `budgetBytes`, or else in the smallest.
   * A later call continues from that encoding and invalidates the earlier files.
   */
  async function fitPhotos(budgetBytes) {
    const canShrink = () => remainingEncodings.length > 0;
    while (canShrink() && (photoFiles === null || sumSizes(photoFiles) > budgetBytes)) {
      await deleteEncodedFiles();
      const encoding = remainingEncodings.shift();
      photoFiles = await encodePhotos(encoding, canShrink() ? budgetBytes : Infinity);
    }
    return { photoFiles, canShrink: canShrink() };
  }

  return { fitPhotos, deleteEncodedFiles };
}
