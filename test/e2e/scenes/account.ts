import { AccountDriver } from '../account/account-driver';
import { FAVORITES_ENTRIES } from '../account/favorites-entries';
import { defineScene } from '../support/define-scene';
import { expect, test } from '../support/fixtures';

type SceneContext = Parameters<Parameters<typeof defineScene>[1]>[0];
type ShowScene = (context: SceneContext & { account: AccountDriver }) => Promise<void>;

function defineSettingsScene(name: string, showScene: ShowScene): void {
  defineScene(`account-${name}`, async context => {
    await context.app.open({ storageEntries: FAVORITES_ENTRIES });
    await context.app.openTab('Settings');
    await showScene({ ...context, account: new AccountDriver(context.page, context.t) });
  });
}

function defineSignInScene(name: string, showScene: ShowScene): void {
  defineSettingsScene(`sign-in-${name}`, async context => {
    await context.account.pressRow(context.t('account.signIn.action'));
    await showScene(context);
  });
}

function defineBackupScene(name: string, showScene?: ShowScene): void {
  defineSettingsScene(name, async context => {
    await context.account.signIn();
    await context.account.uploadBackup();
    await showScene?.(context);
  });
}

defineSignInScene('email', ({ page }) => expect(page.getByRole('textbox')).toBeVisible());

defineSignInScene('offline', async ({ account, app }) => {
  await app.goOffline();
  await account.submitEmail();
});

defineSignInScene('rate-limited', async ({ account, page }) => {
  for (let requestCount = 0; requestCount < 5; requestCount++) {
    await page.request.post('/api/auth/request', { data: { email: account.email } });
  }
  await account.submitEmail();
  await expect(page.getByRole('alert')).toBeVisible();
});

defineSignInScene('code', async ({ account }) => {
  await account.submitEmail();
  await account.getCodeField().fill('482');
});

defineSignInScene('wrong-code', async ({ account, page }) => {
  await account.submitEmail();
  await account.getCodeField().fill('482913');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineSignInScene('attempts-exhausted', async ({ account, page, t }) => {
  await account.submitEmail();
  for (const wrongCode of ['482913', '482914', '482915', '482916', '482917']) {
    await account.getCodeField().fill(wrongCode);
    await expect(page.getByRole('alert')).toBeVisible();
  }
  await expect(page.getByRole('alert')).toHaveText(t('account.signIn.attemptsExhausted'));
});

defineSettingsScene('no-backup', async ({ account, page, t }) => {
  await account.pressRow(t('account.restore.action'));
  await account.completeSignIn();
  await expect(page.getByText(t('account.restore.notFound'))).toBeVisible();
});

defineScene('account-no-favorites', async ({ app, page, t }) => {
  await app.open();
  await app.openTab('Settings');
  await new AccountDriver(page, t).pressRow(t('account.backup.action'));
});

defineBackupScene('backed-up');

defineBackupScene('backup-running', async ({ account, page, t }) => {
  await page.route('**/api/backup', () => {});
  await account.pressRow(t('account.backup.action'));
});

defineBackupScene('backup-failed', async ({ account, app, t }) => {
  await app.goOffline();
  await account.pressRow(t('account.backup.action'));
});

defineBackupScene('backup-confirmation', async ({ account, page, t }) => {
  await account.pressRow(t('account.signOut'));
  await account.pressRow(t('account.backup.action'));
  await account.completeSignIn();
  await expect(page.getByText(t('account.backup.confirmTitle'))).toBeVisible();
});

defineBackupScene('restore-confirmation', async ({ account, page, t }) => {
  await account.pressRow(t('account.restore.action'));
  await expect(page.getByTestId('backup-summary')).toBeVisible();
});

defineBackupScene('restored', async ({ account, page, t }) => {
  await account.pressRow(t('account.restore.action'));
  await account.pressSheetButton(t('account.restore.confirm'));
  await expect(page.getByText(t('account.restore.done'))).toBeVisible();
});

defineBackupScene('signed-out', ({ account, t }) => account.pressRow(t('account.signOut')));

defineBackupScene('deletion', ({ account, t }) => account.pressRow(t('account.deletion.action')));

test.describe(() => {
  // The form's Content-Security-Policy blocks the images with which the audit measures contrast.
  test.use({ bypassCSP: true });

  defineScene('account-deletion-web-form', async ({ page }) => {
    await page.goto('/api/account/delete');
  });
});
