import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { listFiles } from '../../testing/backupOperations';
import { createPickedPhoto } from '../../testing/fixtures/datedPhotos';
import { TEST_PROFILE } from '../../testing/fixtures/records';
import { expectText, pressControl, setUpScreenTests, typeText } from '../../testing/screenDriver';
import { allowWarnings } from '../../testing/warnings';

const getEnvironment = setUpScreenTests();

test('the review refuses an undecodable photo, saves, returns on Undo, and leaves no file when discarded', async () => {
  allowWarnings(/Loading the thumbnail/);
  const environment = getEnvironment();
  const { adapters, services } = environment;
  await services.profileService.saveProfile(TEST_PROFILE);
  adapters.filePicker.pickPhotos.mockResolvedValueOnce([
    await createPickedPhoto(environment, 'visit.jpg', '2026-10-13 09:20'),
    await createPickedPhoto(environment, 'undated.jpg'),
    await environment.createPickedFile('IMG_20261013_092100.jpg', Buffer.from('text')),
  ]);
  render(<App adapters={adapters} />);

  await pressControl('Add from photos');
  await expectText('IMG_20261013_092100.jpg: This image cannot be read');
  expect(adapters.filePicker.pickPhotos).toHaveBeenCalledWith({ selectionLimit: 60 });
  await pressControl('OK');
  await typeText('Task description', 'Field visit');
  await pressControl('Save');
  await expectText('Save without 1 photo?');
  await pressControl('Save anyway');
  await expectText('1 block and 1 photo added');

  await pressControl('Undo');
  expect(await screen.findByDisplayValue('Field visit')).toBeOnTheScreen();
  await pressControl('undated.jpg');
  await pressControl('Leave out');
  await expectText('Left out');
  await pressControl('Back');
  await pressControl('Discard');

  await expectText('No reports in this period');
  await waitFor(() => expect(listFiles(environment, 'documents')).toEqual([]));
});
