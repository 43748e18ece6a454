import { createInterstitialStore } from '../../src/ads/interstitial-store';
import type { Ad } from '../../src/services/ad-provider';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';

type InterstitialStore = ReturnType<typeof createInterstitialStore>;

async function loadPromotion(): Promise<Ad> {
  return { kind: 'remove_ads_promotion' };
}

function createStore({ storage = createFakeKeyValueStorage(), loadAd = loadPromotion } = {}) {
  return createInterstitialStore({ storage, loadAd });
}

async function playVideos(store: InterstitialStore, playCount: number): Promise<void> {
  store.getState().enterPlayer();
  for (let playIndex = 0; playIndex < playCount; playIndex++) {
    await store.getState().recordVideoPlay();
  }
}

/** Opens the Player, plays `playCount` videos and leaves. Returns whether the interstitial shows. */
async function runPlayerSession(store: InterstitialStore, playCount: number): Promise<boolean> {
  await playVideos(store, playCount);
  await store.getState().leavePlayer();
  return store.getState().isVisible;
}

it('shows the interstitial after every fifth play', async () => {
  const store = createStore();
  const playNumbersWithAd = [];

  for (let playNumber = 1; playNumber <= 12; playNumber++) {
    if (await runPlayerSession(store, 1)) {
      playNumbersWithAd.push(playNumber);
    }
  }

  expect(playNumbersWithAd).toEqual([5, 10]);
});

it('shows nothing when the fifth play is revoked', async () => {
  const store = createStore();
  await playVideos(store, 5);

  await store.getState().revokeVideoPlay();
  await store.getState().leavePlayer();

  expect(store.getState().isVisible).toBe(false);
});

it('shows nothing while the Player is open', async () => {
  const store = createStore();

  await playVideos(store, 6);

  expect(store.getState().isVisible).toBe(false);
});

it('shows nothing when the Player reopens before the interstitial appears', async () => {
  const store = createStore();
  await playVideos(store, 5);

  const pendingLeave = store.getState().leavePlayer();
  store.getState().enterPlayer();
  await pendingLeave;

  expect(store.getState().isVisible).toBe(false);
});

it('does not carry surplus plays over to the next interstitial', async () => {
  const store = createStore();
  await runPlayerSession(store, 9);

  expect(await runPlayerSession(store, 4)).toBe(false);
});

it('counts plays across a restart', async () => {
  const storage = createFakeKeyValueStorage();
  await runPlayerSession(createStore({ storage }), 4);

  expect(await runPlayerSession(createStore({ storage }), 1)).toBe(true);
});

it('does not repeat the interstitial after a restart', async () => {
  const storage = createFakeKeyValueStorage();
  await runPlayerSession(createStore({ storage }), 5);

  expect(await runPlayerSession(createStore({ storage }), 1)).toBe(false);
});

it('postpones an ad that failed to load until after the next play', async () => {
  const loadAd = jest.fn(loadPromotion).mockRejectedValueOnce(new Error('status=500'));
  const store = createStore({ loadAd });

  const visibilities = [await runPlayerSession(store, 5), await runPlayerSession(store, 1)];

  expect(visibilities).toEqual([false, true]);
});

it('does not show an ad that loads after the Player was left', async () => {
  const store: InterstitialStore = createStore({
    loadAd: () => store.getState().leavePlayer().then(loadPromotion),
  });

  await playVideos(store, 5);

  expect(store.getState().isVisible).toBe(false);
});

it('shows nothing when the count cannot be reset', async () => {
  const storage = createFakeKeyValueStorage();
  const store = createStore({ storage });
  await playVideos(store, 5);
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await store.getState().leavePlayer();

  expect(store.getState().isVisible).toBe(false);
});
