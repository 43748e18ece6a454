import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useFavorite, useFavorites } from '../../favorites/FavoritesProvider';
import { saveToFolder } from '../../favorites/folder-selection';
import { generateRecordIdentity } from '../../favorites/record-identity';
import { useSettings } from '../../settings/SettingsProvider';
import { getMainTitle, type SongSummary } from '../../songs/song';
import { Button } from '../components/Button';
import { formatFolderName } from '../favorites/format-text';
import { useCollectionEdit } from '../favorites/use-collection-edit';

interface QuickSaveButtonProps {
  song: SongSummary;
  onSave: () => void;
  /** Called for a press while the song is in the folder already. */
  onEdit: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Saves `song` to the last used folder, or to Unsorted if there is none. */
export function QuickSaveButton({ song, onSave, onEdit, style }: QuickSaveButtonProps): ReactNode {
  const { t } = useTranslation();
  const editCollection = useCollectionEdit();
  const favorite = useFavorite(song);
  const lastFolderId = useSettings(settings => settings.lastFolderId);
  const folders = useFavorites(state => state.collection.folders);
  // Unsorted is not offered for a song that has a folder.
  const folder =
    folders.find(({ id, isDefault }) => id === lastFolderId && !isDefault) ??
    folders.find(({ id, isDefault }) => (favorite ? favorite.folderIds.includes(id) : isDefault));
  if (!folder) {
    return null;
  }
  const name = formatFolderName(t, folder);
  const isSaved = favorite?.folderIds.includes(folder.id) ?? false;

  function saveSong(folderId: string): void {
    const identity = generateRecordIdentity();
    onSave();
    editCollection(
      collection => saveToFolder(collection, favorite?.songSnapshot ?? song, folderId, identity),
      t('songActions.saved', { title: getMainTitle(song), name }),
    );
  }

  return (
    <Button
      icon={Star}
      iconColor={isSaved ? 'primary' : undefined}
      isIconFilled={isSaved}
      label={t(isSaved ? 'songActions.savedIn' : 'songActions.saveTo', { name })}
      variant="secondary"
      onPress={isSaved ? onEdit : () => saveSong(folder.id)}
      style={style}
    />
  );
}
