import { buildSong } from '../../support/build-song';
import { addSongs } from '../add-songs';
import { SAMPLE_FAVORITES_ENTRIES } from '../favorites/sample-favorites';
import { defineScene } from '../support/define-scene';

const QUERIES_BY_SCENE = {
  'search-initials': 'ㅅㄹ',
  'search-artist': 'bts',
  'search-sound': '다이너마이트',
  'search-series': '도깨비 ost',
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

defineScene('search-versions', async ({ app, page, t }) => {
  await app.open({ storageEntries: SAMPLE_FAVORITES_ENTRIES });
  await app.searchSongs('야생화');
  await page.getByRole('button', { name: t('search.moreVersions', { count: 1 }) }).click();
});

defineScene('search-artist-favorites', async ({ app, page }) => {
  await app.open({ storageEntries: SAMPLE_FAVORITES_ENTRIES });
  await app.searchSongs('iu');
  await page.getByTestId('artist-card').waitFor();
});

defineScene('search-other-brand', async ({ app, page }) => {
  await addSongs(page, [
    buildSong({ brand: 'KY', number: '99998', title: '새벽 정거장', artist: '한소리' }),
  ]);
  await app.open();
  await app.searchSongs('새벽 정거장');
  await app.getSongRows('99998').waitFor();
});
