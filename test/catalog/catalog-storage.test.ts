import { getSongLookup, isCatalogComplete } from '../../src/catalog/catalog';
import { buildSong } from '../support/build-song';
import {
  buildSongs,
  createCatalogFixture,
  createDownloadedFixture,
  listSongs,
} from './catalog-fixture';

const OLD_SONGS = buildSongs(5);
const NEW_SONGS = buildSongs(5, '밤편지');
const WRITE_COUNTS = Array.from({ length: 10 }, (_, writeCount) => writeCount);

it('stores every field of a song', async () => {
  const song = buildSong({
    title: '"밤\\t편지"\u2028🎤 (Live)',
    artist: '아이유(Feat.지민)',
    workId: 'work',
    formerWorkIds: ['earlier', 'earliest'],
    performers: [
      { id: '아이유', name: '아이유', aliases: ['IU'], readings: ['아이유우'] },
      { id: '지민(AOA)', name: '지민', isGuest: true },
    ],
    popularity: 900,
    mainTitle: '밤편지',
    subtitle: 'Through the Night',
    series: '드라마',
    seriesAliases: ['Drama'],
    versionLabel: 'Live',
    koreanTitle: '밤 편지',
    titleReadings: ['밤편'],
    titleAliases: ['밤의 편지'],
    artistAliases: ['IU'],
    highestNote: 69,
    equivalentSongs: [{ songId: 'ky-49492', brand: 'KY', number: '49492' }],
    releaseDate: '2017-03-24',
    artworkUrl: 'https://example.com/artwork.png',
    chartTags: ['new', 'popular', 'classic'],
    newRank: 1,
    popularRank: 2,
    classicRank: 3,
  });

  const { loadStore } = await createDownloadedFixture([song]);

  expect(listSongs(await loadStore())).toEqual([song]);
});

it('lists the songs of a work by its present or former ID, most popular first', async () => {
  const { store } = await createDownloadedFixture([
    buildSong({ number: '1', workId: 'abc', popularity: 1 }),
    buildSong({ number: '2', workId: 'abcd' }),
    buildSong({ number: '900', workId: 'xyz', formerWorkIds: ['abc'], popularity: 2 }),
    buildSong({ brand: 'KY', number: '4', workId: 'abc' }),
  ]);

  const songs = getSongLookup(store.getState().catalog!.shardsByBrand).listWorkSongs('abc', 'TJ');

  expect(songs.map(song => song.number)).toEqual(['900', '1']);
});

describe('a killed process', () => {
  async function killUpdate(writeCount: number) {
    const fixture = await createDownloadedFixture(OLD_SONGS);
    fixture.server.publishSongs(NEW_SONGS);
    fixture.storage.killAfterWrites(writeCount);
    await fixture.store.getState().refreshCatalog();
    fixture.storage.restoreWrites();
    return fixture;
  }

  it.each(WRITE_COUNTS)(
    'leaves one whole version after %i writes of an update',
    async writeCount => {
      const { loadStore } = await killUpdate(writeCount);

      expect([OLD_SONGS, NEW_SONGS]).toContainEqual(listSongs(await loadStore()));
    },
  );

  it.each(WRITE_COUNTS)(
    'leaves no old songs once an update cut at %i writes is repeated',
    async writeCount => {
      const { storage, loadStore } = await killUpdate(writeCount);

      await (await loadStore()).getState().refreshCatalog();

      expect([...storage.values.values()].join()).not.toContain('사랑했지만');
    },
  );

  it.each(WRITE_COUNTS)(
    'completes a first download that ended after %i writes',
    async writeCount => {
      const { storage, loadStore } = createCatalogFixture(OLD_SONGS);
      storage.killAfterWrites(writeCount);
      await (await loadStore()).getState().refreshCatalog();
      storage.restoreWrites();

      await (await loadStore()).getState().refreshCatalog();

      expect(listSongs(await loadStore())).toEqual(OLD_SONGS);
    },
  );
});

describe('a damaged shard', () => {
  async function createDamagedFixture() {
    const fixture = await createDownloadedFixture([
      ...OLD_SONGS,
      buildSong({ number: '48879', title: '밤편지' }),
    ]);
    const [key, value] = [...fixture.storage.values].find(([, text]) => text.includes('밤편지'))!;
    fixture.storage.values.set(key, value.slice(0, -10));
    return { ...fixture, store: await fixture.loadStore() };
  }

  it('costs only its own songs', async () => {
    expect(listSongs((await createDamagedFixture()).store)).toEqual(OLD_SONGS);
  });

  it('marks the catalog as incomplete', async () => {
    const { store } = await createDamagedFixture();

    expect(isCatalogComplete(store.getState().catalog)).toBe(false);
  });

  it('is downloaded again', async () => {
    const { store, loadStore } = await createDamagedFixture();

    await store.getState().refreshCatalog();

    expect(listSongs(await loadStore())).toHaveLength(6);
  });
});

it('downloads the catalog again when its manifest is damaged', async () => {
  const { storage, loadStore } = await createDownloadedFixture(OLD_SONGS);
  storage.values.set('cache/catalog/manifest', '{"schemaVersion":2,"val');

  await (await loadStore()).getState().refreshCatalog();

  expect(listSongs(await loadStore())).toEqual(OLD_SONGS);
});

describe('a read error', () => {
  const READ_ERROR = new Error('database is locked');

  it('is retried at launch', async () => {
    const { storage, loadStore } = await createDownloadedFixture(OLD_SONGS);
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(READ_ERROR);

    expect(listSongs(await loadStore())).toEqual(OLD_SONGS);
  });

  it('deletes nothing when it persists', async () => {
    const { api, storage, loadStore } = await createDownloadedFixture(OLD_SONGS);
    const expectedValues = new Map(storage.values);
    jest.spyOn(storage, 'getMany').mockRejectedValue(READ_ERROR);
    api.setReachable(false);

    await (await loadStore()).getState().refreshCatalog();

    expect(storage.values).toEqual(expectedValues);
  });

  it('is retried by a refresh without a connection', async () => {
    const { api, storage, loadStore } = await createDownloadedFixture(OLD_SONGS);
    const getMany = jest.spyOn(storage, 'getMany').mockRejectedValue(READ_ERROR);
    const store = await loadStore();
    getMany.mockRestore();
    api.setReachable(false);

    await store.getState().refreshCatalog();

    expect(listSongs(store)).toEqual(OLD_SONGS);
  });

  it('is repaired by a download when it persists', async () => {
    const { storage, loadStore } = await createDownloadedFixture(OLD_SONGS);
    jest.spyOn(storage, 'getMany').mockRejectedValue(READ_ERROR);
    const store = await loadStore();

    await store.getState().refreshCatalog();

    expect(listSongs(store)).toEqual(OLD_SONGS);
  });
});
