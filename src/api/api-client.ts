import { fetchWithTimeout, type FetchFunction } from './fetch-with-timeout';
import { createClient, type Client } from './generated/client';

const REQUEST_TIMEOUT_MS = 15_000;
// A backup is one request of up to several megabytes.
const BACKUP_TIMEOUT_MS = 120_000;

export type ApiClient = Client;

interface ApiClientOptions {
  baseUrl: string;
  fetch: FetchFunction;
}

export function createApiClient({ baseUrl, fetch }: ApiClientOptions): ApiClient {
  return createClient({
    baseUrl,
    // Parsing by Content-Type would return a captive portal's HTML without validation.
    parseAs: 'json',
    fetch: input => {
      const request = new Request(input);
      const timeoutMs = request.url.endsWith('/backup') ? BACKUP_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
      return fetchWithTimeout(fetch, request, timeoutMs);
    },
  });
}
