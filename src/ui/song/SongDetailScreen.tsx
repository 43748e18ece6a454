import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useResolvedSong } from '../../catalog/use-saved-song';
import { useSong } from '../../catalog/use-songs';
import type { SavedSong } from '../../songs/saved-song';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { Screen } from '../components/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { MissingSongState } from './MissingSongState';
import { SongDetail } from './SongDetail';
import { SongDetailSkeleton } from './SongDetailSkeleton';

export function SongDetailScreen({ route: { params } }: RootScreenProps<'SongDetail'>): ReactNode {
  return (
    <Screen>
      {'savedSong' in params ? (
        <SavedSongDetail savedSong={params.savedSong} />
      ) : (
        <CatalogSongDetail songId={params.songId} />
      )}
    </Screen>
  );
}

function SavedSongDetail({ savedSong }: { savedSong: SavedSong }): ReactNode {
  const { song, status } = useResolvedSong(savedSong);
  return <SongDetail song={song} isRemoved={status === 'removed'} />;
}

function CatalogSongDetail({ songId }: { songId: string }): ReactNode {
  const navigation = useNavigation();
  const songState = useSong(songId);
  if (songState.status === 'available') {
    return <SongDetail song={songState.song} />;
  }
  return (
    <>
      <CapsuleHeader onBack={navigation.goBack} />
      {songState.status === 'loading' ? <SongDetailSkeleton /> : <MissingSongState />}
    </>
  );
}
