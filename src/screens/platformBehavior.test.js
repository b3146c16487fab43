import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

import { App } from '../../App';
import { TEST_PROFILE } from '../../testing/fixtures/records';
import {
  expectLabel,
  expectText,
  pressControl,
  selectTab,
  setUpScreenTests,
} from '../../testing/screenDriver';
import * as SettingsContext from '../contexts/SettingsContext';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

// These tests end before the background operations would.
jest.mock('../services/maintenanceService', () => ({
  createMaintenanceService: () => ({ runStartupOperations() {} }),
}));

const getEnvironment = setUpScreenTests();

// Unless that is prevented, the library hides the splash screen at the first view, even an empty one.
const isSplashVisible = () =>
  SplashScreen.preventAutoHideAsync.mock.calls.length > 0 &&
  SplashScreen.hide.mock.calls.length === 0;

beforeEach(() => SplashScreen.hide.mockClear());

test('the splash screen covers loading, and a recreated activity reuses the services', async () => {
  const { adapters } = getEnvironment();
  const openDatabase = jest.spyOn(adapters, 'openDatabase');
  render(<App adapters={adapters} />);
  expect(isSplashVisible()).toBe(true);
  await expectLabel('Full name');
  expect(isSplashVisible()).toBe(false);

  screen.unmount();
  render(<App adapters={adapters} />);

  await expectLabel('Full name');
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('an error in the first render is not covered by the splash screen', async () => {
  const { adapters } = getEnvironment();
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const useSettings = jest.spyOn(SettingsContext, 'useSettings').mockImplementation(() => {
    throw new Error('render failed');
  });
  render(<App adapters={adapters} />);

  await expectLabel('Retry');
  expect(isSplashVisible()).toBe(false);

  useSettings.mockRestore();
  logError.mockRestore();
  await pressControl('Retry');
  await expectLabel('Full name');
});

test('About discloses the metrics of ML Kit on iOS, which cannot block them', async () => {
  const { adapters, services } = getEnvironment();
  await services.profileService.saveProfile(TEST_PROFILE);
  render(<App adapters={adapters} />);

  await selectTab('Profile');
  await pressControl('About');

  await expectText(
    Platform.select({
      ios: /ML Kit.*usage statistics/,
      android: /no permission to use the internet/,
    }),
  );
});
