import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MD3DarkTheme, PaperProvider } from 'react-native-paper';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));
jest.useFakeTimers();

const isIos = Platform.OS === 'ios';
const LABELS = { title: 'Pilih', confirm: 'Oke', cancel: 'Batal' };
const onConfirm = jest.fn();
const onDismiss = jest.fn();

function Picker(props) {
  return (
    <PaperProvider theme={MD3DarkTheme}>
      <DateTimePicker
        mode="time"
        value="08:00"
        language="en"
        labels={LABELS}
        onConfirm={onConfirm}
        onDismiss={onDismiss}
        {...props}
      />
    </PaperProvider>
  );
}

const getNativeProps = () => (isIos ? NativePicker : DateTimePickerAndroid.open).mock.lastCall[0];

function confirmSelection(date) {
  act(() => getNativeProps().onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
  if (isIos) {
    fireEvent.press(screen.getByRole('button', { name: LABELS.confirm }));
  }
}

beforeEach(() => jest.clearAllMocks());

test('converts dates in the local time zone and allows all of the maximum date', () => {
  render(<Picker mode="date" value="2026-09-01" maximumDate="2026-09-01" />);
  expect(getNativeProps()).toMatchObject({
    value: new Date(2026, 8, 1, 12),
    maximumDate: new Date(2026, 8, 1, 23, 59, 59),
    timeZoneName: undefined,
  });

  confirmSelection(new Date(2026, 7, 31, 12));

  expect(onConfirm.mock.calls).toEqual([['2026-08-31']]);
});

test.each(['00:00', '02:30', '23:59'])('picks %s in a zone without daylight saving', (time) => {
  render(<Picker />);
  expect(getNativeProps()).toMatchObject({
    value: new Date('2000-01-01T08:00Z'),
    timeZoneName: 'UTC',
  });

  confirmSelection(new Date(`2000-01-01T${time}Z`));

  expect(onConfirm.mock.calls).toEqual([[time]]);
});

test('applies the 24-hour clock and the platform appearance', () => {
  render(<Picker />);

  expect(getNativeProps()).toMatchObject(
    Platform.select({
      ios: { locale: 'en-GB', themeVariant: 'dark' },
      android: {
        is24Hour: true,
        positiveButton: { label: 'Oke' },
        negativeButton: { label: 'Batal' },
      },
    }),
  );
});

test('reports a cancellation', () => {
  render(<Picker />);

  if (isIos) {
    fireEvent.press(screen.getByRole('button', { name: LABELS.cancel }));
  } else {
    getNativeProps().onDismiss();
  }

  expect(onDismiss.mock.calls).toEqual([[]]);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('uses a new callback without reopening', () => {
  const nextOnConfirm = jest.fn();
  render(<Picker />);
  screen.rerender(<Picker onConfirm={nextOnConfirm} labels={{ ...LABELS }} />);

  confirmSelection(new Date('2000-01-01T09:15Z'));

  expect(nextOnConfirm).toHaveBeenCalledWith('09:15');
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test('closes on unmount without reporting a dismissal', () => {
  render(<Picker />);

  screen.unmount();
  getNativeProps().onDismiss?.();

  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual(isIos ? [] : [['time']]);
  expect(onDismiss).not.toHaveBeenCalled();
});
