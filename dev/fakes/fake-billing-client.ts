import type { FetchFunction } from '../../src/api/fetch-with-timeout';
import type {
  BillingClient,
  PurchaseState,
  StorePurchase,
} from '../../src/services/billing-client';

export type OwnershipStatus = PurchaseState['status'];
export type PaymentResult = 'purchased' | 'pending' | 'cancelled' | 'failed';

interface FakeBillingOptions {
  apiUrl: string;
  fetch: FetchFunction;
  /** Stands in for the store's payment sheet. */
  requestPayment(): Promise<PaymentResult>;
  readOwnership(): Promise<OwnershipStatus>;
  writeOwnership(status: OwnershipStatus): Promise<void>;
  subscribe(listener: () => void): () => void;
}

/** A store whose receipts the dev API signs with a test key, and then really verifies. */
export function createFakeBillingClient({
  apiUrl,
  fetch,
  requestPayment,
  readOwnership,
  writeOwnership,
  subscribe,
}: FakeBillingOptions): BillingClient {
  let isAcknowledged = false;

  async function getPurchaseState(): Promise<PurchaseState> {
    const status = await readOwnership();
    return status === 'purchased' ? { status, purchase: await fetchPurchase() } : { status };
  }

  async function fetchPurchase(): Promise<StorePurchase> {
    const response = await fetch(new Request(`${apiUrl}/dev/receipt`));
    return { id: 'test-purchase', receipt: await response.json(), isAcknowledged };
  }

  return {
    store: 'google_play',
    getPrice: async () => '₩3,300',
    async purchase() {
      const status = await requestPayment();
      if (status === 'failed') {
        throw new Error('The fake store returned paymentResult=failed');
      }
      if (status !== 'cancelled') {
        await writeOwnership(status);
      }
      return status === 'purchased' ? { status, purchase: await fetchPurchase() } : { status };
    },
    restore: getPurchaseState,
    getPurchaseState,
    isEntitled: async () => (await readOwnership()) === 'purchased',
    async acknowledgePurchase() {
      isAcknowledged = true;
    },
    subscribe,
  };
}
