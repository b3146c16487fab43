import { throwIfCancelled } from '../../domain/errors';

// Comparing four bytes at a time matters in an interpreter.
function areBytesEqual(bytes, otherBytes) {
  const wordCount = bytes.length >> 2;
  const [words, otherWords] = [bytes, otherBytes].map(
    (array) => new Int32Array(new Uint8Array(array).buffer, 0, wordCount),
  );
  let index = 0;
  while (index < wordCount && words[index] === otherWords[index]) {
    index += 1;
  }
  return index === wordCount && String(bytes.subarray(-3)) === String(otherBytes.subarray(-3));
}

/** Returns a Map from the id of each of `attachments` that repeats an earlier file to that one's id. */
export async function findDuplicateFiles({ attachmentStore, fileSystem }, attachments, signal) {
  const originalIdsByCopyId = new Map();
  const originals = [];

  async function findOriginal({ uri, sizeBytes }) {
    const candidates = originals.filter((original) => original.sizeBytes === sizeBytes);
    const bytes = candidates.length > 0 && (await fileSystem.readBytes(uri));
    for (const candidate of candidates) {
      throwIfCancelled(signal);
      if (areBytesEqual(bytes, await fileSystem.readBytes(candidate.uri))) {
        return candidate;
      }
    }
    return null;
  }

  for (const attachment of attachments) {
    const uri = attachmentStore.getFileUri(attachment);
    const file = { id: attachment.id, uri, sizeBytes: await fileSystem.getFileSize(uri) };
    const original = await findOriginal(file);
    if (original) {
      originalIdsByCopyId.set(file.id, original.id);
    } else if (file.sizeBytes !== null) {
      originals.push(file);
    }
  }
  return originalIdsByCopyId;
}
