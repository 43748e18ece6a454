import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../services/key-value-storage';
import { memoizeByIdentity } from '../services/memoize-by-identity';
import type { CollectionFormat } from '../storage/collection-format';
import { createCollectionStore, type CollectionState } from '../storage/collection-store';
import { hashText } from '../storage/hash-text';
import { indexById, revertFields, revertRecords, type Versions } from '../storage/revert-records';
import { createSavedSong, savedSongSchema, type SavedSong } from './saved-song';
import { getSongKey, indexBySong, type SongIdentity } from './song-identity';

const BUCKET_COUNT = 64;

const songMatchSchema = z.object({
  id: z.string(),
  song: savedSongSchema,
  matchedSong: savedSongSchema,
});

/** The user's own link from `song` to a song on another brand. It applies in every list. */
export type SongMatch = z.infer<typeof songMatchSchema>;

export interface MatchCollection {
  matches: SongMatch[];
}

export type SongMatchesState = CollectionState<MatchCollection>;

const MATCHES_FORMAT: CollectionFormat<MatchCollection> = {
  tables: {
    matches: {
      keyPrefix: 'song-matches/buckets/',
      getKeySuffix: match => String(hashText(match.id) % BUCKET_COUNT),
      format: { schemaVersion: 1, schema: songMatchSchema },
    },
  },
  damageNoticeKey: 'song-matches/damage-notice',
};

const getMatchIndexes = memoizeByIdentity((matches: readonly SongMatch[]) => ({
  listOutgoing: indexBySong(matches, match => match.song),
  listIncoming: indexBySong(matches, match => match.matchedSong),
}));

interface FoundMatches {
  /** The matches whose `song` is the given song. */
  outgoing: SongMatch[];
  /** The matches whose `matchedSong` is the given song. */
  incoming: SongMatch[];
}

export function findSongMatches(matches: readonly SongMatch[], song: SongIdentity): FoundMatches {
  if (matches.length === 0) {
    return { outgoing: [], incoming: [] };
  }
  const { listOutgoing, listIncoming } = getMatchIndexes(matches);
  return { outgoing: listOutgoing(song), incoming: listIncoming(song) };
}

/** Returns one song of each brand that the user has matched with `song`, in either direction. */
export function listMatchedSongs(matches: readonly SongMatch[], song: SongIdentity): SavedSong[] {
  const { outgoing, incoming } = findSongMatches(matches, song);
  // A song's own link precedes a match that was made from the other side.
  const linkedBrands = song.equivalentSongs.map(link => link.brand);
  const songs = [
    ...outgoing.map(match => match.matchedSong),
    ...incoming.map(match => match.song).filter(({ brand }) => !linkedBrands.includes(brand)),
  ];
  return songs.filter(
    ({ brand }, index) =>
      brand !== song.brand && songs.findIndex(other => other.brand === brand) === index,
  );
}

export function createSongMatch(song: SavedSong, matchedSong: SavedSong): SongMatch {
  return {
    id: `${getSongKey(song)}/${matchedSong.brand}`,
    song: createSavedSong(song),
    matchedSong: createSavedSong(matchedSong),
  };
}

/** Each of `newMatches` replaces an earlier match of its song on the same brand. */
export function addSongMatches(
  { matches }: MatchCollection,
  newMatches: SongMatch[],
): MatchCollection {
  const newMatchesById = indexById(newMatches);
  const keptMatches = matches.filter(match => !newMatchesById.has(match.id));
  return { matches: [...keptMatches, ...newMatchesById.values()] };
}

/** Removes the matches between `song` and `brand`, in both directions. */
export function removeSongMatch(
  collection: MatchCollection,
  song: SongIdentity,
  brand: string,
): MatchCollection {
  const { outgoing, incoming } = findSongMatches(collection.matches, song);
  const removedMatches = new Set([
    ...outgoing.filter(match => match.matchedSong.brand === brand),
    ...incoming.filter(match => match.song.brand === brand),
  ]);
  return { matches: collection.matches.filter(match => !removedMatches.has(match)) };
}

export function setSongMatch(
  collection: MatchCollection,
  song: SongIdentity,
  matchedSong: SavedSong,
): MatchCollection {
  return addSongMatches(removeSongMatch(collection, song, matchedSong.brand), [
    createSongMatch(song, matchedSong),
  ]);
}

function revertMatchEdit({ before, after, current }: Versions<MatchCollection>): MatchCollection {
  const versions = { before: before.matches, after: after.matches, current: current.matches };
  return { matches: revertRecords(versions, revertFields) };
}

export function createSongMatchesStore(storage: KeyValueStorage): StoreApi<SongMatchesState> {
  return createCollectionStore(storage, MATCHES_FORMAT, revertMatchEdit);
}
