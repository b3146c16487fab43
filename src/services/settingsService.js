export function createSettingsService({ settingsRepository }) {
  /** Stores `changes` and returns the complete settings. */
  async function updateSettings(changes) {
    await settingsRepository.updateSettings(changes);
    return settingsRepository.getSettings();
  }

  return { getSettings: settingsRepository.getSettings, updateSettings };
}
