import { expect, test } from './support/fixtures';
import {
  BLOCKED_VIDEO_TITLE,
  getPlaybackPosition,
  getVideoRows,
  PLAYER_PAGE_ROUTE,
  waitForPlaybackPosition,
} from './video-locators';

test.describe('from Song Detail', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.openSong('밤편지');
  });

  test('acceptance 7: a listed video plays, and rotating the device fills the screen', async ({
    app,
    page,
  }) => {
    await expect(getVideoRows(page)).toHaveCount(10);
    await getVideoRows(page).first().click();
    await waitForPlaybackPosition(page, 2);

    await app.rotateTo('landscape');

    await expect
      .poll(() => page.locator('iframe').boundingBox())
      .toEqual({ x: 0, y: 0, ...page.viewportSize() });
    const position = await getPlaybackPosition(page);
    expect(position).toBeGreaterThan(2);
    await waitForPlaybackPosition(page, position);
  });

  test('the full-screen control does not restart the video', async ({ page }) => {
    await page.getByRole('button', { name: 'Play karaoke video' }).click();
    await waitForPlaybackPosition(page, 2);

    await page.getByRole('button', { name: 'Full screen', exact: true }).click();
    await page.getByRole('button', { name: 'Exit full screen' }).click();

    expect(await getPlaybackPosition(page)).toBeGreaterThan(2);
  });

  test('Back returns to Song Detail and stops the video', async ({ page }) => {
    await page.getByRole('button', { name: 'Play karaoke video' }).click();
    await waitForPlaybackPosition(page, 0);

    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('button', { name: 'Play karaoke video' })).toBeVisible();
    await expect(page.locator('iframe')).toHaveCount(0);
  });

  test('a blocked video is marked, and the next one plays', async ({ page }) => {
    await getVideoRows(page, BLOCKED_VIDEO_TITLE).click();

    await page.getByRole('button', { name: 'Next video' }).click();

    await waitForPlaybackPosition(page, 0);
    await expect(getVideoRows(page, BLOCKED_VIDEO_TITLE)).toContainText(
      "This video can't play here",
    );
  });

  test('a video plays on Retry after a network failure', async ({ page }) => {
    await page.route(PLAYER_PAGE_ROUTE, route => route.abort(), { times: 1 });
    await getVideoRows(page).first().click();

    await page.getByRole('button', { name: 'Retry' }).click();

    await waitForPlaybackPosition(page, 0);
  });

  test('a saved video is listed first after a restart', async ({ app, page }) => {
    await getVideoRows(page, '피아노 반주').getByRole('checkbox').click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(getVideoRows(page, '피아노 반주').getByRole('checkbox')).toBeChecked();

    await app.restart();
    await app.openSong('밤편지');

    await expect(getVideoRows(page)).toHaveCount(10);
    await expect(getVideoRows(page).first()).toContainText('피아노 반주');
  });
});

test('"Search videos instead" plays a video for the typed query', async ({ app, page }) => {
  await app.open();
  await app.searchSongs('우주 고양이 탱고');

  await page.getByRole('button', { name: 'Search videos instead' }).click();
  await getVideoRows(page, '우주 고양이 탱고').first().click();

  await waitForPlaybackPosition(page, 0);
});
