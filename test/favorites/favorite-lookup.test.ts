import { findFavorite } from '../../src/favorites/favorite-lookup';
import { resolveSavedSong } from '../../src/songs/resolve-saved-song';
import { createSongMatch } from '../../src/songs/song-matches';
import {
  buildCatalog,
  KY_SONG,
  MR_SONG,
  OTHER_KY_SONG,
  REASSIGNED_SONGS,
  relistSong,
  saveWithoutWorkId,
  TJ_SONG,
  unlinkSong,
} from '../songs/saved-song-samples';
import { buildFavorite } from './build-collection';

const FAVORITE = buildFavorite({ song: TJ_SONG });
const DUPLICATE_SONG = relistSong(TJ_SONG, '90001');

describe.each([
  ['a favorite', FAVORITE],
  ['a favorite of release 1.0.0', { ...FAVORITE, songSnapshot: saveWithoutWorkId(TJ_SONG) }],
])('%s', (_description, favorite) => {
  it('stars the linked song that the other brand spells differently', () => {
    expect(findFavorite([favorite], KY_SONG)).toBe(favorite);
  });

  it('stars its respelled song', () => {
    const song = { ...TJ_SONG, title: '내 손을 잡아', artist: '아이유' };

    expect(findFavorite([favorite], song)).toBe(favorite);
  });

  it.each([
    ...REASSIGNED_SONGS,
    ['a song that took the linked number', relistSong(OTHER_KY_SONG, KY_SONG.number)],
    ['its MR', MR_SONG],
    ['a duplicate on its brand', DUPLICATE_SONG],
  ])('does not star %s', (_songDescription, song) => {
    expect(findFavorite([favorite], song)).toBeUndefined();
  });
});

describe('findFavorite', () => {
  it('prefers the favorite of the song itself when both brands are starred', () => {
    const ownFavorite = buildFavorite({ song: KY_SONG });

    expect(findFavorite([FAVORITE, ownFavorite], KY_SONG)).toBe(ownFavorite);
  });

  it('tells two starred duplicates apart on the brand where they share a number', () => {
    const duplicateFavorite = buildFavorite({ song: DUPLICATE_SONG });
    const catalog = buildCatalog([TJ_SONG, DUPLICATE_SONG, KY_SONG]);
    const { song } = resolveSavedSong(duplicateFavorite.songSnapshot, 'KY', catalog);

    expect(findFavorite([FAVORITE, duplicateFavorite], song)).toBe(duplicateFavorite);
  });

  it('stars the song that the user matched', () => {
    const matches = [createSongMatch(unlinkSong(TJ_SONG), OTHER_KY_SONG)];

    expect(findFavorite([FAVORITE], OTHER_KY_SONG, matches)).toBe(FAVORITE);
  });
});
