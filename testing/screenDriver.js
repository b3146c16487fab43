import { act, configure, fireEvent, screen } from '@testing-library/react-native';

import { createFakeInterfaceAdapters } from './adapters/fakeInterfaceAdapters';
import { setUpEnvironment } from './setUpEnvironment';

/** A Thursday. */
const TEST_TIME = new Date(2026, 9, 15, 12);

/** Prepares a test file that renders App on a fresh install. Returns `getEnvironment()`. */
export function setUpScreenTests(overrideAdapters = createFakeInterfaceAdapters) {
  configure({ asyncUtilTimeout: 20_000 });
  jest.useFakeTimers({
    now: TEST_TIME,
    advanceTimers: true,
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setTimeout',
      'clearTimeout',
    ],
  });

  beforeEach(() => {
    // Real file and database operations update state at any time, which `act` cannot enclose.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  });
  return setUpEnvironment({ now: TEST_TIME, profile: null, overrideAdapters });
}

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
export const expectLabel = async (label) =>
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();

export async function pressControl(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

export async function selectTab(label) {
  // Paper's tab bar ignores touches until it has been measured.
  fireEvent(await screen.findByTestId('bottom-navigation-bar'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 80 } },
  });
  await pressControl(label);
}

export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
