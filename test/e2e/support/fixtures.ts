import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '../../../src/i18n/create-i18n';
import type { TextScale } from '../../../src/settings/settings';
import { AppDriver } from './app-driver';
import { redirectApiTraffic, runWithIsolatedApi, type IsolatedApi } from './isolated-api';
import { recordConsoleProblems } from './record-console-problems';
import { FIRST_ISOLATED_API_PORT } from './server-addresses';

export interface AppOptions {
  textScale: TextScale;
}

interface AppFixtures {
  app: AppDriver;
  /** Translates into the language of the current project. */
  t: TFunction;
  /** Gives the app an API and a database for this test alone. */
  isolatedApi: IsolatedApi;
}

export const test = baseTest.extend<AppOptions & AppFixtures>({
  textScale: ['M', { option: true }],

  t: ({ locale }, provide) => provide(createI18n(locale ?? 'en-US').t),

  app: async ({ page, t, textScale }, provide) => {
    const consoleProblems = recordConsoleProblems(page);
    await provide(new AppDriver(page, t, textScale));
    expect(consoleProblems, 'console warnings and errors').toEqual([]);
  },

  isolatedApi: async ({ page }, provide, testInfo) => {
    const api = {
      port: FIRST_ISOLATED_API_PORT + testInfo.parallelIndex,
      dataDirectory: testInfo.outputPath('api-data'),
    };
    await runWithIsolatedApi(api, async () => {
      await redirectApiTraffic(page, api.port);
      await provide(api);
      await page.goto('about:blank');
    });
  },
});

export { expect };
