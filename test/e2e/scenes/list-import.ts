import { buildCollection, buildFavorites } from '../../favorites/build-collection';
import { serializeCollection } from '../../favorites/seed-favorites';
import { getRow } from '../favorites/gestures';
import { SAMPLE_FAVORITES_ENTRIES } from '../favorites/sample-favorites';
import { defineScene, type SceneContext } from '../support/define-scene';

const LIST_TEXT = [
  '[내 애창곡]',
  '1. 소찬휘 - 티얼스',
  '2. 응급실 / 이지',
  '3. BTS - Spring Day',
  'TJ 11491',
  '고백',
  '밤편지 -2키',
  '인연 (2절만)',
  '우주 고양이 탱고',
  '가시 (버즈)',
].join('\n');

function clickButton({ page }: SceneContext, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function openPasteScreen(
  context: SceneContext,
  storageEntries = SAMPLE_FAVORITES_ENTRIES,
): Promise<void> {
  const { app, t } = context;
  await app.open({ storageEntries });
  await app.getSongRows().first().waitFor();
  await app.openTab('Favorites');
  await clickButton(context, t('listImport.paste'));
}

async function pasteText(context: SceneContext, text: string): Promise<void> {
  await context.app.setPreviewSetting('clipboardText', text);
  await clickButton(context, context.t('listImport.pasteClipboard'));
}

async function openReview(
  context: SceneContext,
  storageEntries?: Record<string, string>,
): Promise<void> {
  await openPasteScreen(context, storageEntries);
  await pasteText(context, LIST_TEXT);
  await context.page.getByRole('checkbox').first().waitFor();
}

defineScene('list-paste', context => openPasteScreen(context));
defineScene('list-review', context => openReview(context));

defineScene('list-paste-too-long', async context => {
  await openPasteScreen(context);
  await pasteText(context, '밤편지\n'.repeat(2_001));
});

defineScene('list-empty', async context => {
  await openPasteScreen(context);
  await pasteText(context, '제목,가수');
});

defineScene('list-progress', async context => {
  await openPasteScreen(context);
  // The matching resumes on a timer, so it stays at its first pause after a third of the lines.
  await context.page.evaluate(() => {
    const startTimer = window.setTimeout;
    const isPaused = (): boolean =>
      Number(document.querySelector('[role=progressbar]')?.ariaValueNow) > 33;
    window.setTimeout = ((handler: TimerHandler, delayMs?: number) =>
      isPaused() ? 0 : startTimer(handler, delayMs)) as typeof setTimeout;
  });
  await pasteText(context, '우주 고양이 탱고 - 무명\n'.repeat(2_000));
  await context.page.getByRole('progressbar').waitFor();
});

defineScene('list-review-end', async context => {
  await openReview(context);
  await context.page.getByRole('checkbox').first().hover();
  await context.page.mouse.wheel(0, 3_000);
});

defineScene('list-candidates', async context => {
  await openReview(context);
  await clickButton(context, context.t('listImport.otherSongs', { line: '“고백”' }));
});

defineScene('list-line-search', async context => {
  await openReview(context);
  await clickButton(context, '우주 고양이 탱고');
});

defineScene('list-destination', async context => {
  await openReview(context);
  await clickButton(context, context.t('listImport.saveTo'));
});

defineScene('list-limit', async context => {
  const collection = buildCollection({ favorites: buildFavorites(1_998) });
  await openReview(context, serializeCollection(collection));
  await clickButton(context, context.t('listImport.saveSongs', { count: 6 }));
});

defineScene('list-saved', async context => {
  await openReview(context);
  await clickButton(context, context.t('listImport.saveSongs', { count: 6 }));
});

defineScene('list-no-catalog', async context => {
  const { app, t } = context;
  await app.open({ previewSettings: { network: 'offline' } });
  await app.openTab('Favorites');
  await clickButton(context, t('listImport.paste'));
  await pasteText(context, LIST_TEXT);
});

defineScene('list-search-offer', async ({ app }) => {
  await app.open();
  await app.getSongRows().first().waitFor();
  await app.searchSongs('응급실 가시 밤편지 고해');
});

defineScene('list-share-options', async context => {
  const { app, page, t } = context;
  await app.open({ storageEntries: SAMPLE_FAVORITES_ENTRIES });
  await app.openTab('Favorites');
  await getRow(page, t('favorites.allSongs')).click();
  await clickButton(context, t('favorites.folderOptions', { name: t('favorites.allSongs') }));
  await clickButton(context, t('favorites.shareSongs'));
  await page.getByRole('checkbox', { name: t('listImport.share.allFolders.title') }).click();
});
