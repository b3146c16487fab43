import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useFeedback } from '../common/useFeedback';
import { useOperation } from '../common/useOperation';

export function useSettingsEditor() {
  const { reminderService } = useServices();
  const { settings, updateSettings } = useSettings();
  const localizer = useLocalizer();
  const { showError } = useFeedback();
  const { runOperation } = useOperation();

  /** Returns the `value` and `onChange` props of the control for `settingName`. */
  const bindSetting = (settingName) => ({
    value: settings[settingName],
    onChange: (value) => updateSettings({ [settingName]: value }).catch(showError),
  });

  const setReminderEnabled = (reminderEnabled) =>
    runOperation(async () => {
      if (reminderEnabled) {
        await reminderService.requirePermission(localizer);
      }
      await updateSettings({ reminderEnabled });
    });

  return { settings, bindSetting, setReminderEnabled };
}
