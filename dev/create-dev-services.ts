import { createProductionServices } from '../src/platform/create-production-services';
import type { Services } from '../src/services/services';
import { createDevBillingClient } from './create-dev-billing-client';
import { placeholderAdProvider } from './fakes/fake-ad-provider';
import { getDevApiUrl } from './get-dev-api-url';

export function createDevServices(): Services {
  const apiUrl = getDevApiUrl();
  return {
    ...createProductionServices({ apiUrl, storageName: 'hangok-dev' }),
    adProvider: placeholderAdProvider,
    billingClient: createDevBillingClient(apiUrl),
  };
}
