import { useShallow } from 'zustand/react/shallow';

import { isCatalogComplete } from './catalog';
import { useCatalog } from './CatalogProvider';
import type { CatalogState } from './catalog-store';

type CatalogAvailability = 'loading' | 'missing' | 'partial' | 'complete';

interface CatalogStatus extends Pick<
  CatalogState,
  'isUnreadable' | 'isRefreshing' | 'progress' | 'failure'
> {
  availability: CatalogAvailability;
  /** The time of the last successful check, in ISO 8601. */
  checkedAt: string | null;
}

function getAvailability({ catalog, isLoading }: CatalogState): CatalogAvailability {
  if (catalog === null) {
    return isLoading ? 'loading' : 'missing';
  }
  return isCatalogComplete(catalog) ? 'complete' : 'partial';
}

export function useCatalogStatus(): CatalogStatus {
  return useCatalog(
    useShallow(state => ({
      availability: getAvailability(state),
      isUnreadable: state.isUnreadable,
      isRefreshing: state.isRefreshing,
      progress: state.progress,
      failure: state.failure,
      checkedAt: state.catalog?.summary.checkedAt ?? null,
    })),
  );
}

export function useRefreshCatalog(): CatalogState['refreshCatalog'] {
  return useCatalog(state => state.refreshCatalog);
}
