import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { formatNote, formatShortNote } from '../../browse/notes';
import { useBrands } from '../../catalog/use-brands';
import { useBrandIndex, useIsIndexIncomplete } from '../../search/SearchProvider';
import { useSettingsStore } from '../../settings/SettingsProvider';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { showToast } from '../components/show-toast';
import { SongRow } from '../components/SongRow';
import type { RootScreenProps } from '../navigation/routes';
import { FilteredSongList } from '../song/FilteredSongList';
import { IncompleteListNotice } from '../song/IncompleteListNotice';
import { MissingNotesState } from './MissingNotesState';
import { useSongsUpToNote } from './use-songs-up-to-note';

/** Makes the highest note of the chosen song the user's. */
export function NoteFromSongScreen({ navigation }: RootScreenProps<'NoteFromSong'>): ReactNode {
  const { t, i18n } = useTranslation();
  const settingsStore = useSettingsStore();
  const { selectedBrand } = useBrands();
  const brandIndex = useBrandIndex(selectedBrand);
  const isIncomplete = useIsIndexIncomplete(selectedBrand);
  const songs = useSongsUpToNote(brandIndex, Infinity);

  function saveNote(note: number): void {
    // The second tap of a double tap must not also leave the previous screen.
    if (!navigation.isFocused()) {
      return;
    }
    const { highestNote: previousNote, updateSettings } = settingsStore.getState();
    updateSettings({ highestNote: note });
    Keyboard.dismiss();
    navigation.goBack();
    showToast({
      icon: AudioLines,
      message: t('range.songChoice.saved', { note: formatNote(note) }),
      onUndo: () => updateSettings({ highestNote: previousNote }),
    });
  }

  return (
    <Screen>
      <CapsuleHeader title={t('range.songChoice.title')} onBack={navigation.goBack} />
      {brandIndex && isIncomplete && <IncompleteListNotice />}
      {songs?.items.length ? (
        <FilteredSongList
          {...songs}
          filterLabel={t('browse.filterLabel')}
          header={
            <Notice variant="strip" icon={AudioLines} message={t('range.songChoice.instruction')} />
          }
          renderRow={(song, terms) => (
            <SongRow
              role="button"
              song={song}
              terms={terms}
              detail={formatShortNote(song.highestNote!, i18n.language)}
              onPress={() => saveNote(song.highestNote!)}
            />
          )}
        />
      ) : (
        <MissingNotesState brandIndex={brandIndex} onBack={navigation.goBack} />
      )}
    </Screen>
  );
}
