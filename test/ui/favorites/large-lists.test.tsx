import { screen } from '@testing-library/react-native';

import { HISTORY_FORMAT } from '../../../src/history/history-store';
import { QUEUE_FORMAT } from '../../../src/queue/queue-store';
import { serializeAllDocuments } from '../../../src/storage/collection-format';
import { openCollection } from '../../../src/storage/open-collection';
import { buildCollection, buildFavorites, buildFolders } from '../../favorites/build-collection';
import {
  BALLAD_SONG,
  BALLADS,
  DUETS,
  LINKED_KY_SONG,
  LINKED_TJ_SONG,
  listTitles,
  SHARED_SONG,
} from '../../favorites/sample-collection';
import { buildHistory } from '../../history/build-history';
import { buildSong } from '../../support/build-song';
import type { TestEnvironment } from '../../support/create-test-environment';
import { showKeyboard } from '../../support/keyboard';
import { readStoredCollection } from '../../support/read-stored-collection';
import {
  getSongRowLabels,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../../support/render-app';
import {
  createFavoritesEnvironment,
  getFolderRowLabels,
  getSongTitles,
  openFolder,
  performAccessibilityAction,
  renderFolder,
} from './render-favorites';

function filterSongs(text: string): Promise<void> {
  return typeText('Filter songs', text);
}

async function selectSort(name: string): Promise<void> {
  await pressButton(/^Sort by/);
  await pressControl('radio', name);
}

function toggleSong(title: string): Promise<void> {
  return pressControl('checkbox', new RegExp(`^${title},`));
}

async function selectSongs(titles: string[]): Promise<void> {
  await pressButton('Select');
  for (const title of titles) {
    await toggleSong(title);
  }
}

describe('All songs', () => {
  it('lists a song of several folders once', async () => {
    await renderFolder('All songs');

    expect(getSongTitles()).toEqual(['밤편지', '잔소리', '좋니', '체념']);
  });

  it('removes a song from every folder', async () => {
    await renderFolder('All songs');

    await performAccessibilityAction(/^잔소리,/, 'remove');
    await pressButton('Back');

    expect(getFolderRowLabels()).toEqual([
      'Unsorted, 1 song',
      'Ballads, 2 songs',
      'Duets, 0 songs',
    ]);
  });
});

describe('the filter', () => {
  it("matches the catalog's aliases, which a favorite does not store", async () => {
    const songs = [{ ...LINKED_TJ_SONG, titleAliases: ['Through the Night'] }, BALLAD_SONG];
    await renderFolder('Ballads', { songs });

    await filterSongs('through');

    expect(getSongTitles()).toEqual(['밤편지']);
  });

  it('matches the number of the selected brand', async () => {
    await renderFolder('Ballads');
    await pressControl('radio', 'KY');

    await filterSongs('49492');

    expect(getSongTitles()).toEqual(['밤편지']);
  });

  it('counts the matches', async () => {
    await renderFolder('Ballads');

    await filterSongs('ㅇㅇㅇ');

    expect(screen.getByText('2 of 3 songs')).toBeOnTheScreen();
  });

  it('offers no drag in a filtered list', async () => {
    await renderFolder('Ballads');

    await filterSongs('아이유');

    expect(screen.queryByRole('button', { name: 'Reorder 밤편지' })).toBeNull();
  });

  it('carries a query without a match over to Add songs', async () => {
    await renderFolder('Duets');
    await filterSongs('체념');

    await pressButton('Search all songs');

    expect(getSongTitles()).toEqual(['체념']);
  });
});

describe('sorting', () => {
  it('is remembered for the folder', async () => {
    const environment = await renderFolder('Ballads');
    await selectSort('Artist');

    await restartApp(environment);
    await openTab('Favorites');
    await openFolder('Ballads');

    expect(screen.getByRole('button', { name: 'Sort by, Artist' })).toBeOnTheScreen();
  });

  it('by Most sung counts the performances on every brand', async () => {
    const environment = await createFavoritesEnvironment();
    const history = buildHistory(
      [BALLAD_SONG, 1],
      [BALLAD_SONG, 2],
      [BALLAD_SONG, 3],
      [LINKED_TJ_SONG, 4],
      [LINKED_KY_SONG, 5],
    );
    await environment.services.keyValueStorage.setMany(
      serializeAllDocuments(HISTORY_FORMAT, history),
    );
    await renderApp(environment);
    await openTab('Favorites');
    await openFolder('Ballads');

    await selectSort('Most sung');

    expect(getSongRowLabels()).toEqual([
      '좋니, 윤종신, TJ 49818, Sung 3 times',
      '밤편지, 아이유, TJ 48879, Sung 2 times',
      '잔소리, 아이유, 임슬옹, TJ 32663',
    ]);
  });

  it('leaves the manual order intact', async () => {
    await renderFolder('Ballads');
    await performAccessibilityAction('Reorder 밤편지', 'moveDown');

    await selectSort('Title');
    await selectSort('My order');

    expect(getSongTitles()).toEqual(['잔소리', '밤편지', '좋니']);
  });
});

describe('a selection', () => {
  it.each([
    ['Move', ['잔소리']],
    ['Copy', ['밤편지', '잔소리', '좋니']],
  ])('goes to another folder with %s', async (action, expectedSourceTitles) => {
    const environment = await renderFolder('Ballads');
    await selectSongs(['좋니', '밤편지']);

    await pressButton(action);
    await pressButton('Duets, 1 song');

    const collection = await readStoredCollection(environment);
    expect([listTitles(collection, BALLADS), listTitles(collection, DUETS)]).toEqual([
      expectedSourceTitles,
      ['잔소리', '밤편지', '좋니'],
    ]);
  });

  it('takes only the filtered songs with Select all', async () => {
    await renderFolder('Ballads');
    await filterSongs('아이유');
    await pressButton('Select');

    await pressButton('Select all');
    await pressButton('Remove');
    await filterSongs('');

    expect(getSongTitles()).toEqual(['좋니']);
  });

  it('returns whole with one Undo', async () => {
    await renderFolder('Ballads');
    await selectSongs(['밤편지', '좋니']);
    await pressButton('Remove');

    await pressButton('Undo');

    expect(getSongTitles()).toEqual(['밤편지', '잔소리', '좋니']);
  });

  it('has no action while it is empty', async () => {
    await renderFolder('Ballads');

    await pressButton('Select');

    expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
  });
});

describe('the queue', () => {
  async function readQueuedTitles({ services }: TestEnvironment): Promise<string[]> {
    const { collection } = await openCollection(services.keyValueStorage, QUEUE_FORMAT);
    return collection.entries.map(entry => entry.song.title);
  }

  it('receives a selection in the order of the list', async () => {
    const environment = await renderFolder('Ballads');
    await selectSongs(['좋니', '밤편지']);

    await pressButton('Queue');

    expect(await readQueuedTitles(environment)).toEqual(['밤편지', '좋니']);
  });

  it('receives a whole folder in its manual order', async () => {
    const environment = await renderFolder('Ballads');
    await performAccessibilityAction('Reorder 밤편지', 'moveDown');
    await pressButton('Back');

    await pressButton('Options for Ballads');
    await pressButton('Add all to queue');

    expect(await readQueuedTitles(environment)).toEqual(['잔소리', '밤편지', '좋니']);
  });
});

it('undoes two quick removals', async () => {
  await renderFolder('Ballads');
  await performAccessibilityAction(/^밤편지,/, 'remove');
  await performAccessibilityAction(/^좋니,/, 'remove');

  await pressButton('Undo');
  await pressButton('Undo');

  expect(getSongTitles()).toEqual(['밤편지', '잔소리', '좋니']);
});

describe('Add songs', () => {
  const NEW_SONG = buildSong({ number: '1', title: '좋은 날', artist: '아이유' });
  const songs = [LINKED_TJ_SONG, SHARED_SONG, NEW_SONG];

  async function searchToAdd(query: string): Promise<void> {
    await pressButton('Add songs');
    await typeText('Search songs', query);
  }

  it('adds a new song and a favorite of another folder with one tap each', async () => {
    await renderFolder('Duets', { songs });
    await searchToAdd('아이유');

    await toggleSong('좋은 날');
    await toggleSong('밤편지');
    await pressButton('Back');
    await pressButton('Back');

    expect(getFolderRowLabels()).toEqual([
      'Unsorted, 1 song',
      'Ballads, 3 songs',
      'Duets, 3 songs',
    ]);
  });

  it('removes a song of the folder with a tap', async () => {
    const environment = await renderFolder('Duets', { songs });
    await searchToAdd('잔소리');

    await toggleSong('잔소리');

    expect(listTitles(await readStoredCollection(environment), DUETS)).toEqual([]);
  });

  it('names the limit of favorites and the remedy', async () => {
    const collection = buildCollection({
      folders: buildFolders(1),
      favorites: buildFavorites(2000),
    });
    await renderFolder('Folder 1', { songs, collection });
    await searchToAdd('좋은 날');

    await toggleSong('좋은 날');

    expect(
      screen.getByText('You can keep 2,000 songs. Remove some in All songs to add more.'),
    ).toBeOnTheScreen();
  });
});

describe('with the keyboard open', () => {
  it('hides the sort and Select buttons', async () => {
    await renderFolder('Ballads');

    showKeyboard();

    expect(screen.queryByRole('button', { name: /^Sort by/ })).not.toBeOnTheScreen();
  });

  it('hides the actions of a selection', async () => {
    await renderFolder('Ballads');
    await pressButton('Select');

    showKeyboard();

    expect(screen.queryByRole('button', { name: 'Move' })).not.toBeOnTheScreen();
  });

  it('keeps Select all during a selection', async () => {
    await renderFolder('Ballads');
    await pressButton('Select');

    showKeyboard();

    expect(screen.getByRole('button', { name: 'Select all' })).toBeOnTheScreen();
  });
});
