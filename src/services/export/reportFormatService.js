import { AppError, ErrorCode } from '../../domain/errors';
import { MAX_IMAGE_BASE64_LENGTH } from '../../domain/reportFormat';
import { openPicker } from '../filePickers';

// Each is about 300 dpi at its printed size.
const LONG_EDGE_BY_FIELD = { logoImage: 320, letterheadImage: 2000 };
const JPEG_QUALITY = 0.85;
const SCALE_STEPS = [1, 0.7, 0.5, 0.3];
const CROP_PREVIEW_ENCODING = { longEdge: 1200, quality: 0.7 };

export function createReportFormatService({
  reportFormatRepository,
  temporaryFileService,
  imageProcessor,
  filePicker,
  fileSystem,
}) {
  async function encodeBase64(options) {
    const { uri, ...size } = await imageProcessor.createJpeg(options);
    return { ...size, base64: await temporaryFileService.consumeFile(uri, fileSystem.readBase64) };
  }

  async function encodeWithinLimit(fieldName, options) {
    for (const scale of SCALE_STEPS) {
      const longEdge = LONG_EDGE_BY_FIELD[fieldName] * scale;
      const { base64 } = await encodeBase64({ ...options, longEdge, quality: JPEG_QUALITY });
      if (base64.length <= MAX_IMAGE_BASE64_LENGTH) {
        return base64;
      }
    }
    throw new AppError(
      ErrorCode.IMAGE_UNDECODABLE,
      `${fieldName} exceeds ${MAX_IMAGE_BASE64_LENGTH} characters at every scale`,
    );
  }

  /**
   * Opens the photo library, and resolves to a value for `fieldName`, or to null after a
   * cancellation. The optional `selectCrop({ base64, width, height })` resolves to a crop, or null.
   */
  async function pickImage(fieldName, selectCrop) {
    const [pickedFile] = await openPicker(filePicker, 'library', 1);
    if (!pickedFile) {
      return null;
    }
    return temporaryFileService.consumeFile(pickedFile.uri, async (sourceUri) => {
      const crop = await selectCrop?.(await encodeBase64({ sourceUri, ...CROP_PREVIEW_ENCODING }));
      return crop === null ? null : encodeWithinLimit(fieldName, { sourceUri, crop });
    });
  }

  return {
    getReportFormat: reportFormatRepository.getValues,
    saveReportFormat: reportFormatRepository.updateValues,
    pickImage,
  };
}
