import { createApiAdProvider } from '../../src/ads/api-ad-provider';
import type { Campaign } from '../../src/api/generated/types.gen';
import { addFakeAdRoutes, MICROPHONE_CAMPAIGN } from '../fakes/fake-ad-routes';
import { createFakeApi } from '../fakes/fake-api';

function createProvider(campaigns: Campaign[]) {
  const api = createFakeApi();
  addFakeAdRoutes(api, campaigns);
  return { api, provider: createApiAdProvider(api.client) };
}

afterEach(() => {
  jest.spyOn(Math, 'random').mockRestore();
});

it.each([
  [0, 'first'],
  [0.99, 'second'],
])('with the random value %d selects the %s campaign', async (randomValue, expectedId) => {
  const { provider } = createProvider(
    ['first', 'second'].map(id => ({ ...MICROPHONE_CAMPAIGN, id })),
  );
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  expect(await provider.loadBanner('en')).toMatchObject({ campaign: { id: expectedId } });
});

it('returns the promotion when the operator has no campaign', async () => {
  const { provider } = createProvider([]);

  expect(await provider.loadBanner('en')).toEqual({ kind: 'remove_ads_promotion' });
});

it('requests campaigns by language and placement', async () => {
  const { api, provider } = createProvider([]);

  await provider.loadInterstitial('ko');

  expect(api.requests[0]?.query).toEqual({ language: 'ko', placement: 'interstitial' });
});
