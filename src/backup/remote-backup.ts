import type { AccountClient } from '../account/account-client';
import { ApiError, hasHttpStatus } from '../api/api-error';
import { getBackup, getBackupMeta, putBackup } from '../api/generated/sdk.gen';
import type { BackupMeta } from '../api/generated/types.gen';
import { readResponse } from '../api/read-response';
import { limitHistory, type BackupContent } from './backup-content';
import { convertFromBackup, convertToBackup } from './backup-format';

export interface StoredBackup {
  meta: BackupMeta;
  content: BackupContent;
  /** False for a backup of release 1.0.0, which has no highest note either. */
  hasHistory: boolean;
}

/** The signed-in user's backup on the server. */
export interface RemoteBackup {
  /** Resolves to null if no backup exists. */
  fetchMeta(): Promise<BackupMeta | null>;
  /** Sends no request for the backup last transferred. Resolves to null if `meta` is outdated. */
  download(meta: BackupMeta): Promise<StoredBackup | null>;
  /** Resolves to null, and changes nothing, unless the server's backup is still `replacedMeta`. */
  upload(content: BackupContent, replacedMeta: BackupMeta | null): Promise<BackupMeta | null>;
}

export function createRemoteBackup({ sendAuthorized }: AccountClient): RemoteBackup {
  let lastBackup: StoredBackup | undefined;

  return {
    async fetchMeta() {
      try {
        return await sendAuthorized(options => readResponse(getBackupMeta(options)));
      } catch (error) {
        // A 404 from a proxy does not prove that no backup exists.
        if (error instanceof ApiError && error.code === 'backup_not_found') {
          return null;
        }
        throw error;
      }
    },

    async download(meta) {
      if (lastBackup?.meta.etag !== meta.etag) {
        const blob = await sendAuthorized(options => readResponse(getBackup(options)));
        if (blob.createdAt !== meta.createdAt) {
          return null;
        }
        const hasHistory = blob.history !== undefined;
        lastBackup = { meta, content: convertFromBackup(blob), hasHistory };
      }
      return lastBackup;
    },

    async upload(phoneContent, replacedMeta) {
      const content = { ...phoneContent, history: limitHistory(phoneContent.history) };
      const body = convertToBackup(content);
      const headers = replacedMeta ? { 'if-match': replacedMeta.etag } : { 'if-none-match': '*' };
      try {
        const meta = await sendAuthorized(options =>
          readResponse(putBackup({ ...options, headers, body })),
        );
        lastBackup = { meta, content, hasHistory: true };
        return meta;
      } catch (error) {
        if (hasHttpStatus(error, 412)) {
          return null;
        }
        throw error;
      }
    },
  };
}
