import { createStoreContext } from '../services/create-store-context';
import type { FavoritesState } from './favorites-store';

export const {
  Context: FavoritesContext,
  useStore: useFavoritesStore,
  useSelector: useFavorites,
} = createStoreContext<FavoritesState>('favorites');
