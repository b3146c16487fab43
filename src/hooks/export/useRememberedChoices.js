import { useState } from 'react';

import { useSettingsEditor } from '../profile/useSettingsEditor';

/**
 * Like `useSettingsEditor`, but a change applies at once: Generate must use what is on the screen,
 * even before the setting has been stored.
 */
export function useRememberedChoices() {
  const settingsEditor = useSettingsEditor();
  const [choices, setChoices] = useState({});
  const settings = { ...settingsEditor.settings, ...choices };

  const bindSetting = (settingName) => ({
    value: settings[settingName],
    onChange: (value) => {
      setChoices((currentChoices) => ({ ...currentChoices, [settingName]: value }));
      settingsEditor.bindSetting(settingName).onChange(value);
    },
  });

  return { settings, bindSetting };
}
