import { defineScene } from '../support/define-scene';

const QUERIES_BY_SCENE = {
  'search-initials': 'ㅅㄹ',
  'search-alias': 'iu',
  'search-similar': 'qkavuswl',
};

defineScene('search-empty', async ({ app }) => {
  await app.open();
  await app.openTab('Search');
});

defineScene('search-recent', async ({ app }) => {
  const recentSearches = ['ㅅㄹㅎㅈㅁ', '아이유', '응급실', 'NewJeans', '49818', '버즈 가시'];
  await app.open({ settings: { recentSearches } });
  await app.openTab('Search');
});

for (const [sceneName, query] of Object.entries(QUERIES_BY_SCENE)) {
  defineScene(sceneName, async ({ app }) => {
    await app.open();
    await app.searchSongs(query);
    await app.getSongRows().first().waitFor();
  });
}

defineScene('search-offline', async ({ app }) => {
  await app.open();
  await app.searchSongs('김광석');
  await app.getSongRows().first().waitFor();
  await app.goOffline();
});

defineScene('search-no-results', async ({ app, page, t }) => {
  await app.open();
  await app.searchSongs('우주 고양이 탱고');
  await page.getByText(t('search.noResults.title')).waitFor();
});
