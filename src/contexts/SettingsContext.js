import { createContext, useContext, useMemo, useState } from 'react';

import { useServices } from './ServicesContext';

const SettingsContext = createContext(null);

export function SettingsProvider({ initialSettings, children }) {
  const { settingsService } = useServices();
  const [settings, setSettings] = useState(initialSettings);
  const value = useMemo(
    () => ({
      settings,
      updateSettings: async (changes) => setSettings(await settingsService.updateSettings(changes)),
      reloadSettings: async () => setSettings(await settingsService.getSettings()),
    }),
    [settings, settingsService],
  );
  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings() {
  return useContext(SettingsContext);
}
