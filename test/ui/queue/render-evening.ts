import { screen } from '@testing-library/react-native';

import type { History } from '../../../src/history/history';
import { HISTORY_FORMAT } from '../../../src/history/history-store';
import type { Queue } from '../../../src/queue/queue';
import { QUEUE_FORMAT } from '../../../src/queue/queue-store';
import { createSavedSong, type SavedSong } from '../../../src/songs/saved-song';
import { serializeAllDocuments } from '../../../src/storage/collection-format';
import { openCollection } from '../../../src/storage/open-collection';
import type { TestEnvironment } from '../../support/create-test-environment';
import { pressButton, renderApp } from '../../support/render-app';
import { createFavoritesEnvironment } from '../favorites/render-favorites';

const EVENING = new Date(2027, 0, 10, 21);

type EveningOptions = Parameters<typeof createFavoritesEnvironment>[0] & {
  /** Each is the user's own song, or a song with its singer. */
  queuedSongs?: (SavedSong | [song: SavedSong, singerName: string])[];
  history?: History;
  storageEntries?: Record<string, string>;
};

/** Launches the app at `EVENING`, with the sample favorites. */
export async function renderEvening({
  queuedSongs = [],
  history = { songs: [] },
  storageEntries,
  ...options
}: EveningOptions = {}): Promise<TestEnvironment> {
  jest.setSystemTime(EVENING);
  const entries = queuedSongs.map((item, index) => {
    const [song, singerName] = Array.isArray(item) ? item : [item];
    return { id: String(index), song: createSavedSong(song), singerName };
  });
  const names = new Set(entries.flatMap(entry => entry.singerName ?? []));
  const singers = [...names].map(name => ({ id: name, name }));
  const environment = await createFavoritesEnvironment(options);
  await environment.services.keyValueStorage.setMany({
    ...serializeAllDocuments<Queue>(QUEUE_FORMAT, { entries, sungEntries: [], singers }),
    ...serializeAllDocuments(HISTORY_FORMAT, history),
    ...storageEntries,
  });
  return renderApp(environment);
}

export async function renderQueue(options?: EveningOptions): Promise<TestEnvironment> {
  const environment = await renderEvening(options);
  await pressButton(/^Queue/);
  return environment;
}

export function getNextSongLabel(): string {
  return screen.getByTestId('next-song').props.accessibilityLabel;
}

export async function chooseSongAction(title: string, action: string): Promise<void> {
  await pressButton(`Actions for ${title}`);
  await pressButton(action);
}

/** Returns the stored titles, each followed by its singer if that is not the user. */
export async function readQueuedTitles({ services }: TestEnvironment): Promise<string[]> {
  const { collection } = await openCollection(services.keyValueStorage, QUEUE_FORMAT);
  return collection.entries.map(({ song, singerName }) =>
    singerName ? `${song.title} (${singerName})` : song.title,
  );
}

/** Returns the stored count of performances by title. */
export async function readSungCounts({ services }: TestEnvironment): Promise<object> {
  const { collection } = await openCollection(services.keyValueStorage, HISTORY_FORMAT);
  return Object.fromEntries(
    collection.songs.map(({ song, performances }) => [song.title, performances.length]),
  );
}
