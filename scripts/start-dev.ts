import concurrently from 'concurrently';
import defaultPorts from '../dev/default-ports.json';

// HANGOK_DEV_HOST=0.0.0.0 exposes the API and Metro to a phone on the local network.
const host = process.env.HANGOK_DEV_HOST ?? '127.0.0.1';
const apiPort = process.env.HANGOK_DEV_API_PORT ?? defaultPorts.api;
const apiUrl = `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${apiPort}`;
const metroPort = process.env.RCT_METRO_PORT ?? defaultPorts.metro;

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `uv run --directory server python -m dev --host ${host} --port ${apiPort}`,
    },
    {
      name: 'metro',
      command: `react-native start --host ${host} --port ${metroPort} --no-interactive`,
    },
    {
      name: 'preview',
      // The preview's address is printed last, once its first page load can succeed.
      command: `tsx scripts/wait-for-url.ts ${apiUrl}/health && vite dev/preview`,
      env: { HANGOK_PREVIEW_API_URL: process.env.HANGOK_PREVIEW_API_URL ?? apiUrl },
    },
  ],
  { killOthersOn: ['failure'], prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
