import { defineScene } from '../support/define-scene';

defineScene('settings', async ({ app }) => {
  await app.open();
  await app.openTab('Settings');
});

defineScene('settings-privacy', async ({ app, page, t }) => {
  await app.open();
  await app.openTab('Settings');
  await page.getByRole('button', { name: t('settings.privacy.title') }).click();
});

defineScene('settings-clear-cache', async ({ app, page, t }) => {
  await app.open();
  await app.openTab('Settings');
  await page.getByRole('button', { name: t('settings.clearCache.action') }).click();
});

defineScene('settings-cache-cleared', async ({ app, page, t }) => {
  const name = t('settings.clearCache.action');
  await app.open();
  await app.openTab('Settings');
  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByText(t('settings.clearCache.done')).waitFor();
});
