import type {
  BrowseList,
  BrowseLists,
  CatalogDelta,
  CatalogMeta,
  Lyrics,
  LyricsMatches,
  LyricsQuery,
  Song,
} from '../../src/api/generated/types.gen';
import { createErrorResponse, createJsonResponse, type FakeApi } from './fake-api';

interface FakeCatalogOptions {
  songs: Song[];
  lists?: BrowseList[];
  lyricsBySongId?: Record<string, string>;
  pageSize?: number;
  catalogId?: string;
}

export interface FakeCatalog {
  lyricsBySongId: Record<string, string>;
  getMeta(): CatalogMeta;
  /** Makes `songs` the whole catalog of the next version. Its lists stay, unless `lists` is given. */
  publishSongs(songs: Song[], lists?: BrowseList[]): void;
}

/** Returns the changes from `oldSongs` to `newSongs`, chart songs first. */
function getChanges(
  oldSongs: Song[],
  newSongs: Song[],
): Pick<CatalogDelta, 'songs' | 'removedSongIds'> {
  const oldTexts = new Set(oldSongs.map(song => JSON.stringify(song)));
  const newIds = new Set(newSongs.map(song => song.id));
  const songs = newSongs.filter(song => !oldTexts.has(JSON.stringify(song)));
  return {
    songs: [
      ...songs.filter(song => song.chartTags.length > 0),
      ...songs.filter(song => song.chartTags.length === 0),
    ],
    removedSongIds: oldSongs.map(song => song.id).filter(songId => !newIds.has(songId)),
  };
}

/** Serves `songs` as version 1. */
export function addFakeCatalogRoutes(
  api: FakeApi,
  {
    songs: initialSongs,
    lists: initialLists = [],
    lyricsBySongId = {},
    pageSize = 2_000,
    catalogId = 'catalog-1',
  }: FakeCatalogOptions,
): FakeCatalog {
  const songsByVersion = [[], initialSongs];
  let currentSongs = initialSongs;
  let currentLists = initialLists;

  function getMeta(): CatalogMeta {
    return {
      catalogId,
      version: songsByVersion.length - 1,
      songCount: currentSongs.length,
      brands: [...new Set(currentSongs.map(song => song.brand))],
      hasLyrics: Object.keys(lyricsBySongId).length > 0,
    };
  }

  api.addRoute('GET', '/catalog/meta', () => createJsonResponse(getMeta()));

  api.addRoute('GET', '/catalog/delta', ({ query }) => {
    const { version } = getMeta();
    const [cursorVersion = version, start = 0] = query.cursor?.split(':').map(Number) ?? [];
    const oldSongs = songsByVersion[Number(query.since)];
    if (oldSongs === undefined || cursorVersion !== version) {
      return createErrorResponse(409, 'catalog_version_changed');
    }
    const { songs, removedSongIds } = getChanges(oldSongs, currentSongs);
    const end = start + pageSize;
    return createJsonResponse<CatalogDelta>({
      version,
      songs: songs.slice(start, end),
      removedSongIds: start === 0 ? removedSongIds : [],
      totalCount: songs.length,
      nextCursor: end < songs.length ? `${version}:${end}` : null,
    });
  });

  api.addRoute('GET', '/catalog/lists', () =>
    createJsonResponse<BrowseLists>({ catalogId, version: getMeta().version, lists: currentLists }),
  );

  api.addRoute('POST', '/catalog/lyrics-search', ({ body }) => {
    const { query } = body as LyricsQuery;
    const matches = Object.entries(lyricsBySongId).flatMap(([songId, lyrics]) => {
      const line = lyrics.split('\n').find(candidate => candidate.includes(query));
      return line === undefined ? [] : { songId, line, matchedText: query };
    });
    return createJsonResponse<LyricsMatches>({ matches });
  });

  api.addRoute('GET', '/lyrics/:songId', ({ pathParameters: { songId = '' } }) => {
    const lyrics = lyricsBySongId[songId];
    return lyrics === undefined
      ? createErrorResponse(404, 'lyrics_not_found')
      : createJsonResponse<Lyrics>({ lyrics });
  });

  return {
    lyricsBySongId,
    getMeta,
    publishSongs(songs, lists = currentLists) {
      songsByVersion.push(songs);
      currentSongs = songs;
      currentLists = lists;
    },
  };
}
