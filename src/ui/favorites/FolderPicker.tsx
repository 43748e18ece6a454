import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavorites, useFavorite } from '../../favorites/FavoritesProvider';
import { applyFolderSelection } from '../../favorites/folder-selection';
import { generateRecordIdentity } from '../../favorites/record-identity';
import type { VideoRef } from '../../services/video-search';
import { useSettings } from '../../settings/SettingsProvider';
import { getMainTitle, type SongSummary } from '../../songs/song';
import { formatSongName } from '../../songs/song-display';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Sheet } from '../components/Sheet';
import { TextField } from '../components/TextField';
import { FolderCheckboxList } from './FolderCheckboxList';
import { useEditSubmit, getErrorMessage } from './use-collection-edit';
import { usePickerDraft } from './use-picker-draft';

interface FolderPickerProps {
  song: SongSummary;
  /** Saved together with the favorite. */
  video?: VideoRef;
  isVisible: boolean;
  onClose: () => void;
}

export function FolderPicker({ song, video, isVisible, onClose }: FolderPickerProps): ReactNode {
  const { t } = useTranslation();
  const folders = useFavorites(state => state.collection.folders);
  const favorite = useFavorite(song);
  const draft = usePickerDraft(folders, favorite);
  const { isSubmitting, submitEdit } = useEditSubmit(onClose);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const hasNoFolder = draft.folderIds.length === 0 && !draft.hasTypedName;
  const removesFavorite = hasNoFolder && favorite !== undefined;
  const needsFolder = hasNoFolder && video !== undefined;

  function saveSelection(): void {
    const draftSelection = draft.commitTypedName();
    if (!draftSelection || isSubmitting) {
      return;
    }
    const selection = {
      ...draftSelection,
      // The favorite can be that of a song which the user matched with `song`.
      song: favorite?.songSnapshot ?? song,
      video,
      favoriteIdentity: generateRecordIdentity(),
    };
    const lastFolderId = selection.folderIds.filter(id => !favorite?.folderIds.includes(id)).at(-1);
    if (lastFolderId !== undefined) {
      updateSettings({ lastFolderId });
    }
    submitEdit(
      collection => applyFolderSelection(collection, selection),
      removesFavorite
        ? t('favorites.songRemoved', { title: getMainTitle(song) })
        : video && t('videos.saved'),
    );
  }

  const footer = (
    <>
      <TextField
        key={draft.newFolders.length}
        label={t('favorites.newFolder')}
        placeholder={t('favorites.newFolderPlaceholder')}
        returnKeyType="done"
        error={draft.errorCode && getErrorMessage(t, draft.errorCode)}
        onChangeText={draft.setTypedName}
        onSubmitEditing={draft.commitTypedName}
        trailing={
          draft.hasTypedName && (
            <IconButton
              icon={Plus}
              label={t('favorites.addFolder')}
              color="primary"
              onPress={draft.commitTypedName}
            />
          )
        }
      />
      {(removesFavorite || needsFolder) && (
        <AppText accessibilityLiveRegion="polite" variant="caption" color="error" isCentered>
          {t(needsFolder ? 'videos.needsFolder' : 'favorites.removalWarning')}
        </AppText>
      )}
      <Button label={t('common.save')} isDisabled={needsFolder} onPress={saveSelection} />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('favorites.pickerTitle')}
      subtitle={formatSongName(song)}
      revealsEnd={draft.newFolders.length > 0}
      footer={footer}
      onClose={onClose}
      onDismissed={draft.resetDraft}
    >
      <FolderCheckboxList
        checkedFolderIds={draft.folderIds}
        newFolders={draft.newFolders}
        onToggle={draft.toggleFolder}
      />
    </Sheet>
  );
}
