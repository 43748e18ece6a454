import { z } from 'zod';

import { savedSongSchema } from '../songs/saved-song';
import { EditError, type StorageErrorCode } from '../storage/edit-error';

export const MAX_QUEUE_LENGTH = 200;

// These schemas define stored records. A change needs a migration in queue-store.ts.
export const queueEntrySchema = z.object({
  id: z.string(),
  song: savedSongSchema,
  /** Absent for the user's own song. */
  singerName: z.string().optional(),
});
export const sungEntrySchema = queueEntrySchema.extend({ sungAt: z.int() });
export const singerSchema = z.object({ id: z.string(), name: z.string() });

export type QueueEntry = z.infer<typeof queueEntrySchema>;
export type SungEntry = z.infer<typeof sungEntrySchema>;
export type Singer = z.infer<typeof singerSchema>;

export interface Queue {
  /** In singing order. */
  entries: QueueEntry[];
  /** The other singers' songs of the latest night, oldest first. The history has the user's own. */
  sungEntries: SungEntry[];
  /** The singers other than the user. Their names are unique. */
  singers: Singer[];
}

export type QueueErrorCode = StorageErrorCode | 'limit_reached';

export function assertQueueLength(entryCount: number): void {
  if (entryCount > MAX_QUEUE_LENGTH) {
    throw new EditError<QueueErrorCode>(
      'limit_reached',
      `entryCount=${entryCount} exceeds limit=${MAX_QUEUE_LENGTH}`,
    );
  }
}
