import TextRecognition from '@react-native-ml-kit/text-recognition';

import { getExistingFile } from './fileErrors';
import { AppError, ErrorCode } from '../domain/errors';

export const textRecognizer = {
  async recognizeText(uri) {
    try {
      // iOS passes the image to ML Kit without a nil check, so a missing file is a crash.
      getExistingFile(uri);
      return await TextRecognition.recognize(uri);
    } catch (error) {
      // iOS also rejects a nil result that has no NSError, which then gets React Native's domain.
      if (error.domain === 'RCTErrorDomain') {
        return { text: '', blocks: [] };
      }
      throw new AppError(ErrorCode.RECOGNITION_FAILED, error.message, { cause: error });
    }
  },
};
