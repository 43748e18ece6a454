import { serializeQueue } from '../evening/sample-evening';
import { practiceFolder } from '../playlist-actions';
import { defineScene, type SceneContext } from '../support/define-scene';
import {
  refuseSearches,
  seekToEnd,
  VIDEO_SEARCH_ROUTE,
  waitForCountedPlay,
  waitForPlaybackPosition,
} from '../video-locators';

async function playBallads(scene: SceneContext): Promise<void> {
  await practiceFolder(scene, 'Ballads');
  await waitForPlaybackPosition(scene.page, 1);
}

defineScene('playlist', playBallads);

defineScene('playlist-more-videos', async scene => {
  const { app, page, t } = scene;
  await playBallads(scene);
  await app.pressButton(t('videos.playlist.repeat.off'));
  await page.getByRole('radio', { name: t('videos.moreVideos') }).click();
});

defineScene('playlist-queue', async ({ app, page, t }) => {
  await app.open({ storageEntries: serializeQueue([[0], [1, '민지'], [2, '준호']]) });
  await app.openQueue();
  await app.pressButton(t('queue.options'));
  await app.pressButton(t('videos.playlist.practice'));
  await app.pressButton(t('videos.playlist.next'));
  await waitForPlaybackPosition(page, 1);
});

defineScene('playlist-landscape', async scene => {
  await playBallads(scene);
  await scene.app.rotateTo('landscape');
});

defineScene('playlist-landscape-toast', async scene => {
  const { app, page, t } = scene;
  await playBallads(scene);
  await app.rotateTo('landscape');
  await app.pressButton(t('videos.exitFullScreen'));
  await page.getByRole('checkbox', { name: t('videos.saveWithFavorite') }).click();
});

defineScene('playlist-landscape-interstitial', async scene => {
  const { app, page, t } = scene;
  await practiceFolder(scene, 'Ballads', 4);
  await waitForCountedPlay(page, t);
  await app.rotateTo('landscape');
  await seekToEnd(page);
  await page.getByRole('button', { name: t('ads.closeAd') }).waitFor();
});

defineScene('playlist-skipping', async scene => {
  await scene.page.route(VIDEO_SEARCH_ROUTE, route => route.fulfill({ json: { videos: [] } }));
  await practiceFolder(scene, 'Ballads');
  await scene.page.getByText(scene.t('videos.playlist.skipping')).waitFor();
});

defineScene('playlist-limited', async scene => {
  await refuseSearches(scene.page, 429, 'video_budget_exhausted');
  await practiceFolder(scene, 'Ballads');
  await scene.page.getByText(scene.t('videos.search.limited.title')).waitFor();
});

defineScene('playlist-landscape-deferred', async scene => {
  const { app, page, t } = scene;
  await playBallads(scene);
  await refuseSearches(page, 429, 'video_budget_low');
  await app.rotateTo('landscape');
  await seekToEnd(page);
  await page.getByRole('button', { name: t('videos.findVideos') }).waitFor();
});

defineScene('playlist-offline', async scene => {
  await playBallads(scene);
  await scene.app.goOffline();
  await scene.app.pressButton(scene.t('videos.playlist.next'));
});

defineScene('playlist-finished', async scene => {
  await practiceFolder(scene, 'Duets');
  await seekToEnd(scene.page);
  await scene.page.getByText(scene.t('videos.playlist.finished')).waitFor();
});
