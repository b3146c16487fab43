import { useCallback, useState } from 'react';

import { useBackupStatusQuery } from './useBackupStatusQuery';
import { useServices } from '../../contexts/ServicesContext';
import { useOperation } from '../common/useOperation';
import { useToday } from '../common/useToday';

/** Starts with the notice that was last loaded, so that mounting moves nothing on the screen. */
export function useBackupNotice(queryOptions) {
  const { backupStatusService } = useServices();
  const { runOperation } = useOperation();
  const today = useToday();
  const [initialNotice] = useState(backupStatusService.getLatestNotice);
  const { data: notice = initialNotice } = useBackupStatusQuery(
    useCallback(() => backupStatusService.getNotice(today), [backupStatusService, today]),
    queryOptions,
  );
  return { notice, dismissNotice: () => runOperation(backupStatusService.dismissNotice) };
}
