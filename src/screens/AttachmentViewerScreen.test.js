import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PixelRatio, StyleSheet } from 'react-native';

import { App } from '../../App';
import { createPhotoJpeg } from '../../testing/fixtures/photos';
import { TEST_PROFILE } from '../../testing/fixtures/records';
import { expectText, pressControl, setUpScreenTests } from '../../testing/screenDriver';
import { AppError, ErrorCode } from '../domain/errors';

const getEnvironment = setUpScreenTests();

async function openPhoto(fileName) {
  await pressControl(fileName);
  fireEvent(await screen.findByTestId('zoomable-view'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}

test('the viewer bounds the bitmap of a 200 MP photo, and retries a failed tile of a long one', async () => {
  const { adapters, services, createPickedFile } = getEnvironment();
  await services.profileService.saveProfile(TEST_PROFILE);
  adapters.filePicker.pickPhotos.mockResolvedValue([
    await createPickedFile('huge.jpg', await createPhotoJpeg({ width: 80, height: 60 })),
    await createPickedFile('chat.jpg', await createPhotoJpeg({ width: 300, height: 3600 })),
  ]);
  render(<App adapters={adapters} />);
  await pressControl('New report');
  fireEvent.press(await screen.findByText('OK'));
  await pressControl('Add block');
  await pressControl('Add photo');
  await expectText('2 of 10 attached');

  jest
    .spyOn(adapters.imageProcessor, 'getImageSize')
    .mockResolvedValueOnce({ width: 16320, height: 12240 });
  await openPhoto('huge.jpg');
  const { style, enforceEarlyResizing } = screen.UNSAFE_getByType(Image).props;
  const { width, height, transform } = StyleSheet.flatten(style);
  expect(transform).toBeUndefined();
  expect(width * height * PixelRatio.get() ** 2).toBeCloseTo(6_000_000);
  expect(enforceEarlyResizing).toBe(true);
  await pressControl('Back');

  jest
    .spyOn(adapters.imageProcessor, 'createJpeg')
    .mockRejectedValueOnce(new AppError(ErrorCode.STORAGE_FULL, 'injected failure'));
  await openPhoto('chat.jpg');
  await openPhoto('Retry');
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.accessibilityLabel).toBe('chat.jpg, part 1 of 3'),
  );
});
