import { EMPTY_COLLECTION, UNSORTED_FOLDER } from '../../src/favorites/collection';
import { FOLDERS_KEY } from '../../src/favorites/favorites-storage';
import { loadCollection } from '../../src/favorites/load-collection';
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from '../fakes/fake-key-value-storage';
import { listTitles, SAMPLE_COLLECTION } from './sample-collection';
import { serializeCollection } from './seed-favorites';

const UNUSED_SHARD_KEY = 'favorites/shards/0';

function createDamagedStorage(key: string, text = '{"schemaVersion":1,"val'): FakeKeyValueStorage {
  return createFakeKeyValueStorage({ ...serializeCollection(SAMPLE_COLLECTION), [key]: text });
}

function listRecoveryCopies(storage: FakeKeyValueStorage): string[] {
  return [...storage.values].filter(([key]) => key.startsWith('recovery/')).map(([, text]) => text);
}

describe('loadCollection', () => {
  it('returns only Unsorted on a fresh install', async () => {
    expect(await loadCollection(createFakeKeyValueStorage())).toEqual({
      collection: EMPTY_COLLECTION,
      hasRecoveryNotice: false,
    });
  });

  it.each([
    ['truncated JSON', '{"schemaVersion":1,"val'],
    ['a newer schema version', '{"schemaVersion":2,"value":[]}'],
    ['an invalid record', '{"schemaVersion":1,"value":[{"id":1}]}'],
  ])('copies a shard with %s to a recovery key', async (_description, text) => {
    const storage = createDamagedStorage(UNUSED_SHARD_KEY, text);

    await loadCollection(storage);

    expect(listRecoveryCopies(storage)).toEqual([text]);
  });

  it('returns the favorites of the valid shards', async () => {
    const { collection } = await loadCollection(createDamagedStorage(UNUSED_SHARD_KEY));

    expect(collection).toEqual(SAMPLE_COLLECTION);
  });

  it('moves every song to Unsorted when the folders are invalid', async () => {
    const { collection } = await loadCollection(createDamagedStorage(FOLDERS_KEY));

    expect(listTitles(collection, UNSORTED_FOLDER)).toEqual(['체념', '밤편지', '잔소리', '좋니']);
  });

  it('reports the recovery again on the next launch, without a second write', async () => {
    const storage = createDamagedStorage(FOLDERS_KEY);
    await loadCollection(storage);

    const { hasRecoveryNotice } = await loadCollection(storage);

    expect(hasRecoveryNotice).toBe(true);
    expect(storage.getWriteCount()).toBe(1);
  });

  it('rejects when the recovery copy cannot be written', async () => {
    const storage = createDamagedStorage(FOLDERS_KEY);
    storage.failWrites();

    await expect(loadCollection(storage)).rejects.toThrow('SQLITE_FULL');
  });
});
