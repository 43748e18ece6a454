import { screen } from '@testing-library/react-native';

import { FOLDERS_KEY } from '../../../src/favorites/favorites-format';
import { buildCollection, buildFolders } from '../../favorites/build-collection';
import { openTab, pressButton, renderApp, restartApp, typeText } from '../../support/render-app';
import {
  createFavoritesEnvironment,
  getFolderRowLabels,
  performAccessibilityAction,
  renderFavoritesTab,
} from './render-favorites';

const SAMPLE_LABELS = ['Unsorted, 1 song', 'Ballads, 3 songs', 'Duets, 1 song'];

async function createFolder(name: string): Promise<void> {
  await pressButton('New folder');
  await typeText('Folder name', name);
  await pressButton('Create');
}

async function deleteBallads(): Promise<void> {
  await pressButton('Options for Ballads');
  await pressButton('Delete folder');
}

describe('the folder list', () => {
  it('counts a song of several folders once in the total', async () => {
    await renderFavoritesTab();

    expect(screen.getByRole('button', { name: 'All songs, 4 songs' })).toBeOnTheScreen();
  });

  it('has no drag handle while Unsorted is the only folder', async () => {
    await renderApp();

    await openTab('Favorites');

    expect(screen.queryByTestId('drag-handle')).not.toBeOnTheScreen();
  });

  it('names Unsorted in the language of the app', async () => {
    await renderApp(await createFavoritesEnvironment({ deviceLocale: 'ko-KR' }));

    await openTab('즐겨찾기');

    expect(getFolderRowLabels()).toContain('미분류, 1곡');
  });

  it('opens Charts from the empty state', async () => {
    await renderFavoritesTab({ collection: buildCollection() });

    await pressButton('Browse charts');

    expect(screen.getByRole('tab', { name: 'Charts' })).toBeSelected();
  });

  it('creates a folder', async () => {
    await renderFavoritesTab();

    await createFolder('Rock');

    expect(getFolderRowLabels()).toEqual([...SAMPLE_LABELS, 'Rock, 0 songs']);
  });

  it.each([
    [' ', 'Enter a folder name.'],
    ['a'.repeat(31), 'Use 30 characters or fewer.'],
  ])('shows an error under the field for the name %j', async (name, expectedMessage) => {
    await renderFavoritesTab();

    await createFolder(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows "Limit reached" for folder 51', async () => {
    await renderFavoritesTab({ collection: buildCollection({ folders: buildFolders(49) }) });

    await createFolder('Rock');

    expect(screen.getByText('Limit reached')).toBeOnTheScreen();
  });

  it('renames a folder', async () => {
    await renderFavoritesTab();
    await pressButton('Options for Duets');
    await pressButton('Rename');

    await typeText('Folder name', '듀엣');
    await pressButton('Save');

    expect(getFolderRowLabels()).toEqual(['Unsorted, 1 song', 'Ballads, 3 songs', '듀엣, 1 song']);
  });

  it('says how many songs of a deleted folder moved to Unsorted', async () => {
    await renderFavoritesTab();

    await deleteBallads();

    expect(screen.getByText('Deleted “Ballads”. 2 songs moved to Unsorted.')).toBeOnTheScreen();
  });

  it('restores a deleted folder with Undo', async () => {
    await renderFavoritesTab();
    await deleteBallads();

    await pressButton('Undo');

    expect(getFolderRowLabels()).toEqual(SAMPLE_LABELS);
  });

  it('reorders a folder through an accessibility action', async () => {
    await renderFavoritesTab();

    await performAccessibilityAction('Reorder Duets', 'moveUp');

    expect(getFolderRowLabels()).toEqual(['Unsorted, 1 song', 'Duets, 1 song', 'Ballads, 3 songs']);
  });
});

describe('unreadable favorites', () => {
  async function renderWithFoldersText(text: string) {
    const environment = await createFavoritesEnvironment();
    await environment.services.keyValueStorage.setItem(FOLDERS_KEY, text);
    await renderApp(environment);
    await openTab('Favorites');
    return environment;
  }

  it('reports damaged data', async () => {
    await renderWithFoldersText('{');

    expect(screen.getByText("Some favorites couldn't be read")).toBeOnTheScreen();
  });

  it('does not repeat a closed notice after a restart', async () => {
    const environment = await renderWithFoldersText('{');

    await pressButton('Close');
    await restartApp(environment);
    await openTab('Favorites');

    expect(screen.queryByText("Some favorites couldn't be read")).toBeNull();
  });

  it('asks for an update when a later release saved them', async () => {
    await renderWithFoldersText('{"schemaVersion":99,"value":[]}');

    expect(screen.getByText('Update Hangok to open your favorites')).toBeOnTheScreen();
  });

  it('offers Retry after a failed read', async () => {
    const environment = await createFavoritesEnvironment();
    const getMany = jest
      .spyOn(environment.services.keyValueStorage, 'getMany')
      .mockRejectedValue(new Error('SQLITE_IOERR'));
    await renderApp(environment);
    await openTab('Favorites');
    getMany.mockRestore();

    await pressButton('Retry');

    expect(getFolderRowLabels()).toEqual(SAMPLE_LABELS);
  });
});
