import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useQuery } from '../common/useQuery';

/** `useQuery` for data that also depends on the backup state, whose writes reload no other query. */
export function useBackupStatusQuery(loadData, options) {
  const { automaticBackupService } = useServices();
  const query = useQuery(loadData, options);
  const { reloadData } = query;
  useEffect(
    () => automaticBackupService.addStatusListener(reloadData),
    [automaticBackupService, reloadData],
  );
  return query;
}
