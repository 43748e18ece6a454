import { screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { useVideoList } from '../../src/videos/use-video-list';
import type { VideoSong } from '../../src/videos/video-source';
import { buildSong } from '../support/build-song';
import { createTestEnvironment } from '../support/create-test-environment';
import { renderWithProviders } from '../support/render-app';
import { listSearches } from '../ui/player/video-screens';

const DRAMA_SONG = buildSong({ title: '응급실(쾌걸춘향OST)', mainTitle: '응급실', artist: 'izi' });
const KY_SONG = buildSong({ brand: 'KY', number: '2', title: '선샤인', artist: '지큐' });
const TJ_SONG = buildSong({
  number: '1',
  title: '썬샤인',
  artist: '지큐',
  equivalentSongs: [{ songId: 'ky-2', brand: 'KY', number: '2' }],
});

function VideoListConsumer({ song }: { song: VideoSong }): ReactNode {
  useVideoList({ song }, { isAutomatic: true });
  return null;
}

/** Returns the queries that are sent when `song` is open while the stored catalog is being read. */
async function listQueries(song: VideoSong): Promise<unknown[]> {
  const environment = createTestEnvironment({ songs: [DRAMA_SONG, KY_SONG, TJ_SONG] });
  await renderWithProviders(null, environment);
  screen.unmount();
  await renderWithProviders(<VideoListConsumer song={song} />, environment);
  return listSearches(environment).map(({ q }) => q);
}

it("takes a saved song's title proper from the catalog", async () => {
  const savedSong = { ...DRAMA_SONG, mainTitle: undefined, performers: undefined };

  expect(await listQueries(savedSong)).toEqual(['응급실 izi 노래방']);
});

it('keeps the text of a saved song whose number was reassigned', async () => {
  const savedSong = buildSong({
    number: DRAMA_SONG.number,
    title: '옛 노래',
    artist: '옛 가수',
    workId: 'old-work',
  });

  expect(await listQueries(savedSong)).toEqual(['옛 노래 옛 가수 노래방']);
});

it.each([TJ_SONG, KY_SONG])('uses one spelling for the linked song $id', async song => {
  expect(await listQueries(song)).toEqual(['선샤인 지큐 노래방']);
});
