import type { Catalog } from '../../src/catalog/catalog';
import { readCatalog } from '../../src/catalog/read-catalog';
import { buildSong } from '../support/build-song';
import { createDownloadedFixture } from './catalog-fixture';

it('provides the charts, then the preferred brand, then the others', async () => {
  const { storage } = await createDownloadedFixture([
    buildSong({ brand: 'TJ' }),
    buildSong({ brand: 'KY' }),
  ]);
  const parts: Catalog[] = [];

  await readCatalog(storage, { preferredBrand: 'KY', onPartRead: part => parts.push(part) });

  expect(parts.map(part => [...part.shardsByBrand.keys()])).toEqual([[], ['KY'], ['KY', 'TJ']]);
});
