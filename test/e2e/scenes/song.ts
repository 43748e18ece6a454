import releasedStorage from '../../fixtures/release-1.0.0/phone-storage.json';
import { SETTINGS_KEY } from '../../../src/settings/settings';
import { buildSong } from '../../support/build-song';
import { addSongs, SIX_DIGIT_SONG } from '../add-songs';
import { defineScene } from '../support/define-scene';

defineScene('song-detail', async ({ app, page, t }) => {
  await app.open();
  await app.openSong('밤편지');
  await page.getByText(t('catalog.lyrics.unavailable')).waitFor();
});

defineScene('song-long-title', async ({ app }) => {
  await app.open();
  await app.openSong('사랑하겠어');
});

defineScene('song-lyrics', async ({ app, page, t }) => {
  await app.open();
  await app.openSong('아리랑');
  await page.getByText(t('catalog.lyrics.showAll')).scrollIntoViewIfNeeded();
});

defineScene('song-lyrics-expanded', async ({ app, page, t }) => {
  await app.open();
  await app.openSong('아리랑');
  await page.getByText(t('catalog.lyrics.showAll')).click();
  await page.mouse.wheel(0, 300);
});

defineScene('artist', async ({ app, page }) => {
  await app.open();
  await app.openSong('밤편지');
  await page.getByTestId('artist-link').click();
});

defineScene('artist-filtered', async ({ app, page, t }) => {
  await app.open();
  await app.openSong('밤편지');
  await page.getByTestId('artist-link').click();
  await page.getByLabel(t('search.filterLabel'), { exact: true }).fill('ㅈㅇㄴ');
});

defineScene('song-performers', async ({ app }) => {
  await app.open();
  await app.openSong('우산');
});

defineScene('song-versions', async ({ app, page, t }) => {
  await app.open();
  await app.openSong('응급실');
  await page.getByText(t('catalog.song.otherVersions'), { exact: true }).scrollIntoViewIfNeeded();
});

defineScene('song-other-names', async ({ app, page, t }) => {
  await addSongs(page, [
    buildSong({
      number: '99997',
      title: '残酷な天使のテーゼ',
      koreanTitle: '잔코쿠나 텐시노 테제',
      titleAliases: ['잔혹한 천사의 테제', 'Zankoku na Tenshi no Thesis', "A Cruel Angel's Thesis"],
      artist: '高橋洋子',
      artistAliases: ['타카하시 요코', 'Yoko Takahashi'],
      series: '新世紀エヴァンゲリオン',
      seriesAliases: ['신세기 에반게리온', 'Evangelion'],
    }),
  ]);
  await app.open();
  await app.openSong('99997');
  await page.getByText(t('catalog.song.otherNames')).evaluate(label => label.scrollIntoView());
});

defineScene('song-six-digits', async ({ app, page }) => {
  await addSongs(page, [SIX_DIGIT_SONG]);
  await app.open();
  await app.openSong(SIX_DIGIT_SONG.title);
});

const RELEASED_APP_OPTIONS = {
  previewSettings: { network: 'offline' },
  storageEntries: Object.fromEntries(
    Object.entries(releasedStorage).filter(([key]) => key !== SETTINGS_KEY),
  ),
};

defineScene('charts-released-catalog', async ({ app }) => {
  await app.open(RELEASED_APP_OPTIONS);
  await app.getSongRows().first().waitFor();
});

defineScene('song-released-catalog', async ({ app }) => {
  await app.open(RELEASED_APP_OPTIONS);
  await app.openSong('응급실');
});
