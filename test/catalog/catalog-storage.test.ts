import type { Song } from '../../src/catalog/song';
import { buildSong } from '../support/build-song';
import {
  buildSongs,
  createCatalogFixture,
  createDownloadedFixture,
  listSongs,
} from './catalog-fixture';

const OLD_SONGS = buildSongs(5);
const NEW_SONGS = buildSongs(5, '밤편지');
// The manifest, the charts, the shard table and three shards.
const KEY_COUNT = 6;

function buildLongestSong(number: number): Song {
  const buildText = (prefix: number): string => String(prefix).padEnd(200, '뷁');
  const aliases = Array.from({ length: 50 }, (_, index) => buildText(index));
  return buildSong({
    number: String(number),
    title: buildText(100),
    artist: buildText(101),
    titleAliases: aliases,
    artistAliases: aliases,
    chartTags: ['popular'],
  });
}

describe('a killed process', () => {
  it.each([
    { writeCount: 0, step: 'before the shards', expectedSongs: OLD_SONGS },
    { writeCount: 1, step: 'before the manifest', expectedSongs: OLD_SONGS },
    { writeCount: 2, step: 'before the cleanup', expectedSongs: NEW_SONGS },
  ])(
    'leaves one whole version when an update ends $step',
    async ({ writeCount, expectedSongs }) => {
      const { server, storage, store, loadStore } = await createDownloadedFixture(OLD_SONGS);
      server.publishSongs(NEW_SONGS);
      storage.killAfterWrites(writeCount);
      await store.getState().refreshCatalog();
      storage.restoreWrites();

      expect(listSongs(await loadStore())).toEqual(expectedSongs);
      expect(storage.values.size).toBe(KEY_COUNT);
    },
  );

  it('completes a first download that ended between any two writes', async () => {
    const totalWriteCount = (await createDownloadedFixture(OLD_SONGS)).storage.getWriteCount();

    for (let writeCount = 0; writeCount <= totalWriteCount; writeCount += 1) {
      const { storage, loadStore } = createCatalogFixture(OLD_SONGS);
      storage.killAfterWrites(writeCount);
      await (await loadStore()).getState().refreshCatalog();
      storage.restoreWrites();

      await (await loadStore()).getState().refreshCatalog();

      expect(listSongs(await loadStore())).toEqual(OLD_SONGS);
      expect(storage.values.size).toBe(KEY_COUNT);
    }
  });
});

describe.each(['manifest', 'charts', 'shard-table', 'TJ-1'])('the stored %s', partName => {
  async function createFixtureWithKey() {
    const fixture = await createDownloadedFixture(OLD_SONGS);
    const [key, value] = [...fixture.storage.values].find(([candidate]) =>
      candidate.includes(partName),
    )!;
    return { ...fixture, key, value };
  }

  it('is required for the catalog to be used', async () => {
    const { storage, loadStore, key } = await createFixtureWithKey();
    storage.values.delete(key);

    expect((await loadStore()).getState().catalog).toBeNull();
  });

  it('is downloaded again when it is corrupt', async () => {
    const { storage, loadStore, key, value } = await createFixtureWithKey();
    storage.values.set(key, value.slice(0, -10));

    await (await loadStore()).getState().refreshCatalog();

    expect(listSongs(await loadStore())).toEqual(OLD_SONGS);
  });
});

it('stores songs with the longest legal fields within the 1 MB value limit', async () => {
  const songs = Array.from({ length: 40 }, (_, index) => buildLongestSong(index + 1));

  const { loadStore } = await createDownloadedFixture(songs, 2_000);

  expect(listSongs(await loadStore())).toEqual(songs);
});
