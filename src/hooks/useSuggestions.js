import { useCallback } from 'react';

import { useDebouncedValue } from './useDebouncedValue';
import { useQuery } from './useQuery';
import { useServices } from '../contexts/ServicesContext';
import { normalizeSearchText } from '../utils/searchText';

const MAX_VISIBLE_UNITS = 5;

/** Returns the earlier tasks that match `description`; none while it is blank. */
export function useTaskSuggestions(description) {
  const { suggestionService } = useServices();
  const searchText = useDebouncedValue(description.trim());
  const { data = [] } = useQuery(
    useCallback(
      () => (searchText === '' ? [] : suggestionService.suggestTasks(searchText)),
      [suggestionService, searchText],
    ),
    { reloadsOnFocus: false },
  );
  return description.trim() === '' ? [] : data;
}

/** Returns the earlier units that contain `typedUnit` and differ from it. */
export function useUnitSuggestions(typedUnit) {
  const { data = [] } = useQuery(useServices().suggestionService.suggestUnits, {
    reloadsOnFocus: false,
  });
  const searchText = normalizeSearchText(typedUnit.trim());
  return data
    .filter((unit) => unit !== typedUnit.trim() && normalizeSearchText(unit).includes(searchText))
    .slice(0, MAX_VISIBLE_UNITS);
}
