import { dragToRow, getRow, openRowMenu, swipeLeft } from './favorites/gestures';
import { expect, test } from './support/fixtures';

// Longer than the time for which Sung ignores a second tap.
const PAUSE_BETWEEN_SONGS_MS = 700;

test.use({ hasTouch: true });

test('carries an evening offline, through a brand switch and a restart', async ({ app, page }) => {
  const nextSong = page.getByTestId('next-song');
  const queuedRows = page.getByTestId('reorderable-list').getByTestId('song-row');

  async function queueSong(title: string, buttonName = 'Add to queue'): Promise<void> {
    await app.searchSongs(title);
    await app.openSongActions(title);
    await app.pressButton(buttonName);
    await page.getByTestId('sheet').waitFor({ state: 'hidden' });
  }

  async function markSung(title: RegExp): Promise<void> {
    await expect(nextSong).toHaveAccessibleName(title);
    await page.waitForTimeout(PAUSE_BETWEEN_SONGS_MS);
    await page.getByRole('button', { name: 'Sung', exact: true }).dblclick();
    await expect(page.getByRole('alert')).toContainText(title);
  }

  await test.step('download the catalog at home, and lose the signal', async () => {
    await app.open();
    await app.searchSongs('가시');
    await app.getSongRows('가시').first().waitFor();
    await page.getByText('may be missing').waitFor({ state: 'hidden' });
    await app.goOffline();
  });

  await test.step('plan four songs, and save one with a long press', async () => {
    for (const title of ['응급실', '소주 한잔', '야생화', '밤편지']) {
      await queueSong(title);
    }
    await openRowMenu(app.getSongRows('밤편지').first());
    await app.pressButton('Save to Unsorted');
    await expect(app.getSongRows('밤편지').first()).toHaveAccessibleName(/Favorite/);
  });

  await test.step('drag one song forward and swipe another away', async () => {
    await app.openQueue();
    await dragToRow(page.getByTestId('drag-handle').last(), queuedRows.first());
    await expect(queuedRows).toContainText([/밤/, /소주/, /야생화/]);
    await swipeLeft(queuedRows.last());
    await app.pressButton('Remove');
    await expect(queuedRows).toContainText([/밤/, /소주/]);
  });

  await test.step('a friend joins and gets the second turn', async () => {
    await app.pressButton('Queue options');
    await app.pressButton('Add singers');
    await page.getByLabel("Singer's name").fill('민수');
    await app.pressButton('Done');
    await app.pressButton('Add songs');
    await queueSong('가시', 'Add to queue for 민수');
    await app.openQueue();
    await expect(nextSong).toHaveAccessibleName(/TJ 14515, Me/);
    await markSung(/응급실/);
    await expect(nextSong).toHaveAccessibleName(/TJ 14684, 민수/);
  });

  await test.step('the next room has the other brand, and the app is killed', async () => {
    await page.getByRole('radio', { name: 'KY' }).click();
    await markSung(/가시/);
    await app.restart();
    await markSung(/밤 ?편지/);
    await expect(nextSong).toHaveAccessibleName(/KY 9431/);
    await markSung(/소주 한잔/);
    await expect(page.getByText('Sung tonight · 4')).toBeVisible();
  });

  await test.step("the history has the user's three songs, and queues them again", async () => {
    await app.pressButton('Back');
    await app.openTab('Favorites');
    await getRow(page, 'History').click();
    await expect(app.getSongRows()).toContainText([/응/, /밤/, /소주/]);
    await app.pressButton('Queue again');
    await app.getSongRows('소주 한잔').click();
    await expect(page.getByText('Sung once, tonight')).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton('Back');
    await expect(page.getByRole('button', { name: 'Queue, 3 songs' })).toBeVisible();
  });
});
