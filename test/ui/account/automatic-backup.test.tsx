import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { RETRY_DELAY_MS, UPLOAD_DELAY_MS } from '../../../src/backup/use-automatic-backup';
import { EMAIL } from '../../account/create-account-fixture';
import { buildCollectionOfSize } from '../../backup/create-backup-fixture';
import { createErrorResponse } from '../../fakes/fake-api';
import { changeAppState } from '../../support/change-app-state';
import {
  advanceTime,
  changeConnection,
  pressButton,
  pressControl,
  waitUntilIdle,
} from '../../support/render-app';
import {
  BACKUP_BUTTON,
  completeSignIn,
  renderAccountSection,
  restartAccountSection,
  setFavorites,
} from './render-account-section';

const OFFER_TITLE = 'Back up automatically?';
const PAUSE_MESSAGE = 'Automatic backup is paused';
const SWITCH_NAME = /^Automatic backup/;

afterEach(() => {
  AppState.currentState = 'active';
});

/** Backs up 20 songs and answers the offer. */
async function renderWithBackup(answer = 'Turn on') {
  const environment = await renderAccountSection({ favoriteCount: 20 });
  await pressButton(BACKUP_BUTTON);
  await pressButton(answer);
  const countBackupSongs = () => environment.accounts.backupsByEmail.get(EMAIL)?.favorites.length;
  return { ...environment, countBackupSongs };
}

async function waitForUpload(delayMs = UPLOAD_DELAY_MS): Promise<void> {
  await advanceTime(delayMs);
  await waitUntilIdle();
}

async function changeAndWait(favoriteCount: number): Promise<void> {
  await setFavorites(buildCollectionOfSize(favoriteCount));
  await waitForUpload();
}

it('is not offered before a backup', async () => {
  await renderAccountSection();

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('is offered after the first restore', async () => {
  const { accounts } = await renderAccountSection();
  accounts.storeBackup(EMAIL, buildCollectionOfSize(2));
  await pressButton('Restore');

  await pressButton('Replace');

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

it.each([
  ['Turn on', 21],
  ['Not now', 20],
])('after "%s" and a 21st song, the backup has %i', async (answer, expectedCount) => {
  const { countBackupSongs } = await renderWithBackup(answer);

  await changeAndWait(21);

  expect(countBackupSongs()).toBe(expectedCount);
});

it('stops when its switch is turned off', async () => {
  const { countBackupSongs } = await renderWithBackup();
  await pressControl('switch', SWITCH_NAME);

  await changeAndWait(21);

  expect(countBackupSongs()).toBe(20);
});

it('is off after signing out and in', async () => {
  const environment = await renderWithBackup();
  await pressButton(/^Sign out/);
  await pressButton(/^Sign in/);
  await completeSignIn(environment);

  await changeAndWait(21);

  expect(environment.countBackupSongs()).toBe(20);
});

it('sends several changes in one upload', async () => {
  const { api } = await renderWithBackup();
  api.requests.length = 0;
  await setFavorites(buildCollectionOfSize(21));

  await changeAndWait(22);

  expect(api.requests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
});

it('uploads at once when the app leaves the screen', async () => {
  const { countBackupSongs } = await renderWithBackup();
  await setFavorites(buildCollectionOfSize(21));

  await changeAppState('background');

  expect(countBackupSongs()).toBe(21);
});

it('uploads an offline change after a restart, once online', async () => {
  const environment = await renderWithBackup();
  await changeConnection(environment, false);
  await changeAndWait(21);
  await restartAccountSection(environment);

  await changeConnection(environment, true);
  await waitForUpload();

  expect(environment.countBackupSongs()).toBe(21);
});

it('repeats a failed upload', async () => {
  const { api, countBackupSongs } = await renderWithBackup();
  const removeRoute = api.addRoute('PUT', '/backup', () => createErrorResponse(503, 'unavailable'));
  await changeAndWait(21);
  removeRoute();

  await waitForUpload(RETRY_DELAY_MS);

  expect(countBackupSongs()).toBe(21);
});

it('waits while the user reviews a restore', async () => {
  const { countBackupSongs } = await renderWithBackup();
  await setFavorites(buildCollectionOfSize(19));
  await pressButton('Restore');

  await waitForUpload();

  expect(countBackupSongs()).toBe(20);
});

describe('after another phone changed the backup', () => {
  async function renderPaused() {
    const environment = await renderWithBackup();
    environment.accounts.storeBackup(EMAIL, buildCollectionOfSize(25));
    await changeAndWait(21);
    return environment;
  }

  it('leaves that backup', async () => {
    expect((await renderPaused()).countBackupSongs()).toBe(25);
  });

  it('shows the pause in Settings', async () => {
    await renderPaused();

    expect(screen.getByRole('switch', { name: SWITCH_NAME })).toHaveTextContent(/Paused/);
  });

  it('asks only once', async () => {
    await renderPaused();

    await changeAndWait(22);

    expect(screen.queryByText(PAUSE_MESSAGE)).toBeNull();
  });

  it('continues after Keep both', async () => {
    const { countBackupSongs } = await renderPaused();
    await pressButton('Review');
    await pressButton(/^Keep both/);

    await changeAndWait(26);

    expect(countBackupSongs()).toBe(26);
  });
});

it('asks when many songs would disappear', async () => {
  await renderWithBackup();
  await changeAndWait(5);

  await pressButton('Review');

  expect(screen.getByText('Your backup has other songs')).toBeOnTheScreen();
});

it('says that an expired session paused it', async () => {
  const { accounts } = await renderWithBackup();
  accounts.emailsByToken.clear();

  await changeAndWait(21);

  expect(screen.getByText(PAUSE_MESSAGE)).toBeOnTheScreen();
});

it('continues after a sign-in that follows an expired session', async () => {
  const environment = await renderWithBackup();
  environment.accounts.emailsByToken.clear();
  await changeAndWait(21);
  await pressButton(/new phone$/);
  await completeSignIn(environment);

  await waitForUpload();

  expect(environment.countBackupSongs()).toBe(21);
});
