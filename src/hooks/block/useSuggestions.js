import { useCallback } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { normalizeSearchText } from '../../utils/searchText';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useQuery } from '../common/useQuery';

const MAX_VISIBLE_UNITS = 5;

/** Returns the earlier tasks that match `description`. */
export function useTaskSuggestions(description) {
  const { suggestionService } = useServices();
  const searchText = useDebouncedValue(description.trim());
  const { data = [] } = useQuery(
    useCallback(
      () => (searchText === '' ? [] : suggestionService.suggestTasks(searchText)),
      [suggestionService, searchText],
    ),
    { isLive: false },
  );
  return data;
}

/** Returns the earlier units that contain `typedUnit` and differ from it. */
export function useUnitSuggestions(typedUnit) {
  const { data = [] } = useQuery(useServices().suggestionService.suggestUnits, {
    isLive: false,
  });
  const searchText = normalizeSearchText(typedUnit.trim());
  return data
    .filter((unit) => unit !== typedUnit.trim() && normalizeSearchText(unit).includes(searchText))
    .slice(0, MAX_VISIBLE_UNITS);
}
