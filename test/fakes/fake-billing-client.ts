import type {
  BillingClient,
  PurchaseState,
  StorePurchase,
} from '../../src/services/billing-client';

export const STORE_PURCHASE: StorePurchase = {
  id: 'purchase-1',
  receipt: { store: 'app_store', signedTransaction: 'header.payload.signature' },
  isAcknowledged: false,
};

export interface FakeBillingClient extends jest.Mocked<BillingClient> {
  /** Changes the store account outside the app, as an approval or a refund does. */
  setStatus(status: PurchaseState['status']): void;
}

/** Returns a store in which every payment succeeds. */
export function createFakeBillingClient(): FakeBillingClient {
  const listeners = new Set<() => void>();
  let state: PurchaseState = { status: 'not_purchased' };

  return {
    store: 'app_store',
    getPrice: jest.fn(async () => '₩3,300'),
    purchase: jest.fn(async () => {
      state = { status: 'purchased', purchase: STORE_PURCHASE };
      return state;
    }),
    restore: jest.fn(async () => state),
    getPurchaseState: jest.fn(async () => state),
    isEntitled: jest.fn(async () => state.status === 'purchased'),
    acknowledgePurchase: jest.fn(async purchase => {
      state = { status: 'purchased', purchase: { ...purchase, isAcknowledged: true } };
    }),
    subscribe: jest.fn(listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }),
    setStatus(status) {
      state = status === 'purchased' ? { status, purchase: STORE_PURCHASE } : { status };
      listeners.forEach(listener => listener());
    },
  };
}
