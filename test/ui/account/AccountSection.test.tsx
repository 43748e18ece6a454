import { screen } from '@testing-library/react-native';

import { EMAIL } from '../../account/create-account-fixture';
import { buildCollectionOfSize } from '../../backup/create-backup-fixture';
import { readStoredCollection } from '../../support/read-stored-collection';
import { changeConnection, pressButton } from '../../support/render-app';
import {
  completeSignIn,
  renderAccountSection,
  restartAccountSection,
} from './render-account-section';

async function deleteAccount(): Promise<void> {
  await pressButton('Delete account');
  await pressButton('Delete account');
}

describe('sign-out', () => {
  it('revokes the token', async () => {
    const { accounts } = await renderAccountSection();

    await pressButton(/^Sign out/);

    expect(accounts.emailsByToken.size).toBe(0);
  });

  it('revokes the token once online, also after a restart', async () => {
    const environment = await renderAccountSection();
    await changeConnection(environment, false);
    await pressButton(/^Sign out/);
    await restartAccountSection(environment);

    await changeConnection(environment, true);

    expect(environment.accounts.emailsByToken.size).toBe(0);
  });

  it('keeps the local favorites', async () => {
    const environment = await renderAccountSection({ favoriteCount: 2 });

    await pressButton(/^Sign out/);

    expect(await readStoredCollection(environment)).toEqual(buildCollectionOfSize(2));
  });
});

describe('account deletion', () => {
  it('signs out', async () => {
    await renderAccountSection();

    await deleteAccount();

    expect(screen.getByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
  });

  it('keeps the local favorites', async () => {
    const environment = await renderAccountSection({ favoriteCount: 2 });

    await deleteAccount();

    expect(await readStoredCollection(environment)).toEqual(buildCollectionOfSize(2));
  });

  it('reports a network failure', async () => {
    await changeConnection(await renderAccountSection(), false);

    await deleteAccount();

    expect(
      screen.getByText("Couldn't delete the account. Check your connection."),
    ).toBeOnTheScreen();
  });

  it.each([
    ['continues', EMAIL, false],
    ['stops', 'other@example.com', true],
  ])('%s after an expired session and a sign-in as %s', async (_outcome, email, hasBackup) => {
    const environment = await renderAccountSection();
    environment.accounts.storeBackup(email, buildCollectionOfSize(1));
    environment.accounts.emailsByToken.clear();
    await deleteAccount();

    await completeSignIn(environment, email);

    expect(environment.accounts.backupsByEmail.has(email)).toBe(hasBackup);
  });
});

it.each([/^Delete account/, /^Back up now/, /^Sign out/])(
  'disables %s during a restore',
  async name => {
    const { accounts, api } = await renderAccountSection();
    accounts.storeBackup(EMAIL, buildCollectionOfSize(1));
    api.addRoute('GET', '/backup', () => new Promise(() => {}));

    await pressButton('Restore');

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);
