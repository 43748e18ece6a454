import { fireEvent, screen } from '@testing-library/react-native';

import { search } from '../../../src/i18n/en/search';
import type { TestEnvironment } from '../../support/create-test-environment';
import {
  advanceTime,
  changeConnection,
  openTab,
  pressButton,
  renderApp,
  waitUntilIdle,
} from '../../support/render-app';
import {
  createVideoEnvironment,
  failSearches,
  getListedVideoIds,
  getPlayingVideoId,
  selectVideo,
} from './video-screens';

async function searchVideosInstead(videoIds: string): Promise<TestEnvironment> {
  const environment = await renderApp(createVideoEnvironment(videoIds));
  await openTab('Search');
  fireEvent.changeText(screen.getByLabelText(search.fieldLabel), '우주 고양이 탱고');
  await waitUntilIdle();
  await pressButton('Search videos instead');
  return environment;
}

it('searches for the typed query and 노래방', async () => {
  const { api } = await searchVideosInstead('ab');

  expect(api.requests).toContainEqual({
    method: 'GET',
    path: '/videos',
    query: { q: '우주 고양이 탱고 노래방' },
  });
});

it('lists the results', async () => {
  await searchVideosInstead('ab');

  expect(getListedVideoIds()).toBe('ab');
});

it('plays the selected video', async () => {
  await searchVideosInstead('ab');

  await selectVideo('b');

  expect(getPlayingVideoId()).toBe('b');
});

it('offers no saving, because there is no song', async () => {
  await searchVideosInstead('ab');

  expect(screen.queryByLabelText('Save with favorite')).toBeNull();
});

it('offers to edit the search when no video is found', async () => {
  await searchVideosInstead('');

  await pressButton('Edit search');

  expect(screen.getByLabelText(search.fieldLabel)).toBeOnTheScreen();
});

it('says that videos need a connection while offline', async () => {
  await changeConnection(await searchVideosInstead('ab'), false);

  expect(screen.getByText('Videos need a connection')).toBeOnTheScreen();
});

it('keeps the loaded results when a refetch fails', async () => {
  const environment = await searchVideosInstead('ab');
  failSearches(environment, 502, 'video_provider_refused');
  await advanceTime(10 * 60_000);

  await selectVideo('b');
  await pressButton('Back');

  expect(getListedVideoIds()).toBe('ab');
});
