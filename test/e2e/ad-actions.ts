import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getVideoRows, waitForPlaybackPosition } from './video-locators';

export const RECEIPT_VERIFICATION_ROUTE = '**/api/purchase/verify';

export function getPromotionBanner(page: Page, t: TFunction): Locator {
  return page.getByRole('button', { name: t('ads.promotion.headline') });
}

export async function playVideoAndGoBack(page: Page, t: TFunction): Promise<void> {
  await getVideoRows(page).first().click();
  await waitForPlaybackPosition(page, 0);
  // The app counts the play when it receives the player's status, which also hides this spinner.
  await page.getByLabel(t('videos.loadingVideo'), { exact: true }).waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
}
