import type { CatalogMeta } from '../../src/api/generated/types.gen';
import type { CatalogUpdates } from '../../src/services/catalog-updates';

interface FakeCatalogUpdates extends CatalogUpdates {
  announceCatalog(meta: CatalogMeta): void;
  isConnected(): boolean;
}

export function createFakeCatalogUpdates(): FakeCatalogUpdates {
  const listeners = new Set<(meta: CatalogMeta) => void>();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    announceCatalog: meta => listeners.forEach(listener => listener(meta)),
    isConnected: () => listeners.size > 0,
  };
}
