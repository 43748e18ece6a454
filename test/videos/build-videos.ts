import type { VideoRef } from '../../src/services/video-search';

export function buildVideo(videoId: string): VideoRef {
  return {
    videoId,
    title: `Video ${videoId}`,
    channel: '노래방 반주',
    thumbnailUrl: `https://images.test/${videoId}.jpg`,
    fetchedAt: '2027-01-01T00:00:00Z',
  };
}

/** Returns one video for each character of `videoIds`. */
export function buildVideos(videoIds: string): VideoRef[] {
  return Array.from(videoIds, buildVideo);
}
