import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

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
  const prefetchedData = useMemo(() => queryCache.getResult(cacheKey), [cacheKey, queryCache]);
  const usesPrefetchedData = state.cacheKey !== cacheKey && prefetchedData !== undefined;

  const setResult = useCallback(
    (result) =>
      setState((currentState) => {
        const nextState = { ...result, cacheKey };
        // The first result of a key keeps its identity, because it can be the rendered `prefetchedData`.
        return currentState.cacheKey === cacheKey
          ? shareStructure(currentState, nextState)
          : nextState;
      }),
    [cacheKey],
  );

  // A covered screen also takes a prefetched result, so that it reappears with its current content.
  useEffect(
    () =>
      queryCache.addPrefetchListener((prefetchedKey, data) => {
        const isOutdated = latestRequestRef.current?.revision !== changeService.getRevision();
        if (prefetchedKey === cacheKey && isOutdated) {
          setResult({ data, error: null });
        }
      }),
    [cacheKey, changeService, queryCache, setResult],
  );

  const reloadData = useCallback(async () => {
    const request = { loadData, revision: changeService.getRevision() };
    latestRequestRef.current = request;
    const result = await settleQuery(
      cacheKey ? () => queryCache.loadResult({ cacheKey, loadData }) : loadData,
    );
    if (request === latestRequestRef.current) {
      setResult(result);
    }
  }, [cacheKey, changeService, loadData, queryCache, setResult]);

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

  return {
    data: usesPrefetchedData ? prefetchedData : state.data,
    error: usesPrefetchedData ? null : state.error,
    reloadData,
  };
}
