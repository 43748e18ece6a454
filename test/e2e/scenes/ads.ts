import { PLAY_COUNT_FORMAT, PLAY_COUNT_KEY } from '../../../src/ads/play-count-storage';
import { serializeDocument } from '../../../src/storage/stored-document';
import { playVideoAndGoBack, RECEIPT_VERIFICATION_ROUTE } from '../ad-actions';
import { defineScene, type SceneContext } from '../support/define-scene';

async function pressSettingsRow({ app, page }: SceneContext, title: string): Promise<void> {
  await app.openTab('Settings');
  const row = page.getByRole('button', { name: title });
  await row.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await row.click();
  await page.getByRole('alert').waitFor();
}

for (const adSource of ['placeholder', 'campaign']) {
  defineScene(`ads-banner-${adSource}`, async ({ app, page }) => {
    await app.open({ previewSettings: { adSource } });
    await app.getSongRows().first().waitFor();
    await page.getByTestId('ad-banner').waitFor();
  });

  defineScene(`ads-interstitial-${adSource}`, async ({ app, page, t }) => {
    await app.open({
      previewSettings: { adSource },
      storageEntries: { [PLAY_COUNT_KEY]: serializeDocument(PLAY_COUNT_FORMAT, 4) },
    });
    await app.openSong('밤편지');
    await playVideoAndGoBack(page, t);
    await page.getByRole('button', { name: t('ads.closeAd') }).waitFor();
  });
}

for (const paymentResult of ['purchased', 'pending', 'failed']) {
  defineScene(`purchase-${paymentResult}`, async scene => {
    await scene.app.open({ previewSettings: { paymentResult } });
    await pressSettingsRow(scene, scene.t('ads.removeAds'));
  });
}

defineScene('purchase-unverified', async scene => {
  await scene.page.route(RECEIPT_VERIFICATION_ROUTE, route => route.abort());
  await scene.app.open();
  await pressSettingsRow(scene, scene.t('ads.removeAds'));
});

defineScene('purchase-unavailable', async scene => {
  await scene.page.route('**/api/purchase/availability', route =>
    route.fulfill({ json: { stores: [] } }),
  );
  await scene.app.open();
  await pressSettingsRow(scene, scene.t('ads.removeAds'));
});

defineScene('purchase-offline', async scene => {
  await scene.app.open({ previewSettings: { network: 'offline' } });
  await pressSettingsRow(scene, scene.t('ads.removeAds'));
});

defineScene('purchase-restored', async scene => {
  await scene.app.open({ previewSettings: { ownership: 'purchased' } });
  await pressSettingsRow(scene, scene.t('ads.restorePurchase'));
});

defineScene('purchase-nothing-to-restore', async scene => {
  await scene.app.open();
  await pressSettingsRow(scene, scene.t('ads.restorePurchase'));
});

defineScene('purchase-refunded', async scene => {
  await scene.page.route(RECEIPT_VERIFICATION_ROUTE, route =>
    route.fulfill({ json: { status: 'refunded' } }),
  );
  await scene.app.open({ previewSettings: { ownership: 'purchased' } });
  await pressSettingsRow(scene, scene.t('ads.restorePurchase'));
});
