import type { BrowseLists } from '../../../src/api/generated/types.gen';
import type { Settings } from '../../../src/settings/settings';
import { SAMPLE_FAVORITES_ENTRIES } from '../favorites/sample-favorites';
import { defineScene, type SceneContext } from '../support/define-scene';

function pressButton({ page }: SceneContext, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openSearch({ app }: SceneContext, settings?: Partial<Settings>): Promise<void> {
  await app.open({ settings });
  await app.openTab('Search');
}

async function openFirstList(context: SceneContext): Promise<void> {
  await openSearch(context);
  await context.page.getByTestId('browse-tile').first().click();
  await context.app.getSongRows().first().waitFor();
}

defineScene('browse-tiles-end', async context => {
  await openSearch(context);
  await context.page.getByTestId('browse-tile').last().scrollIntoViewIfNeeded();
});

defineScene('browse-loading', async context => {
  await context.page.route('**/api/catalog/delta?*', () => {});
  await openSearch(context);
});

defineScene('browse-list', openFirstList);

defineScene('browse-list-filtered', async context => {
  await openFirstList(context);
  await context.page.getByLabel(context.t('browse.filterLabel')).fill('ㅇㅇㅇ');
});

defineScene('browse-list-other-brand', async context => {
  await context.page.route('**/api/catalog/lists', async route => {
    const response: BrowseLists = await (await route.fetch()).json();
    response.lists.forEach(list => delete list.songIdsByBrand.KY);
    await route.fulfill({ json: response });
  });
  await openFirstList(context);
  await context.page.getByRole('radio', { name: context.t('catalog.brandNames.KY') }).click();
});

defineScene('browse-pick-popular', async context => {
  await openSearch(context);
  await pressButton(context, context.t('browse.pick.action'));
});

defineScene('browse-pick-favorites', async context => {
  await context.app.open({ storageEntries: SAMPLE_FAVORITES_ENTRIES });
  await context.app.openTab('Search');
  await pressButton(context, context.t('browse.pick.action'));
});

const RANGE_NOTES_BY_SCENE = { 'range-list': 69, 'range-list-unset': null, 'range-list-empty': 48 };

for (const [sceneName, highestNote] of Object.entries(RANGE_NOTES_BY_SCENE)) {
  defineScene(sceneName, async context => {
    await openSearch(context, { highestNote });
    await pressButton(context, context.t('range.list.title'));
  });
}

async function openNoteSheet(context: SceneContext): Promise<void> {
  await openSearch(context, { highestNote: 70 });
  await pressButton(context, context.t('range.list.title'));
  await pressButton(context, context.t('range.list.change'));
}

defineScene('range-keyboard', openNoteSheet);

defineScene('range-song-choice', async context => {
  await openNoteSheet(context);
  await context.page.getByRole('button', { name: context.t('range.sheet.chooseSong') }).click();
});

const SONG_NOTE_SCENES: [name: string, title: string, highestNote: number | null][] = [
  ['range-song-unset', '소주한잔', null],
  ['range-song-above', '소주한잔', 69],
  ['range-song-beyond', '좋은날', 68],
  ['range-song-below', '사랑했지만', 70],
  ['range-song-equal', '사랑했지만', 69],
  ['range-song-saved', '밤편지', 69],
];

for (const [sceneName, title, highestNote] of SONG_NOTE_SCENES) {
  defineScene(sceneName, async ({ app, page, t }) => {
    await app.open({ settings: { highestNote }, storageEntries: SAMPLE_FAVORITES_ENTRIES });
    await app.openSong(title);
    await page.getByRole('button', { name: `${t('range.userNote')},` }).scrollIntoViewIfNeeded();
  });
}

async function searchLyrics(context: SceneContext, query: string): Promise<void> {
  await context.app.searchSongs(query);
  await pressButton(context, context.t('search.lyrics.action'));
}

const LYRICS_QUERIES_BY_SCENE = {
  'lyrics-results': '고개로 넘어',
  'lyrics-no-results': '우주 고양이 탱고',
  'lyrics-short-query': '탱고',
};

for (const [sceneName, query] of Object.entries(LYRICS_QUERIES_BY_SCENE)) {
  defineScene(sceneName, async context => {
    await context.app.open();
    await searchLyrics(context, query);
  });
}

defineScene('lyrics-offline', async context => {
  await openSearch(context);
  await context.page.getByTestId('browse-tile').first().waitFor();
  await context.app.goOffline();
  await searchLyrics(context, '고개로 넘어');
});
