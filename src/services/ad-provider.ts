import type { AdReport, Campaign } from '../api/generated/types.gen';

export type Ad = { kind: 'campaign'; campaign: Campaign } | { kind: 'remove_ads_promotion' };

export type AdLanguage = 'en' | 'ko';

export type AdReportReason = AdReport['reason'];

/** Supplies the content of ads. A method rejects if its request fails. */
export interface AdProvider {
  loadBanner(language: AdLanguage): Promise<Ad>;
  loadInterstitial(language: AdLanguage): Promise<Ad>;
  /** Tells the operator about `ad`. A reported campaign is not loaded again until a restart. */
  reportAd(ad: Ad, reason: AdReportReason): Promise<void>;
}
