import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { logWarning } from '../utils/logging';

/**
 * Calls the memoized `loadData` when it changes and whenever the screen gains focus. `data` is
 * undefined until the first result, and keeps the previous result during a later load.
 */
export function useQuery(loadData, { reloadsOnFocus = true } = {}) {
  const [state, setState] = useState({ data: undefined, error: null });
  const latestRequestIdRef = useRef(0);
  const latestLoaderRef = useRef(null);

  const reloadData = useCallback(async () => {
    latestRequestIdRef.current += 1;
    const requestId = latestRequestIdRef.current;
    const nextState = { data: undefined, error: null };
    try {
      nextState.data = await loadData();
    } catch (error) {
      logWarning('loadData failed', error);
      nextState.error = error;
    }
    if (requestId === latestRequestIdRef.current) {
      setState(nextState);
    }
  }, [loadData]);

  useFocusEffect(
    useCallback(() => {
      if (reloadsOnFocus || latestLoaderRef.current !== reloadData) {
        latestLoaderRef.current = reloadData;
        reloadData();
      }
    }, [reloadData, reloadsOnFocus]),
  );

  return { ...state, reloadData };
}
