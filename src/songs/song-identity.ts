import { haveSameNames, type NamedSong } from './name-fallback';
import { normalizeText } from './normalize';
import { getSongId, listSongIds, type SavedSong } from './saved-song';
import type { Song } from './song';

export type WorkIdentity = NamedSong & Pick<Song, 'workId' | 'formerWorkIds'>;
export type SongIdentity = SavedSong & WorkIdentity;

/**
 * True for a respelled song, and false for another song that was assigned its number. Without a `workId` on both sides
 * it compares names, which suffices only for songs that share a number or a link.
 */
export function isSameWork(first: WorkIdentity, second: WorkIdentity): boolean {
  if (first.workId === undefined || second.workId === undefined) {
    return haveSameNames(first, second);
  }
  return (
    first.workId === second.workId ||
    Boolean(first.formerWorkIds?.includes(second.workId)) ||
    Boolean(second.formerWorkIds?.includes(first.workId))
  );
}

function getVersionKey({ versionLabel }: Pick<Song, 'versionLabel'>): string {
  return versionLabel === undefined ? '' : normalizeText(versionLabel);
}

export function isSameVersion(
  first: Pick<Song, 'versionLabel'>,
  second: Pick<Song, 'versionLabel'>,
): boolean {
  return getVersionKey(first) === getVersionKey(second);
}

export function isSameNumber(first: SavedSong, second: SavedSong): boolean {
  return first.brand === second.brand && first.number === second.number;
}

export function isLinkedTo(song: SavedSong, target: SavedSong): boolean {
  return song.equivalentSongs.some(
    ({ brand, number }) => brand === target.brand && number === target.number,
  );
}

/** True for one version of one work, on any brand and under any number. An MR is another song. */
export function isSameSong(first: SongIdentity, second: SongIdentity): boolean {
  const linkCount = Number(isLinkedTo(first, second)) + Number(isLinkedTo(second, first));
  const isRelated = linkCount > 0 || isSameNumber(first, second);
  if (first.workId === undefined || second.workId === undefined) {
    // Links in both directions suffice, since the brands can spell the names differently. A single
    // link can point to a number that was reassigned, so the names must then agree.
    return linkCount === 2 || (isRelated && isSameWork(first, second));
  }
  return isSameWork(first, second) && (isRelated || isSameVersion(first, second));
}

/**
 * Returns a key for grouping, which `isSameSong` songs share once `refreshSavedSong` has updated
 * them, such as `vpj2hrj/mr`. A refresh can change it, so it must not be stored alone.
 */
export function getSongKey(song: SavedSong): string {
  return song.workId === undefined ? getSongId(song) : `${song.workId}/${getVersionKey(song)}`;
}

/** Returns a function that lists the `items` whose song is the same song, in constant time. */
export function indexBySong<Item>(
  items: readonly Item[],
  getSong: (item: Item) => SavedSong,
): (song: SongIdentity) => Item[] {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of listIdentityKeys(getSong(item))) {
      const keyItems = itemsByKey.get(key) ?? [];
      keyItems.push(item);
      itemsByKey.set(key, keyItems);
    }
  }
  return song => {
    const candidates = new Set(listIdentityKeys(song).flatMap(key => itemsByKey.get(key) ?? []));
    return Array.from(candidates).filter(item => isSameSong(getSong(item), song));
  };
}

/** Returns IDs of which every version of `song`, on any brand, has at least one. */
export function listIdentityKeys(song: SongIdentity): string[] {
  return listSongIds(song).concat(song.workId ?? [], song.formerWorkIds ?? []);
}
