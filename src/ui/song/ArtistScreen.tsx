import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPerformerSongs } from '../../search/brand-index';
import { useBrandIndex, useIsIndexIncomplete } from '../../search/SearchProvider';
import { findMainAlias } from '../../songs/readable-names';
import type { Song } from '../../songs/song';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { EmptyState } from '../components/EmptyState';
import { joinCaption } from '../components/format-caption';
import { Screen } from '../components/Screen';
import { SongListSkeleton } from '../components/SongListSkeleton';
import { useBrandName } from '../components/use-brand-name';
import type { RootScreenProps } from '../navigation/routes';
import { useTabAction } from '../navigation/use-tab-action';
import { CatalogSongRow } from './CatalogSongRow';
import { FilteredSongList, getDecodedSong } from './FilteredSongList';
import { IncompleteListNotice } from './IncompleteListNotice';

export function ArtistScreen({ navigation, route }: RootScreenProps<'Artist'>): ReactNode {
  const { performerId, brand } = route.params;
  const { t, i18n } = useTranslation();
  const searchAction = useTabAction('Search');
  const brandName = useBrandName()(brand);
  const brandIndex = useBrandIndex(brand);
  const isIncomplete = useIsIndexIncomplete(brand);
  const songs = useMemo(
    () => brandIndex && listPerformerSongs(brandIndex, performerId),
    [brandIndex, performerId],
  );
  const firstSong = songs?.[0];
  const performer = firstSong?.performers.find(({ id }) => id === performerId);
  const countKey = isIncomplete ? 'catalog.songCountSoFar' : 'common.songCount';

  function renderSongs(performerSongs: Song[]): ReactNode {
    return performerSongs.length === 0 ? (
      <EmptyState icon={MicVocal} title={t('catalog.artist.noSongs')} action={searchAction} />
    ) : (
      <FilteredSongList
        items={performerSongs}
        getSong={getDecodedSong}
        renderRow={(song, terms) => (
          <CatalogSongRow
            song={song}
            terms={terms}
            showsArtist={song.performers.length > 1 || Boolean(song.series)}
          />
        )}
      />
    );
  }

  return (
    <Screen>
      <CapsuleHeader
        title={performer?.name}
        subtitle={firstSong && performer && findMainAlias(performer, firstSong, i18n.language)}
        subtitleSuffix={performer && joinCaption(brandName, t(countKey, { count: songs?.length }))}
        onBack={navigation.goBack}
      />
      {isIncomplete && <IncompleteListNotice />}
      {songs ? renderSongs(songs) : <SongListSkeleton />}
    </Screen>
  );
}
