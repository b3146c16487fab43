import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { addBlock } from '../../testing/automaticBackups';
import { listFiles } from '../../testing/backupOperations';
import { TEST_PROFILE } from '../../testing/fixtures/records';
import { expectText, pressControl, selectTab, setUpScreenTests } from '../../testing/screenDriver';

const getEnvironment = setUpScreenTests();

async function renderApp() {
  const environment = getEnvironment();
  await environment.services.profileService.saveProfile(TEST_PROFILE);
  await addBlock(environment);
  render(<App adapters={environment.adapters} />);
  return environment;
}

test('above 200 MB nothing is written until the user chooses, and each choice gives its file', async () => {
  const environment = await renderApp();
  const { fileSystem, sharing } = environment.adapters;
  const { getFileSize } = fileSystem;
  sharing.saveFile.mockResolvedValue(null);
  await selectTab('Profile');

  for (const [choice, expectedName] of [
    ['Leave attachments out', /-no-attachments\.json/],
    ['Include attachments', /-\d{4}\.json/],
  ]) {
    fileSystem.getFileSize = (uri) => (uri.endsWith('.pdf') ? 150_000_000 : getFileSize(uri));
    await pressControl('Backup to JSON');
    await expectText('This backup is larger than 200 MB');
    expect(listFiles(environment, 'cache')).toEqual([]);
    fileSystem.readBase64 = async () => 'A'.repeat(200_000_000);

    await pressControl(choice);
    await expectText(expectedName);

    // The Save is cancelled, so the file is in no backup.
    await pressControl('Save');
    await pressControl('Back');
    await pressControl('Leave');
  }
});

test('History’s offer creates a snapshot, which Restore from folder merges', async () => {
  await renderApp();
  await expectText('Sort incoming letters');
  // An offer that came after the rows would move them under the user's finger.
  expect(screen.getByLabelText('Choose folder')).toBeOnTheScreen();

  await pressControl('Choose folder');
  await expectText(/^Last backup: 15 Oct 2026/);
  await pressControl('Back');
  await selectTab('Profile');
  await pressControl('Restore from folder');
  await pressControl(/^15 Oct 2026, /);
  await pressControl('Merge');

  await expectText('Backup merged');
});
