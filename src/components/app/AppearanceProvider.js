import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { THEMES_BY_SCHEME } from '../../constants/theme';
import { LocalizerContext } from '../../contexts/LocalizerContext';
import { createLocalizer, resolveLanguage } from '../../i18n/localizer';
import { logWarning } from '../../utils/logging';
import { Icon } from '../common/Icon';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

/** Provides the theme and the language. Without `settings`, both follow the device. */
export function AppearanceProvider({ device, settings, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeMode = settings?.themeMode ?? 'system';
  const theme = THEMES_BY_SCHEME[themeMode] ?? THEMES_BY_SCHEME[systemScheme];
  const language = resolveLanguage(settings?.language, device.getLanguageCodes());
  const localizer = useMemo(() => createLocalizer(language), [language]);

  useEffect(() => {
    device.setThemeMode(themeMode);
  }, [device, themeMode]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background).catch((error) =>
      logWarning('Setting the root background color failed', error),
    );
  }, [theme]);

  return (
    <LocalizerContext value={localizer}>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </LocalizerContext>
  );
}
