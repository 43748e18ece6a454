import { createStore, type StoreApi } from 'zustand';

import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import { buildCollection, type CollectionFormat, type RecordLists } from './collection-format';
import { getErrorCode, type StorageErrorCode } from './edit-error';
import { openCollection, type OpenCollection } from './open-collection';
import type { Versions } from './revert-records';
import { createTaskQueue } from './task-queue';

export type CollectionEditResult<ErrorCode> =
  | { status: 'saved'; undo: () => Promise<CollectionEditResult<ErrorCode>> }
  | { status: 'failed'; errorCode: ErrorCode | StorageErrorCode };

export interface CollectionState<Collection, ErrorCode = StorageErrorCode> {
  /** An edit waits while `loading`, and is refused after a failure, to keep unread records. */
  loadStatus: 'loading' | 'loaded' | 'failed' | 'newer';
  collection: Collection;
  hasDamageNotice: boolean;
  /** Reads the collection, unless it is loaded. It never rejects. */
  loadCollection: () => Promise<void>;
  /**
   * Updates `collection` at once, and restores the stored collection if the write fails. `edit` is
   * pure, and throws an `EditError` with an `ErrorCode` to refuse.
   */
  applyEdit: (
    edit: (collection: Collection) => Collection,
  ) => Promise<CollectionEditResult<ErrorCode>>;
  dismissDamageNotice: () => Promise<void>;
}

/** Holds one kind of the user's own data. `revertEdit` implements Undo; see `revertRecords`. */
export function createCollectionStore<
  Collection extends RecordLists<Collection>,
  ErrorCode = StorageErrorCode,
>(
  storage: KeyValueStorage,
  format: CollectionFormat<Collection>,
  revertEdit: (versions: Versions<Collection>) => Collection,
): StoreApi<CollectionState<Collection, ErrorCode>> {
  const enqueueTask = createTaskQueue();
  let storedCollection = buildCollection(format, () => []);
  let openedCollection: OpenCollection<Collection> | undefined;
  let queuedWrite: Promise<void> | undefined;

  return createStore<CollectionState<Collection, ErrorCode>>((set, get) => {
    async function readStorage(): Promise<void> {
      if (get().loadStatus === 'loaded') {
        return;
      }
      try {
        openedCollection = await openCollection(storage, format);
        const { collection, hasDamageNotice } = openedCollection;
        storedCollection = collection;
        set({ loadStatus: 'loaded', collection, hasDamageNotice });
      } catch (error) {
        logError(error);
        set({ loadStatus: getErrorCode(error) === 'storage_newer' ? 'newer' : 'failed' });
      }
    }

    async function writeCurrentCollection(): Promise<void> {
      const { collection } = get();
      try {
        if (collection !== storedCollection) {
          await openedCollection?.writeCollection(collection);
          storedCollection = collection;
        }
      } catch (error) {
        queuedWrite = undefined;
        set({ collection: storedCollection });
        throw error;
      }
    }

    /** Edits made during a write share the next one, so typing cannot build up a backlog. */
    function scheduleWrite(): Promise<void> {
      const write: Promise<void> =
        queuedWrite ??
        enqueueTask(() => {
          if (queuedWrite !== write) {
            throw new Error('The edit was rolled back because the previous write failed');
          }
          queuedWrite = undefined;
          return writeCurrentCollection();
        });
      queuedWrite = write;
      return write;
    }

    async function applyEdit(
      edit: (collection: Collection) => Collection,
    ): Promise<CollectionEditResult<ErrorCode>> {
      if (get().loadStatus === 'loading') {
        await enqueueTask(readStorage);
      }
      const { loadStatus, collection: before } = get();
      if (loadStatus !== 'loaded') {
        const errorCode = loadStatus === 'newer' ? 'storage_newer' : 'storage_unreadable';
        return { status: 'failed', errorCode };
      }
      try {
        const after = edit(before);
        set({ collection: after });
        await scheduleWrite();
        return {
          status: 'saved',
          undo: () => applyEdit(current => revertEdit({ before, after, current })),
        };
      } catch (error) {
        logError(error);
        return { status: 'failed', errorCode: getErrorCode<ErrorCode>(error) };
      }
    }

    return {
      loadStatus: 'loading',
      collection: storedCollection,
      hasDamageNotice: false,
      loadCollection: () => enqueueTask(readStorage),
      applyEdit,
      dismissDamageNotice: () => {
        set({ hasDamageNotice: false });
        return storage.removeItem(format.damageNoticeKey).catch(logError);
      },
    };
  });
}
