import type { ApiClient } from '../api/api-client';
import { hasHttpStatus } from '../api/api-error';
import { listCampaigns, reportAd } from '../api/generated/sdk.gen';
import type { ListCampaignsData } from '../api/generated/types.gen';
import { readResponse } from '../api/read-response';
import type { Ad, AdProvider } from '../services/ad-provider';

/** Selects one of the operator's campaigns at random, or the promotion if there is none. */
export function createApiAdProvider(apiClient: ApiClient): AdProvider {
  const reportedCampaignIds = new Set<string | null>();

  async function loadAd(query: ListCampaignsData['query']): Promise<Ad> {
    const { campaigns } = await readResponse(listCampaigns({ client: apiClient, query }));
    const candidates = campaigns.filter(({ id }) => !reportedCampaignIds.has(id));
    const campaign = candidates[Math.floor(Math.random() * candidates.length)];
    return campaign ? { kind: 'campaign', campaign } : { kind: 'remove_ads_promotion' };
  }

  return {
    loadBanner: language => loadAd({ language, placement: 'banner' }),
    loadInterstitial: language => loadAd({ language, placement: 'interstitial' }),
    async reportAd(ad, reason) {
      const campaignId = ad.kind === 'campaign' ? ad.campaign.id : null;
      try {
        await readResponse(reportAd({ client: apiClient, body: { campaignId, reason } }));
      } catch (error) {
        // 404 means that the operator has already deleted the campaign.
        if (!hasHttpStatus(error, 404)) {
          throw error;
        }
      }
      reportedCampaignIds.add(campaignId);
    },
  };
}
