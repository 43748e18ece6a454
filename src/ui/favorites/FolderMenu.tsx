import Dices from 'lucide-react-native/icons/dices';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrands } from '../../catalog/use-brands';
import { useSongResolver } from '../../catalog/use-saved-song';
import type { Favorite, Folder } from '../../favorites/collection';
import { deleteFolder } from '../../favorites/folder-operations';
import { listRandomCandidates, pickRandomFavorite } from '../../favorites/pick-random-favorite';
import { isPlayableOn } from '../../songs/resolve-saved-song';
import { MenuSheet, type MenuItem } from '../components/MenuSheet';
import { useAddToQueue } from '../queue/use-add-to-queue';
import { FolderNameSheet } from './FolderNameSheet';
import { formatFolderName } from './format-text';
import { RandomSongSheet } from './RandomSongSheet';
import { useCollectionEdit } from './use-collection-edit';
import { useShareSongs } from './use-share-songs';

export interface MenuTarget {
  /** Undefined for All songs. */
  folder?: Folder;
  /** In the order in which they are queued and shared. */
  favorites: Favorite[];
}

interface FolderMenuProps {
  /** Undefined while the menu is closed. */
  target: MenuTarget | undefined;
  onClose: () => void;
}

/** The menu of a folder or of All songs, and the sheets that its items open. */
export function FolderMenu({ target, onClose }: FolderMenuProps): ReactNode {
  const { t } = useTranslation();
  const { selectedBrand } = useBrands();
  const resolveSong = useSongResolver();
  const editCollection = useCollectionEdit();
  const addToQueue = useAddToQueue();
  const shareSongs = useShareSongs();
  const [renamedFolder, setRenamedFolder] = useState<Folder>();
  const [randomPick, setRandomPick] = useState<{ candidates: Favorite[]; favorite?: Favorite }>();

  function isPlayable({ songSnapshot }: Favorite): boolean {
    return isPlayableOn(resolveSong(songSnapshot), selectedBrand);
  }

  function pickSong(candidates: Favorite[]): void {
    setRandomPick({ candidates, favorite: pickRandomFavorite(candidates, randomPick?.favorite) });
  }

  function deleteWithUndo({ id, name }: Folder, favorites: Favorite[]): void {
    const movedCount = favorites.filter(favorite => favorite.folderIds.length === 1).length;
    editCollection(
      collection => deleteFolder(collection, id),
      movedCount > 0
        ? t('favorites.folderDeletedWithSongs', { name, count: movedCount })
        : t('favorites.folderDeleted', { name }),
    );
  }

  function listSongItems({ folder, favorites }: MenuTarget): MenuItem[] {
    const songs = favorites.map(favorite => favorite.songSnapshot);
    const items = [
      { icon: ListPlus, label: t('favorites.queueAll'), onPress: () => addToQueue(songs) },
      {
        icon: Dices,
        label: t('favorites.pickRandomSong'),
        onPress: () => pickSong(listRandomCandidates(favorites, isPlayable)),
      },
      {
        icon: Share2,
        label: t(folder ? 'favorites.shareFolder' : 'favorites.shareSongs'),
        onPress: () => shareSongs(songs, { heading: formatFolderName(t, folder) }),
      },
    ];
    return songs.length > 0 ? items : [];
  }

  function listEditItems({ folder, favorites }: MenuTarget): MenuItem[] {
    if (!folder || folder.isDefault) {
      return [];
    }
    return [
      { icon: Pencil, label: t('favorites.rename'), onPress: () => setRenamedFolder(folder) },
      {
        icon: Trash2,
        label: t('favorites.deleteFolder'),
        isDestructive: true,
        onPress: () => deleteWithUndo(folder, favorites),
      },
    ];
  }

  return (
    <>
      <MenuSheet
        isVisible={target !== undefined}
        title={formatFolderName(t, target?.folder)}
        subtitle={t('common.songCount', { count: target?.favorites.length })}
        items={target ? [...listSongItems(target), ...listEditItems(target)] : []}
        onClose={onClose}
      />
      <FolderNameSheet
        isVisible={renamedFolder !== undefined}
        folder={renamedFolder}
        onClose={() => setRenamedFolder(undefined)}
      />
      <RandomSongSheet
        favorite={randomPick?.favorite}
        onPickAgain={
          randomPick && randomPick.candidates.length > 1
            ? () => pickSong(randomPick.candidates)
            : undefined
        }
        onClose={() => setRandomPick(undefined)}
      />
    </>
  );
}
