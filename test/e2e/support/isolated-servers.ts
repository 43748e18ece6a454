import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import type { ServerAddresses } from './server-addresses';

const START_TIMEOUT_MS = 120_000;

export interface IsolatedServers extends ServerAddresses {
  /** Holds the API's SQLite database. */
  dataDirectory: string;
}

/** Runs `callback` while a separate dev API and a preview that proxies to it are running. */
export async function runWithIsolatedServers(
  { apiPort, apiUrl, previewPort, previewUrl, dataDirectory }: IsolatedServers,
  callback: () => Promise<void>,
): Promise<void> {
  const apiOptions = ['--port', String(apiPort), '--data-directory', dataDirectory];
  const serverProcesses = [
    spawn('uv', ['run', 'python', '-m', 'dev', ...apiOptions], { cwd: 'server', stdio: 'ignore' }),
    spawn('node_modules/.bin/vite', ['preview', 'dev/preview'], {
      env: {
        ...process.env,
        HANGOK_PREVIEW_PORT: String(previewPort),
        HANGOK_PREVIEW_API_URL: apiUrl,
      },
      // Vite exits when its standard input closes.
      stdio: ['pipe', 'ignore', 'ignore'],
    }),
  ];
  const exitEvents = serverProcesses.map(serverProcess => once(serverProcess, 'exit'));

  try {
    await expect(async () => {
      expect((await fetch(`${previewUrl}/api/health`)).status).toBe(200);
    }).toPass({ timeout: START_TIMEOUT_MS });
    await callback();
  } finally {
    serverProcesses.forEach(serverProcess => serverProcess.kill());
    await Promise.all(exitEvents);
  }
}
