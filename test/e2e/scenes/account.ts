import { AccountDriver } from '../account/account-driver';
import { OTHER_PHONE_BACKUP, PHONE_ENTRIES } from '../account/two-phones';
import { defineScene } from '../support/define-scene';
import { expect, test } from '../support/fixtures';

type SceneContext = Parameters<Parameters<typeof defineScene>[1]>[0];
type ShowScene = (context: SceneContext & { account: AccountDriver }) => Promise<void>;

function defineSettingsScene(name: string, showScene: ShowScene): void {
  defineScene(`account-${name}`, async context => {
    await context.app.open({ storageEntries: PHONE_ENTRIES });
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

/** Another phone replaces the backup with `OTHER_PHONE_BACKUP` before `showScene`. */
function defineTwoPhoneScene(name: string, showScene: ShowScene): void {
  defineBackupScene(name, async context => {
    await context.account.uploadFromOtherPhone(OTHER_PHONE_BACKUP);
    await showScene(context);
  });
}

function defineReviewScene(name: string, showScene?: ShowScene): void {
  defineTwoPhoneScene(name, async context => {
    await context.account.pressRow(context.t('account.backup.action'));
    await expect(context.page.getByText(context.t('account.backup.warning'))).toBeInViewport({
      ratio: 1,
    });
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

defineReviewScene('backup-review');

defineReviewScene('backup-review-side', ({ account, t }) =>
  account.pressRow(t('account.comparison.onlyInBackup')),
);

defineReviewScene('keep-both-conflicts', ({ page, t }) =>
  page.getByRole('button', { name: t('account.keepBoth.confirm') }).click(),
);

defineTwoPhoneScene('restore-review', async ({ account, page, t }) => {
  await account.pressRow(t('account.restore.action'));
  await expect(page.getByText(t('account.restore.warning'))).toBeInViewport({ ratio: 1 });
});

defineBackupScene('restore-on-new-phone', async ({ account, app, page, t }) => {
  await app.deleteAppData();
  await app.open();
  await app.openTab('Settings');
  await account.pressRow(t('account.restore.action'));
  await account.completeSignIn();
  await expect(page.getByText(t('account.comparison.onlyInBackup'))).toBeVisible();
});

defineBackupScene('automatic-on', ({ app, t }) => app.pressButton(t('account.automatic.accept')));

defineTwoPhoneScene('automatic-paused', async ({ account, app, page, t }) => {
  await app.pressButton(t('account.automatic.accept'));
  await app.searchSongs('잔소리');
  await app.openSongActions('잔소리');
  await app.pressButton(t('songActions.markSung'));
  await app.openTab('Settings');
  await account.leaveAndReturn();
  await expect(page.getByText(t('account.automatic.paused'))).toBeVisible();
});

defineBackupScene('other-account', async ({ account, page, t }) => {
  await account.pressRow(t('account.signOut'));
  await account.pressRow(t('account.backup.action'));
  await new AccountDriver(page, t).completeSignIn();
  await expect(page.getByText(t('account.otherAccount.title'))).toBeVisible();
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
