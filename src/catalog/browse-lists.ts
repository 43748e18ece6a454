import { z } from 'zod';

import type { BrowseLists } from '../api/generated/types.gen';
import { parseSongId } from '../songs/song';

const browseListSchema = z.object({
  id: z.string(),
  nameKo: z.string(),
  nameEn: z.string(),
  /** In display order, one per work. */
  numbers: z.array(z.string()),
});

export type BrowseList = z.infer<typeof browseListSchema>;

/** The browse lists of one brand, in display order. */
export interface BrandLists {
  lists: BrowseList[];
  /** The stored value. The server's limit of 50 lists of 1,000 songs keeps it under 1 MB. */
  text: string;
}

/** Throws if `text` is not the `text` of a `BrandLists`. */
export function openBrandLists(text: string): BrandLists {
  return { lists: z.array(browseListSchema).parse(JSON.parse(text)), text };
}

export function createBrandLists(response: BrowseLists, brand: string): BrandLists {
  const lists = response.lists.flatMap(({ id, nameKo, nameEn, songIdsByBrand }) => {
    const numbers = songIdsByBrand[brand]?.map(songId => parseSongId(songId).number);
    return numbers ? { id, nameKo, nameEn, numbers } : [];
  });
  return { lists, text: JSON.stringify(lists) };
}
