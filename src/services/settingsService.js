export function createSettingsService({ settingsRepository }) {
  /** Stores `changes` and returns the complete settings. */
  async function updateSettings(changes) {
    await settingsRepository.updateValues(changes);
    return settingsRepository.getValues();
  }

  return { getSettings: settingsRepository.getValues, updateSettings };
}
