import type { Page } from '@playwright/test';

import { AccountDriver } from './account/account-driver';
import { FAVORITES_ENTRIES } from './account/favorites-entries';
import { AppDriver } from './support/app-driver';
import { test as appTest, expect } from './support/fixtures';

const test = appTest.extend<{ account: AccountDriver }>({
  account: ({ page, t }, provide) => provide(new AccountDriver(page, t)),
});

async function starSong(app: AppDriver, page: Page, title: string, newFolder = ''): Promise<void> {
  await app.openSong(title);
  await page.getByRole('button', { name: 'Add to favorites', exact: true }).click();
  await page.getByPlaceholder('+ New folder').fill(newFolder);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

test('acceptance 10: three favorites and their folders return after the app data is deleted', async ({
  account,
  app,
  page,
}) => {
  await app.open();
  await starSong(app, page, '사랑했지만', 'Ballads');
  await starSong(app, page, '잔소리', 'Duets');
  await starSong(app, page, '밤편지');
  await app.openTab('Settings');
  await account.signIn();
  await account.uploadBackup();
  await expect(page.getByRole('button', { name: /Backed up today/ })).toBeVisible();

  await app.deleteAppData();
  await app.openTab('Settings');
  await account.pressRow('Restore');
  await account.completeSignIn();
  await expect(page.getByText('Replace local favorites (0 songs, 1 folder)?')).toBeVisible();
  await account.pressSheetButton('Replace');
  await expect(page.getByText('Favorites restored')).toBeVisible();

  await app.restart();
  await app.openTab('Favorites');
  const titlesByFolder = { Ballads: '사랑했지만', Duets: '잔소리', Unsorted: '밤편지' };
  for (const [folderName, title] of Object.entries(titlesByFolder)) {
    await page.getByRole('button', { name: `${folderName}, 1 song` }).click();
    await expect(app.getSongRows()).toContainText([title]);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

test('two phones keep both, and automatic backup asks before it replaces the other', async ({
  account,
  app,
  browser,
  page,
  t,
}) => {
  await app.open();
  await starSong(app, page, '사랑했지만', 'Ballads');
  await app.openSongActions('사랑했지만');
  await account.pressSheetButton(t('songActions.markSung'));
  await app.openTab('Settings');
  await account.signIn();
  await account.uploadBackup();
  await app.pressButton('Turn on');

  const otherPage = await browser.newPage();
  const otherApp = new AppDriver(otherPage, t, 'M');
  const otherAccount = new AccountDriver(otherPage, t, account.email);
  await otherApp.open();
  await starSong(otherApp, otherPage, '밤편지', 'ballads');
  await otherApp.openTab('Settings');
  await otherAccount.pressRow('Back up now');
  await otherAccount.completeSignIn();
  await expect(otherPage.getByText(/^사랑 ?했지만\s1 history entry$/)).toBeVisible();
  await otherAccount.pressSheetButton('Keep both (2 songs)');
  await expect(otherPage.getByText('Everything is backed up')).toBeVisible();

  await starSong(app, page, '잔소리');
  await account.leaveAndReturn();
  await app.pressButton('Review');
  await expect(page.getByText(/^It was made on another phone/)).toBeVisible();
  await account.pressSheetButton('Keep both (3 songs)');
  await expect(page.getByText(/^Backed up today/).last()).toBeVisible();

  await otherAccount.pressRow('Restore');
  await expect(otherPage.getByRole('button', { name: /^Only in the backup/ })).toContainText(
    '잔소리',
  );
  await otherAccount.pressSheetButton('Replace');
  await expect(otherPage.getByText('Favorites restored')).toBeVisible();
  await otherApp.restart();
  await otherApp.openTab('Favorites');
  await expect(otherPage.getByRole('button', { name: 'All songs, 3 songs' })).toBeVisible();
  await expect(otherPage.getByRole('button', { name: 'ballads, 2 songs' })).toBeVisible();
  await expect(otherPage.getByRole('button', { name: /^History.*1 night/ })).toBeVisible();
  await otherPage.close();
});

test.describe('with a backup', () => {
  test.beforeEach(async ({ account, app }) => {
    await app.open({ storageEntries: FAVORITES_ENTRIES });
    await app.openTab('Settings');
    await account.signIn();
    await account.uploadBackup();
  });

  test('the session survives a restart', async ({ account, app, page }) => {
    await app.restart();
    await app.openTab('Settings');

    await account.pressRow('Restore');

    await expect(page.getByText(/^Replace local favorites/)).toBeVisible();
  });

  test('another user on the same phone finds no backup', async ({ account, page, t }) => {
    await account.pressRow('Sign out');
    await account.pressRow('Restore');

    await new AccountDriver(page, t).completeSignIn();

    await expect(page.getByText('No backup found')).toBeVisible();
  });

  test('deleting the account deletes the backup', async ({ account, page }) => {
    await account.pressRow('Delete account');
    await account.pressSheetButton('Delete account');
    await account.signIn();

    await account.pressRow('Restore');

    await expect(page.getByText('No backup found')).toBeVisible();
  });

  test('deleting the account in the web form ends the session', async ({
    account,
    context,
    page,
  }) => {
    const form = await context.newPage();
    await form.goto('/api/account/delete');
    await form.getByLabel('Email').fill(account.email);
    await form.getByRole('button', { name: 'Send code' }).click();
    await expect(form.getByLabel('6-digit code')).toBeVisible();
    await form.getByLabel('6-digit code').fill(await account.readMailedCode());
    await form.getByRole('button', { name: 'Delete account' }).click();
    await expect(form.getByRole('heading')).toHaveText('Account deleted');

    await account.pressRow('Restore');

    await expect(page.getByText(/^Your sign-in has expired/)).toBeVisible();
  });
});
