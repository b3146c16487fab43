import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { logWarning } from '../../utils/logging';
import { useAppStateListener } from '../common/useAppStateListener';
import { useOpenReport } from '../report/useOpenReport';

const SCHEDULE_TABLE_NAMES = ['settings', 'reports', 'blocks', 'absences'];

/** Keeps the notification schedule current, and opens the day of a reminder that is pressed. */
export function useReminder() {
  const { reminderService, changeService } = useServices();
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const openReport = useOpenReport();

  const updateSchedule = useCallback(() => {
    reminderService
      .updateSchedule(localizer)
      .catch((error) => logWarning('Updating the reminder schedule failed', error));
  }, [reminderService, localizer]);

  useAppStateListener('active', updateSchedule);
  useEffect(() => {
    updateSchedule();
    return changeService.addChangeListener((tableNames) => {
      if (tableNames.some((name) => SCHEDULE_TABLE_NAMES.includes(name))) {
        updateSchedule();
      }
    });
  }, [changeService, updateSchedule]);

  const handlePress = useEffectEvent((date) => {
    // Replace all would delete whatever is written in a report that opens above it.
    if (!navigation.getState().routes.some(({ name }) => name === 'Restore')) {
      openReport(date);
    }
  });
  useEffect(() => reminderService.addPressListener((date) => handlePress(date)), [reminderService]);
}
