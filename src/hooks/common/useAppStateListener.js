import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` whenever the app enters `expectedState`: `active` or `background`. */
export function useAppStateListener(expectedState, listener) {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === expectedState) {
        notifyListener();
      }
    });
    return () => subscription.remove();
  }, [expectedState]);
}
