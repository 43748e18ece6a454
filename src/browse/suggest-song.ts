import type { Favorite } from '../favorites/collection';
import type { Performance, SungSong } from '../history/history';
import { getRowSong, type BrandIndex } from '../search/brand-index';
import { countRows, getOriginalRow, listPerformerRows } from '../search/index/search-index';
import type { SavedSong } from '../songs/saved-song';
import type { Song } from '../songs/song';
import { DAY_MS } from '../storage/cache-expiry';
import { findRandomResult, type RepeatCheck, type SongPick } from './random-pick';

const RECENT_PERIOD_MS = 30 * DAY_MS;
/** Of 78,000 TJ songs, about 1,700 reach it. */
const MIN_HIT_POPULARITY = 350;
const MAX_ROW_COUNT_PER_ARTIST = 10;
/** A popular song is one of the first 100 rows, then of the next 100 once none of those is eligible. */
const POPULAR_PAGE_SIZE = 100;
const MAX_POPULAR_ROW_COUNT = 2_000;

export interface SuggestionSources {
  brandIndex: BrandIndex;
  favorites: readonly Favorite[];
  sungSongs: readonly SungSong[];
  nowMs: number;
  isFavorite: (song: SavedSong) => boolean;
  /** Returns whether `song` has a number on the brand of `brandIndex`. */
  isPlayable: (song: SavedSong) => boolean;
  isRepeat: RepeatCheck;
  getLastPerformance: (song: SavedSong) => Performance | undefined;
}

/** False for a repeat of tonight, and for a song that was sung within `RECENT_PERIOD_MS`. */
function isEligible(
  song: SavedSong,
  { isRepeat, getLastPerformance, nowMs }: SuggestionSources,
): boolean {
  return !isRepeat(song) && nowMs - (getLastPerformance(song)?.sungAt ?? 0) >= RECENT_PERIOD_MS;
}

function pickFavorite(sources: SuggestionSources): SongPick | undefined {
  return findRandomResult(sources.favorites, ({ songSnapshot: song }) =>
    isEligible(song, sources) && sources.isPlayable(song)
      ? { song, reason: { kind: 'favorite', lastNight: sources.getLastPerformance(song)?.night } }
      : undefined,
  );
}

/** Returns the song of `row` if it is a well-known original that is eligible and not a favorite. */
function findNewHit(row: number, sources: SuggestionSources): Song | undefined {
  const song = getRowSong(sources.brandIndex, row);
  const isOriginal =
    song.versionLabel === undefined && getOriginalRow(sources.brandIndex.index, row) === row;
  const isHit = song.popularity >= MIN_HIT_POPULARITY || song.chartTags.some(tag => tag !== 'new');
  return isOriginal && isHit && isEligible(song, sources) && !sources.isFavorite(song)
    ? song
    : undefined;
}

function pickArtistHit(sources: SuggestionSources): SongPick | undefined {
  const kindsByLeadId = new Map<string | undefined, 'sungArtist' | 'favoriteArtist'>();
  sources.favorites.forEach(({ songSnapshot }) =>
    kindsByLeadId.set(songSnapshot.performers?.[0]?.id, 'favoriteArtist'),
  );
  sources.sungSongs.forEach(({ song }) =>
    kindsByLeadId.set(song.performers?.[0]?.id, 'sungArtist'),
  );

  return findRandomResult([...kindsByLeadId], ([leadId, kind]) => {
    const rows = leadId === undefined ? [] : listPerformerRows(sources.brandIndex.index, leadId);
    return findRandomResult(rows.slice(0, MAX_ROW_COUNT_PER_ARTIST), row => {
      const song = findNewHit(row, sources);
      const lead = song?.performers.find(({ id, isGuest }) => id === leadId && !isGuest);
      return song && lead && { song, reason: { kind, artist: lead.name } };
    });
  });
}

function pickPopularSong(sources: SuggestionSources): SongPick | undefined {
  const rowCount = Math.min(countRows(sources.brandIndex.index), MAX_POPULAR_ROW_COUNT);
  for (let start = 0; start < rowCount; start += POPULAR_PAGE_SIZE) {
    const length = Math.min(POPULAR_PAGE_SIZE, rowCount - start);
    const rows = Array.from({ length }, (_, offset) => start + offset);
    const song = findRandomResult(rows, row => findNewHit(row, sources));
    if (song) {
      return { song, reason: { kind: 'popular' } };
    }
  }
  return undefined;
}

/** Picks a favorite or an artist's hit with equal chance, and a popular song if neither is left. */
export function suggestSong(sources: SuggestionSources): SongPick | undefined {
  return (
    findRandomResult([pickFavorite, pickArtistHit], pickSong => pickSong(sources)) ??
    pickPopularSong(sources)
  );
}
