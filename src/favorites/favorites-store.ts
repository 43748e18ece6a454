import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../services/key-value-storage';
import {
  createCollectionStore,
  type CollectionEditResult,
  type CollectionState,
} from '../storage/collection-store';
import type { FavoritesCollection } from './collection';
import type { FavoritesErrorCode } from './favorites-error';
import { FAVORITES_FORMAT } from './favorites-format';
import { revertEdit } from './revert-edit';

/** A pure operation. It throws `FavoritesError` to refuse the edit. */
export type CollectionEdit = (collection: FavoritesCollection) => FavoritesCollection;
export type EditResult = CollectionEditResult<FavoritesErrorCode>;
export type FavoritesState = CollectionState<FavoritesCollection, FavoritesErrorCode>;

export function createFavoritesStore(storage: KeyValueStorage): StoreApi<FavoritesState> {
  return createCollectionStore(storage, FAVORITES_FORMAT, revertEdit);
}
