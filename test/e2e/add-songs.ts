import type { Page } from '@playwright/test';

import type { CatalogDelta, Song } from '../../src/api/generated/types.gen';
import { buildSong } from '../support/build-song';

export const SIX_DIGIT_SONG = buildSong({
  number: '999001',
  title: '여섯 자리 노래',
  artist: '한소리',
});

/** Serves `songs` instead of the last songs of the sample catalog, so that its song count holds. */
export async function addSongs(page: Page, songs: Song[]): Promise<void> {
  await page.route('**/api/catalog/delta?*', async route => {
    const delta: CatalogDelta = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...delta, songs: [...delta.songs.slice(0, -songs.length), ...songs] },
    });
  });
}
