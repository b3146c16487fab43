import { createContext, useContext, useMemo } from 'react';

import { useServices } from './ServicesContext';
import { useStoredValue } from './useStoredValue';

const SettingsContext = createContext(null);

export function SettingsProvider({ initialSettings, children }) {
  const { getSettings, updateSettings } = useServices().settingsService;
  const settings = useStoredValue(initialSettings, 'settings', getSettings);
  const value = useMemo(() => ({ settings, updateSettings }), [settings, updateSettings]);
  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings() {
  return useContext(SettingsContext);
}
