import { expect, type Page } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { getLoopbackUrl, PREVIEW_PORT } from './server-addresses';

const START_TIMEOUT_MS = 120_000;

export interface IsolatedApi {
  port: number;
  /** Holds the API's SQLite database. */
  dataDirectory: string;
}

/** Sends the API traffic of `page` to `port` instead of the preview's proxy. */
export async function redirectApiTraffic(page: Page, port: number): Promise<void> {
  const rewrite = { source: `:${PREVIEW_PORT}/api/`, target: `:${port}/` };
  await page.route(`${getLoopbackUrl(PREVIEW_PORT)}/api/**`, route =>
    route.continue({ url: route.request().url().replace(rewrite.source, rewrite.target) }),
  );
  // `page.routeWebSocket` cannot change a connection's address.
  await page.addInitScript(({ source, target }) => {
    window.WebSocket = class extends WebSocket {
      constructor(url: string | URL, protocols?: string | string[]) {
        super(String(url).replace(source, target), protocols);
      }
    };
  }, rewrite);
}

/** Runs `callback` while a separate dev API is running. */
export async function runWithIsolatedApi(
  { port, dataDirectory }: IsolatedApi,
  callback: () => Promise<void>,
): Promise<void> {
  const options = ['--port', String(port), '--data-directory', dataDirectory];
  const apiProcess = spawn('uv', ['run', 'python', '-m', 'dev', ...options], {
    cwd: 'server',
    stdio: 'ignore',
  });
  const exitEvent = once(apiProcess, 'exit');

  try {
    await expect(async () => {
      expect((await fetch(`${getLoopbackUrl(port)}/health`)).status).toBe(200);
    }).toPass({ timeout: START_TIMEOUT_MS });
    await callback();
  } finally {
    apiProcess.kill();
    await exitEvent;
  }
}
