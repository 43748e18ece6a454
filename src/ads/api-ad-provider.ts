import type { ApiClient } from '../api/api-client';
import { listCampaigns } from '../api/generated/sdk.gen';
import type { ListCampaignsData } from '../api/generated/types.gen';
import { readResponse } from '../api/read-response';
import type { Ad, AdProvider } from '../services/ad-provider';

/** Selects one of the operator's campaigns at random, or the promotion if there is none. */
export function createApiAdProvider(apiClient: ApiClient): AdProvider {
  async function loadAd(query: ListCampaignsData['query']): Promise<Ad> {
    const { campaigns } = await readResponse(listCampaigns({ client: apiClient, query }));
    const campaign = campaigns[Math.floor(Math.random() * campaigns.length)];
    return campaign ? { kind: 'campaign', campaign } : { kind: 'remove_ads_promotion' };
  }

  return {
    loadBanner: language => loadAd({ language, placement: 'banner' }),
    loadInterstitial: language => loadAd({ language, placement: 'interstitial' }),
  };
}
