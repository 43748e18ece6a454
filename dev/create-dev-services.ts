import { createProductionServices } from '../src/platform/create-production-services';
import type { Services } from '../src/services/services';
import { getDevApiUrl } from './get-dev-api-url';

export function createDevServices(): Services {
  return createProductionServices({ apiUrl: getDevApiUrl(), storageName: 'hangok-dev' });
}
