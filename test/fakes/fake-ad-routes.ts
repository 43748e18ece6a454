import type { Campaign, CampaignList } from '../../src/api/generated/types.gen';
import { createJsonResponse, type FakeApi } from './fake-api';

export const MICROPHONE_CAMPAIGN: Campaign = {
  id: 'microphone',
  headline: 'Wireless microphones',
  body: null,
  actionLabel: null,
  linkUrl: 'https://shop.test/microphones',
  imageUrl: null,
};

export function addFakeAdRoutes(api: FakeApi, campaigns: Campaign[] = []): void {
  api.addRoute('GET', '/ads', () => createJsonResponse<CampaignList>({ campaigns }));
}
