import type { BillingClient } from '../../../src/services/billing-client';
import {
  createFakeBillingClient,
  type OwnershipStatus,
  type PaymentResult,
} from '../../fakes/fake-billing-client';
import { createPreviewSetting } from '../preview-setting';
import { fetchWhileOnline } from './network';

export const paymentResultSetting = createPreviewSetting<PaymentResult>(
  'paymentResult',
  'purchased',
);
export const ownershipSetting = createPreviewSetting<OwnershipStatus>('ownership', 'not_purchased');

export function createPreviewBillingClient(apiUrl: string): BillingClient {
  return createFakeBillingClient({
    apiUrl,
    fetch: fetchWhileOnline,
    requestPayment: async () => paymentResultSetting.getValue(),
    readOwnership: async () => ownershipSetting.getValue(),
    writeOwnership: async status => ownershipSetting.setValue(status),
    subscribe: ownershipSetting.subscribe,
  });
}
