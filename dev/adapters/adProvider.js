const NORMAL_LOAD_DELAY_MS = 100;
// Longer than both load timeouts of the ad service.
const SLOW_LOAD_DELAY_MS = 8000;

const NATIVE_AD = {
  headline: 'Binders that last a career',
  body: 'Archive boxes, folders and labels, delivered to your office.',
  advertiser: 'Kenari Stationery',
};

export function createAdProvider({ hasControl, recordRequest, updateState }) {
  async function loadAd(method, { nonPersonalized }, ad) {
    recordRequest('adRequests', { method, nonPersonalized });
    const delayMs = hasControl('ads', 'slow') ? SLOW_LOAD_DELAY_MS : NORMAL_LOAD_DELAY_MS;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return hasControl('ads', 'none') ? null : ad;
  }

  /** AppHost shows RewardedAd while `onRewardedAdClose` is set. */
  async function showRewarded() {
    const isCompleted = await new Promise((resolve) => updateState({ onRewardedAdClose: resolve }));
    updateState({ onRewardedAdClose: null });
    return { isCompleted };
  }

  return {
    loadNative: (options) => loadAd('loadNative', options, NATIVE_AD),
    loadRewarded: (options) => loadAd('loadRewarded', options, { format: 'rewarded' }),
    showRewarded,
  };
}
