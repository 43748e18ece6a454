import type { Page } from '@playwright/test';

import { FOLDERS_KEY } from '../../../src/favorites/favorites-format';
import { buildCollection, buildFolders } from '../../favorites/build-collection';
import { serializeCollection } from '../../favorites/seed-favorites';
import { getRow, openRowMenu, startDrag, swipeLeft } from '../favorites/gestures';
import { SAMPLE_FAVORITES_ENTRIES } from '../favorites/sample-favorites';
import { defineScene, type SceneContext } from '../support/define-scene';
import { test } from '../support/fixtures';

type ShowScene = Parameters<typeof defineScene>[1];

test.use({ hasTouch: true });

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function defineTabScene(
  name: string,
  showScene?: ShowScene,
  storageEntries = SAMPLE_FAVORITES_ENTRIES,
): void {
  defineScene(name, async context => {
    await context.app.open({ storageEntries });
    await context.app.getSongRows().first().waitFor();
    await context.app.openTab('Favorites');
    await showScene?.(context);
  });
}

function defineFolderScene(name: string, showScene?: ShowScene): void {
  defineTabScene(name, async context => {
    await getRow(context.page, 'Ballads').click();
    await showScene?.(context);
  });
}

function definePickerScene(
  name: string,
  showScene?: ShowScene,
  storageEntries = SAMPLE_FAVORITES_ENTRIES,
): void {
  defineScene(name, async context => {
    await context.app.open({ storageEntries });
    await context.app.openSong('사랑했지만');
    await pressButton(context.page, context.t('favorites.addToFavorites'));
    await showScene?.(context);
  });
}

const saveDuetsFolder: ShowScene = async ({ page, t }) => {
  await page.getByPlaceholder(t('favorites.newFolderPlaceholder')).fill('duets');
  await pressButton(page, t('common.save'));
};

defineTabScene('favorites');
defineTabScene('favorites-empty', undefined, {});
defineTabScene('favorites-damaged', undefined, {
  ...SAMPLE_FAVORITES_ENTRIES,
  [FOLDERS_KEY]: '{',
});

defineTabScene('favorites-newer', undefined, { [FOLDERS_KEY]: '{"schemaVersion":99,"value":[]}' });

defineScene('favorites-unreadable', async ({ app, page }) => {
  await page.addInitScript(unreadableKey => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function getReadableValue(key) {
      if (key === unreadableKey) {
        throw new Error(`Cannot read key=${unreadableKey}`);
      }
      return get.call(this, key);
    };
  }, FOLDERS_KEY);
  await app.open({ storageEntries: SAMPLE_FAVORITES_ENTRIES });
  await app.openTab('Favorites');
});

defineTabScene('favorites-new-folder', ({ page, t }) =>
  pressButton(page, t('favorites.newFolder')),
);

defineTabScene('favorites-folder-menu', ({ page, t }) =>
  pressButton(page, t('favorites.folderOptions', { name: 'Ballads' })),
);

defineTabScene('favorites-rename-error', async ({ page, t }) => {
  await pressButton(page, t('favorites.folderOptions', { name: 'Ballads' }));
  await pressButton(page, t('favorites.rename'));
  await page.getByLabel(t('favorites.folderName'), { exact: true }).fill('duets');
  await pressButton(page, t('common.save'));
});

defineTabScene('favorites-folder-deleted', async ({ page, t }) => {
  await pressButton(page, t('favorites.folderOptions', { name: 'Ballads' }));
  await pressButton(page, t('favorites.deleteFolder'));
  await page.getByRole('alert').waitFor();
});

defineTabScene('folder-empty', ({ page }) => page.getByTestId('folder-row').last().click());

defineFolderScene('folder');
defineFolderScene('folder-other-brand', ({ page }) =>
  page.getByRole('radio', { checked: false }).click(),
);
defineFolderScene('folder-row-swiped', ({ page }) => swipeLeft(getRow(page, '좋니')));
defineFolderScene('folder-song-menu', ({ page }) => openRowMenu(getRow(page, '좋니')));

defineFolderScene('folder-row-dragged', async ({ page, t }) => {
  await startDrag(page.getByLabel(t('favorites.reorder', { name: '밤편지' })), 100);
});

defineFolderScene('folder-move-song', async ({ page, t }) => {
  await swipeLeft(getRow(page, '좋니'));
  await pressButton(page, t('favorites.move'));
});

defineFolderScene('folder-song-removed', async ({ page, t }) => {
  await swipeLeft(getRow(page, '좋니'));
  await pressButton(page, t('favorites.remove'));
});

defineFolderScene('folder-random-song', async ({ page, t }) => {
  await pressButton(page, t('favorites.folderOptions', { name: 'Ballads' }));
  await pressButton(page, t('browse.pick.randomSong'));
});

function filterSongs({ page, t }: SceneContext, query: string): Promise<void> {
  return page.getByLabel(t('search.filterLabel'), { exact: true }).fill(query);
}

const selectTwoSongs: ShowScene = async ({ page, t }) => {
  await pressButton(page, t('favorites.select'));
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
};

const openAllSongs: ShowScene = ({ page, t }) => getRow(page, t('favorites.allSongs')).click();

defineTabScene('all-songs', openAllSongs);
defineTabScene('all-songs-empty', openAllSongs, {});
defineFolderScene('folder-filtered', context => filterSongs(context, 'ㅇㅅㅎ'));
defineFolderScene('folder-filtered-empty', context => filterSongs(context, '응급실'));
defineFolderScene('folder-sort', ({ page, t }) =>
  page.getByRole('button', { name: t('favorites.sortBy') }).click(),
);
defineFolderScene('folder-selection', selectTwoSongs);

defineFolderScene('folder-selection-copy', async context => {
  await selectTwoSongs(context);
  await pressButton(context.page, context.t('favorites.copy'));
});

defineFolderScene('folder-two-removals', async ({ page, t }) => {
  for (const title of ['밤편지', '좋니']) {
    await swipeLeft(getRow(page, title));
    await pressButton(page, t('favorites.remove'));
  }
});

defineFolderScene('folder-add-songs', ({ page, t }) => pressButton(page, t('favorites.addSongs')));

defineFolderScene('folder-add-songs-results', async ({ page, t }) => {
  await pressButton(page, t('favorites.addSongs'));
  await page.getByLabel(t('search.fieldLabel'), { exact: true }).last().fill('박효신');
});

defineTabScene(
  'favorites-limit',
  async ({ page, t }) => {
    await pressButton(page, t('favorites.newFolder'));
    await page.getByLabel(t('favorites.folderName'), { exact: true }).fill('Rock');
    await pressButton(page, t('favorites.create'));
  },
  serializeCollection(buildCollection({ folders: buildFolders(49) })),
);

defineFolderScene('song-long-memo', async ({ page, t }) => {
  await getRow(page, '야생화').click();
  const memoField = page.getByLabel(t('favorites.memo'), { exact: true });
  await memoField.fill('1절은 힘을 빼고, 2절 후렴부터 지르기. '.repeat(5).slice(0, 100));
  await memoField.scrollIntoViewIfNeeded();
});

defineFolderScene('song-key-and-memo', async ({ page, t }) => {
  await getRow(page, '밤편지').click();
  await page.getByLabel(t('favorites.memo'), { exact: true }).scrollIntoViewIfNeeded();
});

defineFolderScene('song-not-in-catalog', ({ page }) => getRow(page, '옛 노래').click());

defineFolderScene('folder-picker-removal', async ({ page, t }) => {
  await getRow(page, '밤편지').click();
  await pressButton(page, t('favorites.editFavorite'));
  await page.getByRole('checkbox', { checked: true }).click();
});

definePickerScene('folder-picker');
definePickerScene('folder-picker-name-error', saveDuetsFolder);
definePickerScene(
  'folder-picker-limit',
  saveDuetsFolder,
  serializeCollection(buildCollection({ folders: buildFolders(49) })),
);
