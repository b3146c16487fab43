import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { logWarning } from '../../utils/logging';
import { shareStructure } from '../../utils/structuralSharing';

async function settleQuery(loadData) {
  try {
    return { data: await loadData(), error: null };
  } catch (error) {
    logWarning('loadData failed', error);
    return { data: undefined, error };
  }
}

/**
 * Calls the memoized `loadData` when it changes and, if `isLive`, after each committed write. A
 * covered screen loads again when it gains the focus. `data` is undefined until the first result, and
 * keeps the previous result during a later load. With a `cacheKey`, a prefetched result is used at once.
 */
export function useQuery(loadData, { isLive = true, cacheKey } = {}) {
  const { changeService, queryCache } = useServices();
  const [state, setState] = useState({ data: undefined, error: null });
  const latestRequestRef = useRef(null);

  const [renderedKey, setRenderedKey] = useState();
  if (cacheKey !== renderedKey) {
    setRenderedKey(cacheKey);
    const data = queryCache.getResult(cacheKey);
    if (data !== undefined) {
      setState(shareStructure(state, { data, error: null }));
    }
  }

  const reloadData = useCallback(async () => {
    const request = { loadData, revision: changeService.getRevision() };
    latestRequestRef.current = request;
    const nextState = await settleQuery(
      cacheKey ? () => queryCache.loadResult({ cacheKey, loadData }) : loadData,
    );
    if (request === latestRequestRef.current) {
      setState((currentState) => shareStructure(currentState, nextState));
    }
  }, [cacheKey, changeService, loadData, queryCache]);

  useFocusEffect(
    useCallback(() => {
      const request = latestRequestRef.current;
      if (
        request?.loadData !== loadData ||
        (isLive && request.revision !== changeService.getRevision())
      ) {
        reloadData();
      }
      return isLive ? changeService.addChangeListener(reloadData) : undefined;
    }, [changeService, isLive, loadData, reloadData]),
  );

  return { ...state, reloadData };
}
