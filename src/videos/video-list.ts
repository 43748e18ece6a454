import type { VideoRef } from '../services/video-search';

const MAX_VIDEO_COUNT = 10;
// A row on a small phone with Large text shows about this many characters of its title.
const MIN_VISIBLE_TITLE_LENGTH = 16;
const PARTIAL_WORD_PATTERN = /\S{0,8}$/u;

/**
 * Lists `pinnedVideos`, then the other `results`, then the other `savedVideos`, up to
 * `MAX_VIDEO_COUNT`. A video in several lists takes its first position and its last value.
 */
export function mergeVideos(
  pinnedVideos: VideoRef[],
  results: VideoRef[],
  savedVideos: VideoRef[],
): VideoRef[] {
  const videos = [...pinnedVideos, ...results, ...savedVideos];
  const videosById = new Map(videos.map(video => [video.videoId, video]));
  return [...videosById.values()].slice(0, MAX_VIDEO_COUNT);
}

/** Returns the first video that is not blocked, starting after `afterVideoId` and wrapping around. */
export function findPlayableVideo(
  videos: VideoRef[],
  blockedVideos: ReadonlyMap<string, unknown>,
  afterVideoId?: string,
): VideoRef | undefined {
  const startIndex = videos.findIndex(video => video.videoId === afterVideoId) + 1;
  return [...videos.slice(startIndex), ...videos.slice(0, startIndex)].find(
    ({ videoId }) => videoId !== afterVideoId && !blockedVideos.has(videoId),
  );
}

/**
 * Splits `title` where it starts to differ from one of `titles` that begins alike, so that a row
 * can shorten the start and still show an ending such as `(남자키)`. Otherwise `ending` is empty.
 */
export function splitTitle(title: string, titles: string[]): { start: string; ending: string } {
  const prefixLengths = titles
    .map(otherTitle => getCommonPrefixLength(title, otherTitle))
    .filter(length => length >= MIN_VISIBLE_TITLE_LENGTH && length < title.length);
  if (prefixLengths.length === 0) {
    return { start: title, ending: '' };
  }
  const start = title.slice(0, Math.min(...prefixLengths)).replace(PARTIAL_WORD_PATTERN, '');
  return { start: start.trim(), ending: title.slice(start.length).trim() };
}

function getCommonPrefixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length++;
  }
  return length;
}
