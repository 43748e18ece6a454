import { listSameSounds } from '../search/matchers/sound';
import { searchSongs } from '../search/search-songs';
import type { Steps } from '../services/time-slice';
import { normalizeText } from '../songs/normalize';
import type { SavedSong } from '../songs/saved-song';
import type { SongMatch } from '../songs/song-matches';
import type { ListEntry } from './list-entry';
import { createArtistLineLinker } from './matching/artist-lines';
import type { LineMatch, MatchContext } from './matching/match-line';
import {
  createSnapshot,
  matchSharedSong,
  type SharedSongMatch,
} from './matching/match-shared-song';
import { matchEntrySongs, type MatchedEntry } from './matching/match-entry';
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

interface EntryResult extends MatchedEntry {
  /** Set for a line of shared text that needs no search. */
  sharedMatch?: SharedSongMatch;
}

const NO_MATCH: LineMatch = { candidates: [], isComplete: false, isArtistName: false };

function createTableContext({ search, brands }: MatchContext): TableContext {
  return {
    brands,
    isCatalogName: (text, field) =>
      listSameSounds(search.index, normalizeText(text)).some(entry => entry.field === field),
    isCatalogSong: (title, artist) =>
      searchSongs(search, `${artist} ${title}`).results.some(({ isWhole }) => isWhole),
  };
}

function getStatus({ entry, match, isLinkedArtist }: MatchedEntry, brand: string): ItemStatus {
  const [song] = match.candidates;
  const isOnBrand = song && [song, ...song.equivalentSongs].some(other => other.brand === brand);
  if (isLinkedArtist || entry.songText === '' || (entry.isHeading && !match.evidence)) {
    return 'skipped';
  }
  if (match.evidence && isOnBrand && !(entry.isHeading && match.evidence === 'title')) {
    return 'found';
  }
  return song ? 'doubtful' : 'notFound';
}

function createItem(result: EntryResult, brand: string): ListItem {
  const { entry, match, sharedMatch } = result;
  if (sharedMatch) {
    const { song, songMatches } = sharedMatch;
    return { entry, status: 'found', candidates: [song], songMatches };
  }
  const status = getStatus(result, brand);
  return status === 'notFound' && entry.sharedSong
    ? { entry, status: 'doubtful', candidates: [createSnapshot(entry.sharedSong)] }
    : { entry, status, candidates: status === 'skipped' ? [] : match.candidates };
}

function* matchEntry(entry: ListEntry, context: MatchContext): Steps<EntryResult[]> {
  const sharedMatch = entry.sharedSong && matchSharedSong(entry.sharedSong, context.catalog);
  return sharedMatch || entry.songText === ''
    ? [{ entry, match: NO_MATCH, sharedMatch }]
    : yield* matchEntrySongs(entry, context);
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
  const linkArtistLine = createArtistLineLinker(context);
  const results: EntryResult[] = [];
  for (const [index, entry] of entries.entries()) {
    onProgress?.({ matchedCount: index, entryCount: entries.length });
    for (const result of yield* matchEntry(entry, context)) {
      yield* linkArtistLine(result);
      results.push(result);
    }
    yield;
  }
  return { items: results.map(result => createItem(result, context.search.brand)), folderNames };
}
