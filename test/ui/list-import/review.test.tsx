import { fireEvent, screen } from '@testing-library/react-native';

import { UNSORTED_FOLDER } from '../../../src/favorites/collection';
import { buildCollection, buildFavorites } from '../../favorites/build-collection';
import { DUETS, listFolderNames, listTitles } from '../../favorites/sample-collection';
import { LIST_SONGS } from '../../list-import/sample-catalog';
import { createTestEnvironment, type TestEnvironment } from '../../support/create-test-environment';
import { readStoredCollection } from '../../support/read-stored-collection';
import {
  changeConnection,
  getSongRowLabels,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
  waitUntilIdle,
} from '../../support/render-app';
import { readQueuedTitles, renderEvening } from '../queue/render-evening';
import { openPasteScreen, pasteList } from './paste-list';

const LIST_TEXT = '1. 아이유 - 밤편지 -2키\n2. 고백\n3. 우주 고양이 탱고\n4. 가시 (버즈)';

function launchApp(options: Parameters<typeof renderEvening>[0] = {}): Promise<TestEnvironment> {
  const collection = buildCollection({ folders: [DUETS] });
  return renderEvening({ songs: LIST_SONGS, collection, ...options });
}

async function chooseDestination(name: string | RegExp): Promise<void> {
  await pressButton(/^Save to:/);
  await pressControl('radio', name);
}

async function readUnsortedTitles(environment: TestEnvironment): Promise<string[]> {
  return listTitles(await readStoredCollection(environment), UNSORTED_FOLDER);
}

describe('the review of a list that is pasted offline', () => {
  let environment: TestEnvironment;

  beforeEach(async () => {
    environment = await launchApp();
    await changeConnection(environment, false);
    await pasteList(environment, LIST_TEXT);
  });

  it('shows each song with its line, the doubtful one first', () => {
    expect(getSongRowLabels()).toEqual([
      '고백, 멜로망스, TJ 80256, “2. 고백”',
      '밤편지, 아이유, TJ 48879, Key −2 · “1. 아이유 - 밤편지 -2키”',
      '가시, 버즈, TJ 14684, “4. 가시 (버즈)”',
    ]);
  });

  it('counts the found songs', () => {
    expect(screen.getByText('2 of 4 found')).toBeOnTheScreen();
  });

  it('saves only the found songs', async () => {
    await pressButton('Save 2 songs');

    expect(await readUnsortedTitles(environment)).toEqual(['밤편지', '가시']);
  });

  it('saves a checked song at its position in the list', async () => {
    await pressControl('checkbox', '고백 · 멜로망스');
    await pressControl('checkbox', '가시 · 버즈');
    await pressButton('Save 2 songs');

    expect(await readUnsortedTitles(environment)).toEqual(['밤편지', '고백']);
  });

  it('removes all saved songs with one Undo', async () => {
    await pressButton('Save 2 songs');
    await pressButton('Undo');

    expect(await readUnsortedTitles(environment)).toEqual([]);
  });

  it('takes another candidate of a line', async () => {
    await pressButton(/^고백, 멜로망스/);
    await pressControl('radio', /^고백, 델리스파이스/);

    expect(screen.getByRole('checkbox', { name: '고백 · 델리스파이스' })).toBeChecked();
  });

  it('takes a search result for a line without a match', async () => {
    await pressButton('“3. 우주 고양이 탱고”, Search');
    await typeText('Search songs', '고해');
    await pressControl('radio', /^고해/);
    await pressButton('Save 3 songs');

    expect(await readUnsortedTitles(environment)).toEqual(['밤편지', '고해', '가시']);
  });

  it("shows the other brand's numbers, and keeps the user's choice", async () => {
    await pressControl('checkbox', '고백 · 멜로망스');
    await pressControl('radio', 'KY');

    expect(getSongRowLabels()).toEqual([
      expect.stringMatching(/^고백.*TJ 80256.*Not matched on KY/),
      expect.stringMatching(/^밤편지.*KY 49492/),
    ]);
  });

  it('saves to a chosen folder', async () => {
    await chooseDestination(/^Duets/);
    await pressButton('Save 2 songs');

    expect(listTitles(await readStoredCollection(environment), DUETS)).toEqual(['밤편지', '가시']);
  });

  it('selects a folder that is created for the list', async () => {
    await pressButton(/^Save to:/);
    await pressButton('New folder');
    await typeText('Folder name', 'Trot');
    await pressButton('Create');

    expect(screen.getByRole('button', { name: 'Save to: Trot' })).toBeOnTheScreen();
  });

  it('adds to the queue in the order of the list', async () => {
    await chooseDestination('Queue');
    await pressButton('Queue 2 songs');

    expect(await readQueuedTitles(environment)).toEqual(['밤편지', '가시']);
  });

  it('stays open after a failed write', async () => {
    environment.services.keyValueStorage.failWrites();

    await pressButton('Save 2 songs');

    expect(screen.getByRole('button', { name: 'Save 2 songs' })).toBeEnabled();
  });

  it('leaves the text in the field to edit', async () => {
    await pressButton('Back');

    expect(screen.getByLabelText('Your list of songs')).toHaveProp('defaultValue', LIST_TEXT);
  });
});

describe('a list that exceeds a limit', () => {
  it('saves the songs that fit after saying how many do not', async () => {
    const collection = buildCollection({ favorites: buildFavorites(1_999) });
    const environment = await launchApp({ collection });
    await pasteList(environment, LIST_TEXT);

    await pressButton('Save 2 songs');
    expect(screen.getByText(/2,000 songs, so the last new song does not fit/)).toBeOnTheScreen();
    await pressButton('Save 1 song');

    expect((await readUnsortedTitles(environment)).slice(1_999)).toEqual(['밤편지']);
  });

  it('says how many songs the queue has no room for', async () => {
    const environment = await launchApp({ queuedSongs: Array(200).fill(LIST_SONGS[0]) });
    await pasteList(environment, LIST_TEXT);
    await chooseDestination('Queue');

    await pressButton('Queue 2 songs');

    expect(screen.getByText(/200 songs, so the last 2 songs do not fit/)).toBeOnTheScreen();
  });

  it('is refused with the limit if it has 2,001 lines', async () => {
    await pasteList(await launchApp(), '밤편지\n'.repeat(2_001));

    expect(screen.getByText(/A list can have 2,000 lines/)).toBeOnTheScreen();
  });
});

describe('Paste a list', () => {
  it('is offered by the empty state of Favorites', async () => {
    await launchApp();
    await openTab('Favorites');

    const [, emptyStateButton] = screen.getAllByRole('button', { name: 'Paste a list' });
    fireEvent.press(emptyStateButton!);
    await waitUntilIdle();

    expect(screen.getByLabelText('Your list of songs')).toBeOnTheScreen();
  });

  it('says that the clipboard is empty', async () => {
    await pasteList(await launchApp(), ' ');

    expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();
  });

  it('says that a table has no rows', async () => {
    await pasteList(await launchApp(), '제목,가수');

    expect(screen.getByText('This list has no songs')).toBeOnTheScreen();
  });

  it('saves nothing after Cancel', async () => {
    const environment = await launchApp();
    await openPasteScreen();
    await typeText('Your list of songs', '📁 Trot\n가시 · 버즈 (TJ 14684)');

    fireEvent.press(screen.getByRole('button', { name: 'Find songs' }));
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await waitUntilIdle();

    expect(screen.queryByText('Your list')).not.toBeOnTheScreen();
    expect(listFolderNames(await readStoredCollection(environment))).toEqual(['Unsorted', 'Duets']);
  });

  it('matches the list once the first catalog has arrived', async () => {
    const environment = createTestEnvironment({ songs: LIST_SONGS });
    environment.setOnline(false);
    await pasteList(await renderApp(environment), LIST_TEXT);

    await changeConnection(environment, true);

    expect(screen.getByText('2 of 4 found')).toBeOnTheScreen();
  });
});

describe('text that is pasted into Search', () => {
  let environment: TestEnvironment;

  beforeEach(async () => {
    environment = await launchApp();
    await openTab('Search');
  });

  it('is read as a list if it has several lines', async () => {
    await typeText('Search songs', '밤편지\n고해');
    await pressButton('Paste a list');

    expect(screen.getByText('2 of 2 found')).toBeOnTheScreen();
  });

  it('gets its lines from the clipboard if the field has joined them', async () => {
    environment.services.clipboard.writeText('밤편지\n고해\n소주 한잔');

    await typeText('Search songs', '밤편지 고해 소주 한잔');
    await pressButton('Paste a list');

    expect(screen.getByText('3 of 3 found')).toBeOnTheScreen();
  });

  it('is not offered as a list if it names one song', async () => {
    await typeText('Search songs', '아이유 좋은 날');

    expect(screen.queryByRole('button', { name: 'Paste a list' })).not.toBeOnTheScreen();
  });
});
