import { z } from 'zod';

import type { KeyValueStorage } from '../../src/services/key-value-storage';
import { serializeAllDocuments, type CollectionFormat } from '../../src/storage/collection-format';
import { openCollection } from '../../src/storage/open-collection';
import type { DocumentFormat } from '../../src/storage/stored-document';
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from '../fakes/fake-key-value-storage';

const noteSchema = z.object({ id: z.string(), text: z.string() });

export type Note = z.infer<typeof noteSchema>;
export type NoteCollection = { notes: Note[] };

/** Version 1 named the `text` field `body`. */
export const NOTE_FORMAT: DocumentFormat<Note> = {
  schemaVersion: 2,
  schema: noteSchema,
  migrations: { 1: ({ id, body }: { id: string; body: string }) => ({ id, text: body }) },
};

/** The first letter of an ID selects the document: `a1` and `a2` are in `notes/a`. */
export const NOTES_FORMAT: CollectionFormat<NoteCollection> = {
  tables: {
    notes: { keyPrefix: 'notes/', getKeySuffix: note => note.id.charAt(0), format: NOTE_FORMAT },
  },
  damageNoticeKey: 'notes-damage-notice',
};

export function buildNotes(...ids: string[]): Note[] {
  return ids.map(id => ({ id, text: `Note ${id}` }));
}

export function createNoteStorage(
  notes: Note[],
  otherValues: Record<string, string> = {},
): FakeKeyValueStorage {
  return createFakeKeyValueStorage({
    ...serializeAllDocuments(NOTES_FORMAT, { notes }),
    ...otherValues,
  });
}

export async function readNotes(storage: KeyValueStorage): Promise<Note[]> {
  return (await openCollection(storage, NOTES_FORMAT)).collection.notes;
}
