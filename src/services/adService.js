import { addHours } from 'date-fns/addHours';

import { throwIfCancelled } from '../domain/errors';
import { logWarning } from '../utils/logging';
import { raceWithTimeout } from '../utils/timeout';

const NATIVE_LOAD_TIMEOUT_MS = 2000;
const REWARDED_LOAD_TIMEOUT_MS = 5000;
const AD_FREE_HOURS = 24;

export function createAdService({ adProvider, settingsRepository, getCurrentTime }) {
  function isAdFree({ adsFreeUntil }) {
    return adsFreeUntil !== null && new Date(adsFreeUntil) > getCurrentTime();
  }

  /** Returns null if the provider has no ad, fails or exceeds `timeoutMs`. */
  async function requestAd(methodName, { nonPersonalizedAds }, timeoutMs) {
    try {
      const request = adProvider[methodName]({ nonPersonalized: nonPersonalizedAds });
      return await raceWithTimeout(request, timeoutMs, () => null);
    } catch (error) {
      logWarning(`adProvider.${methodName} failed`, error);
      return null;
    }
  }

  async function loadNativeAd() {
    const settings = await settingsRepository.getValues();
    return isAdFree(settings) ? null : requestAd('loadNative', settings, NATIVE_LOAD_TIMEOUT_MS);
  }

  /**
   * Returns `unavailable`, `dismissed` or `rewarded`. Only a completed view is rewarded. An ad that
   * loads after `signal` is aborted is not shown.
   */
  async function watchRewardedAd({ signal } = {}) {
    const settings = await settingsRepository.getValues();
    const ad = await requestAd('loadRewarded', settings, REWARDED_LOAD_TIMEOUT_MS);
    throwIfCancelled(signal);
    if (!ad) {
      return 'unavailable';
    }
    const { isCompleted } = await adProvider.showRewarded(ad);
    if (!isCompleted) {
      return 'dismissed';
    }
    const adsFreeUntil = addHours(getCurrentTime(), AD_FREE_HOURS).toISOString();
    await settingsRepository.updateValues({ adsFreeUntil });
    return 'rewarded';
  }

  return { isAdFree, loadNativeAd, watchRewardedAd };
}
