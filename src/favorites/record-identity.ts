import { v4 as generateUuid } from 'uuid';

/** The nondeterministic fields of a new record. Operations receive them in order to stay pure. */
export interface RecordIdentity {
  id: string;
  createdAt: string;
}

export function generateRecordIdentity(): RecordIdentity {
  return { id: generateUuid(), createdAt: new Date().toISOString() };
}
