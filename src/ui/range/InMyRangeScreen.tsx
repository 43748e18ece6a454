import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNote, formatShortNote } from '../../browse/notes';
import { useBrands } from '../../catalog/use-brands';
import { hasHighestNotes } from '../../search/index/search-index';
import { useBrandIndex, useIsIndexIncomplete } from '../../search/SearchProvider';
import { useSettings } from '../../settings/SettingsProvider';
import { ListHeader } from '../browse/ListHeader';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { CatalogSongRow } from '../song/CatalogSongRow';
import { FilteredSongList } from '../song/FilteredSongList';
import { IncompleteListNotice } from '../song/IncompleteListNotice';
import { MissingNotesState } from './MissingNotesState';
import { useSongsUpToNote } from './use-songs-up-to-note';
import { UserNoteSheet } from './UserNoteSheet';

export function InMyRangeScreen({ navigation }: RootScreenProps<'InMyRange'>): ReactNode {
  const { t, i18n } = useTranslation();
  const { selectedBrand } = useBrands();
  const brandIndex = useBrandIndex(selectedBrand);
  const isIncomplete = useIsIndexIncomplete(selectedBrand);
  const userNote = useSettings(settings => settings.highestNote);
  const songs = useSongsUpToNote(brandIndex, userNote);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = () => setIsSheetVisible(true);

  function renderSongs(): ReactNode {
    if (brandIndex === null || !hasHighestNotes(brandIndex.index)) {
      return <MissingNotesState brandIndex={brandIndex} onBack={navigation.goBack} />;
    }
    if (userNote === null) {
      return (
        <EmptyState
          icon={AudioLines}
          title={t('range.list.unsetTitle')}
          message={t('range.list.unsetMessage')}
          action={{ label: t('range.list.setNote'), onPress: openSheet }}
        />
      );
    }
    if (!songs?.items.length) {
      return (
        <EmptyState
          icon={AudioLines}
          title={t('range.list.emptyTitle', { note: formatShortNote(userNote, i18n.language) })}
          message={t('range.list.emptyMessage')}
          action={{ label: t('range.list.changeNote'), onPress: openSheet }}
        />
      );
    }
    return (
      <FilteredSongList
        {...songs}
        contentKey={`${selectedBrand}/${userNote}`}
        filterLabel={t('browse.filterLabel')}
        header={
          <Notice
            variant="strip"
            icon={AudioLines}
            message={t('range.list.upTo', { note: formatNote(userNote) })}
            action={{ label: t('range.list.change'), onPress: openSheet }}
          />
        }
        renderRow={(song, terms) => (
          <CatalogSongRow
            song={song}
            terms={terms}
            detail={formatShortNote(song.highestNote!, i18n.language)}
          />
        )}
      />
    );
  }

  return (
    <Screen>
      <ListHeader
        title={t('range.list.title')}
        subtitle={songs && t('common.songCount', { count: songs.items.length })}
        songs={songs}
      />
      {brandIndex && isIncomplete && <IncompleteListNotice />}
      {renderSongs()}
      <UserNoteSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}
