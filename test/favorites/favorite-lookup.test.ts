import { findFavorite } from '../../src/favorites/favorite-lookup';
import { buildFavorite } from './build-collection';
import { LINKED_FAVORITE, LINKED_KY_SONG, LINKED_TJ_SONG } from './sample-collection';

const OTHER_SONG_FIELDS = { title: '응급실', artist: 'izi', equivalentSongs: [] };

describe('findFavorite', () => {
  it('finds the favorite of a linked song that the other brand spells differently', () => {
    const song = { ...LINKED_KY_SONG, title: '밤편지(Through the Night)' };

    expect(findFavorite([LINKED_FAVORITE], song)).toBe(LINKED_FAVORITE);
  });

  it('prefers the favorite of the song itself when both brands are starred', () => {
    const ownFavorite = buildFavorite({ song: LINKED_KY_SONG });

    expect(findFavorite([LINKED_FAVORITE, ownFavorite], LINKED_KY_SONG)).toBe(ownFavorite);
  });

  it('matches a song whose artist and title spacing changed', () => {
    const song = { ...LINKED_TJ_SONG, title: '밤 편지', artist: 'IU' };

    expect(findFavorite([LINKED_FAVORITE], song)).toBe(LINKED_FAVORITE);
  });

  it('does not match another song that took the number', () => {
    expect(
      findFavorite([LINKED_FAVORITE], { ...LINKED_TJ_SONG, ...OTHER_SONG_FIELDS }),
    ).toBeUndefined();
  });

  it('does not match another song that took the linked number', () => {
    expect(
      findFavorite([LINKED_FAVORITE], { ...LINKED_KY_SONG, ...OTHER_SONG_FIELDS }),
    ).toBeUndefined();
  });
});
