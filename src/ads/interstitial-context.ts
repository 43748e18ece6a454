import { createStoreContext } from '../services/create-store-context';
import type { InterstitialState } from './interstitial-store';

export const { Context: InterstitialContext, useSelector: useInterstitial } =
  createStoreContext<InterstitialState>('interstitial');
