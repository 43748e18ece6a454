import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FAVORITE_COUNT, MAX_FOLDER_COUNT, MAX_MEMO_LENGTH } from '../../favorites/collection';
import { useFavorites } from '../../favorites/FavoritesProvider';
import { MAX_FOLDER_NAME_LENGTH } from '../../favorites/folder-name';
import { generateRecordIdentity } from '../../favorites/record-identity';
import { applySavePlan, planSave, type ListSong, type SavePlan } from '../../list-import/save-list';
import { MAX_QUEUE_LENGTH } from '../../queue/queue';
import { useQueue } from '../../queue/QueueProvider';
import { useSettings } from '../../settings/SettingsProvider';
import { addSongMatches, findSongMatches } from '../../songs/song-matches';
import { useSongMatches, useSongMatchesStore } from '../../songs/SongMatchesProvider';
import { useEditFeedback } from '../favorites/use-collection-edit';
import { useAddToQueue } from '../queue/use-add-to-queue';
import { formatDestination, type Destination } from './use-destination';

export interface ListSave {
  /** The selected songs. A folder counts a repeated song once. */
  selectedCount: number;
  /** Those of them that the destination has room for. */
  fittingCount: number;
  /** What the limits leave out. The user must accept it before `saveSongs` runs. */
  limitMessages: string[];
  /** Reports its result in a toast, and resolves to whether it saved. */
  saveSongs: () => Promise<boolean>;
}

function listLimitMessages(t: TFunction, plan: SavePlan): string[] {
  const { omittedSongCount, truncatedMemoCount, omittedFolderNames } = plan;
  return [
    omittedSongCount > 0 &&
      t('listImport.favoriteLimit', { count: omittedSongCount, limit: MAX_FAVORITE_COUNT }),
    truncatedMemoCount > 0 &&
      t('listImport.memoLimit', { count: truncatedMemoCount, maxLength: MAX_MEMO_LENGTH }),
    omittedFolderNames.length > 0 &&
      t('listImport.folderLimit', {
        names: omittedFolderNames.join(', '),
        limit: MAX_FOLDER_COUNT,
        maxLength: MAX_FOLDER_NAME_LENGTH,
      }),
  ].filter(message => message !== false);
}

function useQueueSave(songs: readonly ListSong[]): ListSave {
  const { t } = useTranslation();
  const addToQueue = useAddToQueue();
  const freeCount = MAX_QUEUE_LENGTH - useQueue(state => state.collection.entries.length);
  const count = songs.length - freeCount;
  return {
    selectedCount: songs.length,
    fittingCount: Math.min(songs.length, freeCount),
    limitMessages:
      count > 0 ? [t('listImport.queueLimit', { count, limit: MAX_QUEUE_LENGTH })] : [],
    saveSongs: () => addToQueue(songs.map(({ song }) => song)),
  };
}

function useFolderSave(songs: readonly ListSong[], destination: Destination): ListSave | undefined {
  const { t } = useTranslation();
  const collection = useFavorites(state => state.collection);
  const applyEdit = useFavorites(state => state.applyEdit);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const matches = useSongMatches();
  const matchesStore = useSongMatchesStore();
  const showResult = useEditFeedback();
  const plan = useMemo(() => {
    if (destination.kind === 'queue') {
      return undefined;
    }
    const target =
      destination.kind === 'folder' ? { folderId: destination.folder.id } : destination;
    return planSave(collection, songs, target, matches);
  }, [collection, songs, destination, matches]);
  if (!plan) {
    return undefined;
  }

  /** Stores the sender's matches of songs that the user has not matched, and returns their Undo. */
  async function saveSongMatches(): Promise<(() => unknown) | undefined> {
    const newMatches = songs
      .flatMap(({ songMatches = [] }) => songMatches)
      .filter(({ song }) => Object.values(findSongMatches(matches, song)).flat().length === 0);
    if (newMatches.length === 0) {
      return undefined;
    }
    const result = await matchesStore
      .getState()
      .applyEdit(current => addSongMatches(current, newMatches));
    return result.status === 'saved' ? result.undo : undefined;
  }

  const saveSongs = async (): Promise<boolean> => {
    const result = await applyEdit(current => applySavePlan(current, plan, generateRecordIdentity));
    if (result.status === 'failed') {
      showResult(result);
      return false;
    }
    const undoMatches = await saveSongMatches();
    if (destination.kind === 'folder') {
      updateSettings({ lastFolderId: destination.folder.id });
    }
    const undo = (): ReturnType<typeof result.undo> => {
      undoMatches?.();
      return result.undo();
    };
    const name = formatDestination(t, destination);
    showResult({ ...result, undo }, t('listImport.saved', { count: plan.songCount, name }));
    return true;
  };

  return {
    selectedCount: plan.songCount + plan.omittedSongCount,
    fittingCount: plan.songCount,
    limitMessages: listLimitMessages(t, plan),
    saveSongs,
  };
}

export function useListSave(songs: readonly ListSong[], destination: Destination): ListSave {
  const queueSave = useQueueSave(songs);
  return useFolderSave(songs, destination) ?? queueSave;
}
