import { useCallback, useState } from 'react';

import { useDebouncedValue } from './useDebouncedValue';
import { useQuery } from './useQuery';

const PAGE_SIZE = 50;

/** Runs `searchRecords(searchText, limit)` as the text changes; `loadMore` raises the limit. */
export function useSearch(searchRecords) {
  const [searchText, setSearchText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const debouncedText = useDebouncedValue(searchText);
  const query = useQuery(
    useCallback(() => searchRecords(debouncedText, limit), [searchRecords, debouncedText, limit]),
  );

  function changeSearchText(text) {
    setSearchText(text);
    setLimit(PAGE_SIZE);
  }

  function loadMore() {
    if (query.data?.length === limit) {
      setLimit(limit * 2);
    }
  }

  return { query, searchText, changeSearchText, loadMore, isFiltered: debouncedText.trim() !== '' };
}
