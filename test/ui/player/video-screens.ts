import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Favorite } from '../../../src/favorites/collection';
import type { PlayerStatus } from '../../../src/services/video-player';
import { buildCollection, buildFavorite } from '../../favorites/build-collection';
import { writeCollection } from '../../favorites/seed-favorites';
import { createErrorResponse } from '../../fakes/fake-api';
import { addFakeVideoRoutes } from '../../fakes/fake-video-routes';
import { createTestEnvironment, type TestEnvironment } from '../../support/create-test-environment';
import { openSong, pressButton, renderApp, waitUntilIdle } from '../../support/render-app';
import { NIGHT_LETTER } from '../../support/sample-songs';
import { buildVideos } from '../../videos/build-videos';

export function createVideoEnvironment(videoIds = 'abc'): TestEnvironment {
  const environment = createTestEnvironment();
  addFakeVideoRoutes(environment.api, buildVideos(videoIds));
  return environment;
}

/** Returns an environment in which the song of `openSongDetail` is a favorite. */
export async function createFavoriteEnvironment(
  overrides: Partial<Favorite>,
): Promise<TestEnvironment> {
  const environment = createVideoEnvironment();
  const favorites = [buildFavorite({ song: NIGHT_LETTER, ...overrides })];
  await writeCollection(environment.services.keyValueStorage, buildCollection({ favorites }));
  return environment;
}

/** Makes every search fail until the returned function is called. */
export function failSearches({ api }: TestEnvironment, status: number, code: string): () => void {
  return api.addRoute('GET', '/videos', () => createErrorResponse(status, code));
}

export function listSearches({ api }: TestEnvironment): Record<string, string>[] {
  return api.requests.filter(({ path }) => path === '/videos').map(({ query }) => query);
}

export async function openSongDetail(
  environment = createVideoEnvironment(),
): Promise<TestEnvironment> {
  await renderApp(environment);
  await openSong('밤편지');
  return environment;
}

export function selectVideo(videoId: string): Promise<void> {
  return pressButton(new RegExp(`^Video ${videoId},`));
}

export async function reportPlayerStatus(status: PlayerStatus): Promise<void> {
  fireEvent(screen.getByTestId('video-player'), 'statusChange', status);
  await waitUntilIdle();
}

export function getPlayingVideoId(): string | undefined {
  const pageUrl: string | undefined = screen.queryByTestId('video-player')?.props.pageUrl;
  return pageUrl?.match(/^http:\/\/api\.test\/videos\/(\w+)\/player$/)?.[1];
}

/** Returns the one-character IDs of the listed videos, in order. */
export function getListedVideoIds(): string {
  const titles = screen.queryAllByTestId('video-row').map(row => within(row).getByText(/^Video/));
  return titles.map(title => title.props.children.at(-1)).join('');
}

export async function toggleSavedVideo(videoId: string): Promise<void> {
  fireEvent.press(screen.getByHintText(`Video ${videoId}`));
  await waitUntilIdle();
}
