import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { createReportWithBlocks, TEST_PROFILE } from '../../testing/fixtures/records';
import {
  expectText,
  pressControl,
  selectTab,
  setUpScreenTests,
  typeText,
} from '../../testing/screenDriver';

const TODAY = '2026-10-15';
const getEnvironment = setUpScreenTests();

/** Renders App with a database whose next commit, after `pauseCommit()`, waits for `resumeCommit()`. */
async function renderPausableApp() {
  const { adapters, services } = getEnvironment();
  await services.profileService.saveProfile(TEST_PROFILE);
  await createReportWithBlocks(services, '2026-10-14');
  const controls = {
    pauseCommit: () =>
      (controls.pause = new Promise((resolve) => (controls.resumeCommit = resolve))),
  };
  async function openDatabase() {
    const driver = await adapters.openDatabase();
    async function execAsync(sql) {
      await (sql === 'COMMIT' && controls.pause);
      return driver.execAsync(sql);
    }
    return { ...driver, execAsync };
  }
  render(<App adapters={{ ...adapters, openDatabase }} />);
  return controls;
}

function pressReminder() {
  const [listener] = getEnvironment().adapters.notificationClient.addPressListener.mock.lastCall;
  return act(async () => listener({ date: TODAY }));
}

test('a Block editor that was covered while saving writes its next Save to the same block', async () => {
  const controls = await renderPausableApp();
  fireEvent.press(await screen.findByText('Sort incoming letters'));
  await pressControl('Add block');
  await typeText('End time', '12');
  await typeText('Task description', 'First version');
  controls.pauseCommit();
  await pressControl('Save');
  await pressControl('Scan text');
  controls.resumeCommit();
  await screen.findByText('Edit block', { includeHiddenElements: true });
  await pressControl('Back');

  await typeText('Task description', 'Second version');
  await pressControl('Save');

  await expectText('Second version');
  expect(screen.queryByText('First version')).toBeNull();
});

test('a reminder opens no report above the Restore screen', async () => {
  await renderPausableApp();
  await selectTab('Profile');
  await pressControl('Restore from JSON');
  await expectText('Choose a backup file');

  await pressReminder();
  expect(screen.queryByText('Daily report')).toBeNull();

  await pressControl('Back');
  await pressReminder();
  await expectText('Daily report');
});
