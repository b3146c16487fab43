import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { logWarning } from '../../utils/logging';
import { useAppStateListener } from '../common/useAppStateListener';
import { useOperation } from '../common/useOperation';

/** `blockedReason` is `permissionDenied` or `noWorkingDays` while an enabled reminder cannot fire. */
export function useReminderSetting() {
  const { reminderService } = useServices();
  const { settings, updateSettings } = useSettings();
  const localizer = useLocalizer();
  const { runOperation } = useOperation();
  const [hasPermission, setHasPermission] = useState(true);

  const refreshPermission = useCallback(() => {
    reminderService
      .hasPermission()
      .then(setHasPermission, (error) =>
        logWarning('Reading the notification permission failed', error),
      );
  }, [reminderService]);
  useFocusEffect(refreshPermission);
  useAppStateListener('active', refreshPermission);

  const setEnabled = (reminderEnabled) =>
    runOperation(async () => {
      if (reminderEnabled) {
        await reminderService.requirePermission(localizer);
        setHasPermission(true);
      }
      await updateSettings({ reminderEnabled });
    });

  const blockedReason = hasPermission
    ? settings.workingDays.length === 0 && 'noWorkingDays'
    : 'permissionDenied';

  return {
    isEnabled: settings.reminderEnabled,
    blockedReason: settings.reminderEnabled && blockedReason,
    setEnabled,
  };
}
