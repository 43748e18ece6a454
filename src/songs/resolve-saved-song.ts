import { normalizeText } from './normalize';
import {
  createSavedSong,
  createSongSummary,
  getSongId,
  getSourceSong,
  type SavedSong,
} from './saved-song';
import type { Song, SongLookup, SongSummary } from './song';
import { isSameNumber, isSameVersion, isSameWork } from './song-identity';
import { listMatchedSongs, type SongMatch } from './song-matches';

export interface ResolvedSong {
  /**
   * - `available`: `song` is the catalog's song on the requested brand.
   * - `unmatched`: no song is known there, and `song` is the catalog's song on the saved brand.
   * - `removed`: the number of `song` has left the catalog or belongs to another song.
   * - `unverified`: the catalog is not available, and `song` is as it was saved.
   *
   * In the last two cases `song` has the requested brand if a number was known for it.
   */
  status: 'available' | 'unmatched' | 'removed' | 'unverified';
  song: SongSummary;
  /** The user chose `song` for the requested brand. */
  isUserMatch: boolean;
}

/** Returns `savedSong` under its last known number on `brand`. */
function getSavedListing(savedSong: SavedSong, brand: string): SavedSong | undefined {
  if (brand === savedSong.brand) {
    return savedSong;
  }
  const link = savedSong.equivalentSongs.find(other => other.brand === brand);
  return link && { ...savedSong, brand, number: link.number, equivalentSongs: [] };
}

function findAtSavedNumber(
  savedSong: SavedSong,
  brand: string,
  catalog: SongLookup,
): Song | undefined {
  const savedListing = getSavedListing(savedSong, brand);
  const song = savedListing && catalog.findSong(getSongId(savedListing));
  return song && isSameWork(savedSong, song) ? song : undefined;
}

/**
 * Tells whether `song`, another listing of the work, is the saved recording. A brand can have
 * several without a version label, such as `응급실(쾌걸춘향OST)`, `응급실(Original)` and a duet.
 */
function isSameRecording(savedSong: SavedSong, song: Song): boolean {
  if (!isSameVersion(savedSong, song) || song.performers.length !== savedSong.performers?.length) {
    return false;
  }
  if (song.brand !== savedSong.brand || song.number === savedSong.number) {
    return true;
  }
  // A moved song can gain or lose an annotation, but another annotation marks another recording.
  const savedTitle = normalizeText(savedSong.title);
  const title = normalizeText(song.title);
  return title.startsWith(savedTitle) || savedTitle.startsWith(title);
}

function findByWork(savedSong: SavedSong, brand: string, catalog: SongLookup): Song | undefined {
  const { workId } = savedSong;
  const workSongs = workId === undefined ? [] : catalog.listWorkSongs(workId, brand);
  const songs = workSongs.filter(song => isSameRecording(savedSong, song));
  return songs.find(song => song.workId === workId) ?? songs[0];
}

/** Copies the current work ID from a linked song, for a `savedSong` whose own number was removed. */
function adoptLinkedWork(savedSong: SavedSong, catalog: SongLookup): SavedSong {
  const linkedSong = savedSong.equivalentSongs
    .map(link => findAtSavedNumber(savedSong, link.brand, catalog))
    .find(song => song?.workId !== undefined);
  if (!linkedSong || linkedSong.workId === savedSong.workId) {
    return savedSong;
  }
  const { workId, versionLabel, performers } = createSavedSong(linkedSong);
  return { ...savedSong, workId, versionLabel, performers };
}

/** Finds the song on `brand` without the catalog's links: at its saved number, or at a new one. */
function findListing(savedSong: SavedSong, brand: string, catalog: SongLookup): Song | undefined {
  return (
    findAtSavedNumber(savedSong, brand, catalog) ??
    findByWork(adoptLinkedWork(savedSong, catalog), brand, catalog)
  );
}

function findUserMatch(
  song: SavedSong,
  brand: string,
  matches: readonly SongMatch[],
): SavedSong | undefined {
  return listMatchedSongs(matches, song).find(matchedSong => matchedSong.brand === brand);
}

function resolveFromSnapshot(
  savedSong: SavedSong,
  brand: string,
  matches: readonly SongMatch[],
): Omit<ResolvedSong, 'status'> {
  const matchedSong = findUserMatch(savedSong, brand, matches);
  const song = matchedSong ?? getSavedListing(savedSong, brand) ?? savedSong;
  return { song: createSongSummary(song), isUserMatch: matchedSong !== undefined };
}

function resolveInCatalog(
  savedSong: SavedSong,
  brand: string,
  catalog: SongLookup,
  matches: readonly SongMatch[],
): ResolvedSong {
  const listing = findListing(savedSong, savedSong.brand, catalog);
  const matchedSong = findUserMatch(listing ?? savedSong, brand, matches);
  const matchedListing = matchedSong && findListing(matchedSong, brand, catalog);
  if (matchedListing) {
    return { status: 'available', song: matchedListing, isUserMatch: true };
  }
  if (listing) {
    const link = getSavedListing(listing, brand);
    const song = link && catalog.findSong(getSongId(link));
    return { status: song ? 'available' : 'unmatched', song: song ?? listing, isUserMatch: false };
  }
  const song = findListing(savedSong, brand, catalog);
  return song
    ? { status: 'available', song, isUserMatch: false }
    : { status: 'removed', ...resolveFromSnapshot(savedSong, brand, matches) };
}

/**
 * Returns the number to enter on `brand` for a saved song, or for any other song that is displayed.
 * `catalog` is null while it is incomplete. The user's `matches` precede the catalog's links.
 */
export function resolveSavedSong(
  song: SavedSong,
  brand: string,
  catalog: SongLookup | null,
  matches: readonly SongMatch[] = [],
): ResolvedSong {
  const savedSong = getSourceSong(song);
  const result: ResolvedSong = catalog
    ? resolveInCatalog(savedSong, brand, catalog, matches)
    : { status: 'unverified', ...resolveFromSnapshot(savedSong, brand, matches) };
  return isSameNumber(result.song, savedSong)
    ? result
    : { ...result, song: { ...result.song, resolvedFrom: savedSong } };
}

/** True if `song` has a number on `brand` that is not known to be wrong. */
export function isPlayableOn({ status, song }: ResolvedSong, brand: string | null): boolean {
  return status !== 'removed' && (brand === null || song.brand === brand);
}

/**
 * Returns the value to store instead of `savedSong`: its current spelling, links, number and work
 * ID. Returns `savedSong` itself if none changed.
 */
export function refreshSavedSong(savedSong: SavedSong, catalog: SongLookup): SavedSong {
  const listing = findListing(savedSong, savedSong.brand, catalog);
  if (listing?.workId === undefined) {
    return adoptLinkedWork(savedSong, catalog);
  }
  const currentSong = createSavedSong(listing);
  const isCurrent = JSON.stringify(currentSong) === JSON.stringify(createSavedSong(savedSong));
  return isCurrent ? savedSong : currentSong;
}
