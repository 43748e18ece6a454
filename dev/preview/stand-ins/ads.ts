import { createApiAdProvider } from '../../../src/ads/api-ad-provider';
import type { ApiClient } from '../../../src/api/api-client';
import type { AdProvider } from '../../../src/services/ad-provider';
import {
  failingAdProvider,
  placeholderAdProvider,
  sampleCampaignAdProvider,
} from '../../fakes/fake-ad-provider';
import { createPreviewSetting } from '../preview-setting';

type AdSource = 'placeholder' | 'campaign' | 'server' | 'failure';

export const adSourceSetting = createPreviewSetting<AdSource>('adSource', 'placeholder');

export function createPreviewAdProvider(apiClient: ApiClient): AdProvider {
  const providersBySource: Record<AdSource, AdProvider> = {
    placeholder: placeholderAdProvider,
    campaign: sampleCampaignAdProvider,
    server: createApiAdProvider(apiClient),
    failure: failingAdProvider,
  };
  // The app receives its services once, at launch.
  adSourceSetting.subscribe(() => location.reload());
  return providersBySource[adSourceSetting.getValue()];
}
