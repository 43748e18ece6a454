import { readDamagedData } from '../../src/storage/damaged-data';
import { openCollection } from '../../src/storage/open-collection';
import type { FakeKeyValueStorage } from '../fakes/fake-key-value-storage';
import { buildNotes, createNoteStorage, NOTES_FORMAT, readNotes } from './note-collection';

const VERSION_1_TEXT = '{"schemaVersion":1,"value":[{"id":"b1","body":"Note b1"}]}';
const DAMAGED_TEXT = '{"schemaVersion":2,"value":[{"id":"b1","text":"Note b1"},{"id":"b2"}]}';

function createStorageWith(text: string): FakeKeyValueStorage {
  return createNoteStorage(buildNotes('a1'), { 'notes/b': text });
}

describe('a collection with an older document', () => {
  it('opens whole although no write completes', async () => {
    const storage = createStorageWith(VERSION_1_TEXT);
    storage.killAfterWrites(0);

    expect(await readNotes(storage)).toEqual(buildNotes('a1', 'b1'));
  });

  it('stores the current version with the next edit of that document', async () => {
    const storage = createStorageWith(VERSION_1_TEXT);
    const { writeCollection } = await openCollection(storage, NOTES_FORMAT);

    await writeCollection({ notes: buildNotes('b1', 'b2') });

    expect(JSON.parse(storage.values.get('notes/b')!)).toEqual({
      schemaVersion: 2,
      value: buildNotes('b1', 'b2'),
    });
  });
});

describe('a collection with a damaged record', () => {
  it('has every other record, also on the next launch', async () => {
    const storage = createStorageWith(DAMAGED_TEXT);
    await readNotes(storage);

    expect(await readNotes(storage)).toEqual(buildNotes('a1', 'b1'));
  });

  it('keeps one copy of the damaged text over several launches', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-10T00:00:00Z') });
    const storage = createStorageWith(DAMAGED_TEXT);
    await readNotes(storage);
    jest.advanceTimersByTime(1_000);

    await readNotes(storage);

    expect(await readDamagedData(storage)).toEqual([
      `damaged/2027-01-10T00:00:00.000Z/notes/b\n${DAMAGED_TEXT}`,
    ]);
  });

  it('reports the damage again on the next launch', async () => {
    const storage = createStorageWith(DAMAGED_TEXT);
    await readNotes(storage);

    expect((await openCollection(storage, NOTES_FORMAT)).hasDamageNotice).toBe(true);
  });

  it.each([0, 1, 2])('keeps the damaged text if killed after %d writes', async writeCount => {
    const storage = createStorageWith(DAMAGED_TEXT);
    storage.killAfterWrites(writeCount);

    await readNotes(storage).catch(() => undefined);

    expect([...storage.values.values()]).toContain(DAMAGED_TEXT);
  });

  it('does not open while the copy cannot be written', async () => {
    const storage = createStorageWith(DAMAGED_TEXT);
    storage.failWrites();

    await expect(readNotes(storage)).rejects.toThrow('SQLITE_FULL');
  });
});

describe('writeCollection', () => {
  it('leaves the documents of unchanged records as they are', async () => {
    const storage = createStorageWith(VERSION_1_TEXT);
    const { collection, writeCollection } = await openCollection(storage, NOTES_FORMAT);

    await writeCollection({ notes: [...collection.notes, ...buildNotes('a2')] });

    expect(storage.values.get('notes/b')).toBe(VERSION_1_TEXT);
  });

  it('stores a new order of the records in a document', async () => {
    const storage = createNoteStorage(buildNotes('a1', 'a2'));
    const { collection, writeCollection } = await openCollection(storage, NOTES_FORMAT);

    await writeCollection({ notes: [...collection.notes].reverse() });

    expect(await readNotes(storage)).toEqual(buildNotes('a2', 'a1'));
  });

  it('removes a record that was stored under another key than its own', async () => {
    const storage = createNoteStorage([], { 'notes/z': VERSION_1_TEXT });
    const { writeCollection } = await openCollection(storage, NOTES_FORMAT);

    await writeCollection({ notes: [] });

    expect(await readNotes(storage)).toEqual([]);
  });
});
