import {
  formatArtist,
  getDistinctSubtitle,
  getTitleReading,
  listTrueAliases,
} from '../../src/songs/song-display';
import { buildSong } from '../support/build-song';

const AKMU = { id: '악동뮤지션', name: '악동뮤지션', aliases: ['AKMU', '악뮤', '악동'] };

describe('formatArtist', () => {
  it('lists the guests, whom a title proper omits', () => {
    const performers = [AKMU, { id: '아이유', name: '아이유', isGuest: true }];

    expect(formatArtist(buildSong({ artist: 'AKMU', performers }))).toBe('악동뮤지션, 아이유');
  });

  it('omits the rest of a credit', () => {
    const song = buildSong({ artist: '악동뮤지션(Prod.이찬혁)', performers: [AKMU] });

    expect(formatArtist(song)).toBe('악동뮤지션');
  });

  it('keeps a credit that is one name of the performer', () => {
    expect(formatArtist(buildSong({ artist: 'AKMU', performers: [AKMU] }))).toBe('AKMU');
  });

  it('returns the credit of a song without performers', () => {
    expect(formatArtist({ ...buildSong({ artist: '강타&바네스' }), performers: undefined })).toBe(
      '강타&바네스',
    );
  });
});

describe('listTrueAliases', () => {
  it('omits nicknames', () => {
    const song = buildSong({ artist: '악동뮤지션', artistAliases: ['AKMU', '악뮤'] });

    expect(listTrueAliases(AKMU, song)).toEqual(['AKMU', '악뮤']);
  });

  it('includes the name in the credit', () => {
    const song = buildSong({ artist: '악뮤', artistAliases: ['악동뮤지션', 'AKMU'] });

    expect(listTrueAliases(AKMU, song)).toEqual(['AKMU', '악뮤']);
  });

  it('is empty for a performer with only a nickname', () => {
    const performer = { id: '성시경', name: '성시경', aliases: ['성발라'] };

    expect(listTrueAliases(performer, buildSong({ artist: '성시경' }))).toEqual([]);
  });
});

describe('getTitleReading', () => {
  it('romanizes the title proper as it is pronounced', () => {
    const song = buildSong({ title: '벌써일년 MR', mainTitle: '벌써 일년' });

    expect(getTitleReading(song, 'en')).toBe('Beolsseo illyeon');
  });

  it.each([
    { kind: 'a Latin title in English', fields: { title: 'Butter' }, language: 'en' },
    { kind: 'a Hangul title in Korean', fields: { title: '봄날' }, language: 'ko' },
    {
      kind: 'a Japanese title in English',
      fields: { title: '紅蓮華', koreanTitle: '구렌게' },
      language: 'en',
    },
    {
      kind: 'a title from release 1.0.0',
      fields: { title: '응급실(쾌걸춘향OST)', workId: undefined },
      language: 'en',
    },
  ])('returns nothing for $kind', ({ fields, language }) => {
    expect(getTitleReading({ ...buildSong(), ...fields }, language)).toBeUndefined();
  });
});

it('omits a subtitle that repeats the series', () => {
  expect(getDistinctSubtitle(buildSong({ subtitle: '도굴왕', series: '도굴 왕' }))).toBeUndefined();
});
