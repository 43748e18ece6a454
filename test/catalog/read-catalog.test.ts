import type { Catalog } from '../../src/catalog/catalog';
import { readCatalog } from '../../src/catalog/read-catalog';
import { buildSong } from '../support/build-song';
import { buildSongs, createDownloadedFixture } from './catalog-fixture';

describe('readCatalog', () => {
  it('provides the charts before it reads anything that grows with the catalog', async () => {
    const { storage } = await createDownloadedFixture(buildSongs(5));
    const getMany = jest.spyOn(storage, 'getMany');
    const readKeysByPart: string[][] = [];

    await readCatalog(storage, {
      preferredBrand: null,
      onPartRead: () => readKeysByPart.push(getMany.mock.calls.flat(2)),
    });

    expect(readKeysByPart[0]).toEqual(['cache/catalog/1/charts/0']);
  });

  it('reads the preferred brand first', async () => {
    const { storage } = await createDownloadedFixture([
      buildSong({ brand: 'TJ' }),
      buildSong({ brand: 'KY' }),
    ]);
    const parts: Catalog[] = [];

    await readCatalog(storage, { preferredBrand: 'KY', onPartRead: part => parts.push(part) });

    expect(parts.map(part => [...part.shardsByBrand.keys()])).toEqual([[], ['KY'], ['KY', 'TJ']]);
  });
});
