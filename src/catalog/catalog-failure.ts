import { ApiError } from '../api/api-error';

/** `network` includes a timeout. The usual cause of `storage` is a full disk. */
export type CatalogFailure = 'network' | 'server' | 'storage';

export class CatalogStorageError extends Error {
  override readonly name = 'CatalogStorageError';
}

export function classifyFailure(error: unknown): CatalogFailure {
  if (error instanceof CatalogStorageError) {
    return 'storage';
  }
  if (error instanceof ApiError && (error.kind === 'network' || error.kind === 'timeout')) {
    return 'network';
  }
  return 'server';
}
