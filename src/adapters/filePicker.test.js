import * as ImagePicker from 'expo-image-picker';

import { filePicker } from './filePicker';
import { createCodedError } from '../../testing/createCodedError';

jest.mock('expo-image-picker');

const CANCELLED_RESULT = { canceled: true, assets: null };
const ASSET = { uri: 'file:///cache/1.jpeg', fileName: 'IMG_1.heic', mimeType: 'image/heic' };
const PHOTO = { ...ASSET, exifDateTime: '2026:10:16 06:30:00' };

/** The library reads the EXIF data only if the `exif` option is set. */
const createPhotoResult = async ({ exif }) => ({
  canceled: false,
  assets: [{ ...ASSET, fileSize: 9, exif: exif ? { DateTimeOriginal: PHOTO.exifDateTime } : null }],
});

beforeEach(() => {
  jest.resetAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
});

test.each([
  [8, true],
  [1, false],
  [0, false],
])(
  'requests original photos with selectionLimit %d',
  async (selectionLimit, allowsMultipleSelection) => {
    ImagePicker.launchImageLibraryAsync.mockImplementation(createPhotoResult);

    expect(await filePicker.pickPhotos({ selectionLimit })).toEqual([PHOTO]);
    expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      mediaTypes: ['images'],
      quality: 1,
      preferredAssetRepresentationMode: 'current',
      selectionLimit,
      allowsMultipleSelection,
    });
  },
);

test('returns no files after a cancellation', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await filePicker.pickPhotos({ selectionLimit: 2 })).toEqual([]);
  expect(await filePicker.takePhoto()).toEqual([]);
});

test('returns the capture time of a camera photo', async () => {
  ImagePicker.launchCameraAsync.mockImplementation(createPhotoResult);

  expect(await filePicker.takePhoto()).toEqual([PHOTO]);
});

test('uses null for a missing name, type or capture time', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: PHOTO.uri }],
  });

  expect(await filePicker.takePhoto()).toEqual([
    { uri: PHOTO.uri, fileName: null, mimeType: null, exifDateTime: null },
  ]);
});

test('does not launch the camera without permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(filePicker.takePhoto()).rejects.toHaveProperty('code', 'CAMERA_PERMISSION_DENIED');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'CAMERA_PERMISSION_DENIED'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'CAMERA_UNAVAILABLE'],
  ['ERR_FAILED_TO_PICK_MEDIA', 'UNEXPECTED'],
])('maps the camera error %s to %s', async (libraryCode, expectedCode) => {
  ImagePicker.launchCameraAsync.mockRejectedValue(createCodedError(libraryCode, 'rejected'));

  await expect(filePicker.takePhoto()).rejects.toHaveProperty('code', expectedCode);
});

test('returns the pending result, or no files if there is none', async () => {
  ImagePicker.getPendingResultAsync
    .mockReturnValueOnce(createPhotoResult({ exif: true }))
    .mockResolvedValue(null);

  expect(await filePicker.getPendingPhotos()).toEqual([PHOTO]);
  expect(await filePicker.getPendingPhotos()).toEqual([]);
});

test('reports STORAGE_FULL if the cached copy does not fit', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('write failed: ENOSPC'));

  await expect(filePicker.pickPhotos({ selectionLimit: 1 })).rejects.toHaveProperty(
    'code',
    'STORAGE_FULL',
  );
});
