import {
  getSongForBrand,
  indexSnapshotsBySongId,
  isRemovedFromCatalog,
  refreshSnapshots,
} from '../../src/favorites/song-snapshot';
import { buildCollection, buildFavorite } from './build-collection';
import { BALLAD_FAVORITE, BALLADS, LINKED_FAVORITE, LINKED_TJ_SONG } from './sample-collection';

const REASSIGNED_SONG = { ...LINKED_TJ_SONG, title: '응급실', artist: 'izi' };

describe('indexSnapshotsBySongId', () => {
  it('selects the newest of the favorites that share a song ID', () => {
    const favorites = [
      buildFavorite({ song: LINKED_TJ_SONG, addedAt: '2026-01-01T00:00:00.000Z' }),
      buildFavorite({ song: REASSIGNED_SONG, addedAt: '2026-06-01T00:00:00.000Z' }),
    ];

    const snapshots = indexSnapshotsBySongId(favorites);

    expect(snapshots.get(LINKED_TJ_SONG.id)?.title).toBe('응급실');
  });
});

describe('refreshSnapshots', () => {
  const collection = buildCollection({ folders: [BALLADS], favorites: [LINKED_FAVORITE] });

  it('follows a corrected artist', () => {
    const { favorites } = refreshSnapshots(collection, () => ({ ...LINKED_TJ_SONG, artist: 'IU' }));

    expect(favorites).toMatchObject([{ songSnapshot: { title: '밤편지', artist: 'IU' } }]);
  });

  it('drops a link that the catalog withdrew', () => {
    const { favorites } = refreshSnapshots(collection, () => ({
      ...LINKED_TJ_SONG,
      equivalentSongs: [],
    }));

    expect(favorites).toMatchObject([{ songSnapshot: { equivalentSongs: [] } }]);
  });

  it.each([
    ['is unchanged', LINKED_TJ_SONG],
    ['left the catalog', undefined],
    ['lost its number to another song', REASSIGNED_SONG],
  ])('returns the same collection when the song %s', (_description, song) => {
    expect(refreshSnapshots(collection, () => song)).toBe(collection);
  });
});

describe('isRemovedFromCatalog', () => {
  it.each([
    ['the catalog is incomplete', null, false],
    ['the catalog has the song', () => LINKED_TJ_SONG, false],
    ['the catalog lacks the song', () => undefined, true],
    ['another song has the number', () => REASSIGNED_SONG, true],
  ])('when %s', (_description, findSong, expected) => {
    expect(isRemovedFromCatalog(LINKED_FAVORITE, 'tj-48879', findSong)).toBe(expected);
  });
});

describe('getSongForBrand', () => {
  it('returns the linked number of the selected brand', () => {
    expect(getSongForBrand(LINKED_FAVORITE, 'KY')).toMatchObject({
      id: 'ky-49492',
      number: '49492',
      equivalentSongs: [{ songId: 'tj-48879', brand: 'TJ', number: '48879' }],
    });
  });

  it('returns the saved number when the selected brand has no link', () => {
    expect(getSongForBrand(BALLAD_FAVORITE, 'KY')).toMatchObject({ brand: 'TJ', number: '49818' });
  });
});
