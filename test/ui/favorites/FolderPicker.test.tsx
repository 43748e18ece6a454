import { fireEvent, screen } from '@testing-library/react-native';

import type { SongSummary } from '../../../src/songs/song';
import { FavoriteButton } from '../../../src/ui/favorites/FavoriteButton';
import { buildCollection, buildFavorites, buildFolders } from '../../favorites/build-collection';
import {
  BALLADS,
  DUETS,
  LINKED_KY_SONG,
  listFolderNames,
  listTitles,
  SAMPLE_COLLECTION,
  SHARED_SONG,
  UNSORTED_SONG,
} from '../../favorites/sample-collection';
import { buildSong } from '../../support/build-song';
import type { TestEnvironment } from '../../support/create-test-environment';
import { readStoredCollection } from '../../support/read-stored-collection';
import { pressButton, pressControl, renderWithProviders, typeText } from '../../support/render-app';
import { createFavoritesEnvironment } from './render-favorites';

async function openPicker(
  song: SongSummary = buildSong(),
  collection = SAMPLE_COLLECTION,
): Promise<TestEnvironment> {
  const environment = await createFavoritesEnvironment({ collection });
  environment.setOnline(false);
  await renderWithProviders(<FavoriteButton song={song} />, environment);
  await pressButton(/favorite/);
  return environment;
}

function toggleFolder(name: string): Promise<void> {
  return pressControl('checkbox', new RegExp(`^${name},`));
}

function getCheckedLabels(): string[] {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map(checkbox => checkbox.props.accessibilityLabel);
}

describe('checkboxes', () => {
  it('checks Unsorted for a new favorite', async () => {
    await openPicker();

    expect(getCheckedLabels()).toEqual(['Unsorted, 1 song']);
  });

  it('checks the folders of an existing favorite', async () => {
    await openPicker(SHARED_SONG);

    expect(getCheckedLabels()).toEqual(['Ballads, 3 songs', 'Duets, 1 song']);
  });

  it('checks the folders of the favorite starred on the other brand', async () => {
    await openPicker(LINKED_KY_SONG);

    expect(getCheckedLabels()).toEqual(['Ballads, 3 songs']);
  });

  it('unchecks the default when another folder is checked', async () => {
    await openPicker();

    await toggleFolder('Duets');

    expect(getCheckedLabels()).toEqual(['Duets, 1 song']);
  });

  it('keeps Unsorted checked for a song that is already in it', async () => {
    await openPicker(UNSORTED_SONG);

    await toggleFolder('Duets');

    expect(getCheckedLabels()).toEqual(['Unsorted, 1 song', 'Duets, 1 song']);
  });
});

describe('Save', () => {
  it('stores the song in every checked folder', async () => {
    const environment = await openPicker();
    await toggleFolder('Ballads');
    await toggleFolder('Duets');

    await pressButton('Save');

    const collection = await readStoredCollection(environment);
    expect(listTitles(collection, BALLADS)).toContain('사랑했지만');
    expect(listTitles(collection, DUETS)).toContain('사랑했지만');
  });

  it('creates and checks only the typed folder', async () => {
    await openPicker();
    await typeText('New folder', ' Rock ');

    await pressButton('Save');
    await pressButton('Edit favorite');

    expect(getCheckedLabels()).toEqual(['Rock, 1 song']);
  });

  it('creates one folder on a double tap', async () => {
    const environment = await openPicker();
    await typeText('New folder', 'Rock');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(listFolderNames(await readStoredCollection(environment))).toEqual([
      'Unsorted',
      'Ballads',
      'Duets',
      'Rock',
    ]);
  });

  it('reports no duplicate name on a double tap', async () => {
    await openPicker();
    await typeText('New folder', 'Rock');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(screen.queryByText(/already have/)).toBeNull();
  });

  it('shows a duplicate name under the field', async () => {
    await openPicker();
    await typeText('New folder', 'duets');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You already have a folder with this name.',
    );
  });

  it('removes the favorite when every folder is unchecked', async () => {
    await openPicker(UNSORTED_SONG);
    await toggleFolder('Unsorted');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
  });

  it('offers Undo for that removal', async () => {
    const environment = await openPicker(UNSORTED_SONG);
    await toggleFolder('Unsorted');
    await pressButton('Save');

    await pressButton('Undo');

    expect(await readStoredCollection(environment)).toEqual(SAMPLE_COLLECTION);
  });

  it('shows "Limit reached" for folder 51', async () => {
    await openPicker(buildSong(), buildCollection({ folders: buildFolders(49) }));
    await typeText('New folder', 'Rock');

    await pressButton('Save');

    expect(
      screen.getByText('Limit reached. You can have 50 folders. Delete one to add another.'),
    ).toBeOnTheScreen();
  });

  it('shows "Limit reached" for favorite 2,001', async () => {
    await openPicker(buildSong(), buildCollection({ favorites: buildFavorites(2000) }));

    await pressButton('Save');

    expect(screen.getByText('Limit reached')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const environment = await openPicker();
    await typeText('New folder', 'Rock');
    environment.services.keyValueStorage.failWrites();

    await pressButton('Save');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  });

  it('keeps the selection after a failed write', async () => {
    const environment = await openPicker();
    await typeText('New folder', 'Rock');
    environment.services.keyValueStorage.failWrites();

    await pressButton('Save');

    expect(getCheckedLabels()).toEqual(['Rock, 0 songs']);
  });
});

describe('closing without Save', () => {
  it('discards the selection', async () => {
    await openPicker();
    await typeText('New folder', 'Rock');
    await pressButton('Add folder');

    await pressButton('Close');
    await pressButton('Add to favorites');

    expect(getCheckedLabels()).toEqual(['Unsorted, 1 song']);
  });

  it('does not store an added folder', async () => {
    const environment = await openPicker();
    await typeText('New folder', 'Rock');
    await pressButton('Add folder');

    await pressButton('Close');
    await pressButton('Add to favorites');

    expect(await readStoredCollection(environment)).toEqual(SAMPLE_COLLECTION);
  });
});
