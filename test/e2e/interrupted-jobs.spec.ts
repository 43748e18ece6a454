// Each user's main job, with a dropped connection, double taps and a restart between the steps.
import { AccountDriver } from './account/account-driver';
import { FAVORITES_ENTRIES } from './account/favorites-entries';
import { RECEIPT_VERIFICATION_ROUTE } from './ad-actions';
import { expect, test } from './support/fixtures';
import { waitForPlaybackPosition } from './video-locators';

test('a singer reads a number from a recent search', async ({ app, page }) => {
  await app.open();
  await app.searchSongs('ㅅㄹㅎㅈㅁ');
  await app.getSongRows('사랑했지만').first().dblclick();
  await app.goOffline();
  await app.restart();

  await app.openTab('Search');
  await page.getByTestId('recent-search').click();

  await expect(app.getSongRows().first()).toHaveAccessibleName('사랑했지만, 김광석, TJ 1102');
});

test('a home singer plays a video sideways', async ({ app, page }) => {
  await app.open();
  await app.getSongRows().first().waitFor();
  await app.goOffline();
  await app.restart();
  await app.openSong('밤편지');
  await page.getByText('Videos need a connection').waitFor();

  await app.goOnline();
  await page.getByRole('button', { name: 'Play karaoke video' }).dblclick();
  await waitForPlaybackPosition(page, 0);
  await app.rotateTo('landscape');

  await expect(page.getByRole('button', { name: 'Exit full screen' })).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(1);
});

test('a collector moves favorites to a new phone', async ({ app, page, t }) => {
  const account = new AccountDriver(page, t);
  await app.open({ storageEntries: FAVORITES_ENTRIES });
  await app.openTab('Settings');
  await account.signIn();
  await page.route('**/api/backup', route => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Back up now' }).dblclick();
  await page.getByText("Couldn't back up. Check your connection.").waitFor();
  await app.restart();
  await app.openTab('Settings');
  await account.uploadBackup();

  await app.deleteAppData();
  await app.openTab('Settings');
  await page.route('**/api/backup', route => route.abort(), { times: 1 });
  await account.pressRow('Restore');
  await account.completeSignIn();
  await page.getByRole('button', { name: 'Try again' }).click();
  await account.pressSheetButton('Replace');
  await page.getByText('Favorites restored').waitFor();
  await app.restart();
  await app.openTab('Favorites');

  await expect(page.getByRole('button', { name: 'All songs, 41 songs' })).toBeVisible();
});

test('a low-vision user keeps Large text', async ({ app, page }) => {
  await app.open();
  await app.getSongRows().first().waitFor();
  await app.goOffline();
  await app.openTab('Settings');

  await page.getByRole('radio', { name: 'Large' }).dblclick();
  await app.restart();

  await expect(page.getByTestId('machine-number').first()).toHaveCSS('font-size', '26px');
});

test('a supporter loses the ads although the first verification failed', async ({ app, page }) => {
  await page.route(RECEIPT_VERIFICATION_ROUTE, route => route.abort());
  await app.open();
  await app.openTab('Settings');
  await page.getByRole('button', { name: 'Remove ads' }).dblclick();
  await page.getByText('Confirming your purchase').waitFor();

  await page.unroute(RECEIPT_VERIFICATION_ROUTE);
  await app.restart();
  await app.openTab('Settings');

  await expect(page.getByText('Ads removed', { exact: true })).toBeVisible();
});
