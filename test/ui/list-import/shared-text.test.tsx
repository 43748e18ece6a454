import { screen } from '@testing-library/react-native';

import {
  listFolderFavorites,
  sortFolders,
  type FavoritesCollection,
} from '../../../src/favorites/collection';
import { createI18n } from '../../../src/i18n/create-i18n';
import { buildCollection, buildFavorite, buildFolder } from '../../favorites/build-collection';
import {
  BALLAD_SONG,
  BALLADS,
  DUETS,
  LINKED_TJ_SONG,
  SHARED_SONG,
  UNSORTED_FAVORITE,
} from '../../favorites/sample-collection';
import { buildSong } from '../../support/build-song';
import type { TestEnvironment } from '../../support/create-test-environment';
import { readStoredCollection } from '../../support/read-stored-collection';
import {
  getSongRowLabels,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/render-app';
import { createFavoritesEnvironment, openFolder } from '../favorites/render-favorites';
import { pasteList } from './paste-list';

const REMOVED_SONG = buildSong({ number: '99998', title: '옛 노래', artist: '한소리' });
const COLLECTION = buildCollection({
  folders: [BALLADS, DUETS, buildFolder({ name: '좋니', sortOrder: 3 })],
  favorites: [
    buildFavorite({
      song: BALLAD_SONG,
      folderIds: [BALLADS.id],
      keyOffset: -2,
      memo: '2절은\n점프',
    }),
    buildFavorite({
      song: SHARED_SONG,
      folderIds: [BALLADS.id, DUETS.id],
      folderSortOrders: { [BALLADS.id]: 1, [DUETS.id]: 9 },
    }),
    buildFavorite({ song: LINKED_TJ_SONG, folderIds: [DUETS.id], keyOffset: 1, sortOrder: 2 }),
    buildFavorite({ song: REMOVED_SONG, sortOrder: 9 }),
    UNSORTED_FAVORITE,
  ],
});

type Option = 'keysAndMemos' | 'allFolders';

async function shareBallads(options: Option[], deviceLocale = 'en-US'): Promise<string> {
  const { t } = createI18n(deviceLocale);
  const { services } = await renderApp(
    await createFavoritesEnvironment({ collection: COLLECTION, deviceLocale }),
  );
  await openTab(t('common.tabs.Favorites'));
  await pressButton(t('favorites.folderOptions', { name: 'Ballads' }));
  await pressButton(t('favorites.shareFolder'));
  for (const option of options) {
    await pressControl('checkbox', new RegExp(`^${t(`listImport.share.${option}.title`)}`));
  }
  await pressButton(t('listImport.share.submit'));
  screen.unmount();
  return services.shareSheet.shareText.mock.calls[0]![0];
}

async function pasteOnNewPhone(text: string): Promise<TestEnvironment> {
  const environment = await renderApp(
    await createFavoritesEnvironment({ collection: buildCollection() }),
  );
  await pasteList(environment, text);
  await pressButton(/^Save \d+ song/);
  return environment;
}

function describeFolders({ folders, favorites }: FavoritesCollection): unknown[] {
  return sortFolders(folders).map(({ id, name }) => ({
    name,
    songs: listFolderFavorites(favorites, id).map(({ songId, songSnapshot, keyOffset, memo }) => [
      songId,
      songSnapshot.title,
      keyOffset,
      memo,
    ]),
  }));
}

describe('sharing a folder', () => {
  it('leaves out keys and memos by default', async () => {
    expect(await shareBallads([])).toBe(
      'Ballads\n\n좋니 · 윤종신 (TJ 49818)\n잔소리 · 아이유, 임슬옹 (TJ 32663)',
    );
  });

  it('includes keys and memos on request', async () => {
    expect(await shareBallads(['keysAndMemos'])).toContain(
      '좋니 · 윤종신 (TJ 49818) Key −2\n> 2절은\n> 점프\n잔소리',
    );
  });
});

describe('pasting shared text on a new phone', () => {
  it.each(['en-US', 'ko-KR'])('restores all folders that were shared in %s', async deviceLocale => {
    const text = await shareBallads(['keysAndMemos', 'allFolders'], deviceLocale);

    const collection = await readStoredCollection(await pasteOnNewPhone(text));

    expect(describeFolders(collection)).toEqual(describeFolders(COLLECTION));
  });

  it('removes the restored folders with Undo', async () => {
    const environment = await pasteOnNewPhone('📁 Ballads\n좋니 · 윤종신 (TJ 49818)');

    await pressButton('Undo');

    expect(await readStoredCollection(environment)).toEqual(buildCollection());
  });

  it("restores the sender's own match", async () => {
    await pasteOnNewPhone('좋니 · 윤종신 (TJ 49818, KY 49492: my match)');
    await openFolder('Unsorted');

    await pressControl('radio', 'KY');

    expect(getSongRowLabels()).toEqual([expect.stringContaining('KY 49492')]);
  });
});
