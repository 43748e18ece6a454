import { expect, test } from './support/fixtures';
import {
  BLOCKED_VIDEO_TITLE,
  getPlaybackPosition,
  getVideoRows,
  MISSING_VIDEO_TITLE,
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
      .toMatchObject({ y: 0, height: page.viewportSize()!.height });
    const { width, height } = (await page.locator('iframe').boundingBox())!;
    expect(width).toBeGreaterThanOrEqual((height * 16) / 9);
    const position = await getPlaybackPosition(page);
    expect(position).toBeGreaterThan(2);
    await waitForPlaybackPosition(page, position);
  });

  test('the exit control is beside the player, not over it', async ({ app, page }) => {
    await page.getByRole('button', { name: 'Play karaoke video' }).click();
    await waitForPlaybackPosition(page, 0);

    await app.rotateTo('landscape');

    const exitBox = (await page.getByRole('button', { name: 'Exit full screen' }).boundingBox())!;
    const playerBox = (await page.locator('iframe').boundingBox())!;
    expect(exitBox.x + exitBox.width).toBeLessThanOrEqual(playerBox.x);
  });

  test('"Listen to the original" plays the music video, which the karaoke list omits', async ({
    page,
  }) => {
    await expect(getVideoRows(page)).toHaveCount(10);
    await expect(getVideoRows(page, 'Official MV')).toHaveCount(0);

    await page.getByRole('button', { name: 'Listen to the original' }).click();

    await expect(page.getByRole('heading', { name: '아이유 Official MV' })).toBeVisible();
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

  for (const [kind, title] of [
    ['blocked', BLOCKED_VIDEO_TITLE],
    ['missing', MISSING_VIDEO_TITLE],
  ]) {
    test(`a ${kind} video is marked, and the next one plays`, async ({ page }) => {
      await getVideoRows(page, title).click();

      await page.getByRole('button', { name: 'Next video' }).click();

      await waitForPlaybackPosition(page, 0);
      await expect(getVideoRows(page, title)).toContainText("This video can't play here");
    });
  }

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
