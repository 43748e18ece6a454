import { getRow } from './favorites/gestures';
import { expect, test } from './support/fixtures';

test('a list that is pasted into Search offline becomes a folder of numbers', async ({
  app,
  page,
}) => {
  const text = '1. 소찬휘 - 티얼스\n2. 응급실 / izi\n3. 밤편지 -2키';
  await app.open();
  await app.searchSongs('밤편지');
  await app.getSongRows('밤편지').first().waitFor();
  await app.goOffline();
  await app.setPreviewSetting('clipboardText', text);

  await app.searchSongs(text);
  await page.getByRole('button', { name: 'Paste a list' }).click();
  await page.getByRole('button', { name: 'Save 3 songs' }).click();
  await page.getByText('Saved 3 songs to Unsorted').waitFor();
  await app.restart();
  await app.openTab('Favorites');
  await getRow(page, 'Unsorted').click();

  await expect(app.getSongRows()).toContainText(['8797', '14515', '48879']);
});
