import type { PurchaseAvailability, PurchaseVerification } from '../../src/api/generated/types.gen';
import { createErrorResponse, createJsonResponse, type FakeApi } from './fake-api';

interface FakePurchaseOptions {
  stores?: PurchaseAvailability['stores'];
  verifiedStatus?: PurchaseVerification['status'];
}

export function addFakePurchaseRoutes(
  api: FakeApi,
  { stores = ['app_store'], verifiedStatus = 'purchased' }: FakePurchaseOptions = {},
): void {
  api.addRoute('GET', '/purchase/availability', () =>
    createJsonResponse<PurchaseAvailability>({ stores }),
  );
  api.addRoute('POST', '/purchase/verify', () =>
    createJsonResponse<PurchaseVerification>({ status: verifiedStatus }),
  );
}

/** Makes verification answer 500 until the returned function is called. */
export function failVerification(api: FakeApi): () => void {
  return api.addRoute('POST', '/purchase/verify', () => createErrorResponse(500, 'internal_error'));
}
