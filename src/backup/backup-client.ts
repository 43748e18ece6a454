import type { StoreApi } from 'zustand';

import type { AccountClient } from '../account/account-client';
import { ApiError } from '../api/api-error';
import { getBackup, getBackupMeta, putBackup } from '../api/generated/sdk.gen';
import type { BackupBlob, BackupMeta } from '../api/generated/types.gen';
import { readResponse } from '../api/read-response';
import type { EditResult, FavoritesState } from '../favorites/favorites-store';
import type { SettingsState } from '../settings/settings-store';
import { addSongMatches, type SongMatchesState } from '../songs/song-matches';
import {
  BACKUP_VERSION,
  convertFromBackup,
  convertMatchesFromBackup,
  convertToBackup,
} from './backup-format';

/** Once the user confirms, the caller repeats its call with `backup` as `confirmedBackup`. */
interface ConfirmationRequired {
  status: 'confirmation_required';
  backup: BackupMeta;
}

type BackupResult =
  ConfirmationRequired | { status: 'no_favorites' } | { status: 'uploaded'; createdAt: string };

type RestoreResult =
  ConfirmationRequired | EditResult | { status: 'not_found' } | { status: 'newer_version' };

/** If the server's backup is no longer `confirmedBackup`, a method asks for confirmation again. */
export interface BackupClient {
  uploadBackup(confirmedBackup?: BackupMeta): Promise<BackupResult>;
  restoreBackup(confirmedBackup?: BackupMeta): Promise<RestoreResult>;
}

interface BackupDependencies {
  accountClient: AccountClient;
  favoritesStore: StoreApi<FavoritesState>;
  matchesStore: StoreApi<SongMatchesState>;
  settingsStore: StoreApi<SettingsState>;
}

/** `lastBackupAt` holds the server's `createdAt` of the backup that this phone made or restored. */
export function createBackupClient({
  accountClient: { sendAuthorized },
  favoritesStore,
  matchesStore,
  settingsStore,
}: BackupDependencies): BackupClient {
  const { updateSettings } = settingsStore.getState();

  async function fetchBackupMeta(): Promise<BackupMeta | null> {
    try {
      return await sendAuthorized(options => readResponse(getBackupMeta(options)));
    } catch (error) {
      // A 404 from a proxy does not prove that no backup exists.
      if (error instanceof ApiError && error.code === 'backup_not_found') {
        return null;
      }
      throw error;
    }
  }

  function isSafeToOverwrite(backup: BackupMeta, localFavoriteCount: number): boolean {
    return (
      backup.createdAt === settingsStore.getState().lastBackupAt &&
      backup.favorites <= localFavoriteCount
    );
  }

  async function uploadBackup(confirmedBackup?: BackupMeta): Promise<BackupResult> {
    const { collection } = favoritesStore.getState();
    const favoriteCount = collection.favorites.length;
    if (favoriteCount === 0) {
      return { status: 'no_favorites' };
    }
    const backup = await fetchBackupMeta();
    if (
      backup &&
      backup.createdAt !== confirmedBackup?.createdAt &&
      !isSafeToOverwrite(backup, favoriteCount)
    ) {
      return { status: 'confirmation_required', backup };
    }
    // Repeats a read that failed at launch.
    await matchesStore.getState().loadCollection();
    const body = convertToBackup(collection, matchesStore.getState().collection.matches);
    const { createdAt } = await sendAuthorized(options =>
      readResponse(putBackup({ ...options, body })),
    );
    await updateSettings({ lastBackupAt: createdAt });
    return { status: 'uploaded', createdAt };
  }

  async function replaceFavorites(blob: BackupBlob): Promise<EditResult> {
    const collection = convertFromBackup(blob);
    const previousBackupAt = settingsStore.getState().lastBackupAt;
    await matchesStore.getState().loadCollection();
    // The matches of other songs stay, because the backup has only those of favorites.
    const matchesResult = await matchesStore
      .getState()
      .applyEdit(matches => addSongMatches(matches, convertMatchesFromBackup(blob)));
    if (matchesResult.status === 'failed') {
      return matchesResult;
    }
    const result = await favoritesStore.getState().applyEdit(() => collection);
    if (result.status === 'failed') {
      await matchesResult.undo();
      return result;
    }
    await updateSettings({ lastBackupAt: blob.createdAt });
    return {
      status: 'saved',
      undo: async () => {
        await updateSettings({ lastBackupAt: previousBackupAt });
        await matchesResult.undo();
        return result.undo();
      },
    };
  }

  async function restoreBackup(confirmedBackup?: BackupMeta): Promise<RestoreResult> {
    const backup = await fetchBackupMeta();
    if (backup === null) {
      return { status: 'not_found' };
    }
    if (backup.version > BACKUP_VERSION) {
      return { status: 'newer_version' };
    }
    if (backup.createdAt !== confirmedBackup?.createdAt) {
      return { status: 'confirmation_required', backup };
    }
    const blob = await sendAuthorized(options => readResponse(getBackup(options)));
    return blob.createdAt === backup.createdAt ? replaceFavorites(blob) : restoreBackup();
  }

  return { uploadBackup, restoreBackup };
}
