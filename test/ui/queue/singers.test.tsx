import { screen } from '@testing-library/react-native';

import { BALLAD_SONG, LINKED_TJ_SONG, SHARED_SONG } from '../../favorites/sample-collection';
import { openSong, openTab, pressButton, typeText } from '../../support/render-app';
import {
  chooseSongAction,
  getNextSongLabel,
  readQueuedTitles,
  renderEvening,
  renderQueue,
} from './render-evening';

const queuedSongs = [LINKED_TJ_SONG, SHARED_SONG, BALLAD_SONG];

async function addFirstSinger(name: string): Promise<void> {
  await pressButton('Queue options');
  await pressButton('Add singers');
  await typeText("Singer's name", name);
  await pressButton('Done');
}

it('names no singer until one is added', async () => {
  await renderQueue({ queuedSongs });

  expect(screen.queryByText(/^Me$|singer/)).toBeNull();
});

it("labels the user's songs once a singer is added", async () => {
  await renderQueue({ queuedSongs });

  await addFirstSinger('민수');

  expect(getNextSongLabel()).toMatch(/, Me$/);
});

it('keeps a refused name in its field, with the reason', async () => {
  await renderQueue();

  await addFirstSinger('me');

  expect(screen.getByText('A singer already has this name.')).toBeOnTheScreen();
});

it("gives a new singer's song the second turn", async () => {
  const environment = await renderQueue({ queuedSongs });
  await addFirstSinger('민수');
  await pressButton('Add songs');
  await typeText('Search songs', '체념');

  await chooseSongAction('체념', 'Add to queue for 민수');

  expect(await readQueuedTitles(environment)).toEqual(['밤편지', '체념 (민수)', '잔소리', '좋니']);
});

it('asks who sings a song that is queued from Song Detail', async () => {
  const environment = await renderEvening({ queuedSongs: [[BALLAD_SONG, '민수']] });
  await openTab('Search');
  await typeText('Search songs', '체념');
  await openSong('체념');

  await pressButton('Add to queue');
  await pressButton('민수');

  expect(await readQueuedTitles(environment)).toEqual(['좋니 (민수)', '체념 (민수)']);
});

it('changes the singer of a queued song', async () => {
  const environment = await renderQueue({ queuedSongs: [[BALLAD_SONG, '민수']] });

  await chooseSongAction('좋니', 'Change singer');
  await pressButton('Me');

  expect(await readQueuedTitles(environment)).toEqual(['좋니']);
});

it('removes the songs of a removed singer', async () => {
  const environment = await renderQueue({ queuedSongs: [[BALLAD_SONG, '민수'], SHARED_SONG] });
  await pressButton('Queue options');
  await pressButton('Singers');

  await pressButton('Remove 민수');

  expect(await readQueuedTitles(environment)).toEqual(['잔소리']);
});
