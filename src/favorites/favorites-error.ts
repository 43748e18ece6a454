export type FavoritesErrorCode =
  | 'limit_reached'
  | 'name_empty'
  | 'name_too_long'
  | 'name_duplicate'
  | 'default_folder_immutable'
  | 'storage_unreadable'
  | 'write_failed';

export class FavoritesError extends Error {
  readonly code: FavoritesErrorCode;

  constructor(code: FavoritesErrorCode, message: string) {
    super(message);
    this.name = 'FavoritesError';
    this.code = code;
  }
}

export function assertWithinLimit(parameterName: string, value: number, limit: number): void {
  if (value > limit) {
    throw new FavoritesError('limit_reached', `${parameterName}=${value} exceeds limit=${limit}`);
  }
}
