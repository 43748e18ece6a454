import {
  buildPlayCountEntries,
  getPromotionBanner,
  playVideoAndGoBack,
  RECEIPT_VERIFICATION_ROUTE,
} from './ad-actions';
import { expect, test } from './support/fixtures';

test('acceptance 12: the purchase removes the banners, also after a restart', async ({
  app,
  page,
  t,
}) => {
  await app.open({ previewSettings: { adSource: 'server' } });
  await expect(getPromotionBanner(page, t)).toBeVisible();
  await app.openTab('Search');
  await expect(getPromotionBanner(page, t)).toBeVisible();

  await app.openTab('Settings');
  await page.getByRole('button', { name: 'Remove ads' }).click();

  await expect(page.getByText('Ads removed. Thank you!')).toBeVisible();
  await expect(page.getByTestId('ad-banner')).toHaveCount(0);

  // With verification blocked, only the stored state can keep the banners away.
  await page.route(RECEIPT_VERIFICATION_ROUTE, route => route.abort());
  await app.restart();
  await app.searchSongs('밤편지');
  await expect(app.getSongRows('밤편지').first()).toBeVisible();
  await expect(page.getByTestId('ad-banner')).toHaveCount(0);
});

test('a receipt that the server rejects leaves the banner', async ({ app, page, t }) => {
  await page.route(RECEIPT_VERIFICATION_ROUTE, route =>
    route.continue({ postData: { ...route.request().postDataJSON(), signature: 'AAAA' } }),
  );
  await app.open();

  await getPromotionBanner(page, t).click();

  await expect(page.getByText(t('ads.toasts.unverified'))).toBeVisible();
  await expect(getPromotionBanner(page, t)).toBeVisible();
});

test('a reinstallation finds the purchase in the store account', async ({ app, page }) => {
  await app.open({ previewSettings: { ownership: 'purchased' } });

  await app.openTab('Settings');

  await expect(page.getByText('Ads removed', { exact: true })).toBeVisible();
});

test('an interstitial follows the fifth play, counted across a restart', async ({
  app,
  page,
  t,
}) => {
  await app.open({ storageEntries: buildPlayCountEntries(3) });
  await app.openSong('밤편지');
  await playVideoAndGoBack(page, t);
  await app.restart();
  await app.openSong('밤편지');

  await playVideoAndGoBack(page, t);

  await expect(page.getByRole('button', { name: 'Close ad' })).toBeVisible();
});

test('the server accepts a report of an ad', async ({ app, page }) => {
  await app.open({ previewSettings: { adSource: 'server' } });

  await page.getByRole('button', { name: 'Report this ad' }).click();
  await page.getByRole('button', { name: 'Something else' }).click();

  await expect(page.getByText('Ad reported. Thank you.')).toBeVisible();
});
