import type { Locator } from '@playwright/test';

import { addSongs, SIX_DIGIT_SONG } from './add-songs';
import { auditScreen } from './support/audit/audit-screen';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 }, textScale: 'L' });

async function isOverlapping(first: Locator, second: Locator): Promise<boolean> {
  const firstBox = (await first.boundingBox())!;
  const secondBox = (await second.boundingBox())!;
  return firstBox.y < secondBox.y + secondBox.height && secondBox.y < firstBox.y + firstBox.height;
}

test('a six-digit number stays on one line at 320 pt with Large text', async ({ app, page }) => {
  await addSongs(page, [SIX_DIGIT_SONG]);
  await app.open();

  await app.openSong(SIX_DIGIT_SONG.title);
  await page.getByTestId('song-detail').waitFor();

  const violations = await auditScreen(page, await page.screenshot());
  expect(violations.filter(violation => violation.startsWith('Machine number'))).toEqual([]);
});

test('a toast covers neither the header nor the button that raised it', async ({ app, page }) => {
  await app.open({ previewSettings: { network: 'offline' } });
  const retryButton = page.getByRole('button', { name: 'Retry' });
  const toast = page.getByRole('alert');

  await retryButton.click();

  await expect(toast).toBeInViewport({ ratio: 1 });
  expect(await isOverlapping(toast, retryButton)).toBe(false);
  expect(await isOverlapping(toast, page.getByRole('heading', { name: 'Charts' }))).toBe(false);
});
