import { createStoreContext } from '../services/create-store-context';
import type { CatalogState } from './catalog-store';

export const {
  Context: CatalogContext,
  useStore: useCatalogStore,
  useSelector: useCatalog,
} = createStoreContext<CatalogState>('catalog');
