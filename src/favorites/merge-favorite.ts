import type { VideoRef } from '../services/video-search';
import { MAX_MEMO_LENGTH, MAX_SAVED_VIDEO_COUNT, type Favorite } from './collection';
import { hasSavedVideo } from './favorite-operations';
import { assignFolders } from './folder-membership';

const MEMO_SEPARATOR = ' / ';

export interface FavoriteMerge {
  favorite: Favorite;
  /** The texts that would take the memo above `MAX_MEMO_LENGTH`. */
  omittedMemos: string[];
  /** The videos above `MAX_SAVED_VIDEO_COUNT`. */
  omittedVideos: VideoRef[];
}

export function haveDifferentKeys(first: Favorite, second: Favorite): boolean {
  return first.keyOffset !== 0 && second.keyOffset !== 0 && first.keyOffset !== second.keyOffset;
}

/** A second key has no field, so it goes into the memo, such as `KY +1`. */
function formatSecondKey({ songSnapshot, keyOffset }: Favorite): string {
  return `${songSnapshot.brand} ${keyOffset > 0 ? '+' : ''}${keyOffset}`;
}

/** Adds no text that the memo already contains, so `a / b` and `b / c` give `a / b / c`. */
function joinMemos(target: Favorite, source: Favorite): { memo: string; omittedMemos: string[] } {
  const texts = source.memo.split(MEMO_SEPARATOR);
  if (haveDifferentKeys(target, source)) {
    texts.push(formatSecondKey(source));
  }
  let memo = source.memo.includes(target.memo) ? source.memo : target.memo;
  const omittedMemos: string[] = [];
  for (const text of texts) {
    const joinedMemo = memo.includes(text)
      ? memo
      : [memo, text].filter(Boolean).join(MEMO_SEPARATOR);
    if (joinedMemo.length > MAX_MEMO_LENGTH) {
      omittedMemos.push(text);
    } else {
      memo = joinedMemo;
    }
  }
  return { memo, omittedMemos };
}

/**
 * Gives `target` the folders, key, memo and videos of `source`, another favorite of its song. The
 * result has `target` itself if `source` adds nothing.
 */
export function mergeFavorite(
  target: Favorite,
  source: Favorite,
  getNewSortOrder: (folderId: string) => number,
): FavoriteMerge {
  const { memo, omittedMemos } = joinMemos(target, source);
  const keyOffset = target.keyOffset || source.keyOffset;
  const folderIds = [...new Set([...target.folderIds, ...source.folderIds])];
  const savedVideos = target.savedVideos.concat(
    source.savedVideos.filter(video => !hasSavedVideo(target, video.videoId)),
  );
  const omittedVideos = savedVideos.splice(MAX_SAVED_VIDEO_COUNT);
  const isUnchanged =
    memo === target.memo &&
    keyOffset === target.keyOffset &&
    folderIds.length === target.folderIds.length &&
    savedVideos.length === target.savedVideos.length;
  const favorite = isUnchanged
    ? target
    : { ...assignFolders(target, folderIds, getNewSortOrder), keyOffset, memo, savedVideos };
  return { favorite, omittedMemos, omittedVideos };
}
