import packageManifest from '../../package.json';

export function createDevice({ recordRequest }) {
  return {
    appVersion: packageManifest.version,
    getLanguageCodes: () => navigator.languages.map((languageTag) => languageTag.split('-')[0]),
    setKeepAwake: async (isEnabled) =>
      recordRequest('deviceRequests', { method: 'setKeepAwake', isEnabled }),
    setThemeMode(themeMode) {
      document.documentElement.style.colorScheme =
        themeMode === 'system' ? 'light dark' : themeMode;
    },
    openSystemSettings: async () =>
      recordRequest('deviceRequests', { method: 'openSystemSettings' }),
    isOnline: async () => navigator.onLine,
    excludeFromCloudBackup: async () => {},
  };
}
