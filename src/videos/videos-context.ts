import { createStoreContext } from '../services/create-store-context';
import type { VideosState } from './videos-store';

export const { Context: VideosContext, useSelector: useVideos } =
  createStoreContext<VideosState>('videos');
