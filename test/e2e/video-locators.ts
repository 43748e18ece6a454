import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export const VIDEO_SEARCH_ROUTE = '**/api/videos?*';
export const PLAYER_PAGE_ROUTE = '**/api/videos/*/player';
/** Part of the title of the fake platform's blocked record. */
export const BLOCKED_VIDEO_TITLE = '멜로디 제거';
/** Part of the title of the record whose embed answers 404. */
export const MISSING_VIDEO_TITLE = '코러스 포함';

export function getVideoRows(page: Page, title?: string): Locator {
  return page.getByTestId('video-row').filter({ hasText: title, visible: true });
}

/** Returns the progress bar of the fake platform's player inside the player page. */
function getProgressBar(page: Page): Locator {
  return page.frameLocator('iframe').frameLocator('iframe').getByRole('progressbar');
}

/** Returns the position in seconds. */
export function getPlaybackPosition(page: Page): Promise<number> {
  return getProgressBar(page).evaluate((progress: HTMLProgressElement) => progress.value);
}

export async function waitForPlaybackPosition(page: Page, seconds: number): Promise<void> {
  await expect.poll(() => getPlaybackPosition(page), { timeout: 20_000 }).toBeGreaterThan(seconds);
}

export async function waitForCountedPlay(page: Page, t: TFunction): Promise<void> {
  await page.getByLabel(t('videos.loadingVideo'), { exact: true }).waitFor({ state: 'hidden' });
  // The app counts a play 5 s after the player's status has hidden the spinner.
  await waitForPlaybackPosition(page, (await getPlaybackPosition(page)) + 6);
}

/** Seeks to the end, at which the fake platform posts its own end message. */
export async function seekToEnd(page: Page): Promise<void> {
  await waitForPlaybackPosition(page, 1);
  await getProgressBar(page).evaluate((progress: HTMLProgressElement) => {
    progress.value = progress.max;
  });
}

export function refuseSearches(page: Page, status: number, code: string) {
  return page.route(VIDEO_SEARCH_ROUTE, route =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}
