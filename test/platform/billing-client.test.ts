import { Platform } from 'react-native';

import { createBillingClient } from '../../src/platform/billing-client';
import NativeBilling, { type NativePurchase } from '../../src/platform/specs/NativeBilling';
import { emitNativeEvent } from '../fakes/fake-native-modules';

const APP_STORE_PURCHASE: NativePurchase = {
  id: '2000000001',
  signedData: 'header.payload.signature',
  isPending: false,
  isAcknowledged: false,
};

const PLAY_PURCHASE: NativePurchase = {
  id: 'purchase-token',
  signedData: '{"productId":"remove_ads"}',
  signature: 'c2lnbmF0dXJl',
  isPending: false,
  isAcknowledged: true,
};

const billingClient = createBillingClient();

afterEach(() => jest.restoreAllMocks());

it.each([
  { platform: 'android', store: 'google_play' },
  { platform: 'ios', store: 'app_store' },
] as const)('names the store $store on $platform', ({ platform, store }) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createBillingClient().store).toBe(store);
});

it('queries the price of the remove_ads product', async () => {
  jest
    .spyOn(NativeBilling, 'getPrice')
    .mockImplementation(async productId => (productId === 'remove_ads' ? '₩4,400' : null));

  expect(await billingClient.getPrice()).toBe('₩4,400');
});

describe('purchase', () => {
  it('returns an App Store receipt for a StoreKit transaction', async () => {
    jest
      .spyOn(NativeBilling, 'purchaseProduct')
      .mockResolvedValue({ status: 'purchased', purchase: APP_STORE_PURCHASE });

    expect(await billingClient.purchase()).toEqual({
      status: 'purchased',
      purchase: {
        id: '2000000001',
        isAcknowledged: false,
        receipt: { store: 'app_store', signedTransaction: 'header.payload.signature' },
      },
    });
  });

  it.each(['pending', 'cancelled', 'already_owned'] as const)('returns %s', async status => {
    jest.spyOn(NativeBilling, 'purchaseProduct').mockResolvedValue({ status });

    expect(await billingClient.purchase()).toEqual({ status });
  });

  it('rejects a purchased status without a purchase', async () => {
    jest.spyOn(NativeBilling, 'purchaseProduct').mockResolvedValue({ status: 'purchased' });

    await expect(billingClient.purchase()).rejects.toThrow('without a purchase');
  });
});

describe('getPurchaseState', () => {
  it('returns a Google Play receipt for a Play purchase', async () => {
    jest.spyOn(NativeBilling, 'getPurchase').mockResolvedValue(PLAY_PURCHASE);

    expect(await billingClient.getPurchaseState()).toEqual({
      status: 'purchased',
      purchase: {
        id: 'purchase-token',
        isAcknowledged: true,
        receipt: {
          store: 'google_play',
          purchaseData: '{"productId":"remove_ads"}',
          signature: 'c2lnbmF0dXJl',
        },
      },
    });
  });

  it('returns pending for an unpaid purchase', async () => {
    jest
      .spyOn(NativeBilling, 'getPurchase')
      .mockResolvedValue({ ...PLAY_PURCHASE, isPending: true });

    expect(await billingClient.getPurchaseState()).toEqual({ status: 'pending' });
  });

  it('rejects when the store query fails', async () => {
    jest.spyOn(NativeBilling, 'getPurchase').mockRejectedValue(new Error('responseCode=2'));

    await expect(billingClient.getPurchaseState()).rejects.toThrow('responseCode=2');
  });
});

it.each([
  { name: 'a completed purchase', purchase: PLAY_PURCHASE, isEntitled: true },
  {
    name: 'a pending purchase',
    purchase: { ...PLAY_PURCHASE, isPending: true },
    isEntitled: false,
  },
  { name: 'no purchase', purchase: null, isEntitled: false },
])('isEntitled returns $isEntitled for $name', async ({ purchase, isEntitled }) => {
  jest.spyOn(NativeBilling, 'getPurchase').mockResolvedValue(purchase);

  expect(await billingClient.isEntitled()).toBe(isEntitled);
});

describe('restore', () => {
  it('returns a purchase that appears only after synchronization', async () => {
    jest.spyOn(NativeBilling, 'synchronizePurchases').mockImplementation(async () => {
      jest.spyOn(NativeBilling, 'getPurchase').mockResolvedValue(APP_STORE_PURCHASE);
      return true;
    });

    expect(await billingClient.restore()).toMatchObject({ status: 'purchased' });
  });

  it('returns not_purchased when the account has no purchase', async () => {
    expect(await billingClient.restore()).toEqual({ status: 'not_purchased' });
  });

  it('returns cancelled when the sign-in prompt is cancelled', async () => {
    jest.spyOn(NativeBilling, 'synchronizePurchases').mockResolvedValue(false);

    expect(await billingClient.restore()).toEqual({ status: 'cancelled' });
  });
});

it('acknowledges a purchase by its ID', async () => {
  const acknowledgePurchase = jest.spyOn(NativeBilling, 'acknowledgePurchase');

  await billingClient.acknowledgePurchase({
    id: '2000000001',
    isAcknowledged: false,
    receipt: { store: 'app_store', signedTransaction: 'header.payload.signature' },
  });

  expect(acknowledgePurchase).toHaveBeenCalledWith('2000000001');
});

describe('subscribe', () => {
  it('delivers an update that the store emits as soon as it is observed', () => {
    const listener = jest.fn();
    jest
      .spyOn(NativeBilling, 'observePurchases')
      .mockImplementation(() => emitNativeEvent(NativeBilling.onPurchaseUpdate, undefined));

    billingClient.subscribe(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('delivers no update after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = billingClient.subscribe(listener);

    unsubscribe();
    emitNativeEvent(NativeBilling.onPurchaseUpdate, undefined);

    expect(listener).not.toHaveBeenCalled();
  });
});
