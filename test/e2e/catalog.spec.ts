import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.open());

test('acceptance 1: a fresh install shows New with numbers, and no favorites', async ({
  app,
  page,
}) => {
  await expect(app.getSongRows().first().getByTestId('machine-number')).toHaveText(/^\d+$/);
  await expect(page.getByRole('radio', { name: 'New' })).toBeChecked();

  await app.openTab('Favorites');

  await expect(page.getByText('Star a song to keep it here')).toBeVisible();
});

test('acceptance 2: Popular shows offline with the Offline strip', async ({ app, page }) => {
  await app.getSongRows().first().waitFor();
  await app.goOffline();
  await app.restart();

  await page.getByRole('radio', { name: 'Popular' }).click();

  await expect(app.getSongRows().first()).toBeVisible();
  await expect(page.getByText(/^Offline – updated \w+ \d+$/)).toBeVisible();
});

test('acceptance 3: initials find a song', async ({ app }) => {
  await app.searchSongs('ㅅㄹㅎㅈㅁ');

  await expect(app.getSongRows().first()).toHaveAccessibleName('사랑했지만, 김광석, TJ 1102');
});

test('acceptance 4: spacing does not change the results', async ({ app, page }) => {
  await app.searchSongs('사랑 했 지만');
  await app.getSongRows('사랑했지만').first().waitFor();
  const spacedResults = await app.getSongRows().allTextContents();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByTestId('browse-tile').first().waitFor();

  await app.searchSongs('사랑했지만');

  await expect(app.getSongRows()).toHaveText(spacedResults);
});

test("acceptance 5: an alias lists the artist's songs", async ({ app }) => {
  await app.searchSongs('iu');

  await expect(app.getSongRows('TJ 48879')).toBeVisible();
  await expect(app.getSongRows('TJ 33393')).toBeVisible();
});

test('the Korean name lists the songs that TJ credits to IU', async ({ app }) => {
  await app.searchSongs('아이유');

  await expect(app.getSongRows('TJ 48879')).toBeVisible();
  await expect(app.getSongRows('TJ 33393')).toBeVisible();
});

test('acceptance 11: Large text enlarges the rows and keeps the number visible', async ({
  app,
  page,
}) => {
  const row = app.getSongRows().first();
  const machineNumber = row.getByTestId('machine-number');
  const mediumRowBox = await row.boundingBox();
  const mediumNumberBox = await machineNumber.boundingBox();

  await app.openTab('Settings');
  await page.getByRole('radio', { name: 'Large' }).click();
  await app.openTab('Charts');

  expect((await row.boundingBox())!.height).toBeGreaterThan(mediumRowBox!.height * 1.1);
  expect((await machineNumber.boundingBox())!.width).toBeGreaterThan(mediumNumberBox!.width * 1.2);
  await expect(machineNumber).toBeInViewport({ ratio: 1 });
});

test('the brand switch changes the number of a search result', async ({ app, page }) => {
  await app.searchSongs('ㅅㄹㅎㅈㅁ');

  await page.getByRole('radio', { name: 'KY' }).click();

  await expect(app.getSongRows().first()).toHaveAccessibleName('사랑했지만, 김광석, KY 1479');
});

test('a double tap on a row opens one Song Detail', async ({ app, page }) => {
  await app.getSongRows().first().dblclick();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('radio', { name: 'Popular' })).toBeVisible();
});

test('the second tap on a row presses nothing on Song Detail', async ({ app, page }) => {
  await app.openSong('사랑했지만');
  const link = (await page.getByTestId('artist-link').boundingBox())!;
  await app.pressButton('Back');

  await page.mouse.dblclick(link.x + 10, link.y + link.height / 2, { delay: 100 });

  await expect(page.getByTestId('song-detail')).toBeVisible();
});

test('another chart opens at its first row', async ({ app, page }) => {
  await app.getSongRows().first().hover();
  await page.mouse.wheel(0, 1500);

  await page.getByRole('radio', { name: 'Popular' }).click();

  await expect(app.getSongRows().getByText('1', { exact: true })).toBeInViewport();
});

test('the first tap on the Search tab does not focus the field, and the second does', async ({
  app,
  page,
}) => {
  await app.openTab('Search');
  await app.openTab('Charts');

  await app.openTab('Search');
  await expect(page.getByRole('searchbox')).not.toBeFocused();
  await app.openTab('Search');

  await expect(page.getByRole('searchbox')).toBeFocused();
});
