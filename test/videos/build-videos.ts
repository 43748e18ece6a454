import type { VideoRef } from '../../src/api/generated/types.gen';

/** Returns one video for each character of `videoIds`: `a` has the title `Video a`. */
export function buildVideos(videoIds: string): VideoRef[] {
  return Array.from(videoIds, videoId => ({
    videoId,
    title: `Video ${videoId}`,
    channel: '노래방 반주',
    thumbnailUrl: `https://images.test/${videoId}.jpg`,
    fetchedAt: '2027-01-01T00:00:00Z',
  }));
}
