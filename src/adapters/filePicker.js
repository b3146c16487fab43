import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { runWriteOperation } from './fileErrors';
import { pickDocuments } from './pickDocuments';
import { AppError, convertToAppError, ErrorCode } from '../domain/errors';

// At quality 1 the picker copies the original file instead of encoding it again.
const ORIGINAL_QUALITY = 1;
// The iOS camera delivers a bitmap, which is always encoded; quality 1 only multiplies the size.
const CAMERA_QUALITY = Platform.select({ ios: 0.9, android: ORIGINAL_QUALITY });

const CAMERA_ERROR_CODES = {
  // Android 9 and earlier also ask for the storage permission when the camera is launched.
  ERR_USER_REJECTED_PERMISSIONS: ErrorCode.CAMERA_PERMISSION_DENIED,
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: ErrorCode.CAMERA_UNAVAILABLE,
};

const PHOTO_OPTIONS = { mediaTypes: ['images'], exif: true };

/** The picker copies the selection to the cache, so `launchPicker` can fail with STORAGE_FULL. */
async function collectPhotos(launchPicker) {
  const result = await runWriteOperation(launchPicker);
  return (result?.assets ?? []).map((asset) => ({
    uri: asset.uri,
    fileName: asset.fileName ?? null,
    mimeType: asset.mimeType ?? null,
    exifDateTime: asset.exif?.DateTimeOriginal ?? null,
  }));
}

async function launchCamera() {
  const { granted, status } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    throw new AppError(ErrorCode.CAMERA_PERMISSION_DENIED, `camera permission is ${status}`);
  }
  try {
    return await ImagePicker.launchCameraAsync({ ...PHOTO_OPTIONS, quality: CAMERA_QUALITY });
  } catch (error) {
    const code = CAMERA_ERROR_CODES[error.code];
    throw code ? convertToAppError(error, code) : error;
  }
}

export const filePicker = {
  pickPhotos({ selectionLimit }) {
    return collectPhotos(() =>
      ImagePicker.launchImageLibraryAsync({
        ...PHOTO_OPTIONS,
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
        orderedSelection: true,
        quality: ORIGINAL_QUALITY,
        preferredAssetRepresentationMode:
          ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
      }),
    );
  },

  takePhoto() {
    return collectPhotos(launchCamera);
  },

  getPendingPhotos() {
    return collectPhotos(ImagePicker.getPendingResultAsync);
  },

  pickDocuments,
};
