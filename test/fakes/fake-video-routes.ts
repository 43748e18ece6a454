import type { VideoList } from '../../src/api/generated/types.gen';
import type { VideoRef } from '../../src/services/video-search';
import { createJsonResponse, type FakeApi } from './fake-api';

/** Answers every video search with `videos`. */
export function addFakeVideoRoutes(api: FakeApi, videos: VideoRef[] | Promise<VideoRef[]>): void {
  api.addRoute('GET', '/videos', async () =>
    createJsonResponse<VideoList>({ videos: await videos }),
  );
}
