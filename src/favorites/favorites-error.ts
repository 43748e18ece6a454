import { EditError, type StorageErrorCode } from '../storage/edit-error';

export type FavoritesErrorCode =
  | StorageErrorCode
  | 'limit_reached'
  | 'name_empty'
  | 'name_too_long'
  | 'name_duplicate'
  | 'default_folder_immutable';

export class FavoritesError extends EditError<FavoritesErrorCode> {}

export function assertWithinLimit(parameterName: string, value: number, limit: number): void {
  if (value > limit) {
    throw new FavoritesError('limit_reached', `${parameterName}=${value} exceeds limit=${limit}`);
  }
}
