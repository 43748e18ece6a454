import { buildPlayCountEntries } from './ad-actions';
import { SAMPLE_FAVORITES_ENTRIES } from './favorites/sample-favorites';
import type { SceneContext } from './support/define-scene';

/** Plays a folder of the sample favorites, from the menu that every window size has. */
export async function practiceFolder(
  { app, page, t }: SceneContext,
  folderName: string,
  playCount = 0,
): Promise<void> {
  await app.open({
    storageEntries: { ...SAMPLE_FAVORITES_ENTRIES, ...buildPlayCountEntries(playCount) },
  });
  await app.openTab('Favorites');
  await page
    .getByRole('button', { name: t('favorites.folderOptions', { name: folderName }) })
    .click();
  await app.pressButton(t('videos.playlist.practice'));
}
