import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { OverflowMenu } from './OverflowMenu';
import { AppearanceProvider } from '../app/AppearanceProvider';

jest.useFakeTimers();

const device = { getLanguageCodes: () => ['en'], setThemeMode() {} };
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

testOnAndroid('Back closes an open menu and does not reach the navigator', async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const goBack = jest.fn(() => true);
  BackHandler.addEventListener('hardwareBackPress', goBack);
  const pressBack = () => act(() => void [...handlers].reverse().some((handler) => handler()));
  render(
    <AppearanceProvider device={device}>
      <OverflowMenu label="More" menuItems={[{ icon: 'delete', label: 'Delete' }]} />
    </AppearanceProvider>,
  );
  await act(async () => fireEvent.press(screen.getByLabelText('More')));
  expect(screen.getByText('Delete')).toBeOnTheScreen();

  pressBack();
  expect(screen.queryByText('Delete')).toBeNull();
  expect(goBack).not.toHaveBeenCalled();

  pressBack();
  expect(goBack).toHaveBeenCalledTimes(1);
});
