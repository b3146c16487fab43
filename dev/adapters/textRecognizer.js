import { ServerFailure } from './serverFailures';
import { AppError, ErrorCode } from '../../src/domain/errors';

export function createTextRecognizer({ fileSystem, recognizeImageText }) {
  async function recognizeText(uri) {
    try {
      return await recognizeImageText(await fileSystem.readBytes(uri));
    } catch (cause) {
      throw cause instanceof ServerFailure
        ? cause
        : new AppError(ErrorCode.RECOGNITION_FAILED, `cannot recognize ${uri}`, { cause });
    }
  }

  return { recognizeText };
}
