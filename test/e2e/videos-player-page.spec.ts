import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** Loads the page as a WebView does: as the top frame, with its response headers in effect. */
async function openPlayerPage(page: Page, videoId: string): Promise<string[]> {
  const messages: string[] = [];
  await page.exposeFunction('recordMessage', (message: string) => messages.push(message));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: window.recordMessage }');
  await page.goto(`/api/videos/${videoId}/player`);
  return messages;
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
  const embedRequest = page.waitForRequest('**/embed/*');

  await openPlayerPage(page, 'original');

  expect((await embedRequest).headers().referer).toBe(new URL('/', page.url()).href);
});

test('the embedded player may autoplay but has no microphone', async ({ page }) => {
  await openPlayerPage(page, 'original');

  const allowedFeatures = await page
    .frameLocator('iframe')
    .getByRole('main')
    .evaluate('document.featurePolicy.allowedFeatures()');

  expect(allowedFeatures).toContain('autoplay');
  expect(allowedFeatures).not.toContain('microphone');
});
