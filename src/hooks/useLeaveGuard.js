import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useTask } from './useTask';

/**
 * While `isActive`, the back button and the back gesture leave the screen only if `confirmLeave()`
 * resolves to true. Returns `leaveScreen(action)`, which skips the guard and by default goes back.
 */
export function useLeaveGuard(isActive, confirmLeave) {
  const navigation = useNavigation();
  const { runTask } = useTask();
  const isBypassedRef = useRef(false);

  usePreventRemove(isActive, ({ data }) => {
    if (isBypassedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    runTask(async () => {
      if (await confirmLeave()) {
        navigation.dispatch(data.action);
      }
    });
  });

  return useCallback(
    (action) => {
      isBypassedRef.current = true;
      // A second tap during the exit transition must not pop the screen below.
      if (navigation.isFocused()) {
        navigation.dispatch(action ?? CommonActions.goBack());
      }
    },
    [navigation],
  );
}
