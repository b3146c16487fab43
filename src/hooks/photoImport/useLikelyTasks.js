import { useCallback } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { findLikelyTasks } from '../../domain/routine';
import { useQuery } from '../common/useQuery';

/** Returns the tasks that are likely at `startTime` on `date`, other than those of `blocks`. */
export function useLikelyTasks(date, startTime, blocks) {
  const { photoImportService } = useServices();
  const { data: recentBlocks = [] } = useQuery(
    useCallback(() => photoImportService.listRecentBlocks(date), [photoImportService, date]),
    { isLive: false },
  );
  return findLikelyTasks(recentBlocks, { date, blocks }, startTime);
}
