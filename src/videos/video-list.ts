import type { VideoRef } from '../services/video-search';
import type { SongSummary } from '../songs/song';

const MAX_VIDEO_COUNT = 10;

/** What a video list was searched for: a song, or the text of "Search videos instead". */
export type VideoSource =
  { song: SongSummary; query?: undefined } | { song?: undefined; query: string };

/** Lists `savedVideos` first, then the other `results`, up to `MAX_VIDEO_COUNT` in total. */
export function mergeVideos(savedVideos: VideoRef[], results: VideoRef[]): VideoRef[] {
  const savedVideoIds = new Set(savedVideos.map(video => video.videoId));
  const otherResults = results.filter(video => !savedVideoIds.has(video.videoId));
  return [...savedVideos, ...otherResults].slice(0, MAX_VIDEO_COUNT);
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
