import type { Page } from '@playwright/test';

import { serializeQueue } from './evening/sample-evening';
import { practiceFolder } from './playlist-actions';
import { expect, test } from './support/fixtures';
import { seekToEnd, waitForCountedPlay, waitForPlaybackPosition } from './video-locators';

function waitForSearch(page: Page, title: string) {
  return page.waitForRequest(
    request => new URL(request.url()).searchParams.get('q')?.startsWith(title) ?? false,
  );
}

test('a folder advances by itself in full screen, and ends', async ({ app, page, t }) => {
  await practiceFolder({ app, page, t }, '회식 필승곡');
  await waitForPlaybackPosition(page, 0);
  await app.rotateTo('landscape');

  for (const nextTitle of ['남행열차', '그대에게']) {
    await Promise.all([waitForSearch(page, nextTitle), seekToEnd(page)]);
  }
  await seekToEnd(page);

  await expect(page.getByText('That was the last song')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Exit full screen' })).toBeVisible();
});

test('the queue plays with Next and Previous', async ({ app, page }) => {
  await app.open({ storageEntries: serializeQueue([[0], [1], [2]]) });
  await app.openQueue();
  await app.pressButton('Queue options');
  await app.pressButton('Practice');

  await app.pressButton('Next song');
  await app.pressButton('Next song');
  await app.pressButton('Previous song');

  await waitForPlaybackPosition(page, 0);
  await expect(page.getByRole('heading', { name: /^응급실.*노래방/ })).toBeVisible();
});

test('the interstitial comes between two songs', async ({ app, page, t }) => {
  await practiceFolder({ app, page, t }, 'Ballads', 4);
  await waitForCountedPlay(page, t);

  await seekToEnd(page);

  await expect(page.getByRole('button', { name: 'Close ad' })).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
  await app.pressButton('Close ad');
  await waitForPlaybackPosition(page, 0);
  await expect(page.getByRole('radio', { name: 'Ballads · 2 of 5' })).toBeVisible();
});

test('a toast stays beside the video in the two-pane layout', async ({ app, page, t }) => {
  await practiceFolder({ app, page, t }, 'Ballads');
  await waitForPlaybackPosition(page, 0);
  await app.rotateTo('landscape');
  await app.pressButton('Exit full screen');

  await page.getByRole('checkbox', { name: 'Save with favorite' }).click();

  const toastBox = (await page
    .getByRole('alert')
    .filter({ hasText: 'Video saved' })
    .boundingBox())!;
  const playerBox = (await page.locator('iframe').boundingBox())!;
  expect(toastBox.x).toBeGreaterThanOrEqual(playerBox.x + playerBox.width);
});
