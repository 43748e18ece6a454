import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Song } from '../../../src/api/generated/types.gen';
import { createErrorResponse } from '../../fakes/fake-api';
import { addFakeVideoRoutes } from '../../fakes/fake-video-routes';
import { createTestEnvironment, type TestEnvironment } from '../../support/create-test-environment';
import {
  getSongRowLabels,
  openSong,
  pressButton,
  renderApp,
  waitUntilIdle,
} from '../../support/render-app';
import { NIGHT_LETTER, SAMPLE_SONGS } from '../../support/sample-songs';
import { buildVideos } from '../../videos/build-videos';
import { getListedVideoIds, openSongDetail } from '../player/video-screens';

const SEVEN_LINES = 'one\ntwo\nthree\nfour\nfive\nsix\nseven';

async function renderSongDetail(lyrics?: string) {
  const lyricsBySongId = lyrics ? { [NIGHT_LETTER.id]: lyrics } : {};
  const environment = await renderApp(createTestEnvironment({ lyricsBySongId }));
  await openSong('밤편지');
  return environment;
}

async function updateCatalog({ catalog, services }: TestEnvironment, songs: Song[]): Promise<void> {
  catalog.publishSongs(songs);
  act(() => services.catalogUpdates.announceCatalog(catalog.getMeta()));
  await waitUntilIdle();
}

it('shows the numbers of both brands', async () => {
  await renderSongDetail();

  const numbers = screen.getAllByTestId('machine-number').map(text => text.props.children);

  expect(numbers).toEqual(['40001', '50001']);
});

it('shows the artist with their aliases', async () => {
  await renderSongDetail();

  expect(screen.getByText('아이유 · IU')).toBeOnTheScreen();
});

it('lists the other titles under Also known as', async () => {
  const songs = [{ ...NIGHT_LETTER, titleAliases: ['Through the Night', '밤편'] }];
  await renderApp(createTestEnvironment({ songs }));

  await openSong('밤편지');

  expect(screen.getByText('Through the Night · 밤편')).toBeOnTheScreen();
});

it('has no Also known as section if the heading shows every name', async () => {
  await renderSongDetail();

  expect(screen.queryByText('Also known as')).not.toBeOnTheScreen();
});

it('shows the release date', async () => {
  await renderSongDetail();

  expect(screen.getByText('Released Mar 24, 2017')).toBeOnTheScreen();
});

it('repeats the title in the header after scrolling', async () => {
  await renderSongDetail();

  fireEvent.scroll(screen.getByTestId('song-detail'), {
    nativeEvent: { contentOffset: { y: 200 } },
  });

  expect(screen.getAllByRole('heading', { name: '밤편지' })).toHaveLength(2);
});

it("lists the artist's songs when the artist is pressed", async () => {
  await renderSongDetail();

  await pressButton('아이유 · IU');

  expect(getSongRowLabels()).toEqual(['밤편지, 아이유, TJ 40001', '좋은 날, 아이유, TJ 40002']);
});

it('explains that a catalog update removed the open song', async () => {
  const environment = await renderSongDetail();

  await updateCatalog(
    environment,
    SAMPLE_SONGS.filter(song => song !== NIGHT_LETTER),
  );

  expect(screen.getByText("This song isn't in the catalog")).toBeOnTheScreen();
});

describe('a number that the catalog gave to another song', () => {
  function reassignNumber(environment: TestEnvironment): Promise<void> {
    const updatedAt = new Date().toISOString();
    return updateCatalog(environment, [
      { ...NIGHT_LETTER, title: '가시', workId: 'another-work', updatedAt },
    ]);
  }

  it('does not show the cached lyrics of the previous song', async () => {
    const environment = await renderSongDetail('previous lyrics');
    delete environment.catalog.lyricsBySongId[NIGHT_LETTER.id];

    await reassignNumber(environment);

    expect(screen.getByText('Lyrics unavailable')).toBeOnTheScreen();
  });

  it('does not show the cached lyrics of the previous song when the request fails', async () => {
    const environment = await renderSongDetail('previous lyrics');
    environment.api.addRoute('GET', '/lyrics/:songId', () =>
      createErrorResponse(500, 'internal_error'),
    );

    await reassignNumber(environment);

    expect(screen.getByText('Lyrics unavailable')).toBeOnTheScreen();
  });

  it('does not list the cached videos of the previous song', async () => {
    const environment = await openSongDetail();
    addFakeVideoRoutes(environment.api, buildVideos('xy'));

    await reassignNumber(environment);

    expect(getListedVideoIds()).toBe('xy');
  });
});

describe('lyrics', () => {
  it('are unavailable when the server has none', async () => {
    await renderSongDetail();

    expect(screen.getByText('Lyrics unavailable')).toBeOnTheScreen();
  });

  it('do not ask an online phone to connect after a server error', async () => {
    const { api } = await renderApp();
    api.addRoute('GET', '/lyrics/:songId', () => createErrorResponse(500, 'internal_error'));

    await openSong('밤편지');

    expect(screen.getByText("They couldn't be loaded.")).toBeOnTheScreen();
  });

  it('collapse to six lines', async () => {
    await renderSongDetail(SEVEN_LINES);

    expect(screen.getByText('one two three four five six')).toBeOnTheScreen();
  });

  it('expand on Show all', async () => {
    await renderSongDetail(SEVEN_LINES);

    await pressButton('Show all');

    expect(screen.getByText('one two three four five six seven')).toBeOnTheScreen();
  });
});
