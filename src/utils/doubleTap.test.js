import { createPressHandler } from './doubleTap';

jest.useFakeTimers();

test.each([
  ['ignores a quick tap on another control at that position', 'Mark final', 200, 305, 0],
  ['accepts a later tap', 'Mark final', 500, 305, 1],
  ['accepts a tap at another position', 'Mark final', 200, 100, 1],
  ['accepts a repeated tap on the same control', 'Save', 200, 305, 1],
])('after Save, the handler %s', (_, label, delayMs, pageX, expectedCallCount) => {
  const onPress = jest.fn();
  createPressHandler('Save', jest.fn())({ nativeEvent: { pageX: 300, pageY: 800 } });
  jest.advanceTimersByTime(delayMs);

  createPressHandler(label, onPress)({ nativeEvent: { pageX, pageY: 800 } });

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
