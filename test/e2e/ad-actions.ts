import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { PLAY_COUNT_FORMAT, PLAY_COUNT_KEY } from '../../src/ads/play-count-storage';
import { serializeDocument } from '../../src/storage/stored-document';
import { getPlaybackPosition, getVideoRows, waitForPlaybackPosition } from './video-locators';

export const RECEIPT_VERIFICATION_ROUTE = '**/api/purchase/verify';

export function getPromotionBanner(page: Page, t: TFunction): Locator {
  return page.getByRole('button', { name: t('ads.promotion.headline') });
}

export function buildPlayCountEntries(playCount: number): Record<string, string> {
  return { [PLAY_COUNT_KEY]: serializeDocument(PLAY_COUNT_FORMAT, playCount) };
}

export async function playVideoAndGoBack(page: Page, t: TFunction): Promise<void> {
  await getVideoRows(page).first().click();
  await page.getByLabel(t('videos.loadingVideo'), { exact: true }).waitFor({ state: 'hidden' });
  // The app counts a play 5 s after the player's status has hidden the spinner.
  await waitForPlaybackPosition(page, (await getPlaybackPosition(page)) + 6);
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
}
