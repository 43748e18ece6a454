import {
  buildPlayCountEntries,
  playVideoAndGoBack,
  RECEIPT_VERIFICATION_ROUTE,
} from '../ad-actions';
import { defineScene, type SceneContext } from '../support/define-scene';

async function pressSettingsRow({ app, page }: SceneContext, title: string): Promise<void> {
  await app.openTab('Settings');
  const row = page.getByRole('button', { name: title });
  await row.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await row.click();
  await page.getByRole('alert').waitFor();
}

async function showInterstitial({ app, page, t }: SceneContext, adSource: string): Promise<void> {
  await app.open({ previewSettings: { adSource }, storageEntries: buildPlayCountEntries(4) });
  await app.openSong('밤편지');
  await playVideoAndGoBack(page, t);
  await page.getByRole('button', { name: t('ads.closeAd') }).waitFor();
}

for (const adSource of ['placeholder', 'campaign']) {
  defineScene(`ads-banner-${adSource}`, async ({ app, page }) => {
    await app.open({ previewSettings: { adSource } });
    await app.getSongRows().first().waitFor();
    await page.getByTestId('ad-banner').waitFor();
  });

  defineScene(`ads-interstitial-${adSource}`, scene => showInterstitial(scene, adSource));
}

defineScene('ads-banner-longest', async ({ app, page }) => {
  const campaign = {
    id: 'longest',
    headline: '올겨울 코인노래방 전 지점에서 평일 낮에 열 곡을 부르면 세 곡이 무료예요',
    actionLabel: '가까운 매장 찾아보고 쿠폰 받기',
    linkUrl: 'https://example.com/',
    body: null,
    imageUrl: null,
  };
  await page.route('**/api/ads?*', route => route.fulfill({ json: { campaigns: [campaign] } }));
  await app.open({ previewSettings: { adSource: 'server' } });
  await app.getSongRows().first().waitFor();
  await page.getByTestId('ad-banner').waitFor();
});

defineScene('ads-report', async ({ app, page, t }) => {
  await app.open({ previewSettings: { adSource: 'campaign' } });
  await page.getByRole('button', { name: t('ads.report.title') }).click();
});

defineScene('ads-report-failed', async scene => {
  const { page, t } = scene;
  await page.route('**/api/ads/reports', route => route.abort());
  await showInterstitial(scene, 'server');
  await page
    .getByRole('button', { name: t('ads.report.title') })
    .last()
    .click();
  await page.getByRole('button', { name: t('ads.report.reasons.other') }).click();
  await page.getByText(t('ads.report.failed')).waitFor();
});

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

defineScene('purchase-server-failed', async scene => {
  await scene.page.route('**/api/purchase/availability', route => route.abort());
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
