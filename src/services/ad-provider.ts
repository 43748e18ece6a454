import type { Campaign } from '../api/generated/types.gen';

export type Ad = { kind: 'campaign'; campaign: Campaign } | { kind: 'remove_ads_promotion' };

export type AdLanguage = 'en' | 'ko';

/** Supplies the content of ads. A method rejects if its ad cannot be loaded. */
export interface AdProvider {
  loadBanner(language: AdLanguage): Promise<Ad>;
  loadInterstitial(language: AdLanguage): Promise<Ad>;
}
