import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { expect, test } from './support/fixtures';
import type { IsolatedApi } from './support/isolated-api';

const LATER_PAGE_URL = /\/catalog\/delta\?.*cursor=/;

/** Runs the operator's command in its own process. Each of `rows` is `number,title,artist`. */
async function importSongs({ dataDirectory }: IsolatedApi, rows: string[]): Promise<void> {
  const filePath = `${dataDirectory}/songs.csv`;
  await writeFile(filePath, ['number,title,artist', ...rows].join('\n'));
  await promisify(execFile)('uv', ['run', 'hangok', 'import', 'songs', filePath, '--brand', 'TJ'], {
    cwd: 'server',
    env: { ...process.env, HANGOK_DATABASE_URL: `sqlite:///${dataDirectory}/hangok-dev.sqlite3` },
  });
}

test('the first download starts when the connection returns', async ({ app, page }) => {
  await app.open({ previewSettings: { network: 'offline' } });
  await expect(page.getByText('Connect once to download song lists')).toBeVisible();

  await app.goOnline();

  await expect(app.getSongRows().first()).toBeVisible();
});

test('an interrupted first download resumes after a restart', async ({
  app,
  page,
  isolatedApi,
}) => {
  const rows = Array.from({ length: 4_000 }, (_, index) => `${200_001 + index},연습곡,한곡`);
  await importSongs(isolatedApi, [...rows, '300000,마지막 연습곡,한곡']);
  await page.route(LATER_PAGE_URL, route => route.abort());
  await app.open();
  await expect(page.getByText('Download paused')).toBeVisible();
  await app.goOffline();
  await page.unroute(LATER_PAGE_URL);
  await app.restart();
  const firstPageRequest = page.waitForRequest(/\/catalog\/delta/);

  await app.goOnline();

  expect((await firstPageRequest).url()).toMatch(LATER_PAGE_URL);
  await app.searchSongs('마지막 연습곡');
  await expect(app.getSongRows('마지막 연습곡')).toContainText('300000');
});

test('an import in another process reaches the open app', async ({ app, page, isolatedApi }) => {
  await app.open();
  await expect(app.getSongRows().first()).toBeVisible();
  await app.searchSongs('이달의 연습곡');
  await expect(page.getByText('No songs found')).toBeVisible();

  await importSongs(isolatedApi, ['300000,이달의 연습곡,한곡']);

  await expect(app.getSongRows('이달의 연습곡')).toContainText('300000');
});
