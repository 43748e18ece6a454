import { screen } from '@testing-library/react-native';

import { EMAIL } from '../../account/create-account-fixture';
import { buildCollectionOfSize } from '../../backup/create-backup-fixture';
import { changeConnection, pressButton } from '../../support/render-app';
import { completeSignIn, renderAccountSection } from './render-account-section';

const BACKUP_BUTTON = /^Back up now/;

async function openOverwriteConfirmation() {
  const environment = await renderAccountSection({ favoriteCount: 2 });
  environment.accounts.storeBackup(EMAIL, buildCollectionOfSize(41));
  await pressButton(BACKUP_BUTTON);
  return environment;
}

it('shows the time of the last backup', async () => {
  await renderAccountSection();

  await pressButton(BACKUP_BUTTON);

  expect(screen.getByRole('button', { name: BACKUP_BUTTON })).toHaveTextContent(
    /Backed up today, 9:12 PM/,
  );
});

it('explains that a backup needs a favorite', async () => {
  await renderAccountSection({ favoriteCount: 0 });

  await pressButton(BACKUP_BUTTON);

  expect(screen.getByText('Nothing to back up yet. Star a song first.')).toBeOnTheScreen();
});

it('continues after the sign-in that it asked for', async () => {
  const environment = await renderAccountSection({ isSignedIn: false });
  await pressButton(BACKUP_BUTTON);

  await completeSignIn(environment);

  expect(environment.accounts.backupsByEmail.get(EMAIL)).toEqual(
    expect.objectContaining(buildCollectionOfSize(2)),
  );
});

it('does not continue after a cancelled sign-in', async () => {
  const environment = await renderAccountSection({ isSignedIn: false });
  await pressButton(BACKUP_BUTTON);
  await pressButton('Close');
  await pressButton(/^Sign in/);

  await completeSignIn(environment);

  expect(environment.accounts.backupsByEmail.size).toBe(0);
});

it('asks for sign-in again after a 401', async () => {
  const { accounts } = await renderAccountSection();
  accounts.emailsByToken.clear();

  await pressButton(BACKUP_BUTTON);

  expect(
    screen.getByText('Your sign-in has expired. Sign in again to continue.'),
  ).toBeOnTheScreen();
});

it('backs up through "Try again" after a network failure', async () => {
  const environment = await renderAccountSection();
  await changeConnection(environment, false);
  await pressButton(BACKUP_BUTTON);
  await changeConnection(environment, true);

  await pressButton('Try again');

  expect(environment.accounts.backupsByEmail.size).toBe(1);
});

it('starts no restore during the upload', async () => {
  const { api } = await renderAccountSection();
  api.addRoute('PUT', '/backup', () => new Promise(() => {}));
  await pressButton(BACKUP_BUTTON);

  await pressButton('Restore');

  expect(api.requests.at(-1)).toMatchObject({ method: 'PUT', path: '/backup' });
});

it('shows both counts before it replaces the backup of another phone', async () => {
  await openOverwriteConfirmation();

  expect(screen.getByTestId('backup-summary')).toHaveTextContent(/41 songs.*Will be replaced/);
  expect(screen.getByTestId('phone-summary')).toHaveTextContent(/2 songs.*Will be kept/);
});

it.each([
  ['Cancel', 41],
  ['Replace backup', 2],
])('after "%s" the backup has %i favorites', async (buttonName, expectedCount) => {
  const { accounts } = await openOverwriteConfirmation();

  await pressButton(buttonName);

  expect(accounts.backupsByEmail.get(EMAIL)?.favorites).toHaveLength(expectedCount);
});
