import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { PLAY_COUNT_FORMAT, PLAY_COUNT_KEY } from '../../src/ads/play-count-storage';
import { serializeDocument } from '../../src/storage/stored-document';
import { getVideoRows, waitForCountedPlay } from './video-locators';

export const RECEIPT_VERIFICATION_ROUTE = '**/api/purchase/verify';

export function getPromotionBanner(page: Page, t: TFunction): Locator {
  return page.getByRole('button', { name: t('ads.promotion.headline') });
}

export function buildPlayCountEntries(playCount: number): Record<string, string> {
  return { [PLAY_COUNT_KEY]: serializeDocument(PLAY_COUNT_FORMAT, playCount) };
}

export async function playVideoAndGoBack(page: Page, t: TFunction): Promise<void> {
  await getVideoRows(page).first().click();
  await waitForCountedPlay(page, t);
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
}
