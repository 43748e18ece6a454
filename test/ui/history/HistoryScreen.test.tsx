import { fireEvent, screen } from '@testing-library/react-native';

import type { SavedSong } from '../../../src/songs/saved-song';
import { SongList } from '../../../src/ui/song/SongList';
import { buildCollection } from '../../favorites/build-collection';
import { BALLAD_SONG, LINKED_KY_SONG, SHARED_SONG } from '../../favorites/sample-collection';
import { buildHistory } from '../../history/build-history';
import { buildSong } from '../../support/build-song';
import {
  getSongRowLabels,
  openSong,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  typeText,
  waitUntilIdle,
} from '../../support/render-app';
import {
  chooseSongAction,
  readQueuedTitles,
  readSungCounts,
  renderEvening,
} from '../queue/render-evening';

const HISTORY = buildHistory(
  [BALLAD_SONG, new Date(2026, 11, 24, 22)],
  [SHARED_SONG, new Date(2027, 0, 8, 23)],
  [BALLAD_SONG, new Date(2027, 0, 9, 2)],
);

async function renderHistory(options?: Parameters<typeof renderEvening>[0]) {
  const collection = buildCollection();
  const environment = await renderEvening({ history: HISTORY, collection, ...options });
  await openTab('Favorites');
  await pressButton(/^History,/);
  return environment;
}

function getNightHeadings(): string[] {
  return screen.getAllByRole('heading', { name: /·/ }).map(heading => heading.props.children);
}

it('groups the songs into nights that run past midnight', async () => {
  await renderHistory();

  expect(getNightHeadings()).toEqual(['Fri, Jan 8 · 2 songs', 'Thu, Dec 24, 2026 · 1 song']);
});

it('says which time each performance was', async () => {
  await renderHistory();

  expect(getSongRowLabels().map(label => label.split(', ').at(-1))).toEqual([
    'first time',
    '2nd time',
    'first time',
  ]);
});

it('lists the most sung songs', async () => {
  await renderHistory();

  await pressControl('radio', 'Most sung');

  expect(getSongRowLabels()).toEqual([
    '좋니, 윤종신, TJ 49818, 2 times',
    '잔소리, 아이유, 임슬옹, TJ 32663, once',
  ]);
});

it('charts the recent months', async () => {
  await renderHistory();

  expect(screen.getByRole('img', { name: 'Jan, 2 songs' })).toBeOnTheScreen();
});

it('lists earlier nights at the end of the list', async () => {
  const performances = Array.from({ length: 31 }, (_, index): [SavedSong, Date] => [
    BALLAD_SONG,
    new Date(2026, 11, index + 1, 21),
  ]);
  await renderHistory({ history: buildHistory(...performances) });

  fireEvent(screen.getByTestId('song-list'), 'endReached');
  await waitUntilIdle();

  expect(screen.UNSAFE_getByType(SongList).props.data).toHaveLength(2 * 31);
});

it('queues a night again in its order', async () => {
  const environment = await renderHistory();

  fireEvent.press(screen.getAllByRole('button', { name: 'Queue again' })[0]!);
  await waitUntilIdle();

  expect(await readQueuedTitles(environment)).toEqual(['잔소리', '좋니']);
});

it('queues as much of a night as fits', async () => {
  await renderHistory({ queuedSongs: Array(199).fill(LINKED_KY_SONG) });

  fireEvent.press(screen.getAllByRole('button', { name: 'Queue again' })[0]!);
  await waitUntilIdle();

  expect(screen.getByText('Queued 1 of 2 songs')).toBeOnTheScreen();
});

it('removes one performance', async () => {
  const environment = await renderHistory();

  await chooseSongAction('잔소리', 'Remove from history');

  expect(await readSungCounts(environment)).toEqual({ 좋니: 2 });
});

it('removes every performance of a song from Most sung', async () => {
  const environment = await renderHistory();
  await pressControl('radio', 'Most sung');

  await chooseSongAction('좋니', 'Remove all 2 times from history');

  expect(await readSungCounts(environment)).toEqual({ 잔소리: 1 });
});

describe('Clear history', () => {
  async function clearHistory(): Promise<void> {
    await pressButton('History options');
    await pressButton('Clear history');
    await pressButton('Clear history');
  }

  it('leaves the empty state', async () => {
    await renderHistory();

    await clearHistory();

    expect(screen.getByText('Your nights will show here')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const environment = await renderHistory();
    await clearHistory();

    await pressButton('Undo');

    expect(await readSungCounts(environment)).toEqual({ 좋니: 2, 잔소리: 1 });
  });
});

it('survives Clear cache, as the queue does', async () => {
  const environment = await renderEvening({ history: HISTORY, queuedSongs: [BALLAD_SONG] });
  await openTab('Settings');

  await pressButton(/^Clear cache/);
  await pressButton('Clear cache');
  await restartApp(environment);

  expect(await readSungCounts(environment)).toEqual({ 좋니: 2, 잔소리: 1 });
  expect(await readQueuedTitles(environment)).toEqual(['좋니']);
});

it.each([
  ['좋니', HISTORY, 'Sung 2 times, last on Jan 8'],
  ['밤편지', buildHistory([LINKED_KY_SONG, new Date(2027, 0, 10, 20)]), 'Sung once, tonight'],
])('tells Song Detail how often and when %s was sung', async (title, history, expectedText) => {
  await renderEvening({ history });
  await openTab('Search');
  await typeText('Search songs', title);

  await openSong(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('ranks a sung song first in Search', async () => {
  const cover = buildSong({ number: '99', title: '좋니', artist: '민서' });
  await renderEvening({
    songs: [{ ...BALLAD_SONG, popularity: 10 }, cover],
    collection: buildCollection(),
    history: buildHistory([cover, new Date(2027, 0, 1)]),
  });
  await openTab('Search');

  await typeText('Search songs', '좋니');

  expect(getSongRowLabels()[0]).toContain('민서');
});
