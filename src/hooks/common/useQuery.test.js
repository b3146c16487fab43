import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { useQuery } from './useQuery';
import { ServicesContext } from '../../contexts/ServicesContext';
import { createChangeService } from '../../services/changeService';
import { createQueryCache } from '../../services/queryCache';

async function renderQuery() {
  const commitListeners = new Set();
  const changeService = createChangeService({
    addCommitListener(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  });
  const services = { changeService, queryCache: createQueryCache({ changeService }) };
  const navigationListeners = {};
  const navigation = {
    isFocused: () => true,
    addListener(type, listener) {
      navigationListeners[type] = listener;
      return () => {};
    },
  };
  const createQuery = (cacheKey) => ({
    cacheKey,
    loadData: async () => ({ cacheKey, revision: changeService.getRevision() }),
  });
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </ServicesContext>
  );
  const hook = renderHook(({ loadData, cacheKey }) => useQuery(loadData, { cacheKey }), {
    wrapper,
    initialProps: createQuery('first'),
  });
  await act(async () => {});
  return {
    ...hook,
    createQuery,
    coverScreen: () => navigationListeners.blur(),
    commitWrite: () => act(async () => commitListeners.forEach((listener) => listener(['blocks']))),
    prefetchKey: (cacheKey) => act(() => services.queryCache.prefetchResult(createQuery(cacheKey))),
  };
}

test('a covered query skips a write, and takes a prefetched result of its own key only', async () => {
  const { result, coverScreen, commitWrite, prefetchKey } = await renderQuery();
  coverScreen();

  await commitWrite();
  await prefetchKey('second');
  expect(result.current.data).toEqual({ cacheKey: 'first', revision: 0 });

  await prefetchKey('first');
  expect(result.current.data).toEqual({ cacheKey: 'first', revision: 1 });
});

test('a new key renders its prefetched result synchronously, and loading keeps its identity', async () => {
  const { result, rerender, createQuery, commitWrite, prefetchKey } = await renderQuery();
  await prefetchKey('second');

  rerender(createQuery('second'));
  const { data } = result.current;
  expect(data).toEqual({ cacheKey: 'second', revision: 0 });
  await act(async () => {});
  expect(result.current.data).toBe(data);

  await commitWrite();
  expect(result.current.data).toEqual({ cacheKey: 'second', revision: 1 });
});
