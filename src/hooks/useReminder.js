import { useEffect, useEffectEvent } from 'react';

import { useOpenReport } from './useOpenReport';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { logWarning } from '../utils/logging';

/** Keeps the notification schedule equal to the settings, and opens today's report on a press. */
export function useReminder() {
  const { reminderService, reportService } = useServices();
  const { settings } = useSettings();
  const localizer = useLocalizer();
  const openReport = useOpenReport();

  useEffect(() => {
    reminderService
      .updateSchedule(settings, localizer)
      .catch((error) => logWarning('Updating the reminder schedule failed', error));
  }, [reminderService, settings, localizer]);

  const handlePress = useEffectEvent(() => openReport(reportService.getToday()));
  useEffect(() => reminderService.addPressListener(() => handlePress()), [reminderService]);
}
