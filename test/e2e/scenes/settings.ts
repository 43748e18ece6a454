import { FOLDERS_KEY } from '../../../src/favorites/favorites-format';
import { defineScene, type SceneContext } from '../support/define-scene';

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

async function openDamagedData({ app, page, t }: SceneContext): Promise<void> {
  await app.open({ storageEntries: { [FOLDERS_KEY]: '{' } });
  await app.openTab('Settings');
  await page.getByRole('button', { name: t('settings.damagedData.title') }).click();
}

defineScene('settings-damaged-data-row', async context => {
  await openDamagedData(context);
  await context.page.keyboard.press('Escape');
});

defineScene('settings-damaged-data', openDamagedData);

defineScene('settings-damaged-data-deletion', async context => {
  await openDamagedData(context);
  await context.page
    .getByRole('button', { name: context.t('settings.damagedData.delete') })
    .click();
  await context.page.getByText(context.t('settings.damagedData.deleteTitle')).waitFor();
});
