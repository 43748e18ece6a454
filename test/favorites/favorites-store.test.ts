import type { StoreApi } from 'zustand';

import {
  createFavoritesStore,
  type EditResult,
  type FavoritesState,
} from '../../src/favorites/favorites-store';
import { setMemo } from '../../src/favorites/favorite-operations';
import { renameFolder } from '../../src/favorites/folder-operations';
import { loadCollection } from '../../src/favorites/load-collection';
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from '../fakes/fake-key-value-storage';
import { buildCollection, buildFavorites } from './build-collection';
import { BALLAD_FAVORITE, DUETS, listFolderNames, SAMPLE_COLLECTION } from './sample-collection';
import { serializeCollection } from './seed-favorites';

let storage: FakeKeyValueStorage;
let store: StoreApi<FavoritesState>;

function renameDuets(name: string): Promise<EditResult> {
  return store.getState().applyEdit(collection => renameFolder(collection, DUETS.id, name));
}

function writeMemo(): Promise<EditResult> {
  return store.getState().applyEdit(collection => setMemo(collection, BALLAD_FAVORITE.id, '1절만'));
}

function waitForWriteStart(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

beforeEach(() => {
  storage = createFakeKeyValueStorage(serializeCollection(SAMPLE_COLLECTION));
  store = createFavoritesStore(storage);
});

describe('a loaded store', () => {
  beforeEach(() => store.getState().loadFavorites());

  it('shows an edit before its write finishes', async () => {
    const pendingEdit = renameDuets('Rock');

    expect(listFolderNames(store.getState().collection)).toContain('Rock');
    await pendingEdit;
  });

  it('stores the last of two rapid edits when the first write is slow', async () => {
    const { setMany } = storage;
    jest.spyOn(storage, 'setMany').mockImplementationOnce(async entries => {
      await new Promise<void>(resolve => setTimeout(resolve, 10));
      return setMany(entries);
    });

    const firstEdit = renameDuets('First');
    await waitForWriteStart();
    await Promise.all([firstEdit, renameDuets('Second')]);

    expect(listFolderNames((await loadCollection(storage)).collection)).toContain('Second');
  });

  it('stores a burst of edits in one write', async () => {
    await Promise.all([renameDuets('First'), writeMemo(), renameDuets('Second')]);

    expect(storage.getWriteCount()).toBe(1);
  });

  it('writes only the shard of an edited favorite', async () => {
    const setMany = jest.spyOn(storage, 'setMany');

    await writeMemo();

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries).length)).toEqual([1]);
  });

  it('returns the error code of a refused edit', async () => {
    expect(await renameDuets('Ballads')).toEqual({ status: 'failed', errorCode: 'name_duplicate' });
  });

  it('rolls an edit back when its write fails', async () => {
    storage.failWrites();

    expect(await renameDuets('Rock')).toEqual({ status: 'failed', errorCode: 'write_failed' });
    expect(store.getState().collection).toEqual(SAMPLE_COLLECTION);
  });

  it('fails an edit that was queued behind a failed write', async () => {
    let queuedEdit: Promise<EditResult> | undefined;
    jest.spyOn(storage, 'setMany').mockImplementationOnce(async () => {
      queuedEdit = writeMemo();
      throw new Error('SQLITE_FULL');
    });

    await renameDuets('Rock');

    expect(await queuedEdit).toEqual({ status: 'failed', errorCode: 'write_failed' });
    expect((await loadCollection(storage)).collection).toEqual(SAMPLE_COLLECTION);
  });

  it('accepts edits again after a failed write', async () => {
    storage.failWrites();
    await renameDuets('Rock');
    storage.restoreWrites();

    expect((await renameDuets('Pop')).status).toBe('saved');
  });

  it('replaces the whole collection in one transaction', async () => {
    const backup = buildCollection({ favorites: buildFavorites(300) });

    await store.getState().replaceCollection(backup);

    expect(storage.getWriteCount()).toBe(1);
    expect((await loadCollection(storage)).collection).toEqual(backup);
  });

  it('stores the previous collection when a replacement is undone', async () => {
    const result = await store
      .getState()
      .replaceCollection(buildCollection({ favorites: buildFavorites(3) }));

    await (result.status === 'saved' && result.undo());

    expect(storage.getWriteCount()).toBe(2);
    expect((await loadCollection(storage)).collection).toEqual(SAMPLE_COLLECTION);
  });
});

describe('a store whose read failed', () => {
  beforeEach(async () => {
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await store.getState().loadFavorites();
  });

  it('refuses edits', async () => {
    expect(await renameDuets('Rock')).toEqual({
      status: 'failed',
      errorCode: 'storage_unreadable',
    });
  });

  it('loads the favorites on a retry', async () => {
    await store.getState().loadFavorites();

    expect(store.getState().collection).toEqual(SAMPLE_COLLECTION);
  });
});
