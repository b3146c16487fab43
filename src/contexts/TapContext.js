import { createContext, useContext } from 'react';

/** Holds `reportTap({ pageX, pageY })` of DoubleTapGuard. */
export const TapContext = createContext(null);

/** Returns a press handler that reports the tap, then calls `onPress` without arguments. */
export function usePressHandler(onPress) {
  const reportTap = useContext(TapContext);
  return (event) => {
    // A press by keyboard or screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX !== undefined) {
      reportTap?.({ pageX, pageY });
    }
    return onPress();
  };
}
