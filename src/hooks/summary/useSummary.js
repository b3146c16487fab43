import { useCallback } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useQuery } from '../common/useQuery';

/** Returns the query of `summaryService.getSummary`. */
export function useSummary(period) {
  const { summaryService } = useServices();
  return useQuery(useCallback(() => summaryService.getSummary(period), [summaryService, period]));
}
