import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { PLAYER_PAGE_ROUTE } from './video-locators';

const EMBED_ROUTE = '**/embed/*';

/** Loads the page as a WebView does: as the top frame, with its response headers in effect. */
async function openPlayerPage(page: Page, videoId: string): Promise<string[]> {
  const messages: string[] = [];
  await page.exposeFunction('recordMessage', (message: string) => messages.push(message));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: window.recordMessage }');
  await page.goto(`/api/videos/${videoId}/player`);
  return messages;
}

/** Serves the page as for a provider file without `subscribe_messages`. */
async function removeSubscribeMessages(page: Page): Promise<void> {
  await page.route(PLAYER_PAGE_ROUTE, async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/("subscribeMessages": )\[.*?\]/, '$1[]');
    await route.fulfill({ response, body });
  });
}

test('the player page reports a playable video as ready', async ({ page }) => {
  const messages = await openPlayerPage(page, 'original');

  await expect.poll(() => messages).toEqual(['ready']);
});

test('the player page reports a blocked video as unavailable', async ({ page }) => {
  const messages = await openPlayerPage(page, 'blocked');

  await expect.poll(() => messages).toEqual(['unavailable']);
});

test('the player page sends its origin as the Referer', async ({ page }) => {
  const embedRequest = page.waitForRequest(EMBED_ROUTE);

  await openPlayerPage(page, 'original');

  expect((await embedRequest).headers().referer).toBe(new URL('/', page.url()).href);
});

test('the player page reports an embed that answers 404 as unavailable', async ({ page }) => {
  const messages = await openPlayerPage(page, 'missing');

  await expect.poll(() => messages).toEqual(['unavailable']);
});

test('the player page reports an unreachable embed as failed', async ({ page }) => {
  await page.route(EMBED_ROUTE, route => route.abort());

  const messages = await openPlayerPage(page, 'original');

  await expect.poll(() => messages).toEqual(['failed']);
});

test('the player page reports the end of the video', async ({ page }) => {
  const messages = await openPlayerPage(page, 'original');
  await expect.poll(() => messages).toEqual(['ready']);

  await page
    .frameLocator('iframe')
    .getByRole('progressbar')
    .evaluate((progress: HTMLProgressElement) => (progress.value = progress.max));

  await expect.poll(() => messages).toEqual(['ready', 'ended']);
});

test('the embed may redirect to a configured origin', async ({ page }) => {
  const messages = await openPlayerPage(page, 'acoustic');

  await expect.poll(() => messages).toEqual(['ready']);
});

test('the embed may not redirect to another origin', async ({ page, baseURL }) => {
  const headers = { Location: `${baseURL}/api/video-platform/watch/original` };
  await page.route(EMBED_ROUTE, route => route.fulfill({ status: 302, headers }));

  const messages = await openPlayerPage(page, 'original');

  await expect.poll(() => messages).toEqual(['failed']);
});

test("the player's own link opens a new window", async ({ page }) => {
  await openPlayerPage(page, 'original');
  const popup = page.waitForEvent('popup');

  await page.frameLocator('iframe').getByRole('link').click();

  await expect(await popup).toHaveURL(/\/terms$/);
});

for (const videoId of ['original', 'acoustic']) {
  test(`the embedded player of ${videoId} may autoplay but has no microphone`, async ({ page }) => {
    await openPlayerPage(page, videoId);

    const allowedFeatures = await page
      .frameLocator('iframe')
      .getByRole('main')
      .evaluate('document.featurePolicy.allowedFeatures()');

    expect(allowedFeatures).toContain('autoplay');
    expect(allowedFeatures).not.toContain('microphone');
  });
}

test.describe('without subscribe_messages', () => {
  // Chromium treats a fulfilled page as public, which may not fetch from the loopback address.
  test.use({ permissions: ['local-network-access'] });
  test.beforeEach(({ page }) => removeSubscribeMessages(page));

  test('a loaded player stays ready', async ({ page }) => {
    const messages = await openPlayerPage(page, 'original');

    await page.waitForLoadState('networkidle');

    expect(messages).toEqual(['ready']);
  });

  test('an embed that answers 404 becomes unavailable', async ({ page }) => {
    const messages = await openPlayerPage(page, 'missing');

    await expect.poll(() => messages.at(-1)).toBe('unavailable');
  });

  test('an unreachable embed fails', async ({ page }) => {
    await page.route(EMBED_ROUTE, route => route.abort());

    const messages = await openPlayerPage(page, 'original');

    await expect.poll(() => messages.at(-1)).toBe('failed');
  });
});
