import { useCatalog } from './catalog-context';
import type { CatalogState } from './catalog-store';

export function useRefreshCatalog(): CatalogState['refreshCatalog'] {
  return useCatalog(state => state.refreshCatalog);
}
