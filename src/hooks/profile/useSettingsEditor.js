import { useSettings } from '../../contexts/SettingsContext';
import { useFeedback } from '../common/useFeedback';

export function useSettingsEditor() {
  const { settings, updateSettings } = useSettings();
  const { showError } = useFeedback();

  /** Returns the `value` and `onChange` props of the control for `settingName`. */
  const bindSetting = (settingName) => ({
    value: settings[settingName],
    onChange: (value) => updateSettings({ [settingName]: value }).catch(showError),
  });

  return { settings, bindSetting };
}
