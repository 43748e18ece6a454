import { screen } from '@testing-library/react-native';

import { PurchaseSection } from '../../../src/ui/purchase/PurchaseSection';
import { createErrorResponse } from '../../fakes/fake-api';
import { STORE_PURCHASE } from '../../fakes/fake-billing-client';
import { addFakePurchaseRoutes, failVerification } from '../../fakes/fake-purchase-routes';
import type { TestEnvironment } from '../../support/create-test-environment';
import {
  advanceTime,
  changeConnection,
  pressButton,
  renderWithProviders,
  waitUntilIdle,
} from '../../support/render-app';

function renderSection(environment?: TestEnvironment): Promise<TestEnvironment> {
  return renderWithProviders(<PurchaseSection />, environment);
}

describe('Remove ads', () => {
  it("shows the store's localized price", async () => {
    await renderSection();

    expect(screen.getByText('₩3,300')).toBeOnTheScreen();
  });

  it('is replaced by a confirmation after the purchase', async () => {
    await renderSection();

    await pressButton(/Remove ads/);

    expect(screen.getByText('Ads removed')).toBeOnTheScreen();
  });

  it('remains available after a cancelled payment', async () => {
    const { services } = await renderSection();
    services.billingClient.purchase.mockResolvedValue({ status: 'cancelled' });

    await pressButton(/Remove ads/);

    expect(screen.getByRole('button', { name: /Remove ads/ })).toBeEnabled();
  });

  it('explains that it needs a connection', async () => {
    await changeConnection(await renderSection(), false);

    await pressButton(/Remove ads/);

    expect(screen.getByText('Purchases need a connection')).toBeOnTheScreen();
  });

  it('explains that it is unavailable when the server has no store settings', async () => {
    const { api } = await renderSection();
    addFakePurchaseRoutes(api, { stores: [] });

    await pressButton(/Remove ads/);

    expect(screen.getByText("Ad removal isn't available right now")).toBeOnTheScreen();
  });

  it('can be retried from the toast of a store failure', async () => {
    const { services } = await renderSection();
    services.billingClient.purchase.mockRejectedValueOnce(new Error('SERVICE_UNAVAILABLE'));
    await pressButton(/Remove ads/);

    await pressButton('Try again');

    expect(screen.getByText('Ads removed')).toBeOnTheScreen();
  });

  it('names our server when that is what failed', async () => {
    const { api } = await renderSection();
    api.addRoute('GET', '/purchase/availability', () => createErrorResponse(500, 'internal_error'));

    await pressButton(/Remove ads/);

    expect(screen.getByText(/Couldn't reach Hangok's server/)).toBeOnTheScreen();
  });

  it('shows a pending payment', async () => {
    const { services } = await renderSection();
    services.billingClient.purchase.mockResolvedValue({ status: 'pending' });

    await pressButton(/Remove ads/);

    expect(screen.getByText('Waiting for payment approval')).toBeOnTheScreen();
  });

  it('shows a payment that is not verified yet', async () => {
    const { api } = await renderSection();
    failVerification(api);

    await pressButton(/Remove ads/);

    expect(screen.getByText('Confirming your purchase')).toBeOnTheScreen();
  });
});

describe('Restore purchase', () => {
  it('restores a purchase from the store account', async () => {
    const { services } = await renderSection();
    services.billingClient.restore.mockResolvedValue({
      status: 'purchased',
      purchase: STORE_PURCHASE,
    });

    await pressButton('Restore purchase');

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
  });

  it('reports that there is nothing to restore', async () => {
    await renderSection();

    await pressButton('Restore purchase');

    expect(screen.getByText('No purchase to restore')).toBeOnTheScreen();
  });
});

describe('without a user action', () => {
  it('removes ads when the store approves a payment', async () => {
    const { services } = await renderSection();

    services.billingClient.setStatus('purchased');
    await waitUntilIdle();

    expect(screen.getByText('Ads removed')).toBeOnTheScreen();
  });

  it('offers the purchase again after a refund', async () => {
    const { services } = await renderSection();
    await pressButton(/Remove ads/);

    services.billingClient.setStatus('not_purchased');
    await waitUntilIdle();

    expect(screen.getByRole('button', { name: /Remove ads/ })).toBeOnTheScreen();
  });

  it('retries verification until it succeeds', async () => {
    const { api } = await renderSection();
    const restoreVerification = failVerification(api);
    await pressButton(/Remove ads/);
    await advanceTime(60_000);

    restoreVerification();
    await advanceTime(30_000);

    expect(screen.getByText('Ads removed')).toBeOnTheScreen();
  });

  it('retries verification at the next launch', async () => {
    const environment = await renderSection();
    const restoreVerification = failVerification(environment.api);
    await pressButton(/Remove ads/);
    screen.unmount();

    restoreVerification();
    await renderSection(environment);

    expect(screen.getByText('Ads removed')).toBeOnTheScreen();
  });

  it('retries the acknowledgement only until it succeeds', async () => {
    const { services } = await renderSection();
    services.billingClient.acknowledgePurchase.mockRejectedValueOnce(new Error('NETWORK_ERROR'));
    await pressButton(/Remove ads/);

    await advanceTime(120_000);

    expect(services.billingClient.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  it("keeps ads removed at an offline launch, even if the store's cache is empty", async () => {
    const environment = await renderSection();
    await pressButton(/Remove ads/);
    screen.unmount();

    environment.setOnline(false);
    environment.services.billingClient.setStatus('not_purchased');
    await renderSection(environment);

    expect(screen.getByText('Ads removed')).toBeOnTheScreen();
  });
});
