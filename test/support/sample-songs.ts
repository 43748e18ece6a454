import { buildSong } from './build-song';

export const NIGHT_LETTER = buildSong({
  brand: 'TJ',
  number: '40001',
  workId: 'night-letter',
  title: '밤편지',
  artist: '아이유',
  artistAliases: ['IU'],
  releaseDate: '2017-03-24',
  equivalentSongs: [{ songId: 'ky-50001', brand: 'KY', number: '50001' }],
  chartTags: ['new', 'popular'],
  newRank: 1,
  popularRank: 2,
});

export const SAMPLE_SONGS = [
  NIGHT_LETTER,
  buildSong({
    brand: 'TJ',
    number: '40002',
    title: '좋은 날',
    artist: '아이유',
    artistAliases: ['IU'],
  }),
  buildSong({
    brand: 'TJ',
    number: '40003',
    title: '응급실',
    artist: 'izi',
    chartTags: ['popular'],
    popularRank: 1,
  }),
  buildSong({
    brand: 'TJ',
    number: '1004',
    title: '사랑했지만',
    artist: '김광석',
    chartTags: ['classic'],
    classicRank: 1,
  }),
  buildSong({
    brand: 'KY',
    number: '50001',
    workId: 'night-letter',
    title: '밤편지',
    artist: '아이유',
    artistAliases: ['IU'],
    equivalentSongs: [{ songId: 'tj-40001', brand: 'TJ', number: '40001' }],
    chartTags: ['popular'],
    popularRank: 1,
  }),
];
