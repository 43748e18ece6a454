import Dices from 'lucide-react-native/icons/dices';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createListPicker } from '../../browse/random-pick';
import { useBrands } from '../../catalog/use-brands';
import { useSongResolver } from '../../catalog/use-saved-song';
import type { Favorite, Folder } from '../../favorites/collection';
import { deleteFolder } from '../../favorites/folder-operations';
import { isPlayableOn } from '../../songs/resolve-saved-song';
import type { SavedSong } from '../../songs/saved-song';
import { createFavoritesPlaylist } from '../../videos/playlist';
import { RandomSongSheet } from '../browse/RandomSongSheet';
import { useRandomPick } from '../browse/use-random-pick';
import { MenuSheet, type MenuItem } from '../components/MenuSheet';
import { usePracticeAction } from '../player/use-practice-action';
import { useAddToQueue } from '../queue/use-add-to-queue';
import { FolderNameSheet } from './FolderNameSheet';
import { formatFolderName } from './format-text';
import { ShareFolderSheet } from './ShareFolderSheet';
import { useCollectionEdit } from './use-collection-edit';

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
  const buildPracticeAction = usePracticeAction();
  const [sharedTarget, setSharedTarget] = useState<MenuTarget>();
  const [renamedFolder, setRenamedFolder] = useState<Folder>();
  const randomPick = useRandomPick();

  /** Picks among the songs that the selected brand has, or among all if it has none. */
  function pickSong(songs: SavedSong[]): void {
    const playableSongs = songs.filter(song => isPlayableOn(resolveSong(song), selectedBrand));
    const candidates = playableSongs.length > 0 ? playableSongs : songs;
    randomPick.startPicking(
      createListPicker(candidates, song => song),
      candidates.length,
    );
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
      buildPracticeAction(createFavoritesPlaylist(formatFolderName(t, folder), favorites)),
      { icon: ListPlus, label: t('favorites.queueAll'), onPress: () => addToQueue(songs) },
      {
        icon: Dices,
        label: t('browse.pick.randomSong'),
        onPress: () => pickSong(songs),
      },
      {
        icon: Share2,
        label: t(folder ? 'favorites.shareFolder' : 'favorites.shareSongs'),
        onPress: () => setSharedTarget({ folder, favorites }),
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
      <ShareFolderSheet target={sharedTarget} onClose={() => setSharedTarget(undefined)} />
      <RandomSongSheet {...randomPick} />
    </>
  );
}
