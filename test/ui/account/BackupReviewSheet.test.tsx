import { screen } from '@testing-library/react-native';

import type { Favorite } from '../../../src/favorites/collection';
import { EMAIL } from '../../account/create-account-fixture';
import { buildCollection, buildFavorites } from '../../favorites/build-collection';
import { readStoredCollection } from '../../support/read-stored-collection';
import { pressButton } from '../../support/render-app';
import { BACKUP_BUTTON, renderAccountSection, setFavorites } from './render-account-section';

const FAVORITES = buildFavorites(7);

/** The phone has songs 1 to 3, and the backup 2 to 7. */
async function openReview(rowName: string | RegExp, backupFields: Partial<Favorite> = {}) {
  const environment = await renderAccountSection();
  await setFavorites(buildCollection({ favorites: buildFavorites(3, { keyOffset: -2 }) }));
  const favorites = FAVORITES.slice(1).map(item => ({ ...item, keyOffset: -2, ...backupFields }));
  environment.accounts.storeBackup(EMAIL, buildCollection({ favorites }));
  await pressButton(rowName);
  return environment;
}

describe.each([
  [BACKUP_BUTTON, "Replacing erases what's only in the backup."],
  ['Restore', "Replacing erases what's only on this phone."],
])('after %s', (rowName, warning) => {
  it('shows what is only on each side', async () => {
    await openReview(rowName);

    expect(screen.getByTestId('sheet')).toHaveTextContent(
      /Only in the backup.*Song 4, Song 5, Song 6….*4.*Only on this phone.*Song 1.*1.*In both.*2/,
    );
  });

  it('warns of the loss', async () => {
    await openReview(rowName);

    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  it('keeps both', async () => {
    const environment = await openReview(rowName);

    await pressButton('Keep both (7 songs)');

    expect((await readStoredCollection(environment)).favorites).toHaveLength(7);
  });
});

it('lists the songs of a side', async () => {
  await openReview(BACKUP_BUTTON);

  await pressButton(/^Only in the backup/);

  expect(screen.getByText('Song 7 · 김광석')).toBeOnTheScreen();
});

it('shows a memo that only the backup has', async () => {
  await openReview(BACKUP_BUTTON, { memo: '1절만' });

  expect(screen.getByText(/2 edited songs/)).toBeOnTheScreen();
});

it('undoes Keep both after Restore', async () => {
  const environment = await openReview('Restore');
  await pressButton(/^Keep both/);

  await pressButton('Undo');

  expect((await readStoredCollection(environment)).favorites).toHaveLength(3);
});

describe('with two different keys', () => {
  async function openConflicts() {
    const environment = await openReview(BACKUP_BUTTON, { keyOffset: 1 });
    await pressButton(/^Keep both/);
    return environment;
  }

  it('says first which key stays', async () => {
    await openConflicts();

    expect(screen.getByText('Song 2: Key −2 stays, not Key +1')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', ''],
    ['Keep both', 'TJ +1'],
  ])('after "%s" the memo is "%s"', async (buttonName, expectedMemo) => {
    const environment = await openConflicts();

    await pressButton(buttonName);

    expect((await readStoredCollection(environment)).favorites[1]?.memo).toBe(expectedMemo);
  });
});
