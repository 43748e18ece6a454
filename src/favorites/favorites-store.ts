import { createStore, type StoreApi } from 'zustand';

import type { Favorite } from '../api/generated/types.gen';
import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import { createTaskQueue } from '../storage/task-queue';
import { EMPTY_COLLECTION, type FavoritesCollection } from './collection';
import { indexFavoritesBySongId } from './favorite-lookup';
import { FavoritesError, type FavoritesErrorCode } from './favorites-error';
import { listChangedKeys, serializeKeys } from './favorites-storage';
import { repairFolderReferences } from './folder-membership';
import { loadCollection, RECOVERY_NOTICE_KEY } from './load-collection';
import { revertEdit } from './revert-edit';

/** A pure operation. It throws `FavoritesError` to refuse the edit. */
export type CollectionEdit = (collection: FavoritesCollection) => FavoritesCollection;

export type EditResult =
  | { status: 'saved'; undo: () => Promise<EditResult> }
  | { status: 'failed'; errorCode: FavoritesErrorCode };

export interface FavoritesState {
  /** Edits are refused unless it is `loaded`, so that they cannot overwrite unread favorites. */
  loadStatus: 'loading' | 'loaded' | 'failed';
  collection: FavoritesCollection;
  favoritesBySongId: Map<string, Favorite[]>;
  hasRecoveryNotice: boolean;
  loadFavorites: () => Promise<void>;
  /** Updates `collection` at once, and restores the stored collection if the write fails. */
  applyEdit: (edit: CollectionEdit) => Promise<EditResult>;
  replaceCollection: (collection: FavoritesCollection) => Promise<EditResult>;
  dismissRecoveryNotice: () => Promise<void>;
}

export function createFavoritesStore(storage: KeyValueStorage): StoreApi<FavoritesState> {
  const enqueueTask = createTaskQueue();
  let storedCollection = EMPTY_COLLECTION;
  let queuedWrite: Promise<void> | undefined;

  return createStore<FavoritesState>((set, get) => {
    function setCollection(collection: FavoritesCollection): void {
      set({ collection, favoritesBySongId: indexFavoritesBySongId(collection.favorites) });
    }

    async function readStorage(): Promise<void> {
      if (get().loadStatus === 'loaded') {
        return;
      }
      try {
        const { collection, hasRecoveryNotice } = await loadCollection(storage);
        storedCollection = collection;
        setCollection(collection);
        set({ loadStatus: 'loaded', hasRecoveryNotice });
      } catch (error) {
        logError(error);
        set({ loadStatus: 'failed' });
      }
    }

    async function writeCollection(collection: FavoritesCollection): Promise<void> {
      try {
        const changedKeys = listChangedKeys(storedCollection, collection);
        if (changedKeys.length > 0) {
          await storage.setMany(serializeKeys(collection, changedKeys));
        }
        storedCollection = collection;
      } catch (error) {
        queuedWrite = undefined;
        setCollection(storedCollection);
        throw new FavoritesError('write_failed', `setMany failed with ${String(error)}`);
      }
    }

    /** Edits made during a write share the next one, so typing cannot build up a backlog. */
    function scheduleWrite(): Promise<void> {
      const write: Promise<void> =
        queuedWrite ??
        enqueueTask(() => {
          if (queuedWrite !== write) {
            throw new FavoritesError(
              'write_failed',
              'The edit was rolled back with a failed write',
            );
          }
          queuedWrite = undefined;
          return writeCollection(get().collection);
        });
      queuedWrite = write;
      return write;
    }

    async function applyEdit(edit: CollectionEdit): Promise<EditResult> {
      const { loadStatus, collection: before } = get();
      if (loadStatus !== 'loaded') {
        return { status: 'failed', errorCode: 'storage_unreadable' };
      }
      try {
        const after = edit(before);
        setCollection(after);
        await scheduleWrite();
        return {
          status: 'saved',
          undo: () => applyEdit(current => revertEdit({ before, after, current })),
        };
      } catch (error) {
        logError(error);
        const errorCode = error instanceof FavoritesError ? error.code : 'write_failed';
        return { status: 'failed', errorCode };
      }
    }

    return {
      loadStatus: 'loading',
      collection: EMPTY_COLLECTION,
      favoritesBySongId: new Map(),
      hasRecoveryNotice: false,
      loadFavorites: () => enqueueTask(readStorage),
      applyEdit,
      replaceCollection: collection => applyEdit(() => repairFolderReferences(collection)),
      dismissRecoveryNotice: () => {
        set({ hasRecoveryNotice: false });
        return storage.removeItem(RECOVERY_NOTICE_KEY).catch(logError);
      },
    };
  });
}
