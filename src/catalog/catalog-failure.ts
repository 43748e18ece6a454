import { ApiError } from '../api/api-error';

/** `network` includes a timeout. `storage` is a failed write, usually because the disk is full. */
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
