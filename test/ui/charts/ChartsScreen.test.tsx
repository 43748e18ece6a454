import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { MANIFEST_KEY } from '../../../src/catalog/manifest';
import { createErrorResponse } from '../../fakes/fake-api';
import { buildSong } from '../../support/build-song';
import { createTestEnvironment } from '../../support/create-test-environment';
import {
  changeConnection,
  getSongRowLabels,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  waitUntilIdle,
} from '../../support/render-app';
import { NIGHT_LETTER, SAMPLE_SONGS } from '../../support/sample-songs';
import { createPartialDownloadEnvironment } from './create-partial-download-environment';

async function pullToRefresh(): Promise<void> {
  act(() => {
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
  });
  await waitUntilIdle();
}

async function renderOfflineApp() {
  const environment = createTestEnvironment();
  environment.setOnline(false);
  return renderApp(environment);
}

describe('charts', () => {
  it('opens on New', async () => {
    await renderApp();

    expect(getSongRowLabels()).toEqual(['밤편지, 아이유, TJ 40001']);
  });

  it('opens on the first chart that has songs', async () => {
    const songs = [buildSong({ chartTags: ['classic'], classicRank: 1 })];

    await renderApp(createTestEnvironment({ songs }));

    expect(screen.getByRole('radio', { name: 'Classics' })).toBeChecked();
  });

  it('orders Popular by rank', async () => {
    await renderApp();

    await pressControl('radio', 'Popular');

    expect(getSongRowLabels()).toEqual(['응급실, izi, TJ 40003', '밤편지, 아이유, TJ 40001']);
  });

  it('leads from an empty chart to Search', async () => {
    await renderApp(createTestEnvironment({ songs: [buildSong()] }));

    await pressButton('Search songs');

    expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
  });

  it('uses Korean on a Korean device', async () => {
    await renderApp(createTestEnvironment({ deviceLocale: 'ko-KR' }));

    expect(screen.getByRole('radio', { name: '애창곡' })).toBeOnTheScreen();
  });
});

describe('brand switch', () => {
  it('shows the numbers of the selected brand', async () => {
    await renderApp();

    await pressControl('radio', 'KY');

    expect(getSongRowLabels()).toEqual(['밤편지, 아이유, KY 50001']);
  });

  it('keeps the selection after a restart', async () => {
    const environment = await renderApp();
    await pressControl('radio', 'KY');

    await restartApp(environment);

    expect(screen.getByRole('radio', { name: 'KY' })).toBeChecked();
  });

  it('is hidden when the catalog has one brand', async () => {
    await renderApp(createTestEnvironment({ songs: [NIGHT_LETTER] }));

    expect(screen.queryByRole('radio', { name: 'TJ' })).not.toBeOnTheScreen();
  });
});

describe('first download', () => {
  it('shows the charts after the first page', async () => {
    await renderApp(createPartialDownloadEnvironment(() => new Promise(() => {})));

    expect(getSongRowLabels()).toEqual(['밤편지, 아이유, TJ 40001']);
  });

  it('shows its progress', async () => {
    await renderApp(createPartialDownloadEnvironment(() => new Promise(() => {})));

    expect(screen.getByText('25%')).toBeOnTheScreen();
  });

  it('reports a pause when a later page fails', async () => {
    await renderApp(
      createPartialDownloadEnvironment(() => createErrorResponse(500, 'internal_error')),
    );

    expect(screen.getByText('Download paused')).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    await renderOfflineApp();

    expect(screen.getByText('Connect once to download song lists')).toBeOnTheScreen();
  });

  it('starts when the connection returns', async () => {
    const environment = await renderOfflineApp();

    await changeConnection(environment, true);

    expect(getSongRowLabels()).toEqual(['밤편지, 아이유, TJ 40001']);
  });

  it('starts on Retry', async () => {
    const environment = await renderOfflineApp();
    environment.api.setReachable(true);

    await pressButton('Retry');

    expect(getSongRowLabels()).toEqual(['밤편지, 아이유, TJ 40001']);
  });

  it('names a server error as the cause', async () => {
    const environment = createTestEnvironment();
    environment.api.addRoute('GET', '/catalog/meta', () =>
      createErrorResponse(500, 'internal_error'),
    );

    await renderApp(environment);

    expect(screen.getByText("Song lists aren't available right now")).toBeOnTheScreen();
  });

  it('does not ask an online phone to connect when the server is unreachable', async () => {
    const environment = createTestEnvironment();
    environment.api.setReachable(false);

    await renderApp(environment);

    expect(screen.getByText("Couldn't download the song lists")).toBeOnTheScreen();
  });

  it('does not promise every song in Search from an empty chart', async () => {
    await renderApp(createPartialDownloadEnvironment(() => new Promise(() => {})));

    await pressControl('radio', 'Classics');

    expect(screen.getByText(/some songs may be missing/)).toBeOnTheScreen();
  });

  it('names a full disk as the cause', async () => {
    const environment = createTestEnvironment();
    environment.services.keyValueStorage.failWrites();

    await renderApp(environment);

    expect(screen.getByText('Not enough space for song lists')).toBeOnTheScreen();
  });
});

describe('cached catalog', () => {
  it('shows the date of the last update while offline', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 12));
    const environment = await renderApp();

    await changeConnection(environment, false);

    expect(screen.getByText('Offline – updated Jan 8')).toBeOnTheScreen();
  });

  it('is not called missing when storage cannot be read', async () => {
    const environment = await renderApp();
    const storage = environment.services.keyValueStorage;
    const { getItem } = storage;
    storage.getItem = key =>
      key === MANIFEST_KEY ? Promise.reject(new Error('I/O error')) : getItem(key);
    await changeConnection(environment, false);

    await restartApp(environment);

    expect(screen.getByText("Couldn't open the song lists")).toBeOnTheScreen();
  });

  it('gains new songs on pull to refresh', async () => {
    const { catalog } = await renderApp();
    const newSong = buildSong({ number: '777', title: '가시', chartTags: ['new'], newRank: 2 });
    catalog.publishSongs([...SAMPLE_SONGS, newSong]);

    await pullToRefresh();

    expect(screen.getByText('가시')).toBeOnTheScreen();
  });

  it('reports a failed pull to refresh', async () => {
    const { api } = await renderApp();
    api.setReachable(false);

    await pullToRefresh();

    expect(screen.getByText("Couldn't update the song lists")).toBeOnTheScreen();
  });
});
