import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSong } from '../../catalog/use-songs';
import { listPerformerSongs } from '../../search/brand-index';
import { useBrandIndex } from '../../search/SearchProvider';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { Screen } from '../components/Screen';
import { SongListSkeleton } from '../components/SongListSkeleton';
import { useBrandName } from '../components/use-brand-name';
import type { RootScreenProps } from '../navigation/routes';
import { CatalogSongRow } from './CatalogSongRow';
import { MissingSongState } from './MissingSongState';
import { SongList } from './SongList';

export function ArtistScreen({ navigation, route }: RootScreenProps<'Artist'>): ReactNode {
  const { t } = useTranslation();
  const getBrandName = useBrandName();
  const songState = useSong(route.params.songId);
  const song = songState.status === 'available' ? songState.song : undefined;
  const brandIndex = useBrandIndex(song?.brand ?? null);
  const songs = useMemo(
    () => brandIndex && listPerformerSongs(brandIndex, song?.performers[0]?.id ?? ''),
    [brandIndex, song],
  );

  if (songState.status !== 'available' || songs === null) {
    return (
      <Screen>
        <CapsuleHeader onBack={navigation.goBack} />
        {songState.status === 'missing' ? <MissingSongState /> : <SongListSkeleton />}
      </Screen>
    );
  }

  const { artist, brand } = songState.song;
  return (
    <Screen>
      <CapsuleHeader
        title={artist}
        subtitle={`${getBrandName(brand)} · ${t('common.songCount', { count: songs.length })}`}
        onBack={navigation.goBack}
      />
      <SongList
        contentKey={route.params.songId}
        data={songs}
        keyExtractor={item => item.id}
        renderItem={({ item }) => <CatalogSongRow song={item} />}
      />
    </Screen>
  );
}
