import { findPlayableVideo, mergeVideos, splitTitle } from '../../src/videos/video-list';
import { buildVideos } from './build-videos';

describe('mergeVideos', () => {
  it('lists a pinned video first and only once', () => {
    expect(mergeVideos(buildVideos('c'), buildVideos('abc'), [])).toEqual(buildVideos('cab'));
  });

  it('leaves a newly saved result in its position', () => {
    expect(mergeVideos([], buildVideos('abc'), buildVideos('c'))).toEqual(buildVideos('abc'));
  });

  it('counts pinned videos toward the 10 rows', () => {
    expect(mergeVideos(buildVideos('yz'), buildVideos('abcdefghij'), [])).toEqual(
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

describe('splitTitle', () => {
  const start = '[노래방] 어떻게 이별까지 사랑하겠어 - AKMU';

  it('separates an ending in which two long titles differ', () => {
    const titles = [`${start} (남자키)`, `${start} (여자키)`];

    expect(splitTitle(`${start} (남자키)`, titles)).toEqual({ start, ending: '(남자키)' });
  });

  it('separates everything that tells the title from any similar one', () => {
    const titles = [`${start} 원키 MR`, `${start} 남자키 MR`, `${start} 남자키 멜로디`];

    expect(splitTitle(`${start} 남자키 MR`, titles).ending).toBe('남자키 MR');
  });

  it('does not split a title that differs early', () => {
    const titles = ['밤편지 (남자키)', '밤편지 (여자키)'];

    expect(splitTitle('밤편지 (남자키)', titles).ending).toBe('');
  });
});
