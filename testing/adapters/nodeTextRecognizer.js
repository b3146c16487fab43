import { createTextRecognizer } from '../../dev/adapters/textRecognizer';
import { recognizeImageText } from '../../dev/server/textRecognition';

export { closeTesseract } from '../../dev/server/textRecognition';

/** Returns the `textRecognizer` adapter on Tesseract. Call `closeTesseract()` after the last job. */
export function createNodeTextRecognizer(fileSystem) {
  return createTextRecognizer({ fileSystem, recognizeImageText });
}
