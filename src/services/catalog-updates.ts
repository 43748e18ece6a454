import type { CatalogMeta } from '../api/generated/types.gen';

export interface CatalogUpdates {
  /**
   * Calls `listener` with the server's catalog on each connection and each new
   * version. Returns a function that disconnects.
   */
  subscribe(listener: (meta: CatalogMeta) => void): () => void;
}
