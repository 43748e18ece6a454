import { fireEvent, screen } from '@testing-library/react-native';

import type { FavoritesCollection } from '../../../src/favorites/collection';
import {
  BALLAD_SONG,
  LINKED_KY_SONG,
  LINKED_TJ_SONG,
  SAMPLE_COLLECTION,
  SHARED_SONG,
  UNSORTED_SONG,
} from '../../favorites/sample-collection';
import { writeCollection } from '../../favorites/seed-favorites';
import { createTestEnvironment, type TestEnvironment } from '../../support/create-test-environment';
import {
  getSongRowLabels,
  openTab,
  pressButton,
  renderApp,
  waitUntilIdle,
} from '../../support/render-app';

const CATALOG_SONGS = [LINKED_TJ_SONG, SHARED_SONG, BALLAD_SONG, UNSORTED_SONG, LINKED_KY_SONG];

type EnvironmentOptions = Parameters<typeof createTestEnvironment>[0] & {
  collection?: FavoritesCollection;
};

export async function createFavoritesEnvironment({
  collection = SAMPLE_COLLECTION,
  ...options
}: EnvironmentOptions = {}): Promise<TestEnvironment> {
  const environment = createTestEnvironment({ songs: CATALOG_SONGS, ...options });
  await writeCollection(environment.services.keyValueStorage, collection);
  return environment;
}

export async function renderFavoritesTab(options?: EnvironmentOptions): Promise<TestEnvironment> {
  const environment = await renderApp(await createFavoritesEnvironment(options));
  await openTab('Favorites');
  return environment;
}

export function openFolder(name: string): Promise<void> {
  return pressButton(new RegExp(`^${name},`));
}

export async function renderFolder(
  name: string,
  options?: EnvironmentOptions,
): Promise<TestEnvironment> {
  const environment = await renderFavoritesTab(options);
  await openFolder(name);
  return environment;
}

export function getFolderRowLabels(): string[] {
  return screen.queryAllByTestId('folder-row').map(row => row.props.accessibilityLabel);
}

export function getSongTitles(): string[] {
  return getSongRowLabels().map(label => label.replace(/,.*/, ''));
}

export async function performAccessibilityAction(
  name: string | RegExp,
  actionName: string,
): Promise<void> {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await waitUntilIdle();
}
