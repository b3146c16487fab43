import { useCallback } from 'react';

import { useBackupStatusQuery } from './useBackupStatusQuery';
import { useServices } from '../../contexts/ServicesContext';
import { useOperation } from '../common/useOperation';
import { useToday } from '../common/useToday';

export function useBackupNotice() {
  const { backupStatusService } = useServices();
  const { runOperation } = useOperation();
  const today = useToday();
  const { data: notice } = useBackupStatusQuery(
    useCallback(() => backupStatusService.getNotice(today), [backupStatusService, today]),
  );
  return { notice, dismissNotice: () => runOperation(backupStatusService.dismissNotice) };
}
