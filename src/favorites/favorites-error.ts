import { EditError, type StorageErrorCode } from '../storage/edit-error';
import { MAX_FAVORITE_COUNT, MAX_FOLDER_COUNT, MAX_SAVED_VIDEO_COUNT } from './collection';

export type FavoritesErrorCode =
  | StorageErrorCode
  | 'folder_limit'
  | 'favorite_limit'
  | 'video_limit'
  | 'name_empty'
  | 'name_too_long'
  | 'name_duplicate'
  | 'default_folder_immutable';

export class FavoritesError extends EditError<FavoritesErrorCode> {}

const LIMITS = {
  folderCount: { limit: MAX_FOLDER_COUNT, code: 'folder_limit' },
  favoriteCount: { limit: MAX_FAVORITE_COUNT, code: 'favorite_limit' },
  savedVideoCount: { limit: MAX_SAVED_VIDEO_COUNT, code: 'video_limit' },
} as const;

export function assertWithinLimit(parameterName: keyof typeof LIMITS, value: number): void {
  const { limit, code } = LIMITS[parameterName];
  if (value > limit) {
    throw new FavoritesError(code, `${parameterName}=${value} exceeds limit=${limit}`);
  }
}
