import { createCollectionStore } from '../../src/storage/collection-store';
import { EditError } from '../../src/storage/edit-error';
import { revertFields, revertRecords, type Versions } from '../../src/storage/revert-records';
import {
  buildNotes,
  createNoteStorage,
  NOTES_FORMAT,
  readNotes,
  type NoteCollection,
} from './note-collection';

const INITIAL_NOTES = buildNotes('a1', 'b1');
const NEWER_TEXT = '{"schemaVersion":3,"value":[]}';

function revertEdit({ before, after, current }: Versions<NoteCollection>): NoteCollection {
  const versions = { before: before.notes, after: after.notes, current: current.notes };
  return { notes: revertRecords(versions, revertFields) };
}

async function loadStore(storage = createNoteStorage(INITIAL_NOTES)) {
  const { getState } = createCollectionStore(storage, NOTES_FORMAT, revertEdit);
  await getState().loadCollection();

  function addNote(id: string) {
    return getState().applyEdit(({ notes }) => ({ notes: [...notes, ...buildNotes(id)] }));
  }

  return { storage, getState, addNote };
}

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

describe('an edit', () => {
  it('shows before its write completes', async () => {
    const { getState, addNote } = await loadStore();

    addNote('c1');

    expect(getState().collection.notes).toEqual(buildNotes('a1', 'b1', 'c1'));
  });

  it('waits for the first read', async () => {
    const storage = createNoteStorage(INITIAL_NOTES);
    const { getState } = createCollectionStore(storage, NOTES_FORMAT, revertEdit);

    await getState().applyEdit(({ notes }) => ({ notes: [...notes, ...buildNotes('c1')] }));

    expect(getState().collection.notes).toEqual(buildNotes('a1', 'b1', 'c1'));
  });

  it('is stored although it follows a slow write', async () => {
    const { storage, addNote } = await loadStore();
    const { setMany } = storage;
    jest.spyOn(storage, 'setMany').mockImplementationOnce(async entries => {
      await waitForDelay(10);
      return setMany(entries);
    });
    const firstEdit = addNote('b2');
    await waitForDelay(0);

    await Promise.all([firstEdit, addNote('b3')]);

    expect(await readNotes(storage)).toEqual(buildNotes('a1', 'b1', 'b2', 'b3'));
  });

  it('does not wait for a write of each earlier edit in its burst', async () => {
    const { storage, addNote } = await loadStore();

    await Promise.race([addNote('c1'), addNote('d1'), addNote('e1')]);

    expect(await readNotes(storage)).toEqual(buildNotes('a1', 'b1', 'c1', 'd1', 'e1'));
  });

  it('is stored whole by its first write', async () => {
    const { storage, getState } = await loadStore();
    storage.killAfterWrites(1);

    await getState().applyEdit(() => ({ notes: buildNotes('c1', 'd1') }));

    expect(await readNotes(storage)).toEqual(buildNotes('c1', 'd1'));
  });

  it('returns the code with which it refused', async () => {
    const { getState } = await loadStore();

    const result = await getState().applyEdit(() => {
      throw new EditError('limit_reached', 'noteCount=3 exceeds limit=2');
    });

    expect(result).toEqual({ status: 'failed', errorCode: 'limit_reached' });
  });

  it('is undone without reverting a later edit', async () => {
    const { storage, addNote } = await loadStore();
    const result = await addNote('c1');
    await addNote('d1');

    await (result.status === 'saved' && result.undo());

    expect(await readNotes(storage)).toEqual(buildNotes('a1', 'b1', 'd1'));
  });
});

describe('a failed write', () => {
  async function failWrite() {
    const fixture = await loadStore();
    fixture.storage.failWrites();
    const result = await fixture.addNote('c1');
    fixture.storage.restoreWrites();
    return { ...fixture, result };
  }

  it('is reported', async () => {
    expect((await failWrite()).result).toEqual({ status: 'failed', errorCode: 'write_failed' });
  });

  it('rolls its edit back', async () => {
    expect((await failWrite()).getState().collection.notes).toEqual(INITIAL_NOTES);
  });

  it('does not prevent the next edit', async () => {
    const { storage, addNote } = await failWrite();

    await addNote('d1');

    expect(await readNotes(storage)).toEqual(buildNotes('a1', 'b1', 'd1'));
  });

  async function queueEditBehindFailedWrite() {
    const { storage, addNote } = await loadStore();
    let queuedEdit: ReturnType<typeof addNote> | undefined;
    jest.spyOn(storage, 'setMany').mockImplementationOnce(async () => {
      queuedEdit = addNote('d1');
      throw new Error('SQLITE_FULL');
    });
    await addNote('c1');
    return { storage, result: await queuedEdit };
  }

  it('fails the edit that was queued behind it', async () => {
    const { result } = await queueEditBehindFailedWrite();

    expect(result).toEqual({ status: 'failed', errorCode: 'write_failed' });
  });

  it('does not store the edit that was queued behind it', async () => {
    const { storage } = await queueEditBehindFailedWrite();

    expect(await readNotes(storage)).toEqual(INITIAL_NOTES);
  });
});

describe('a store whose read failed', () => {
  function loadUnreadableStore() {
    const storage = createNoteStorage(INITIAL_NOTES);
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    return loadStore(storage);
  }

  it('refuses edits', async () => {
    const { addNote } = await loadUnreadableStore();

    expect(await addNote('c1')).toEqual({ status: 'failed', errorCode: 'storage_unreadable' });
  });

  it('loads the records on a retry', async () => {
    const { getState } = await loadUnreadableStore();

    await getState().loadCollection();

    expect(getState().collection.notes).toEqual(INITIAL_NOTES);
  });
});

describe('a store with a document from a later release', () => {
  it('refuses edits', async () => {
    const { addNote } = await loadStore(createNoteStorage([], { 'notes/a': NEWER_TEXT }));

    expect(await addNote('c1')).toEqual({ status: 'failed', errorCode: 'storage_newer' });
  });

  it('changes nothing in storage, not even a damaged document', async () => {
    const values = { 'notes/a': '{', 'notes/b': NEWER_TEXT };
    const { storage, addNote } = await loadStore(createNoteStorage([], values));

    await addNote('b1');

    expect(Object.fromEntries(storage.values)).toEqual(values);
  });
});
