import { expect, type Locator, type Page } from '@playwright/test';

export const VIDEO_SEARCH_ROUTE = '**/api/videos?*';
export const PLAYER_PAGE_ROUTE = '**/api/videos/*/player';
/** Part of the title of the fake platform's blocked record. */
export const BLOCKED_VIDEO_TITLE = '멜로디 제거';
/** Part of the title of the record whose embed answers 404. */
export const MISSING_VIDEO_TITLE = '코러스 포함';

export function getVideoRows(page: Page, title?: string): Locator {
  return page.getByTestId('video-row').filter({ hasText: title, visible: true });
}

/** Returns the position, in seconds, of the fake platform's player inside the player page. */
export function getPlaybackPosition(page: Page): Promise<number> {
  const embeddedPlayer = page.frameLocator('iframe').frameLocator('iframe');
  return embeddedPlayer
    .getByRole('progressbar')
    .evaluate((progress: HTMLProgressElement) => progress.value);
}

export async function waitForPlaybackPosition(page: Page, seconds: number): Promise<void> {
  await expect.poll(() => getPlaybackPosition(page), { timeout: 20_000 }).toBeGreaterThan(seconds);
}
