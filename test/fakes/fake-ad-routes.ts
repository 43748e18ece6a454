import type { AdReport, Campaign, CampaignList } from '../../src/api/generated/types.gen';
import { createJsonResponse, type FakeApi } from './fake-api';

export const MICROPHONE_CAMPAIGN: Campaign = {
  id: 'microphone',
  headline: 'Wireless microphones',
  body: null,
  actionLabel: null,
  linkUrl: 'https://shop.test/microphones',
  imageUrl: null,
};

/** Returns the list to which received reports are added. */
export function addFakeAdRoutes(api: FakeApi, campaigns: Campaign[] = []): AdReport[] {
  const reports: AdReport[] = [];
  api.addRoute('GET', '/ads', () => createJsonResponse<CampaignList>({ campaigns }));
  api.addRoute('POST', '/ads/reports', ({ body }) => {
    reports.push(body as AdReport);
    return new Response(null, { status: 204 });
  });
  return reports;
}
