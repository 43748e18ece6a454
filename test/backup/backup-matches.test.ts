import { listMatchedSongs, removeSongMatch, setSongMatch } from '../../src/songs/song-matches';
import { buildCollection, buildFavorite } from '../favorites/build-collection';
import { OTHER_KY_SONG, TJ_SONG, unlinkSong } from '../songs/saved-song-samples';
import { createBackupFixture } from './create-backup-fixture';

const SONG = unlinkSong(TJ_SONG);

/** Backs up a matched favorite, removes the match, and restores the backup. */
async function restoreMatchedFavorite() {
  const { matchesStore, uploadBackup, confirmRestore } = await createBackupFixture(
    buildCollection({ favorites: [buildFavorite({ song: SONG })] }),
  );
  const { applyEdit } = matchesStore.getState();
  await applyEdit(matches => setSongMatch(matches, SONG, OTHER_KY_SONG));
  await uploadBackup();
  await applyEdit(matches => removeSongMatch(matches, SONG, 'KY'));
  const result = await confirmRestore('replace');
  const listNumbers = () =>
    listMatchedSongs(matchesStore.getState().collection.matches, SONG).map(song => song.number);
  return { result, listNumbers };
}

it('restores the match of a favorite', async () => {
  const { listNumbers } = await restoreMatchedFavorite();

  expect(listNumbers()).toEqual(['7001']);
});

it('removes a restored match with Undo', async () => {
  const { result, listNumbers } = await restoreMatchedFavorite();

  await (result.status === 'saved' && result.undo());

  expect(listNumbers()).toEqual([]);
});
