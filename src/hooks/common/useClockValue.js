import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 5000;

// Timers are suspended in the background, so a return to the foreground also notifies.
function subscribeToClock(listener) {
  const timerId = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timerId);
    subscription.remove();
  };
}

/** Returns the primitive `getValue()`, and re-renders when the passage of time changes it. */
export function useClockValue(getValue) {
  return useSyncExternalStore(subscribeToClock, getValue);
}
