import { loadLyrics } from '../../src/lyrics/load-lyrics';
import { createErrorResponse } from '../fakes/fake-api';
import { advanceDays, ARIRANG, createLyricsFixture } from './lyrics-fixture';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('loadLyrics', () => {
  it('returns cached lyrics without a request for 30 days', async () => {
    const fixture = createLyricsFixture({ 'tj-1': '아리랑' });
    await loadLyrics(fixture, ARIRANG);
    advanceDays(29);

    expect(await loadLyrics(fixture, ARIRANG)).toBe('아리랑');
    expect(fixture.api.requests).toHaveLength(1);
  });

  it('requests the lyrics again after 30 days', async () => {
    const fixture = createLyricsFixture({ 'tj-1': '아리랑' });
    await loadLyrics(fixture, ARIRANG);
    fixture.lyricsBySongId['tj-1'] = '아라리요';
    advanceDays(30);

    expect(await loadLyrics(fixture, ARIRANG)).toBe('아라리요');
  });

  it('returns the cached lyrics of an updated song offline', async () => {
    const fixture = createLyricsFixture({ 'tj-1': '아리랑' });
    await loadLyrics(fixture, ARIRANG);
    advanceDays(1);
    fixture.api.setReachable(false);

    const updatedSong = { ...ARIRANG, updatedAt: new Date().toISOString() };

    expect(await loadLyrics(fixture, updatedSong)).toBe('아리랑');
  });

  it('returns null for a song without lyrics', async () => {
    expect(await loadLyrics(createLyricsFixture({}), ARIRANG)).toBeNull();
  });

  it('remembers offline that a song has no lyrics', async () => {
    const fixture = createLyricsFixture({});
    await loadLyrics(fixture, ARIRANG);
    fixture.api.setReachable(false);

    expect(await loadLyrics(fixture, ARIRANG)).toBeNull();
  });

  it('finds lyrics that were imported after a 404', async () => {
    const fixture = createLyricsFixture({});
    await loadLyrics(fixture, ARIRANG);
    fixture.lyricsBySongId['tj-1'] = '아리랑';

    expect(await loadLyrics(fixture, ARIRANG)).toBe('아리랑');
  });

  it('does not report a server error as missing lyrics', async () => {
    const fixture = createLyricsFixture({});
    fixture.api.addRoute('GET', '/lyrics/:songId', () =>
      createErrorResponse(500, 'internal_error'),
    );

    await expect(loadLyrics(fixture, ARIRANG)).rejects.toMatchObject({ status: 500 });
  });

  it('returns the lyrics when the disk is full', async () => {
    const fixture = createLyricsFixture({ 'tj-1': '아리랑' });
    fixture.keyValueStorage.failWrites();

    expect(await loadLyrics(fixture, ARIRANG)).toBe('아리랑');
  });

  it('downloads corrupt lyrics again', async () => {
    const fixture = createLyricsFixture({ 'tj-1': '아리랑' });
    fixture.keyValueStorage.values.set('cache/lyrics/tj-1', '{"schemaVersion":');

    expect(await loadLyrics(fixture, ARIRANG)).toBe('아리랑');
  });
});
