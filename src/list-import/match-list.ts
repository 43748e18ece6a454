import { listSameSounds } from '../search/matchers/sound';
import { searchSongs } from '../search/search-songs';
import type { Steps } from '../services/time-slice';
import { normalizeText } from '../songs/normalize';
import type { SavedSong } from '../songs/saved-song';
import type { SongMatch } from '../songs/song-matches';
import type { ListEntry } from './list-entry';
import { matchLine, type LineMatch, type MatchContext } from './matching/match-line';
import { createSnapshot, matchSharedSong } from './matching/match-shared-song';
import { matchEntrySongs, type MatchedEntry } from './matching/split-line';
import { readList } from './reading/read-list';
import type { TableContext } from './reading/table';

/**
 * - `found`: the first candidate is the song, and is preselected.
 * - `doubtful`: the user decides among the candidates.
 * - `notFound`: there is no candidate.
 * - `skipped`: the line is a heading, a link or the like.
 */
export type ItemStatus = 'found' | 'doubtful' | 'notFound' | 'skipped';

export interface ListItem {
  entry: ListEntry;
  status: ItemStatus;
  /** Best first. */
  candidates: SavedSong[];
  /** The matches on other brands that shared text gives for the first candidate. */
  songMatches?: SongMatch[];
}

export interface MatchedList {
  /** In the order of the list. A line of several songs gives several items. */
  items: ListItem[];
  folderNames: string[];
}

export interface Progress {
  matchedCount: number;
  entryCount: number;
}

function createTableContext({ search, brands }: MatchContext): TableContext {
  return {
    brands,
    isCatalogName: (text, field) =>
      listSameSounds(search.index, normalizeText(text)).some(entry => entry.field === field),
    isCatalogSong: (title, artist) =>
      searchSongs(search, `${artist} ${title}`).results.some(({ isWhole }) => isWhole),
  };
}

function getStatus({ entry, match }: MatchedEntry, brand: string): ItemStatus {
  const [song] = match.candidates;
  const isOnBrand = song && [song, ...song.equivalentSongs].some(other => other.brand === brand);
  if (entry.isHeading && match.evidence === undefined) {
    return 'skipped';
  }
  if (match.evidence && isOnBrand && !(entry.isHeading && match.evidence === 'title')) {
    return 'found';
  }
  return song ? 'doubtful' : 'notFound';
}

function createItem(matchedEntry: MatchedEntry, brand: string): ListItem {
  const { entry, match } = matchedEntry;
  const status = getStatus(matchedEntry, brand);
  return status === 'notFound' && entry.sharedSong
    ? { entry, status: 'doubtful', candidates: [createSnapshot(entry.sharedSong)] }
    : { entry, status, candidates: status === 'skipped' ? [] : match.candidates };
}

function isTitleAlone({ evidence, isComplete }: LineMatch): boolean {
  return isComplete && (evidence === undefined || evidence === 'title');
}

/** Returns the item of a title with the artist of another line, if the artist has that title. */
function* matchWithArtist(
  { entry, match }: MatchedEntry,
  artistEntry: ListEntry,
  context: MatchContext,
): Steps<ListItem | undefined> {
  if (!isTitleAlone(match)) {
    return undefined;
  }
  const { evidence, candidates } = yield* matchLine(
    `${artistEntry.songText}\t${entry.songText}`,
    context,
  );
  return evidence === 'titleAndArtist' ? { entry, status: 'found', candidates } : undefined;
}

/**
 * Finds the songs of pasted `text` on the selected brand. It yields after each search, and calls
 * `onProgress` before each entry. Check `isListTooLong` first.
 */
export function* matchList(
  text: string,
  context: MatchContext,
  onProgress?: (progress: Progress) => void,
): Steps<MatchedList> {
  const { entries, folderNames } = yield* readList(text, createTableContext(context));
  const items: ListItem[] = [];
  // An artist's own line is a heading for the titles below it, or follows the title above it.
  let artistIndex = -1;
  let titleAbove: MatchedEntry | undefined;

  /** Replaces the item at `index`, a title alone, if the artist's line completes it. */
  function* applyArtist(title: MatchedEntry, index: number): Steps<boolean> {
    const artistEntry = items[artistIndex]?.entry;
    const item = artistEntry && (yield* matchWithArtist(title, artistEntry, context));
    if (item) {
      items[index] = item;
      items[artistIndex] = { entry: artistEntry, status: 'skipped', candidates: [] };
    }
    return item !== undefined;
  }

  function* addMatchedEntry(current: MatchedEntry): Steps<void> {
    const index = items.push(createItem(current, context.search.brand)) - 1;
    if (current.match.isArtistName) {
      artistIndex = index;
      if (titleAbove) {
        yield* applyArtist(titleAbove, index - 1);
      }
      titleAbove = undefined;
    } else {
      titleAbove = (yield* applyArtist(current, index)) ? undefined : current;
    }
  }

  for (const [index, entry] of entries.entries()) {
    onProgress?.({ matchedCount: index, entryCount: entries.length });
    const shared = entry.sharedSong && matchSharedSong(entry.sharedSong, context.catalog);
    if (shared || entry.songText === '') {
      const candidates = shared ? [shared.song] : [];
      const status = shared ? 'found' : 'skipped';
      items.push({ entry, status, candidates, songMatches: shared?.songMatches });
      titleAbove = undefined;
    } else {
      for (const matchedEntry of yield* matchEntrySongs(entry, context)) {
        yield* addMatchedEntry(matchedEntry);
      }
    }
    yield;
  }
  return { items, folderNames };
}
