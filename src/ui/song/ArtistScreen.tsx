import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useArtistSongs } from '../../catalog/use-artist-songs';
import { useSong } from '../../catalog/use-song';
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
  const songs = useArtistSongs(route.params.songId);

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
        keyExtractor={song => song.id}
        renderItem={({ item }) => <CatalogSongRow song={item} />}
      />
    </Screen>
  );
}
