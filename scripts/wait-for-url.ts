import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

const url = new URL(process.argv[2] ?? '');

function isReachable(): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

async function waitUntilReachable(): Promise<void> {
  while (!(await isReachable())) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

waitUntilReachable();
