import { createStore, type StoreApi } from 'zustand';

import { logError } from '../logging/logger';
import type { Ad } from '../services/ad-provider';
import type { KeyValueStorage } from '../services/key-value-storage';
import { createTaskQueue } from '../storage/task-queue';
import { readPlayCount, writePlayCount } from './play-count-storage';

const PLAY_COUNT_PER_INTERSTITIAL = 5;

export interface InterstitialState {
  /** The last ad shown. It remains after `hideInterstitial`, for the closing animation. */
  ad: Ad | null;
  isVisible: boolean;
  enterPlayer: () => void;
  recordVideoPlay: () => Promise<void>;
  /** Subtracts the last play, whose video the platform then blocked. */
  revokeVideoPlay: () => Promise<void>;
  /** Shows an ad after `PLAY_COUNT_PER_INTERSTITIAL` plays, unless the ad is still loading. */
  leavePlayer: () => Promise<void>;
  /** Shows a due ad between two songs of a playlist, while the Player stays open. */
  startAdBreak: () => Promise<void>;
  hideInterstitial: () => void;
}

interface InterstitialDependencies {
  storage: KeyValueStorage;
  loadAd: () => Promise<Ad>;
}

export function createInterstitialStore({
  storage,
  loadAd,
}: InterstitialDependencies): StoreApi<InterstitialState> {
  const enqueueWrite = createTaskQueue();
  let preloadedAd: Ad | null = null;
  let isPlayerOpen = false;

  async function addToPlayCount(difference: number): Promise<number> {
    const playCount = Math.max((await readPlayCount(storage)) + difference, 0);
    await writePlayCount(storage, playCount);
    return playCount;
  }

  async function recordVideoPlay(): Promise<void> {
    const playCount = await enqueueWrite(() => addToPlayCount(1));
    if (playCount >= PLAY_COUNT_PER_INTERSTITIAL) {
      preloadedAd = await loadAd();
    }
  }

  async function showDueAd(canShow: () => boolean): Promise<void> {
    const ad = preloadedAd;
    preloadedAd = null;
    if (ad === null || (await readPlayCount(storage)) < PLAY_COUNT_PER_INTERSTITIAL) {
      return;
    }
    // The count is reset first, so a restart or a failed write cannot cause a second ad.
    await writePlayCount(storage, 0);
    store.setState({ ad, isVisible: canShow() });
  }

  const store = createStore<InterstitialState>(set => ({
    ad: null,
    isVisible: false,
    enterPlayer: () => {
      isPlayerOpen = true;
      set({ isVisible: false });
    },
    recordVideoPlay: () => recordVideoPlay().catch(logError),
    revokeVideoPlay: async () => {
      await enqueueWrite(() => addToPlayCount(-1)).catch(logError);
    },
    leavePlayer: () => {
      isPlayerOpen = false;
      return enqueueWrite(() => showDueAd(() => !isPlayerOpen)).catch(logError);
    },
    startAdBreak: () => enqueueWrite(() => showDueAd(() => true)).catch(logError),
    hideInterstitial: () => set({ isVisible: false }),
  }));
  return store;
}
