import { z } from 'zod';

import type { ApiClient } from '../api/api-client';
import { getCatalogDelta } from '../api/generated/sdk.gen';
import type { CatalogDelta, GetCatalogDeltaData } from '../api/generated/types.gen';
import { zCatalogDelta } from '../api/generated/zod.gen';
import { readResponse } from '../api/read-response';
import { yieldToEventLoop } from '../services/time-slice';

// Compiled on first use, because most launches download nothing.
let compiledPageSchema: typeof zCatalogDelta | undefined;

/** Replaces the SDK's validator, whose `parseAsync` is several times slower on Hermes. */
async function validatePage(body: unknown): Promise<void> {
  await yieldToEventLoop();
  compiledPageSchema ??= z.compile(zCatalogDelta);
  compiledPageSchema.parse(body);
  await yieldToEventLoop();
}

export function fetchDeltaPage(
  client: ApiClient,
  query: GetCatalogDeltaData['query'],
  signal: AbortSignal,
): Promise<CatalogDelta> {
  return readResponse(getCatalogDelta({ client, query, signal, responseValidator: validatePage }));
}
