import { removeCacheKeys } from '../../src/storage/cache-keys';
import { loadLyrics } from '../../src/lyrics/load-lyrics';
import { createLyricsPinner } from '../../src/lyrics/lyrics-pinner';
import type { Steps } from '../../src/services/time-slice';
import type { ResolvedSong } from '../../src/songs/resolve-saved-song';
import { createErrorResponse } from '../fakes/fake-api';
import { advanceDays, ARIRANG, createLyricsFixture, type LyricsFixture } from './lyrics-fixture';

const ONLINE = { canDownload: true, signal: new AbortController().signal };
const OFFLINE = { ...ONLINE, canDownload: false };

function* buildSongs(
  songIds: string[],
  status: ResolvedSong['status'] = 'available',
): Steps<ResolvedSong[]> {
  yield;
  return songIds.map(id => ({ status, song: { ...ARIRANG, id }, isUserMatch: false }));
}

async function createPinnedFixture(): Promise<LyricsFixture> {
  const fixture = createLyricsFixture({ 'tj-1': '아리랑' });
  await createLyricsPinner(fixture)(buildSongs(['tj-1']), ONLINE);
  return fixture;
}

function loadLyricsOffline(fixture: LyricsFixture): Promise<string | null> {
  fixture.api.setReachable(false);
  return loadLyrics(fixture, ARIRANG);
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('pinned lyrics', () => {
  it('are available offline after 30 days', async () => {
    const fixture = await createPinnedFixture();
    advanceDays(31);

    await createLyricsPinner(fixture)(buildSongs(['tj-1']), OFFLINE);

    expect(await loadLyricsOffline(fixture)).toBe('아리랑');
  });

  it('survive Clear cache', async () => {
    const fixture = await createPinnedFixture();

    await removeCacheKeys(fixture.keyValueStorage);

    expect(await loadLyricsOffline(fixture)).toBe('아리랑');
  });

  it('from a later release are not overwritten', async () => {
    const fixture = createLyricsFixture({ 'tj-1': '아리랑' });
    const newerText = '{"schemaVersion":99,"value":{}}';
    await fixture.keyValueStorage.setItem('pinned-lyrics/tj-1', newerText);
    await loadLyrics(fixture, ARIRANG);

    await createLyricsPinner(fixture)(buildSongs(['tj-1']), ONLINE);

    expect(await fixture.keyValueStorage.getItem('pinned-lyrics/tj-1')).toBe(newerText);
  });

  it('that are damaged are downloaded again', async () => {
    const fixture = createLyricsFixture({ 'tj-1': '아리랑' });
    await fixture.keyValueStorage.setItem('pinned-lyrics/tj-1', '{');

    await createLyricsPinner(fixture)(buildSongs(['tj-1']), ONLINE);

    expect(await loadLyricsOffline(fixture)).toBe('아리랑');
  });

  it('receive a correction after 30 days', async () => {
    const fixture = await createPinnedFixture();
    fixture.lyricsBySongId['tj-1'] = '아라리요';
    advanceDays(30);

    await createLyricsPinner(fixture)(buildSongs(['tj-1']), ONLINE);

    expect(await loadLyricsOffline(fixture)).toBe('아라리요');
  });

  it('remain after the song leaves the catalog', async () => {
    const fixture = await createPinnedFixture();
    delete fixture.lyricsBySongId['tj-1'];
    advanceDays(30);

    await createLyricsPinner(fixture)(buildSongs(['tj-1']), ONLINE);

    expect(await loadLyricsOffline(fixture)).toBe('아리랑');
  });

  it('follow the song to a new number that has no lyrics on the server', async () => {
    const fixture = await createPinnedFixture();

    await createLyricsPinner(fixture)(buildSongs(['tj-2']), ONLINE);

    expect(await loadLyrics(fixture, { ...ARIRANG, id: 'tj-2' })).toBe('아리랑');
  });

  describe('whose number went to another song by the artist', () => {
    const newSong = { ...ARIRANG, title: '도라지', workId: 'another-work' };

    it('are not attributed to that song', async () => {
      const fixture = await createPinnedFixture();
      delete fixture.lyricsBySongId['tj-1'];

      expect(await loadLyrics(fixture, newSong)).toBeNull();
    });

    it('stay with the favorite', async () => {
      const fixture = await createPinnedFixture();
      fixture.lyricsBySongId['tj-1'] = '도라지';
      advanceDays(30);

      await loadLyrics(fixture, newSong);
      await createLyricsPinner(fixture)(buildSongs(['tj-1'], 'removed'), ONLINE);

      expect(await loadLyrics(fixture, ARIRANG, { isRemoved: true })).toBe('아리랑');
    });

    function* buildBothFavorites(): Steps<ResolvedSong[]> {
      yield;
      return [
        { status: 'removed', song: ARIRANG, isUserMatch: false },
        { status: 'available', song: newSong, isUserMatch: false },
      ];
    }

    async function starNewSong(): Promise<LyricsFixture> {
      const fixture = await createPinnedFixture();
      fixture.lyricsBySongId['tj-1'] = '도라지';
      await createLyricsPinner(fixture)(buildBothFavorites(), ONLINE);
      return fixture;
    }

    it('stay when that song becomes a favorite too', async () => {
      const fixture = await starNewSong();

      expect(await loadLyrics(fixture, ARIRANG, { isRemoved: true })).toBe('아리랑');
    });

    it("do not keep that song's lyrics from being available offline", async () => {
      const fixture = await starNewSong();
      fixture.api.setReachable(false);

      expect(await loadLyrics(fixture, newSong)).toBe('도라지');
    });
  });

  it("of release 1.0.0 are available offline under another brand's spelling", async () => {
    const fixture = createLyricsFixture({});
    const song = { title: 'Arirang', artist: '경기민요' };
    const value = { lyrics: '아리랑', fetchedAt: new Date().toISOString(), song };
    await fixture.keyValueStorage.setItem(
      'pinned-lyrics/tj-1',
      JSON.stringify({ schemaVersion: 1, value }),
    );

    expect(await loadLyricsOffline(fixture)).toBe('아리랑');
  });

  it('return to the cache when the song is unpinned', async () => {
    const fixture = await createPinnedFixture();

    await createLyricsPinner(fixture)(buildSongs([]), OFFLINE);

    expect(await fixture.keyValueStorage.getAllKeys()).toEqual(['cache/lyrics/tj-1']);
  });
});

describe('createLyricsPinner', () => {
  it('pins cached lyrics without a connection', async () => {
    const fixture = createLyricsFixture({ 'tj-1': '아리랑' });
    await loadLyrics(fixture, ARIRANG);

    await createLyricsPinner(fixture)(buildSongs(['tj-1']), OFFLINE);

    expect(await fixture.keyValueStorage.getAllKeys()).toEqual(['pinned-lyrics/tj-1']);
  });

  it('does not request a song without lyrics again at the next launch', async () => {
    const fixture = createLyricsFixture({});
    await createLyricsPinner(fixture)(buildSongs(['tj-1']), ONLINE);

    await createLyricsPinner(fixture)(buildSongs(['tj-1']), ONLINE);

    expect(fixture.api.requests).toHaveLength(1);
  });

  it('waits 250 ms between requests', async () => {
    const startMs = Date.now();

    await createLyricsPinner(createLyricsFixture({}))(buildSongs(['tj-1', 'tj-2', 'tj-3']), ONLINE);

    expect(Date.now() - startMs).toBeGreaterThanOrEqual(500);
  });

  it('stops at the first failed request', async () => {
    const fixture = createLyricsFixture({});
    fixture.api.addRoute('GET', '/lyrics/:songId', () => createErrorResponse(429, 'rate_limited'));

    await createLyricsPinner(fixture)(buildSongs(['tj-1', 'tj-2']), ONLINE);

    expect(fixture.api.requests).toHaveLength(1);
  });

  it('removes expired lyrics from the cache', async () => {
    const fixture = createLyricsFixture({ 'tj-1': '아리랑' });
    await loadLyrics(fixture, ARIRANG);
    advanceDays(30);

    await createLyricsPinner(fixture)(buildSongs([]), OFFLINE);

    expect(await fixture.keyValueStorage.getAllKeys()).toEqual([]);
  });
});
