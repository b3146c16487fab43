import { adProvider } from './adProvider';

test('returns no ad and grants no reward', async () => {
  expect(await adProvider.loadNative({ nonPersonalized: true })).toBeNull();
  expect(await adProvider.loadRewarded({ nonPersonalized: false })).toBeNull();
  expect(await adProvider.showRewarded({})).toEqual({ isCompleted: false });
});
