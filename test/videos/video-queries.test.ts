import { searchSongVideos, searchVideosByText } from '../../src/videos/video-queries';
import { buildVideos } from './build-videos';

const ANNOTATED_SONG = { title: '몸매(MOMMAE)', artist: '박재범(Feat.Ugly Duck)' };

describe('searchSongVideos', () => {
  it('searches once for the title, the artist and 노래방', async () => {
    const search = jest.fn().mockResolvedValue(buildVideos('a'));

    await searchSongVideos({ search }, ANNOTATED_SONG);

    expect(search.mock.calls).toEqual([['몸매(MOMMAE) 박재범(Feat.Ugly Duck) 노래방']]);
  });

  it('returns the results without annotations when the full query finds nothing', async () => {
    const search = async (query: string) =>
      query === '몸매 박재범 노래방' ? buildVideos('a') : [];

    expect(await searchSongVideos({ search }, ANNOTATED_SONG)).toEqual(buildVideos('a'));
  });

  it.each([
    ['하루 (드라마"구암 허준")', '하루 가수 노래방'],
    ['Let It Go(Single Ver.)(Frozen(겨울왕국) OST)', 'Let It Go 가수 노래방'],
    ['어떻게지내(답가) MR', '어떻게지내 MR 가수 노래방'],
    ['[MR] 告白（ED）', '告白 가수 노래방'],
    ['첫눈(도깨비 O..', '첫눈 가수 노래방'],
  ])('removes the annotations of %s', async (title, expectedQuery) => {
    const search = jest.fn().mockResolvedValue([]);

    await searchSongVideos({ search }, { title, artist: '가수' });

    expect(search).toHaveBeenLastCalledWith(expectedQuery);
  });

  it.each(['밤편지', '(무제)'])('does not repeat the same query for %s', async title => {
    const search = jest.fn().mockResolvedValue([]);

    await searchSongVideos({ search }, { title, artist: '가수' });

    expect(search).toHaveBeenCalledTimes(1);
  });
});

describe('searchVideosByText', () => {
  it.each([
    ['appends 노래방', '우주 고양이', '우주 고양이 노래방'],
    ['does not repeat a typed 노래방', '우주 고양이 노래방', '우주 고양이 노래방'],
    ['keeps 노래방 inside a word', '노래방에서 장범준', '노래방에서 장범준 노래방'],
    ["truncates text to the server's limit", '🎤'.repeat(400), `${'🎤'.repeat(290)} 노래방`],
  ])('%s', async (_name, text, expectedQuery) => {
    const search = jest.fn().mockResolvedValue([]);

    await searchVideosByText({ search }, text);

    expect(search).toHaveBeenCalledWith(expectedQuery);
  });
});
