import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppDriver } from '../support/app-driver';
import { defineScene, type SceneContext } from '../support/define-scene';
import {
  BLOCKED_VIDEO_TITLE,
  getVideoRows,
  PLAYER_PAGE_ROUTE,
  refuseSearches,
  VIDEO_SEARCH_ROUTE,
  waitForPlaybackPosition,
} from '../video-locators';

const SEARCH_STATES = {
  loading: (page: Page) => page.route(VIDEO_SEARCH_ROUTE, () => {}),
  empty: (page: Page) =>
    page.route(VIDEO_SEARCH_ROUTE, route => route.fulfill({ json: { videos: [] } })),
  error: (page: Page) => page.route(VIDEO_SEARCH_ROUTE, route => route.abort()),
  limited: (page: Page) => refuseSearches(page, 429, 'video_budget_exhausted'),
  down: (page: Page) => refuseSearches(page, 502, 'video_provider_refused'),
};

async function openSongDetail(app: AppDriver): Promise<void> {
  await app.open();
  await app.openSong('밤편지');
}

async function openPlayer(app: AppDriver, page: Page, title?: string): Promise<void> {
  await openSongDetail(app);
  await getVideoRows(page, title).first().click();
}

async function openVideoResults(app: AppDriver, page: Page, t: TFunction): Promise<void> {
  await app.open();
  await app.searchSongs('우주 고양이 탱고');
  await page.getByRole('button', { name: t('search.searchVideos') }).click();
}

async function saveFirstVideo(page: Page, t: TFunction): Promise<void> {
  await getVideoRows(page).first().getByRole('checkbox').click();
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
}

function scrollToVideos(page: Page, t: TFunction): Promise<void> {
  return page
    .getByRole('heading', { name: t('videos.sectionTitle') })
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
}

for (const [state, routeSearch] of Object.entries(SEARCH_STATES)) {
  defineScene(`videos-song-${state}`, async ({ app, page, t }) => {
    await routeSearch(page);
    await openSongDetail(app);
    await scrollToVideos(page, t);
  });

  defineScene(`videos-results-${state}`, async ({ app, page, t }) => {
    await routeSearch(page);
    await openVideoResults(app, page, t);
  });

  defineScene(`player-search-${state}`, async ({ app, page, t }) => {
    await routeSearch(page);
    await openSongDetail(app);
    await page.getByRole('button', { name: t('videos.play') }).click();
  });
}

defineScene('videos-song-deferred', async ({ app, page, t }) => {
  await refuseSearches(page, 429, 'video_budget_low');
  await openSongDetail(app);
  await scrollToVideos(page, t);
});

defineScene('videos-song-credit', async ({ app, page, t }) => {
  await openSongDetail(app);
  await page.getByRole('button', { name: t('videos.terms') }).scrollIntoViewIfNeeded();
});

defineScene('videos-needs-folder', async ({ app, page, t }) => {
  await openSongDetail(app);
  await getVideoRows(page).first().getByRole('checkbox').click();
  await page.getByRole('checkbox', { name: t('favorites.unsorted') }).click();
});

defineScene('videos-song', async ({ app, page, t }) => {
  await openSongDetail(app);
  await saveFirstVideo(page, t);
  await getVideoRows(page, BLOCKED_VIDEO_TITLE).click();
  await page.getByRole('button', { name: t('videos.nextVideo') }).waitFor();
  await page.getByRole('button', { name: t('common.back') }).click();
  await scrollToVideos(page, t);
});

defineScene('videos-limit-reached', async ({ app, page, t }) => {
  await openSongDetail(app);
  await saveFirstVideo(page, t);
  for (const rowIndex of [1, 2, 3, 4, 5]) {
    await getVideoRows(page).nth(rowIndex).getByRole('checkbox').click();
  }
  await page.getByText(t('common.limitReached')).waitFor();
});

defineScene('videos-results', async ({ app, page, t }) => {
  await openVideoResults(app, page, t);
  await getVideoRows(page).first().waitFor();
});

async function playSavedVideoInLowerKey({ app, page, t }: SceneContext): Promise<void> {
  await openSongDetail(app);
  await saveFirstVideo(page, t);
  await page.getByRole('button', { name: t('favorites.lowerKey') }).click({ clickCount: 2 });
  await page.getByRole('button', { name: t('videos.play') }).click();
  await page.getByText(t('videos.saved')).waitFor({ state: 'hidden' });
  await waitForPlaybackPosition(page, 2);
}

defineScene('player', playSavedVideoInLowerKey);

defineScene('player-landscape', async scene => {
  await playSavedVideoInLowerKey(scene);
  await scene.app.rotateTo('landscape');
});

defineScene('player-landscape-exited', async ({ app, page, t }) => {
  await openPlayer(app, page);
  await waitForPlaybackPosition(page, 2);
  await app.rotateTo('landscape');
  await page.getByRole('button', { name: t('videos.exitFullScreen') }).click();
});

defineScene('player-original', async ({ app, page, t }) => {
  await openSongDetail(app);
  await page.getByRole('button', { name: t('videos.listenToOriginal') }).click();
  await waitForPlaybackPosition(page, 2);
});

defineScene('player-offline', async ({ app, page }) => {
  await page.route(PLAYER_PAGE_ROUTE, () => {});
  await openPlayer(app, page);
  await app.goOffline();
});

defineScene('player-loading', async ({ app, page }) => {
  await page.route(PLAYER_PAGE_ROUTE, () => {});
  await openPlayer(app, page);
});

defineScene('player-failed', async ({ app, page }) => {
  await page.route(PLAYER_PAGE_ROUTE, route => route.abort());
  await openPlayer(app, page);
});

for (const orientation of ['portrait', 'landscape'] as const) {
  defineScene(`player-blocked-${orientation}`, async ({ app, page, t }) => {
    await openPlayer(app, page, BLOCKED_VIDEO_TITLE);
    await page.getByRole('button', { name: t('videos.nextVideo') }).waitFor();
    await app.rotateTo(orientation);
  });
}
