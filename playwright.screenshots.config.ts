import { defineConfig } from '@playwright/test';

import baseConfig, { SCENE_FILES, SMALL_PHONE_PROJECT } from './playwright.config';
import type { AppOptions } from './test/e2e/support/fixtures';

export default defineConfig<AppOptions>({
  ...baseConfig,
  testMatch: SCENE_FILES,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [{ name: 'en' }, { name: 'ko', use: { locale: 'ko-KR' } }, SMALL_PHONE_PROJECT],
});
