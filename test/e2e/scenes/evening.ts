import { EVENING_MS, SAMPLE_HISTORY_ENTRIES, serializeQueue } from '../evening/sample-evening';
import { getRow, swipeLeft } from '../favorites/gestures';
import { SAMPLE_FAVORITES_ENTRIES } from '../favorites/sample-favorites';
import { defineScene } from '../support/define-scene';
import { test } from '../support/fixtures';

type ShowScene = Parameters<typeof defineScene>[1];
type StorageEntries = Record<string, string>;

const SOLO_QUEUE = serializeQueue([[5], [0], [2], [7]]);
const GROUP_QUEUE = serializeQueue([[0], [1, '지은'], [2, '하늘'], [3], [2, '지은']]);
const NEWER_TEXT = '{"schemaVersion":99,"value":[]}';

test.use({ hasTouch: true });

function defineEveningScene(name: string, entries: StorageEntries, showScene: ShowScene): void {
  defineScene(name, async context => {
    await context.page.clock.setSystemTime(EVENING_MS);
    await context.app.open({ storageEntries: { ...SAMPLE_FAVORITES_ENTRIES, ...entries } });
    await context.app.getSongRows().first().waitFor();
    await showScene(context);
  });
}

function defineQueueScene(name: string, entries: StorageEntries, showScene?: ShowScene): void {
  defineEveningScene(name, entries, async context => {
    await context.app.openQueue();
    await showScene?.(context);
  });
}

function defineHistoryScene(name: string, entries: StorageEntries, showScene?: ShowScene): void {
  defineEveningScene(name, entries, async context => {
    await context.app.openTab('Favorites');
    await getRow(context.page, context.t('history.title')).click();
    await showScene?.(context);
  });
}

const openSearchActions: ShowScene = async ({ app }) => {
  await app.searchSongs('소주 한잔');
  await app.openSongActions('소주 한잔');
};

const openSingers: ShowScene = async ({ app, t }) => {
  await app.pressButton(t('queue.options'));
  await app.pressButton(t('queue.singers.title'));
};

defineEveningScene('evening-actions', SOLO_QUEUE, openSearchActions);
defineEveningScene('evening-actions-singers', GROUP_QUEUE, openSearchActions);
defineEveningScene('evening-actions-folder', {}, async ({ app, page }) => {
  await app.openTab('Favorites');
  await getRow(page, 'Ballads').click();
  await app.openSongActions('밤편지');
});
defineEveningScene('evening-repeat', SOLO_QUEUE, async ({ app, t }) => {
  await app.searchSongs('tears');
  for (let count = 0; count < 2; count++) {
    await app.openSongActions('Tears');
    await app.pressButton(t('queue.add'));
  }
});
defineEveningScene('evening-recent-songs', SOLO_QUEUE, async ({ app, t }) => {
  for (const title of ['사랑했지만', '야생화', '가시', '밤편지', '소주 한잔']) {
    await app.openSong(title);
    await app.pressButton(t('common.back'));
  }
  await app.searchSongs('');
});
defineEveningScene('evening-song', SAMPLE_HISTORY_ENTRIES, ({ app }) => app.openSong('소주 한잔'));
defineEveningScene('evening-favorites', { ...SOLO_QUEUE, ...SAMPLE_HISTORY_ENTRIES }, ({ app }) =>
  app.openTab('Favorites'),
);

defineQueueScene('evening-queue', SOLO_QUEUE);
defineQueueScene('evening-queue-singers', { ...GROUP_QUEUE, ...SAMPLE_HISTORY_ENTRIES });
defineQueueScene('evening-queue-swipe', SOLO_QUEUE, ({ app }) =>
  swipeLeft(app.getSongRows('밤편지')),
);
defineQueueScene('evening-queue-marked', SOLO_QUEUE, ({ app, t }) =>
  app.pressButton(t('queue.sung')),
);
defineQueueScene('evening-queue-menu', SOLO_QUEUE, ({ app, t }) =>
  app.pressButton(t('queue.options')),
);
defineQueueScene('evening-singers', GROUP_QUEUE, openSingers);
defineQueueScene('evening-singers-duplicate', GROUP_QUEUE, async context => {
  await openSingers(context);
  await context.page.getByPlaceholder(context.t('queue.singers.placeholder')).fill('지은');
  await context.app.pressButton(context.t('queue.singers.add'));
});
defineQueueScene('evening-queue-empty', {});
defineQueueScene('evening-queue-finished', SAMPLE_HISTORY_ENTRIES, ({ app, t }) =>
  app.pressButton(t('queue.show')),
);
defineQueueScene('evening-queue-newer', { 'queue/entries': NEWER_TEXT });
defineQueueScene('evening-queue-damaged', { ...SOLO_QUEUE, 'queue/singers': '{' });

defineHistoryScene('evening-history', SAMPLE_HISTORY_ENTRIES);
defineHistoryScene('evening-history-most-sung', SAMPLE_HISTORY_ENTRIES, ({ page, t }) =>
  page.getByRole('radio', { name: t('history.orders.mostSung') }).click(),
);
defineHistoryScene('evening-history-clear', SAMPLE_HISTORY_ENTRIES, async ({ app, t }) => {
  await app.pressButton(t('history.options'));
  await app.pressButton(t('history.clear'));
});
defineHistoryScene('evening-history-empty', {});
defineHistoryScene('evening-history-newer', { 'history/buckets/0': NEWER_TEXT });
