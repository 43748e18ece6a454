import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/find-chromium';
import type { AppOptions } from './test/e2e/support/fixtures';
import { API_PORT, getLoopbackUrl, PREVIEW_PORT } from './test/e2e/support/server-addresses';

const apiUrl = getLoopbackUrl(API_PORT);
const previewUrl = getLoopbackUrl(PREVIEW_PORT);
const reuseExistingServer = process.env.HANGOK_E2E_REUSE_SERVERS === '1';
const SERVER_START_TIMEOUT_MS = 300_000;

export const SCENE_FILES = 'scenes/*.ts';

export const SMALL_PHONE_PROJECT = {
  name: 'small',
  use: { viewport: { width: 320, height: 568 }, textScale: 'L' },
} as const;

// Every test run audits these scenes. `npm run capture:screenshots` audits all of them.
const MAIN_SCENE_NAMES = [
  'charts-popular',
  'search-empty',
  'search-artist',
  'browse-list',
  'song-detail',
  'player',
  'favorites',
  'folder',
  'list-review',
  'evening-queue',
  'evening-history',
  'settings',
];

export default defineConfig<AppOptions>({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Phones do not hint fonts, and hinting changes the width of text.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'flows' },
    {
      ...SMALL_PHONE_PROJECT,
      testMatch: SCENE_FILES,
      grep: MAIN_SCENE_NAMES.map(name => new RegExp(` ${name}$`)),
    },
  ],
  webServer: [
    {
      name: 'api',
      // Playwright empties test-results/ before it starts the servers.
      command: `uv run --directory server python -m dev --port ${API_PORT} --data-directory ../test-results/api-data`,
      url: `${apiUrl}/health`,
      reuseExistingServer,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      name: 'preview',
      command:
        'npx vite build dev/preview --logLevel error && npx vite preview dev/preview --logLevel silent',
      env: {
        // A development build keeps React's warnings, which fail a test.
        NODE_ENV: 'development',
        HANGOK_PREVIEW_PORT: String(PREVIEW_PORT),
        HANGOK_PREVIEW_API_URL: apiUrl,
      },
      url: previewUrl,
      reuseExistingServer,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
