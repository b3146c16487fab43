import { logWarning } from '../../utils/logging';

const BUFFER_BYTES = 1024 * 1024;

/**
 * Creates the UTF-8 file `uri` from the calls that `writeContent(writeText)` makes. All text passes
 * through one buffer. `onProgress(writtenBytes)` is awaited after each addition to it.
 */
export async function writeTextFile({ fileSystem, uri, onProgress }, writeContent) {
  const writer = await fileSystem.openWriter(uri);
  const encoder = new TextEncoder();
  const buffer = new Uint8Array(BUFFER_BYTES);
  let bufferedBytes = 0;
  let writtenBytes = 0;

  async function flushBuffer() {
    await writer.writeBytes(buffer.subarray(0, bufferedBytes));
    bufferedBytes = 0;
  }

  async function writeText(text) {
    let index = 0;
    while (index < text.length) {
      // The buffer fills before the encoder reaches a surrogate pair that the slice has split.
      const slice = text.slice(index, index + BUFFER_BYTES);
      const { read, written } = encoder.encodeInto(slice, buffer.subarray(bufferedBytes));
      index += read;
      bufferedBytes += written;
      writtenBytes += written;
      await onProgress(writtenBytes);
      if (index < text.length) {
        await flushBuffer();
      }
    }
  }

  try {
    await writeContent(writeText);
    await flushBuffer();
  } catch (error) {
    await writer.close().catch((closeError) => logWarning(`Closing ${uri} failed`, closeError));
    throw error;
  }
  await writer.close();
}
