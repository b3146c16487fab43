import { useCallback, useEffect, useRef, useState } from 'react';

import { useDebouncedValue } from './useDebouncedValue';
import { useQuery } from './useQuery';

const PAGE_SIZE = 50;

/** Runs `searchRecords(searchText, limit)` as the text changes. `listProps` are for CardList. */
export function useSearch(searchRecords) {
  const [searchText, setSearchText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const debouncedText = useDebouncedValue(searchText);
  const query = useQuery(
    useCallback(() => searchRecords(debouncedText, limit), [searchRecords, debouncedText, limit]),
  );

  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [debouncedText]);

  function changeSearchText(text) {
    setSearchText(text);
    setLimit(PAGE_SIZE);
  }

  function loadMore() {
    if (query.data?.length === limit) {
      setLimit(limit * 2);
    }
  }

  return {
    listProps: { ref: listRef, query, onEndReached: loadMore },
    searchText,
    changeSearchText,
    isFiltered: debouncedText.trim() !== '',
  };
}
