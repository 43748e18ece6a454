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
