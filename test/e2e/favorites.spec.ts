import type { Locator, Page } from '@playwright/test';

import { buildCollection, buildFavorites, buildFolders } from '../favorites/build-collection';
import { serializeCollection } from '../favorites/seed-favorites';
import {
  dragMouse,
  dragToRow,
  getRow,
  moveTouch,
  openRowMenu,
  startDrag,
  swipeLeft,
} from './favorites/gestures';
import { SAMPLE_FAVORITES_ENTRIES } from './favorites/sample-favorites';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function openUnsortedFolder(
  app: AppDriver,
  page: Page,
  favoriteCount: number,
): Promise<void> {
  const collection = buildCollection({ favorites: buildFavorites(favoriteCount) });
  await app.open({
    storageEntries: serializeCollection(collection),
    previewSettings: { network: 'offline' },
  });
  await app.openTab('Favorites');
  await getRow(page, 'Unsorted').click();
}

async function openPickerWithDuets(app: AppDriver, page: Page): Promise<void> {
  await app.openSong('사랑했지만');
  await getButton(page, 'Add to favorites').click();
  await page.getByPlaceholder('+ New folder').fill('Duets');
}

async function starSongInDuets(app: AppDriver, page: Page): Promise<void> {
  await openPickerWithDuets(app, page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await app.openTab('Favorites');
}

async function restartInFavorites(app: AppDriver): Promise<void> {
  await app.restart();
  await app.openTab('Favorites');
}

async function openBallads(app: AppDriver, page: Page): Promise<void> {
  await app.open({ storageEntries: SAMPLE_FAVORITES_ENTRIES });
  await app.openTab('Favorites');
  await getRow(page, 'Ballads').click();
  // While the page stores the catalog, a swipe can be delayed into a long press.
  await app.getSongRows(/no longer in catalog/).waitFor();
}

test.describe('empty favorites', () => {
  test.beforeEach(({ app }) => app.open());

  test('acceptance 8: a song starred into the new folder Duets is listed and counted', async ({
    app,
    page,
  }) => {
    await starSongInDuets(app, page);
    await expect(getButton(page, 'Duets, 1 song')).toBeVisible();

    await restartInFavorites(app);
    await getButton(page, 'Duets, 1 song').click();

    await expect(app.getSongRows()).toContainText(['사랑했지만']);
  });

  test('acceptance 9: deleting Duets moves its song to Unsorted', async ({ app, page }) => {
    await starSongInDuets(app, page);

    await getButton(page, 'Options for Duets').click();
    await getButton(page, 'Delete folder').click();
    await expect(getButton(page, 'Unsorted, 1 song')).toBeVisible();
    await restartInFavorites(app);

    await expect(page.getByTestId('folder-row')).toHaveCount(1);
    await getRow(page, 'Unsorted').click();
    await expect(app.getSongRows()).toContainText(['사랑했지만']);
  });

  test('a song starred offline is listed after an offline restart', async ({ app, page }) => {
    await expect(app.getSongRows().first()).toBeVisible();
    await app.goOffline();
    await starSongInDuets(app, page);

    await restartInFavorites(app);
    await getRow(page, 'Duets').click();

    await expect(getButton(page, '사랑했지만, 김광석, TJ 1102')).toBeVisible();
  });

  test('a double tap on Save creates one folder with one song', async ({ app, page }) => {
    await openPickerWithDuets(app, page);

    await getButton(page, 'Save').dblclick();
    await getButton(page, 'Back').click();
    await app.openTab('Favorites');

    await expect(page.getByTestId('folder-row')).toContainText(['0 songs', '1 song']);
  });

  test('a double tap on the star leaves the Folder Picker open', async ({ app, page }) => {
    await app.openSong('사랑했지만');

    await getButton(page, 'Add to favorites').dblclick({ delay: 40 });
    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Edit favorite')).toBeVisible();
  });
});

test.describe('with 30 folders', () => {
  test.beforeEach(({ app }) =>
    app.open({
      storageEntries: serializeCollection(buildCollection({ folders: buildFolders(29) })),
    }),
  );

  test('a folder created in the picker scrolls into view', async ({ app, page }) => {
    await openPickerWithDuets(app, page);

    await getButton(page, 'Add folder').click();

    await expect(page.getByRole('checkbox', { name: 'Duets' })).toBeInViewport({ ratio: 1 });
  });

  test('a folder created in the tab scrolls into view', async ({ app, page }) => {
    await app.openTab('Favorites');
    await getButton(page, 'New folder').click();
    await page.getByLabel('Folder name', { exact: true }).fill('Duets');

    await getButton(page, 'Create').click();

    await expect(getRow(page, 'Duets')).toBeInViewport({ ratio: 1 });
  });
});

test('a dragged folder keeps its position after a restart', async ({ app, page }) => {
  await app.open({ storageEntries: SAMPLE_FAVORITES_ENTRIES });
  await app.openTab('Favorites');

  await dragToRow(getButton(page, 'Reorder Duets'), getRow(page, 'Unsorted'));
  await expect(page.getByTestId('folder-row').first()).toContainText('Duets');
  await restartInFavorites(app);

  await expect(page.getByTestId('folder-row')).toContainText(['Duets', 'Unsorted', 'Ballads']);
});

test.describe('an open folder', () => {
  test.beforeEach(({ app, page }) => openBallads(app, page));

  test('a dragged song keeps its position after a restart', async ({ app, page }) => {
    await dragToRow(getButton(page, 'Reorder 밤편지'), getRow(page, '야생화'));
    await expect(app.getSongRows().first()).toContainText('좋니');

    await restartInFavorites(app);
    await getRow(page, 'Ballads').click();

    await expect(app.getSongRows()).toContainText(['좋니', '야생화', '밤편지', '옛 노래']);
  });

  test('a song can be dragged after a filter is cleared', async ({ app, page }) => {
    await page.getByLabel('Filter songs', { exact: true }).fill('ㅇㅅㅎ');
    await expect(app.getSongRows()).toHaveCount(1);
    await getButton(page, 'Clear search').click();

    await dragToRow(getButton(page, 'Reorder 야생화'), getRow(page, '좋니'));

    await expect(app.getSongRows()).toContainText(['밤편지', '야생화', '좋니']);
  });

  test('a song removed by a swipe stays removed after a restart', async ({ app, page }) => {
    await swipeLeft(getRow(page, '좋니'));

    await getButton(page, 'Remove').click();
    await restartInFavorites(app);

    await expect(getButton(page, 'Ballads, 4 songs')).toBeVisible();
  });

  test('Undo returns a removed song to its position', async ({ app, page }) => {
    await swipeLeft(getRow(page, '좋니'));
    await getButton(page, 'Remove').click();

    await getButton(page, 'Undo').click();

    await expect(app.getSongRows()).toContainText(['밤편지', '좋니', '야생화']);
  });

  test('a swiped song moves to another folder', async ({ app, page }) => {
    await swipeLeft(getRow(page, '좋니'));

    await getButton(page, 'Move').click();
    await getRow(page, 'Duets').click();
    await restartInFavorites(app);

    await expect(getButton(page, 'Duets, 2 songs')).toBeVisible();
  });

  test('swiping a second row closes the first', async ({ page }) => {
    await swipeLeft(getRow(page, '좋니'));
    await swipeLeft(getRow(page, '체념'));

    await expect(getButton(page, 'Remove')).toHaveCount(1);
  });

  test('a long press opens the song menu', async ({ app, page }) => {
    await openRowMenu(getRow(page, '체념'));

    await getButton(page, 'Move to top').click();

    await expect(app.getSongRows().first()).toContainText('체념');
  });

  test('a memo of 100 characters is readable whole on Song Detail', async ({ page }) => {
    await getRow(page, '체념').click();
    const memoField = page.getByLabel('Memo', { exact: true });

    await memoField.fill('고음 주의 '.repeat(20).slice(0, 100));

    expect(await memoField.evaluate(field => field.scrollHeight - field.clientHeight)).toBe(0);
  });

  test('a key and a memo from Song Detail appear in the row after a restart', async ({
    app,
    page,
  }) => {
    await getRow(page, '체념').click();
    await getButton(page, 'Raise the key').dblclick();
    await page.getByLabel('Memo', { exact: true }).pressSequentially('breathe first');

    await restartInFavorites(app);
    await getRow(page, 'Ballads').click();

    await expect(getButton(page, '체념, 빅마마, TJ 11019, Key +2, breathe first')).toBeVisible();
  });
});

test.describe('a scrolled folder', () => {
  test.beforeEach(async ({ app, page }) => {
    await openUnsortedFolder(app, page, 40);
    const releaseTouch = await moveTouch(getRow(page, 'Song 7'), { x: 0, y: -400 });
    await releaseTouch();
  });

  test('a dragged song is dropped at the row under the finger', async ({ app, page }) => {
    await dragToRow(getButton(page, 'Reorder Song 8'), getRow(page, 'Song 10'));

    await expect(app.getSongRows().nth(9)).toContainText('Song 8');
  });

  test('a second drag uses the positions after the first', async ({ app, page }) => {
    await dragToRow(getButton(page, 'Reorder Song 8'), getRow(page, 'Song 10'));
    await expect(app.getSongRows().nth(9)).toContainText('Song 8');

    await dragToRow(getButton(page, 'Reorder Song 8'), getRow(page, 'Song 10'));

    await expect(app.getSongRows().nth(8)).toContainText('Song 8');
  });

  test('holding a dragged song at the top edge scrolls the list', async ({ app, page }) => {
    const releaseTouch = await startDrag(getButton(page, 'Reorder Song 9'), -300);
    await expect(getRow(page, 'Song 1')).toBeInViewport();
    await expect
      .poll(() =>
        page
          .getByTestId('reorderable-list')
          .last()
          .evaluate(list => list.scrollTop),
      )
      .toBe(0);

    await releaseTouch();

    await expect(app.getSongRows().first()).toContainText('Song 9');
  });

  test('a tap on a drag handle leaves the list usable', async ({ page }) => {
    const releaseTouch = await startDrag(getButton(page, 'Reorder Song 9'), 0);
    await releaseTouch();

    await getRow(page, 'Song 10').click();

    await expect(page.getByRole('heading', { name: 'Song 10' })).toBeVisible();
  });
});

test('a folder of 2,000 songs mounts only the rows near the viewport', async ({ app, page }) => {
  await openUnsortedFolder(app, page, 2000);
  await getRow(page, 'Song 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getRow(page, 'Song 100')).toBeAttached({ timeout: 1000 });
  }).toPass();

  await expect(getRow(page, 'Song 20')).not.toBeAttached();
  expect(await app.getSongRows().count()).toBeLessThan(100);
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false });
  test.beforeEach(({ app, page }) => openBallads(app, page));

  test('a drag reorders a song', async ({ app, page }) => {
    await dragMouse(getButton(page, 'Reorder 밤편지'), { x: 0, y: 90 });

    await expect(app.getSongRows().first()).toContainText('좋니');
  });

  test('a swipe reveals the actions without opening the song', async ({ page }) => {
    await dragMouse(getRow(page, '좋니'), { x: -150, y: 0 });

    await getButton(page, 'Remove').click();

    await expect(page.getByRole('alert')).toContainText('Removed “좋니”');
  });

  test('a click on a drag handle leaves the list usable', async ({ page }) => {
    await getButton(page, 'Reorder 밤편지').click();

    await getRow(page, '좋니').click();

    await expect(page.getByRole('heading', { name: '좋니' })).toBeVisible();
  });
});
