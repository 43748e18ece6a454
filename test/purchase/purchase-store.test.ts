import { createPurchaseStore } from '../../src/purchase/purchase-store';
import { DAY_MS } from '../../src/storage/cache-expiry';
import { createErrorResponse, createFakeApi } from '../fakes/fake-api';
import { createFakeBillingClient, STORE_PURCHASE } from '../fakes/fake-billing-client';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';
import { addFakePurchaseRoutes, failVerification } from '../fakes/fake-purchase-routes';

function createStore(
  settings = { adsRemoved: false },
  keyValueStorage = createFakeKeyValueStorage(),
) {
  const api = createFakeApi();
  addFakePurchaseRoutes(api);
  const billingClient = createFakeBillingClient();
  const { runAction, refreshStatus } = createPurchaseStore({
    apiClient: api.client,
    billingClient,
    keyValueStorage,
    getAdsRemoved: () => settings.adsRemoved,
    setAdsRemoved: async adsRemoved => {
      settings.adsRemoved = adsRemoved;
    },
  }).getState();
  return { api, billingClient, settings, runAction, refreshStatus };
}

describe('the payment sheet', () => {
  it('stays closed when the server cannot verify this store', async () => {
    const { api, billingClient, runAction } = createStore();
    addFakePurchaseRoutes(api, { stores: ['google_play'] });

    await runAction('purchase');

    expect(billingClient.purchase).not.toHaveBeenCalled();
  });

  it('stays closed when the server is unreachable', async () => {
    const { api, billingClient, runAction } = createStore();
    api.setReachable(false);

    await runAction('purchase');

    expect(billingClient.purchase).not.toHaveBeenCalled();
  });

  it('stays closed when the store does not offer the product', async () => {
    const { billingClient, runAction } = createStore();
    billingClient.getPrice.mockResolvedValue(null);

    await runAction('purchase');

    expect(billingClient.purchase).not.toHaveBeenCalled();
  });

  it('stays closed when the product is owned', async () => {
    const { billingClient, runAction } = createStore();
    billingClient.setStatus('purchased');

    await runAction('purchase');

    expect(billingClient.purchase).not.toHaveBeenCalled();
  });

  it('stays closed while the store lists a pending payment', async () => {
    const { billingClient, runAction } = createStore();
    billingClient.setStatus('pending');

    await runAction('purchase');

    expect(billingClient.purchase).not.toHaveBeenCalled();
  });

  it('opens once for a double tap', async () => {
    const { billingClient, runAction } = createStore();
    billingClient.purchase.mockResolvedValue({ status: 'cancelled' });

    await Promise.all([runAction('purchase'), runAction('purchase')]);

    expect(billingClient.purchase).toHaveBeenCalledTimes(1);
  });
});

describe('a payment', () => {
  it('is acknowledged after verification', async () => {
    const { billingClient, runAction } = createStore();

    await runAction('purchase');

    expect(billingClient.acknowledgePurchase).toHaveBeenCalledWith(STORE_PURCHASE);
  });

  it('is not acknowledged while verification fails', async () => {
    const { api, billingClient, runAction } = createStore();
    failVerification(api);

    await runAction('purchase');

    expect(billingClient.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('keeps the ads when the server rejects the receipt', async () => {
    const { api, settings, runAction } = createStore();
    api.addRoute('POST', '/purchase/verify', () => createErrorResponse(422, 'invalid_receipt'));

    await runAction('purchase');

    expect(settings.adsRemoved).toBe(false);
  });

  it.each(['pending', 'refunded'] as const)(
    'keeps the ads when the server reports it as %s',
    async verifiedStatus => {
      const { api, settings, runAction } = createStore();
      addFakePurchaseRoutes(api, { verifiedStatus });

      await runAction('purchase');

      expect(settings.adsRemoved).toBe(false);
    },
  );

  it('becomes a restore when the store answers already_owned', async () => {
    const { billingClient, settings, runAction } = createStore();
    billingClient.purchase.mockResolvedValue({ status: 'already_owned' });
    billingClient.restore.mockResolvedValue({ status: 'purchased', purchase: STORE_PURCHASE });

    await runAction('purchase');

    expect(settings.adsRemoved).toBe(true);
  });

  it('is not revoked by a slow store query that started before it', async () => {
    const { billingClient, settings, runAction, refreshStatus } = createStore();
    billingClient.getPurchaseState.mockReturnValueOnce(
      new Promise(resolve => setTimeout(() => resolve({ status: 'not_purchased' }), 100)),
    );

    await Promise.all([refreshStatus(), runAction('purchase')]);

    expect(settings.adsRemoved).toBe(true);
  });
});

describe('a refresh', () => {
  it('keeps ads removed when the store query fails', async () => {
    const { billingClient, settings, refreshStatus } = createStore({ adsRemoved: true });
    billingClient.getPurchaseState.mockRejectedValue(new Error('SERVICE_DISCONNECTED'));

    await refreshStatus();

    expect(settings.adsRemoved).toBe(true);
  });

  it('does not verify a completed purchase again', async () => {
    const { api, runAction, refreshStatus } = createStore();
    await runAction('purchase');

    await refreshStatus();

    expect(api.requests.filter(({ path }) => path === '/purchase/verify')).toHaveLength(1);
  });
});

describe('a request for approval, which the App Store does not list', () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  it.each([
    ['prevents another purchase after a restart', DAY_MS - 1, 'pending'],
    ['expires after a day', DAY_MS, 'purchased'],
  ])('%s', async (_name, elapsedMs, expectedOutcome) => {
    jest.useFakeTimers();
    const storage = createFakeKeyValueStorage();
    const { billingClient, settings, runAction } = createStore(undefined, storage);
    billingClient.purchase.mockResolvedValue({ status: 'pending' });
    await runAction('purchase');

    jest.advanceTimersByTime(elapsedMs);

    expect(await createStore(settings, storage).runAction('purchase')).toBe(expectedOutcome);
  });

  it('removes the ads once it is approved', async () => {
    const { billingClient, settings, runAction, refreshStatus } = createStore();
    billingClient.purchase.mockResolvedValue({ status: 'pending' });
    await runAction('purchase');

    billingClient.setStatus('purchased');
    await refreshStatus();

    expect(settings.adsRemoved).toBe(true);
  });
});
