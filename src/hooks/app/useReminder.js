import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { logWarning } from '../../utils/logging';
import { useOpenReport } from '../report/useOpenReport';

/** Keeps the notification schedule equal to the settings, and opens today's report on a press. */
export function useReminder() {
  const { reminderService, reportService } = useServices();
  const { settings } = useSettings();
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const openReport = useOpenReport();

  useEffect(() => {
    reminderService
      .updateSchedule(settings, localizer)
      .catch((error) => logWarning('Updating the reminder schedule failed', error));
  }, [reminderService, settings, localizer]);

  const handlePress = useEffectEvent(() => {
    // Replace all would delete whatever is written in a report that opens above it.
    if (!navigation.getState().routes.some(({ name }) => name === 'Restore')) {
      openReport(reportService.getToday());
    }
  });
  useEffect(() => reminderService.addPressListener(() => handlePress()), [reminderService]);
}
