import type { VideoList, VideoPlatform } from '../../src/api/generated/types.gen';
import type { VideoRef } from '../../src/services/video-search';
import { createJsonResponse, type FakeApi } from './fake-api';

export const TEST_PLATFORM: VideoPlatform = {
  name: 'Test Video',
  termsUrl: 'https://platform.test/terms',
  searchPageUrl: 'https://platform.test/results?q={query}',
  maxAgeDays: 30,
  supportsLookup: true,
  reportsEnd: true,
};

/** Answers every video search with `videos`. */
export function addFakeVideoRoutes(api: FakeApi, videos: VideoRef[] | Promise<VideoRef[]>): void {
  api.addRoute('GET', '/videos/platform', () => createJsonResponse(TEST_PLATFORM));
  api.addRoute('GET', '/videos', async () =>
    createJsonResponse<VideoList>({ videos: await videos }),
  );
}
