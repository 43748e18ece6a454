import { fireEvent, screen } from '@testing-library/react-native';

import { buildCollection, buildFavorite } from '../../favorites/build-collection';
import { BALLAD_SONG, LINKED_TJ_SONG, SHARED_SONG } from '../../favorites/sample-collection';
import { buildHistory } from '../../history/build-history';
import { changeAppState } from '../../support/change-app-state';
import { advanceTime, getSongRowLabels, pressButton, pressControl } from '../../support/render-app';
import { performAccessibilityAction } from '../favorites/render-favorites';
import {
  chooseSongAction,
  getNextSongLabel,
  readQueuedTitles,
  readSungCounts,
  renderEvening,
  renderQueue,
} from './render-evening';

const queuedSongs = [LINKED_TJ_SONG, SHARED_SONG, BALLAD_SONG];
const TITLES = ['밤편지', '잔소리', '좋니'];

async function chooseMenuItem(label: string): Promise<void> {
  await pressButton('Queue options');
  await pressButton(label);
}

it.each(['Charts', 'Search', 'Favorites'])('has a button with its count in %s', async tabName => {
  await renderEvening({ queuedSongs });

  await pressControl('tab', tabName);

  expect(screen.getByRole('button', { name: 'Queue, 3 songs' })).toBeOnTheScreen();
});

describe('the next song', () => {
  const favorite = buildFavorite({ song: LINKED_TJ_SONG, keyOffset: -2, memo: '1절만' });
  const collection = buildCollection({ favorites: [favorite] });

  it("has the user's key and memo", async () => {
    await renderQueue({ queuedSongs, collection });

    expect(getNextSongLabel()).toBe('Up next, 밤편지 · 아이유, TJ 48879, Key −2, 1절만');
  });

  it("of another singer lacks the user's key and memo", async () => {
    await renderQueue({ queuedSongs: [[LINKED_TJ_SONG, '민수']], collection });

    expect(getNextSongLabel()).toBe('Up next, 밤편지 · 아이유, TJ 48879, 민수');
  });

  it('follows the brand switch', async () => {
    await renderQueue({ queuedSongs });

    await pressControl('radio', 'KY');

    expect(getNextSongLabel()).toContain('KY 49492');
  });

  it('says that its number is of the other brand', async () => {
    await renderQueue({ queuedSongs: [BALLAD_SONG] });

    await pressControl('radio', 'KY');

    expect(getNextSongLabel()).toContain('TJ 49818, Not matched on KY');
  });
});

describe('Sung', () => {
  it('marks one song for a double tap', async () => {
    const environment = await renderQueue({ queuedSongs });

    fireEvent.press(screen.getByRole('button', { name: 'Sung' }));
    await advanceTime(300);
    await pressButton('Sung');

    expect(await readQueuedTitles(environment)).toEqual(['잔소리', '좋니']);
  });

  it("adds only the user's own songs to the history", async () => {
    const environment = await renderQueue({ queuedSongs: [[SHARED_SONG, '민수'], BALLAD_SONG] });

    await pressButton('Sung');
    await pressButton('Sung');

    expect(await readSungCounts(environment)).toEqual({ 좋니: 1 });
  });

  it('is undone in both the queue and the history', async () => {
    const environment = await renderQueue({ queuedSongs });
    await pressButton('Sung');

    await pressButton('Undo');

    expect(await readQueuedTitles(environment)).toEqual(TITLES);
    expect(await readSungCounts(environment)).toEqual({});
  });

  it('keeps the song in the queue and says so if the disk is full', async () => {
    const environment = await renderQueue({ queuedSongs });
    environment.services.keyValueStorage.failWrites();

    await pressButton('Sung');

    expect(getNextSongLabel()).toContain('밤편지');
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });

  it('advances and says so if only the history cannot be written', async () => {
    const environment = await renderQueue({ queuedSongs });
    environment.services.keyValueStorage.failWrites(1);

    await pressButton('Sung');

    expect(getNextSongLabel()).toContain('잔소리');
    expect(screen.getByText("Couldn't add it to your history.")).toBeOnTheScreen();
  });
});

describe('Sung tonight', () => {
  async function singTwoSongs(): Promise<void> {
    await renderQueue({ queuedSongs: [[SHARED_SONG, '민수'], BALLAD_SONG] });
    await pressButton('Sung');
    await pressButton('Sung');
  }

  it("lists every singer's songs, latest first", async () => {
    await singTwoSongs();

    await pressButton('Show');

    expect(getSongRowLabels()).toEqual([
      '좋니, 윤종신, TJ 49818, Favorite, Me',
      '잔소리, 아이유, 임슬옹, TJ 32663, 민수',
    ]);
  });

  it('is empty after 6 a.m.', async () => {
    await singTwoSongs();
    await changeAppState('background');

    jest.setSystemTime(new Date(2027, 0, 11, 6));
    await changeAppState('active');

    expect(screen.queryByText(/^Sung tonight/)).toBeNull();
  });
});

describe('the order', () => {
  it('has the next song last after Later', async () => {
    const environment = await renderQueue({ queuedSongs });

    await pressButton('Later');

    expect(await readQueuedTitles(environment)).toEqual(['잔소리', '좋니', '밤편지']);
  });

  it('starts with the song that Play next chose', async () => {
    await renderQueue({ queuedSongs });

    await chooseSongAction('좋니', 'Play next');

    expect(getNextSongLabel()).toContain('좋니');
  });

  it('follows a row that is moved up', async () => {
    const environment = await renderQueue({ queuedSongs });

    await performAccessibilityAction('Reorder 좋니', 'moveUp');

    expect(await readQueuedTitles(environment)).toEqual(['밤편지', '좋니', '잔소리']);
  });

  it('changes with Shuffle', async () => {
    const environment = await renderQueue({ queuedSongs });
    await pressButton('Queue options');
    let rank = 1;
    const randomSpy = jest.spyOn(Math, 'random').mockImplementation(() => (rank /= 2));

    await pressButton('Shuffle');
    randomSpy.mockRestore();

    expect(await readQueuedTitles(environment)).toEqual(['좋니', '잔소리', '밤편지']);
  });
});

it('removes a row with its swipe action', async () => {
  const environment = await renderQueue({ queuedSongs });

  await performAccessibilityAction(/^잔소리,/, 'remove');

  expect(await readQueuedTitles(environment)).toEqual(['밤편지', '좋니']);
});

it('is empty after Clear queue', async () => {
  await renderQueue({ queuedSongs });

  await chooseMenuItem('Clear queue');

  expect(screen.getByText('Line up your songs')).toBeOnTheScreen();
});

it('is shared as numbered lines', async () => {
  const { services } = await renderQueue({ queuedSongs: [LINKED_TJ_SONG, [BALLAD_SONG, '민수']] });

  await chooseMenuItem('Share as text');

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    'Queue\n\n1. 밤편지 · 아이유 (TJ 48879, KY 49492)\n2. 좋니 · 윤종신 (TJ 49818) – 민수',
  );
});

it('marks a repeat of an earlier row and of a song sung tonight', async () => {
  await renderQueue({
    queuedSongs: [...queuedSongs, LINKED_TJ_SONG],
    history: buildHistory(
      [SHARED_SONG, new Date(2027, 0, 9, 20)],
      [BALLAD_SONG, new Date(2027, 0, 10, 20)],
    ),
  });

  expect(getSongRowLabels().map(label => label.includes('Repeat'))).toEqual([false, true, true]);
});

it('opens Search from Add songs', async () => {
  await renderQueue();

  await pressButton('Add songs');

  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});

it('asks for an update if a later release stored the queue', async () => {
  await renderQueue({ storageEntries: { 'queue/entries': '{"schemaVersion":2,"value":[]}' } });

  expect(screen.getByText('Update Hangok to open your queue')).toBeOnTheScreen();
});
