import { createApiClient } from '../../src/api/api-client';
import type { FetchFunction } from '../../src/api/fetch-with-timeout';
import { getLyrics } from '../../src/api/generated/sdk.gen';
import { readResponse } from '../../src/api/read-response';

function requestLyrics(fetch: FetchFunction): Promise<unknown> {
  const client = createApiClient({ baseUrl: 'http://api.test', fetch });
  return readResponse(getLyrics({ client, path: { songId: 'tj-1' } }));
}

it('returns a valid body', async () => {
  const result = requestLyrics(async () => new Response('{"lyrics":"아리랑"}'));

  await expect(result).resolves.toEqual({ lyrics: '아리랑' });
});

it.each([
  ['an empty body', ''],
  ['truncated JSON', '{"lyrics":"아'],
  ['another shape', '{"lyrics":1}'],
  ["a captive portal's page", '<html></html>'],
])('rejects %s as an invalid response', async (_description, body) => {
  const headers = { 'Content-Length': String(body.length), 'Content-Type': 'text/html' };

  const result = requestLyrics(async () => new Response(body, { headers }));

  await expect(result).rejects.toMatchObject({ kind: 'invalid_response' });
});

it('reports the status, code and Retry-After of an HTTP error', async () => {
  const options = { status: 429, headers: { 'Retry-After': '30' } };

  const result = requestLyrics(async () => new Response('{"code":"rate_limited"}', options));

  await expect(result).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 30,
  });
});

it('reports a failed connection', async () => {
  const result = requestLyrics(() => Promise.reject(new TypeError('Network request failed')));

  await expect(result).rejects.toMatchObject({ kind: 'network' });
});

it('aborts a request after 15 s', async () => {
  jest.useFakeTimers();
  const result = requestLyrics(
    request => new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject)),
  ).catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ kind: 'timeout' });
});
