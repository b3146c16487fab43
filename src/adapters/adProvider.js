/** The app links no ad network, so every request results in "no ad". */
export const adProvider = {
  loadNative: async () => null,
  loadRewarded: async () => null,
  showRewarded: async () => ({ isCompleted: false }),
};
