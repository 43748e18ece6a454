import { screen } from '@testing-library/react-native';

import { BALLAD_SONG } from '../../favorites/sample-collection';
import { buildCollection } from '../../favorites/build-collection';
import { writeCollection } from '../../favorites/seed-favorites';
import { changeAppState } from '../../support/change-app-state';
import { openSong, openTab, pressButton, restartApp } from '../../support/render-app';
import { renderFolder } from '../favorites/render-favorites';
import { renderEvening, renderQueue } from '../queue/render-evening';

const HOUR_MS = 3_600_000;

function expectScreen(title: string): void {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
}

it('returns to the open tab', async () => {
  const environment = await renderEvening();
  await openTab('Search');

  await restartApp(environment);

  expectScreen('Search');
});

it('returns to the folder under an open song', async () => {
  const environment = await renderFolder('Ballads');
  await openSong('좋니');

  await restartApp(environment);

  expectScreen('Ballads');
});

it('returns to the queue, above the tab from which it was opened', async () => {
  const environment = await renderEvening({ queuedSongs: [BALLAD_SONG] });
  await openTab('Favorites');
  await pressButton(/^Queue/);

  await restartApp(environment);
  await restartApp(environment);

  expectScreen('Queue');
  await pressButton('Back');
  expectScreen('Favorites');
});

it('opens the folder list if the folder is gone', async () => {
  const environment = await renderFolder('Ballads');
  const storage = environment.services.keyValueStorage;
  await storage.removeMany([...storage.values.keys()].filter(key => key.startsWith('favorites/')));
  await writeCollection(storage, buildCollection());

  await restartApp(environment);

  expectScreen('Favorites');
});

it('opens Charts after six hours', async () => {
  const environment = await renderQueue();

  jest.setSystemTime(Date.now() + 6 * HOUR_MS);
  await restartApp(environment);

  expectScreen('Charts');
});

it('counts the hours from leaving the app', async () => {
  const environment = await renderQueue();
  jest.setSystemTime(Date.now() + 6 * HOUR_MS);

  await changeAppState('background');
  await restartApp(environment);

  expectScreen('Queue');
});
