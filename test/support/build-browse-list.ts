import type { BrowseList, Song } from '../../src/api/generated/types.gen';

/** Returns a list that has `songs` in their order, each under its own brand. */
export function buildBrowseList(songs: Song[], overrides: Partial<BrowseList> = {}): BrowseList {
  const songIdsByBrand: BrowseList['songIdsByBrand'] = {};
  songs.forEach(({ brand, id }) => (songIdsByBrand[brand] ??= []).push(id));
  return { id: 'duets', nameKo: '듀엣', nameEn: 'Duets', songIdsByBrand, ...overrides };
}
