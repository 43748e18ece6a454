import { buildCollection, buildFavorite } from '../../favorites/build-collection';
import { serializeCollection } from '../../favorites/seed-favorites';
import { buildSong } from '../../support/build-song';
import { addSongs } from '../add-songs';
import { getRow } from '../favorites/gestures';
import { defineScene, type SceneContext } from '../support/define-scene';

// KY has 밤편지 and other songs by 아이유, but no link to this listing.
const UNLINKED_SONG = buildSong({ number: '99997', title: '밤의 편지', artist: '아이유' });

async function openUnlinkedSong({ app, page, t }: SceneContext, brand: string): Promise<void> {
  await addSongs(page, [UNLINKED_SONG]);
  const favorites = [buildFavorite({ song: UNLINKED_SONG })];
  await app.open({
    settings: { selectedBrand: brand },
    storageEntries: serializeCollection(buildCollection({ favorites })),
  });
  await app.getSongRows().first().waitFor();
  await app.openTab('Favorites');
  await getRow(page, t('favorites.unsorted')).click();
  await getRow(page, UNLINKED_SONG.title).click();
}

async function openMatchScreen(context: SceneContext): Promise<void> {
  const { page, t } = context;
  await openUnlinkedSong(context, 'TJ');
  await page.getByRole('button', { name: t('matches.find') }).click();
}

async function chooseFirstSong(context: SceneContext): Promise<void> {
  await openMatchScreen(context);
  await context.page.getByRole('radio', { name: '49492' }).first().click();
}

defineScene('song-not-matched', context => openUnlinkedSong(context, 'TJ'));
defineScene('song-closest-songs', context => openUnlinkedSong(context, 'KY'));
defineScene('match-song', openMatchScreen);
defineScene('song-matched', chooseFirstSong);

defineScene('match-song-change', async context => {
  await chooseFirstSong(context);
  await context.page.getByRole('button', { name: context.t('matches.change') }).click();
});
