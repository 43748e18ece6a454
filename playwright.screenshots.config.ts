import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import type { AppOptions } from './test/e2e/support/fixtures';

export default defineConfig<AppOptions>({
  ...baseConfig,
  testMatch: 'scenes/*.ts',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'en' },
    { name: 'ko', use: { locale: 'ko-KR' } },
    { name: 'small', use: { viewport: { width: 320, height: 568 }, textScale: 'L' } },
  ],
});
