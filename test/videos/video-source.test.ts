import { buildVideoQuery } from '../../src/videos/video-source';
import { buildSong } from '../support/build-song';

const DRAMA_SONG = buildSong({
  title: '응급실(쾌걸춘향OST)',
  mainTitle: '응급실',
  artist: '이지(Izi)(Feat.손님)',
  performers: [
    { id: 'izi', name: 'izi' },
    { id: '손님', name: '손님', isGuest: true },
  ],
});

describe("a song's query", () => {
  it('is the title proper, the lead artist and 노래방', () => {
    expect(buildVideoQuery({ song: DRAMA_SONG })).toBe('응급실 izi 노래방');
  });

  it('omits 노래방 for the original', () => {
    expect(buildVideoQuery({ song: DRAMA_SONG, isOriginal: true })).toBe('응급실 izi');
  });

  it('is the listed text for a saved song without derived fields', () => {
    const song = { ...DRAMA_SONG, mainTitle: undefined, performers: undefined, artist: 'izi' };

    expect(buildVideoQuery({ song })).toBe('응급실(쾌걸춘향OST) izi 노래방');
  });

  it('has no artist for an empty credit', () => {
    expect(buildVideoQuery({ song: buildSong({ title: '아리랑', artist: '' }) })).toBe(
      '아리랑 노래방',
    );
  });
});

describe('a typed query', () => {
  it.each([
    ['appends 노래방', '우주 고양이', '우주 고양이 노래방'],
    ['does not repeat a typed 노래방', '우주 고양이 노래방', '우주 고양이 노래방'],
    ['keeps 노래방 inside a word', '노래방에서 장범준', '노래방에서 장범준 노래방'],
    ["is truncated to the server's limit", '🎤'.repeat(400), `${'🎤'.repeat(290)} 노래방`],
  ])('%s', (_name, query, expectedQuery) => {
    expect(buildVideoQuery({ query })).toBe(expectedQuery);
  });
});
