import type { VideoList, VideoRef } from '../../src/api/generated/types.gen';
import { createJsonResponse, type FakeApi } from './fake-api';

/** Answers every video search with `videos`. */
export function addFakeVideoRoutes(api: FakeApi, videos: VideoRef[] | Promise<VideoRef[]>): void {
  api.addRoute('GET', '/videos', async () =>
    createJsonResponse<VideoList>({ videos: await videos }),
  );
}
