import type { Song } from '../../src/catalog/song';

/** Returns a song whose `id` follows `brand` and `number` unless it is overridden. */
export function buildSong(overrides: Partial<Song> = {}): Song {
  const { brand = 'TJ', number = '1102' } = overrides;
  return {
    id: `${brand.toLowerCase()}-${number}`,
    brand,
    number,
    title: '사랑했지만',
    artist: '김광석',
    workId: `work-${brand.toLowerCase()}-${number}`,
    popularity: 0,
    performers: [],
    artistAliases: [],
    titleAliases: [],
    equivalentSongs: [],
    chartTags: [],
    updatedAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
