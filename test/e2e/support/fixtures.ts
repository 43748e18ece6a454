import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '../../../src/i18n/create-i18n';
import type { TextScale } from '../../../src/settings/settings';
import { AppDriver } from './app-driver';
import { runWithIsolatedServers, type IsolatedServers } from './isolated-servers';
import { recordConsoleProblems } from './record-console-problems';
import { getServerAddresses } from './server-addresses';

export interface AppOptions {
  textScale: TextScale;
}

interface AppFixtures {
  app: AppDriver;
  /** Translates into the language of the current project. */
  t: TFunction;
  /** An API and a database for this test alone. Pass its `previewUrl` to `app.open`. */
  isolatedServers: IsolatedServers;
}

export const test = baseTest.extend<AppOptions & AppFixtures>({
  textScale: ['M', { option: true }],

  t: ({ locale }, provide) => provide(createI18n(locale ?? 'en-US').t),

  app: async ({ page, t, textScale }, provide) => {
    const consoleProblems = recordConsoleProblems(page);
    await provide(new AppDriver(page, t, textScale));
    expect(consoleProblems, 'console warnings and errors').toEqual([]);
  },

  isolatedServers: async ({ page }, provide, testInfo) => {
    const servers = {
      ...getServerAddresses(1 + testInfo.parallelIndex),
      dataDirectory: testInfo.outputPath('api-data'),
    };
    await runWithIsolatedServers(servers, async () => {
      await provide(servers);
      await page.goto('about:blank');
    });
  },
});

export { expect };
