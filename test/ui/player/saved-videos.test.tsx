import { screen } from '@testing-library/react-native';

import { createErrorResponse, createJsonResponse } from '../../fakes/fake-api';
import type { TestEnvironment } from '../../support/create-test-environment';
import { readStoredCollection } from '../../support/read-stored-collection';
import { changeConnection, openSong, pressButton, pressControl } from '../../support/render-app';
import { buildVideo } from '../../videos/build-videos';
import {
  createFavoriteEnvironment,
  createVideoEnvironment,
  getListedVideoIds,
  openSongDetail,
  toggleSavedVideo,
} from './video-screens';

describe('the Folder Picker of a video', () => {
  it('stays open when the connection drops', async () => {
    const environment = await openSongDetail();
    await toggleSavedVideo('c');

    await changeConnection(environment, false);

    expect(screen.getByText('Save to folders')).toBeOnTheScreen();
  });

  it('asks for a folder when none is checked', async () => {
    await openSongDetail();
    await toggleSavedVideo('c');

    await pressControl('checkbox', /Unsorted/);
    await pressButton('Save');

    expect(screen.getByText('Choose a folder to save this video.')).toBeOnTheScreen();
  });
});

describe('Save with favorite', () => {
  beforeEach(async () => {
    await openSongDetail(createVideoEnvironment('abcdef'));
    await toggleSavedVideo('c');
    await pressButton('Save');
  });

  async function reopenSong(): Promise<void> {
    await pressButton('Back');
    await openSong('밤편지');
  }

  it('saves the video of an unstarred song through the Folder Picker', () => {
    expect(screen.getByHintText('Video c')).toBeChecked();
  });

  it('keeps the order while the screen is open', () => {
    expect(getListedVideoIds()).toBe('abcdef');
  });

  it('lists the saved video first the next time', async () => {
    await reopenSong();

    expect(getListedVideoIds()).toBe('cabdef');
  });

  it('keeps the row of a removed video in its position', async () => {
    await reopenSong();

    await toggleSavedVideo('c');

    expect(getListedVideoIds()).toBe('cabdef');
  });

  it('removes a saved video on the second press', async () => {
    await toggleSavedVideo('c');

    expect(screen.getByHintText('Video c')).not.toBeChecked();
  });

  it.each([
    ['a removal', 'c', true],
    ['a save', 'a', false],
  ])('undoes %s', async (_name, videoId, isChecked) => {
    await toggleSavedVideo(videoId);

    await pressButton('Undo');

    expect(screen.getByHintText(`Video ${videoId}`).props.accessibilityState.checked).toBe(
      isChecked,
    );
  });

  it('refuses a sixth video', async () => {
    for (const videoId of 'abdef') {
      await toggleSavedVideo(videoId);
    }

    expect(screen.getByText(/Limit reached/)).toBeOnTheScreen();
    expect(screen.getByHintText('Video f')).not.toBeChecked();
  });
});

describe("a saved video's title", () => {
  const OUTDATED = '2026-12-01T00:00:00Z';
  const RECENT = '2026-12-15T00:00:00Z';

  /** The search finds videos a to c, and a lookup finds every video except `removed`. */
  async function openWithSavedVideo(videoId: string, fetchedAt: string): Promise<TestEnvironment> {
    jest.setSystemTime(new Date('2027-01-01T00:00:00Z'));
    const savedVideos = [{ ...buildVideo(videoId), title: 'Saved title', fetchedAt }];
    const environment = await createFavoriteEnvironment({ savedVideos });
    environment.api.addRoute('GET', '/videos/:videoId/metadata', () =>
      videoId === 'removed'
        ? createErrorResponse(404, 'not_found')
        : createJsonResponse({ ...buildVideo(videoId), title: 'Looked-up title' }),
    );
    return openSongDetail(environment);
  }

  it.each([
    ['is refreshed from the search results', 'a', OUTDATED, 'Video a'],
    ['is refreshed by a lookup', 'z', OUTDATED, 'Looked-up title'],
    ['stays until the maximum age', 'z', RECENT, 'Saved title'],
    ['stays when the platform has removed the video', 'removed', OUTDATED, 'Saved title'],
  ])('%s', async (_name, videoId, fetchedAt, expectedTitle) => {
    const environment = await openWithSavedVideo(videoId, fetchedAt);

    const { favorites } = await readStoredCollection(environment);

    expect(favorites[0]?.savedVideos[0]?.title).toBe(expectedTitle);
  });
});
