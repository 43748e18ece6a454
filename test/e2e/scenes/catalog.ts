import type { Page, Route } from '@playwright/test';

import { MANIFEST_KEY } from '../../../src/catalog/manifest';
import { defineScene } from '../support/define-scene';

/** Serves the sample catalog as the first 40% of a download and passes the next page to `handleRoute`. */
async function interceptSecondPage(
  page: Page,
  handleRoute: (route: Route) => unknown,
): Promise<void> {
  await page.route('**/api/catalog/delta?*', async route => {
    const delta = await (await route.fetch()).json();
    const totalCount = Math.floor(delta.songs.length / 0.4);
    await route.fulfill({ json: { ...delta, totalCount, nextCursor: 'next' } });
  });
  await page.route('**/api/catalog/delta?*cursor=*', handleRoute);
}

for (const chartTag of ['new', 'popular', 'classic'] as const) {
  defineScene(`charts-${chartTag}`, async ({ app, page, t }) => {
    await app.open();
    await page.getByRole('radio', { name: t(`catalog.charts.${chartTag}`) }).click();
    await app.getSongRows().first().waitFor();
  });
}

defineScene('charts-offline', async ({ app, page, t }) => {
  await app.open();
  await page.getByRole('radio', { name: t('catalog.charts.popular') }).click();
  await app.getSongRows().first().waitFor();
  await app.goOffline();
});

defineScene('charts-loading', async ({ app, page }) => {
  await page.route('**/api/catalog/delta?*', () => {});
  await app.open();
});

defineScene('charts-downloading', async ({ app, page }) => {
  await interceptSecondPage(page, () => {});
  await app.open();
  await page.getByText('40%').waitFor();
});

defineScene('charts-download-paused', async ({ app, page, t }) => {
  await interceptSecondPage(page, route => route.abort());
  await app.open();
  await page.getByText(t('catalog.downloadPaused')).waitFor();
});

defineScene('charts-no-cache', async ({ app }) => {
  await app.open({ previewSettings: { network: 'offline' } });
});

defineScene('charts-retry-failed', async ({ app, page, t }) => {
  await app.open({ previewSettings: { network: 'offline' } });
  await page.getByRole('button', { name: t('common.retry') }).click();
});

defineScene('charts-empty', async ({ app, page, t }) => {
  await page.route('**/api/catalog/delta?*', async route => {
    const body = await (await route.fetch()).text();
    await route.fulfill({ body: body.replace(/"chartTags":\[.*?\]/g, '"chartTags":[]') });
  });
  await app.open();
  await page.getByText(t('catalog.emptyChart.title')).waitFor();
});

defineScene('search-incomplete', async ({ app, page }) => {
  await interceptSecondPage(page, () => {});
  await app.open();
  await app.searchSongs('아이유');
  await app.getSongRows().first().waitFor();
});

defineScene('artist-incomplete', async ({ app, page }) => {
  await interceptSecondPage(page, () => {});
  await app.open();
  await app.searchSongs('아이유');
  await page.getByTestId('artist-card').click();
});

defineScene('charts-server-error', async ({ app, page, t }) => {
  await page.route('**/api/catalog/meta', route => route.fulfill({ status: 500 }));
  await app.open();
  await page.getByText(t('catalog.serverError.title')).waitFor();
});

defineScene('charts-unreachable', async ({ app, page, t }) => {
  await page.route('**/api/catalog/meta', route => route.abort());
  await app.open();
  await page.getByText(t('catalog.unreachable.title')).waitFor();
});

defineScene('charts-unreadable', async ({ app, page, t }) => {
  await page.addInitScript(manifestKey => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function getUnlessManifest(key) {
      if (key === manifestKey) {
        throw new Error(`Reading key=${key} failed`);
      }
      return get.call(this, key);
    };
  }, MANIFEST_KEY);
  await app.open({ previewSettings: { network: 'offline' } });
  await page.getByText(t('catalog.unreadable.title')).waitFor();
});
