import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppDriver } from './app-driver';
import { auditScreen } from './audit/audit-screen';
import { expect, test } from './fixtures';

// Longer than the app's longest transition (250 ms) plus its search debounce (250 ms).
const TRANSITION_TIMEOUT_MS = 600;
const AUDIT_TIMEOUT_MS = 20_000;

export interface SceneContext {
  app: AppDriver;
  page: Page;
  t: TFunction;
}

/** Declares a test that runs `showScene`, writes screenshots/<variant>/<name>.png and audits it. */
export function defineScene(
  name: string,
  showScene: (context: SceneContext) => Promise<void>,
): void {
  test(name, async ({ app, page, t }, testInfo) => {
    await showScene({ app, page, t });
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);

    // Content that arrives between the screenshot and its audit moves the text off its pixels.
    await expect(async () => {
      const screenshot = await page.screenshot({
        path: `screenshots/${testInfo.project.name}/${name}.png`,
      });
      expect(await auditScreen(page, screenshot), 'audit violations').toEqual([]);
    }).toPass({ timeout: AUDIT_TIMEOUT_MS });
  });
}
