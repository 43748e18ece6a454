import type { CatalogDelta } from '../../../src/api/generated/types.gen';
import { createJsonResponse } from '../../fakes/fake-api';
import { createTestEnvironment, type TestEnvironment } from '../../support/create-test-environment';
import { NIGHT_LETTER } from '../../support/sample-songs';

const FIRST_PAGE: CatalogDelta = {
  version: 1,
  songs: [NIGHT_LETTER],
  removedSongIds: [],
  totalCount: 4,
  nextCursor: '1',
};

/** Serves the first of four songs, and answers the request for the rest with `getSecondPage`. */
export function createPartialDownloadEnvironment(
  getSecondPage: () => Response | Promise<Response>,
): TestEnvironment {
  const environment = createTestEnvironment();
  environment.api.addRoute('GET', '/catalog/delta', ({ query }) =>
    query.cursor ? getSecondPage() : createJsonResponse(FIRST_PAGE),
  );
  return environment;
}
