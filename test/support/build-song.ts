import type { Song } from '../../src/api/generated/types.gen';

/** Returns a song whose `id` follows `brand` and `number` unless it is overridden. */
export function buildSong(overrides: Partial<Song> = {}): Song {
  const { brand = 'TJ', number = '1102', artist = '김광석', artistAliases } = overrides;
  return {
    id: `${brand.toLowerCase()}-${number}`,
    brand,
    number,
    title: '사랑했지만',
    artist,
    workId: `work-${brand.toLowerCase()}-${number}`,
    popularity: 0,
    performers: artist
      ? [{ id: artist, name: artist, aliases: artistAliases?.length ? artistAliases : undefined }]
      : [],
    artistAliases: [],
    titleAliases: [],
    equivalentSongs: [],
    chartTags: [],
    updatedAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
