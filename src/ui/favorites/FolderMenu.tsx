import Dices from 'lucide-react-native/icons/dices';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrands } from '../../catalog/use-brands';
import { useSongResolver } from '../../catalog/use-saved-song';
import { type Favorite, type Folder, listFolderFavorites } from '../../favorites/collection';
import type { FolderSummary } from '../../favorites/FavoritesProvider';
import { deleteFolder } from '../../favorites/folder-operations';
import { listRandomCandidates, pickRandomFavorite } from '../../favorites/pick-random-favorite';
import { isPlayableOn } from '../../songs/resolve-saved-song';
import { MenuSheet, type MenuItem } from '../components/MenuSheet';
import { FolderNameSheet } from './FolderNameSheet';
import { formatFolderName } from './format-text';
import { RandomSongSheet } from './RandomSongSheet';
import { useCollectionEdit } from './use-collection-edit';
import { useShareSongs } from './use-share-songs';

interface FolderMenuProps {
  /** Undefined while the menu is closed. */
  folder: FolderSummary | undefined;
  onClose: () => void;
}

/** The folder menu and the sheets that its items open. */
export function FolderMenu({ folder: menuFolder, onClose }: FolderMenuProps): ReactNode {
  const { t } = useTranslation();
  const { selectedBrand } = useBrands();
  const resolveSong = useSongResolver();
  const editCollection = useCollectionEdit();
  const shareSongs = useShareSongs();
  const [renamedFolder, setRenamedFolder] = useState<Folder>();
  const [randomPick, setRandomPick] = useState<{ candidates: Favorite[]; favorite?: Favorite }>();

  function isPlayable({ songSnapshot }: Favorite): boolean {
    return isPlayableOn(resolveSong(songSnapshot), selectedBrand);
  }

  function pickSong(candidates: Favorite[]): void {
    setRandomPick({ candidates, favorite: pickRandomFavorite(candidates, randomPick?.favorite) });
  }

  function shareFolder(folder: FolderSummary): void {
    const favorites = listFolderFavorites(folder.favorites, folder.id);
    const songs = favorites.map(favorite => favorite.songSnapshot);
    shareSongs(songs, { heading: formatFolderName(t, folder) });
  }

  function deleteWithUndo({ id, name, favorites }: FolderSummary): void {
    const movedCount = favorites.filter(favorite => favorite.folderIds.length === 1).length;
    editCollection(
      collection => deleteFolder(collection, id),
      movedCount > 0
        ? t('favorites.folderDeletedWithSongs', { name, count: movedCount })
        : t('favorites.folderDeleted', { name }),
    );
  }

  function listMenuItems(folder: FolderSummary): MenuItem[] {
    const songItems = [
      {
        icon: Dices,
        label: t('favorites.pickRandomSong'),
        onPress: () => pickSong(listRandomCandidates(folder.favorites, isPlayable)),
      },
      { icon: Share2, label: t('favorites.shareFolder'), onPress: () => shareFolder(folder) },
    ];
    const editItems = [
      { icon: Pencil, label: t('favorites.rename'), onPress: () => setRenamedFolder(folder) },
      {
        icon: Trash2,
        label: t('favorites.deleteFolder'),
        isDestructive: true,
        onPress: () => deleteWithUndo(folder),
      },
    ];
    return [
      ...(folder.favorites.length > 0 ? songItems : []),
      ...(folder.isDefault ? [] : editItems),
    ];
  }

  return (
    <>
      <MenuSheet
        isVisible={menuFolder !== undefined}
        title={menuFolder ? formatFolderName(t, menuFolder) : ''}
        subtitle={menuFolder && t('common.songCount', { count: menuFolder.favorites.length })}
        items={menuFolder ? listMenuItems(menuFolder) : []}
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
