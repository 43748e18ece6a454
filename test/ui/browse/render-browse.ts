import { screen, within } from '@testing-library/react-native';

import type { Song } from '../../../src/api/generated/types.gen';
import {
  DEFAULT_SETTINGS,
  SETTINGS_FORMAT,
  SETTINGS_KEY,
  type Settings,
} from '../../../src/settings/settings';
import { writeDocument } from '../../../src/storage/stored-document';
import { buildBrowseList } from '../../support/build-browse-list';
import { buildSong } from '../../support/build-song';
import { createTestEnvironment, type TestEnvironment } from '../../support/create-test-environment';
import { openTab, renderApp } from '../../support/render-app';

function buildHit(overrides: Partial<Song>): Song {
  return buildSong({ popularity: 500, workId: overrides.title, ...overrides });
}

export const TJ_DUET = buildHit({
  number: '32663',
  title: '잔소리',
  artist: '아이유',
  highestNote: 74,
  equivalentSongs: [{ songId: 'ky-47016', brand: 'KY', number: '47016' }],
});
export const KY_DUET = buildHit({
  brand: 'KY',
  number: '47016',
  title: '잔소리',
  artist: '아이유',
  equivalentSongs: [{ songId: 'tj-32663', brand: 'TJ', number: '32663' }],
});
export const TJ_ONLY_DUET = buildHit({ number: '38010', title: '썸', artist: '소유' });
export const BALLAD = buildHit({
  number: '11491',
  title: '소주 한잔',
  artist: '임창정',
  highestNote: 71,
});

export const BROWSE_SONGS = [TJ_DUET, TJ_ONLY_DUET, BALLAD, KY_DUET];
const BROWSE_LISTS = [
  buildBrowseList([TJ_ONLY_DUET, TJ_DUET, KY_DUET]),
  buildBrowseList([BALLAD], { id: 'autumn', nameKo: '가을 노래', nameEn: 'Autumn' }),
];

type Options = Parameters<typeof createTestEnvironment>[0] & {
  settings?: Partial<Settings>;
  storageEntries?: Record<string, string>;
};

export async function renderSearchTab(options: Options = {}): Promise<TestEnvironment> {
  const { settings, storageEntries = {}, ...serverOptions } = options;
  const environment = createTestEnvironment({
    songs: BROWSE_SONGS,
    lists: BROWSE_LISTS,
    ...serverOptions,
  });
  const storage = environment.services.keyValueStorage;
  await writeDocument(storage, SETTINGS_KEY, SETTINGS_FORMAT, { ...DEFAULT_SETTINGS, ...settings });
  await storage.setMany(storageEntries);
  await renderApp(environment);
  await openTab(options.deviceLocale === 'ko-KR' ? '검색' : 'Search');
  return environment;
}

export function getTileNames(): string[] {
  return screen.queryAllByTestId('browse-tile').map(tile => tile.props.accessibilityLabel);
}

export function getPickedNumber(): string | undefined {
  return within(screen.getByTestId('sheet')).queryByTestId('machine-number')?.props.children;
}
