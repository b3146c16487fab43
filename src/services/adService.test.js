import { setUpEnvironment } from '../../testing/setUpEnvironment';
import { allowWarnings } from '../../testing/warnings';

const NATIVE_AD = { headline: 'Headline', body: 'Body', advertiser: 'Advertiser' };
const START_TIME = new Date('2026-10-14T05:00:00Z');
const adProvider = { loadNative: jest.fn(), loadRewarded: jest.fn(), showRewarded: jest.fn() };
const getEnvironment = setUpEnvironment({
  now: START_TIME,
  overrideAdapters: () => ({ adProvider }),
});
let adService;

beforeEach(() => {
  adService = getEnvironment().services.adService;
  adProvider.loadNative.mockReset().mockResolvedValue(NATIVE_AD);
  adProvider.loadRewarded.mockReset().mockResolvedValue({});
  adProvider.showRewarded.mockReset().mockResolvedValue({ isCompleted: true });
});

afterEach(() => jest.useRealTimers());

test('a completed view hides native ads for exactly 24 hours', async () => {
  expect(await adService.watchRewardedAd()).toBe('rewarded');

  getEnvironment().clock.now = new Date('2026-10-15T04:59:59Z');
  expect(await adService.loadNativeAd()).toBeNull();
  expect(adProvider.loadNative).not.toHaveBeenCalled();

  getEnvironment().clock.now = new Date('2026-10-15T05:00:00Z');
  expect(await adService.loadNativeAd()).toEqual(NATIVE_AD);
});

test.each([
  ['dismissed', () => adProvider.showRewarded.mockResolvedValue({ isCompleted: false })],
  ['unavailable', () => adProvider.loadRewarded.mockResolvedValue(null)],
  ['unavailable', () => adProvider.loadRewarded.mockRejectedValue(new Error('request refused'))],
])('the outcome %s grants nothing', async (expectedOutcome, configureProvider) => {
  allowWarnings(/request refused/);
  configureProvider();

  expect(await adService.watchRewardedAd()).toBe(expectedOutcome);
  expect(await adService.loadNativeAd()).toEqual(NATIVE_AD);
});

test('a native ad that loads slowly is dropped', async () => {
  jest.useFakeTimers();
  adProvider.loadNative.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 3000, NATIVE_AD)),
  );

  const request = adService.loadNativeAd();
  await jest.advanceTimersByTimeAsync(3000);

  expect(await request).toBeNull();
});

test.each([true, false])('nonPersonalizedAds %s reaches every request', async (nonPersonalized) => {
  await getEnvironment().services.settingsService.updateSettings({
    nonPersonalizedAds: nonPersonalized,
  });

  await adService.loadNativeAd();
  await adService.watchRewardedAd();

  expect(adProvider.loadNative).toHaveBeenCalledWith({ nonPersonalized });
  expect(adProvider.loadRewarded).toHaveBeenCalledWith({ nonPersonalized });
});
