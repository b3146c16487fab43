import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useOperation } from './useOperation';

/**
 * While `isActive`, the back button and the back gesture leave the screen only if `confirmLeave()`
 * resolves to true. Returns `leaveScreen(action)`, which skips the guard and by default goes back.
 * It returns false, and the guard stays active, if another screen covers this one.
 */
export function useLeaveGuard(isActive, confirmLeave) {
  const navigation = useNavigation();
  const { runOperation } = useOperation();
  const isBypassedRef = useRef(false);

  usePreventRemove(isActive, ({ data }) => {
    if (isBypassedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    runOperation(async () => {
      if (await confirmLeave()) {
        navigation.dispatch(data.action);
      }
    });
  });

  return useCallback(
    (action) => {
      const isFocused = navigation.isFocused();
      if (isFocused) {
        isBypassedRef.current = true;
        navigation.dispatch(action ?? CommonActions.goBack());
      }
      return isFocused;
    },
    [navigation],
  );
}
