import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useAppStateListener } from '../common/useAppStateListener';

/** Runs the automatic backup for as long as the calling component is mounted. */
export function useBackupSchedule() {
  const { automaticBackupService } = useServices();
  useEffect(() => automaticBackupService.startScheduling(), [automaticBackupService]);
  useAppStateListener('background', automaticBackupService.startPendingRun);
  // Another app can have deleted the directory meanwhile.
  useAppStateListener('active', automaticBackupService.scheduleRun);
}
