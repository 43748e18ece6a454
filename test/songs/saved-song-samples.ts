import { applyChanges } from '../../src/catalog/apply-changes';
import { getSongLookup, NO_SONGS } from '../../src/catalog/catalog';
import { runToCompletion } from '../../src/services/time-slice';
import type { SavedSong } from '../../src/songs/saved-song';
import type { Song, SongLookup } from '../../src/songs/song';
import { buildSong } from '../support/build-song';

type ApiSong = ReturnType<typeof buildSong>;

export function buildCatalog(songs: Song[]): SongLookup {
  const changes = { songs, removedSongIds: [] };
  return getSongLookup(runToCompletion(applyChanges(NO_SONGS, changes)).shardsByBrand);
}

export function linkSong(song: ApiSong, { id, brand, number }: Song): ApiSong {
  return { ...song, equivalentSongs: [{ songId: id, brand, number }] };
}

export function unlinkSong(song: ApiSong): ApiSong {
  return { ...song, equivalentSongs: [] };
}

/** Returns another listing of the work of `song`. */
export function relistSong(song: ApiSong, number: string, fields: Partial<ApiSong> = {}): ApiSong {
  return { ...song, id: `${song.brand.toLowerCase()}-${number}`, number, ...fields };
}

/** Returns `song` as release 1.0.0 saved it. */
export function saveWithoutWorkId(song: Song): SavedSong {
  const { brand, number, title, artist, equivalentSongs } = song;
  return { brand, number, title, artist, equivalentSongs, artworkUrl: null };
}

const IU = { id: '아이유', name: '아이유', aliases: ['IU'] };
const WORK_FIELDS = { workId: 'myhand', mainTitle: '내 손을 잡아', performers: [IU] };

// The brands spell neither the title nor the artist alike.
export const TJ_SONG = buildSong({
  ...WORK_FIELDS,
  number: '33962',
  title: '내손을잡아(최고의사랑OST)',
  artist: 'IU',
  equivalentSongs: [{ songId: 'ky-58259', brand: 'KY', number: '58259' }],
});
export const KY_SONG = buildSong({
  ...WORK_FIELDS,
  brand: 'KY',
  number: '58259',
  title: '내 손을 잡아 (드라마"최고의 사랑")',
  artist: '아이유',
  equivalentSongs: [{ songId: 'tj-33962', brand: 'TJ', number: '33962' }],
});
export const MR_SONG = relistSong(unlinkSong(TJ_SONG), '62100', { versionLabel: 'MR' });
export const OTHER_KY_SONG = buildSong({ brand: 'KY', number: '7001', title: '손을 잡아' });

export const REASSIGNED_SONGS: [description: string, song: ApiSong][] = [
  [
    'another title by the artist',
    buildSong({ number: '33962', title: '좋은 날', artist: 'IU', performers: [IU] }),
  ],
  [
    'the title by another artist',
    buildSong({ number: '33962', title: TJ_SONG.title, artist: '김보경' }),
  ],
  [
    'another title from the series by the artist',
    buildSong({ number: '33962', title: '두근두근(최고의사랑OST)', artist: 'IU' }),
  ],
];
