import { findPlayableVideo, mergeVideos } from '../../src/videos/video-list';
import { buildVideos } from './build-videos';

describe('mergeVideos', () => {
  it('lists a saved video first and only once', () => {
    expect(mergeVideos(buildVideos('c'), buildVideos('abc'))).toEqual(buildVideos('cab'));
  });

  it('counts saved videos toward the 10 rows', () => {
    expect(mergeVideos(buildVideos('yz'), buildVideos('abcdefghij'))).toEqual(
      buildVideos('yzabcdefgh'),
    );
  });
});

describe('findPlayableVideo', () => {
  const blockedVideos = new Map([['a', '2027-01-01T00:00:00Z']]);

  it('skips a blocked video', () => {
    expect(findPlayableVideo(buildVideos('abc'), blockedVideos)?.videoId).toBe('b');
  });

  it('starts after afterVideoId', () => {
    expect(findPlayableVideo(buildVideos('abcd'), blockedVideos, 'c')?.videoId).toBe('d');
  });

  it('wraps around after the last video', () => {
    expect(findPlayableVideo(buildVideos('abc'), blockedVideos, 'c')?.videoId).toBe('b');
  });

  it('never returns afterVideoId itself', () => {
    expect(findPlayableVideo(buildVideos('ab'), blockedVideos, 'b')).toBeUndefined();
  });
});
