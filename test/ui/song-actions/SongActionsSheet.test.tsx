import { fireEvent, screen } from '@testing-library/react-native';

import { BALLAD_SONG, LINKED_KY_SONG, UNSORTED_SONG } from '../../favorites/sample-collection';
import { buildHistory } from '../../history/build-history';
import {
  getSongRowLabels,
  openSong,
  openTab,
  pressButton,
  pressControl,
  typeText,
  waitUntilIdle,
} from '../../support/render-app';
import { buildCollection } from '../../favorites/build-collection';
import { getFolderRowLabels } from '../favorites/render-favorites';
import {
  chooseSongAction,
  readQueuedTitles,
  readSungCounts,
  renderEvening,
} from '../queue/render-evening';

async function renderResults(query: string, options?: Parameters<typeof renderEvening>[0]) {
  const environment = await renderEvening(options);
  await openTab('Search');
  await typeText('Search songs', query);
  return environment;
}

it('opens with a long press', async () => {
  await renderResults('밤편지');

  fireEvent(screen.getByRole('button', { name: /^밤편지,/ }), 'longPress');
  await waitUntilIdle();

  expect(screen.getByRole('button', { name: 'I sang this' })).toBeOnTheScreen();
});

describe('Add to queue', () => {
  it('keeps the results', async () => {
    const environment = await renderResults('아이유');
    const labels = getSongRowLabels();

    await chooseSongAction('밤편지', 'Add to queue');

    expect(await readQueuedTitles(environment)).toEqual(['밤편지']);
    expect(getSongRowLabels()).toEqual(labels);
  });

  it('can be undone', async () => {
    const environment = await renderResults('밤편지');
    await chooseSongAction('밤편지', 'Add to queue');

    await pressButton('Undo');

    expect(await readQueuedTitles(environment)).toEqual([]);
  });

  it("points out that the other brand's listing is queued", async () => {
    await renderResults('밤편지', { queuedSongs: [LINKED_KY_SONG] });

    await chooseSongAction('밤편지', 'Add to queue');

    expect(screen.getByText('Already in the queue')).toBeOnTheScreen();
  });

  it('points out that the song was sung tonight', async () => {
    await renderResults('좋니', {
      history: buildHistory([BALLAD_SONG, new Date(2027, 0, 10, 20)]),
    });

    await chooseSongAction('좋니', 'Add to queue');

    expect(screen.getByText('Already sung tonight')).toBeOnTheScreen();
  });

  it('names the limit of a full queue', async () => {
    await renderResults('밤편지', { queuedSongs: Array(200).fill(BALLAD_SONG) });

    await chooseSongAction('밤편지', 'Add to queue');

    expect(screen.getByText(/^The queue holds 200 songs/)).toBeOnTheScreen();
  });

  it('is on Song Detail', async () => {
    const environment = await renderResults('밤편지');
    await openSong('밤편지');

    await pressButton('Add to queue');

    expect(await readQueuedTitles(environment)).toEqual(['밤편지']);
  });
});

describe('saving', () => {
  it('uses Unsorted until a folder was used', async () => {
    await renderResults('좋니', { collection: buildCollection() });

    await chooseSongAction('좋니', 'Save to Unsorted');

    expect(getSongRowLabels()).toEqual(['좋니, 윤종신, TJ 49818, Favorite']);
  });

  it('uses the folder that was last chosen', async () => {
    await renderResults('좋니');
    await chooseSongAction('좋니', 'Choose folders');
    await pressControl('checkbox', /^Duets/);
    await pressButton('Save');
    await typeText('Search songs', '밤편지');

    await chooseSongAction('밤편지', 'Save to Duets');

    await openTab('Favorites');
    expect(getFolderRowLabels()).toContain('Duets, 3 songs');
  });

  it('opens the Folder Picker for a song that is saved', async () => {
    await renderResults('좋니');

    await chooseSongAction('좋니', 'In Ballads');

    expect(screen.getByText('Save to folders')).toBeOnTheScreen();
  });
});

describe('I sang this', () => {
  it('adds the song to the history', async () => {
    const environment = await renderResults('좋니');

    await chooseSongAction('좋니', 'I sang this');

    expect(await readSungCounts(environment)).toEqual({ 좋니: 1 });
  });

  it("takes only the user's own entry of the song out of the queue", async () => {
    const environment = await renderResults('좋니', {
      queuedSongs: [[BALLAD_SONG, '민수'], UNSORTED_SONG, BALLAD_SONG],
    });

    await chooseSongAction('좋니', 'I sang this');

    expect(await readQueuedTitles(environment)).toEqual(['좋니 (민수)', '체념']);
  });
});

it('copies the song with its numbers', async () => {
  const { services } = await renderResults('밤편지');

  await chooseSongAction('밤편지', 'Copy');

  expect(await services.clipboard.readText()).toBe('밤편지 · 아이유 (TJ 48879, KY 49492)');
});

it('opens the Player', async () => {
  await renderResults('밤편지');

  await chooseSongAction('밤편지', 'Play karaoke video');

  expect(screen.getByText(/^No videos/)).toBeOnTheScreen();
});
