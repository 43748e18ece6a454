import type { ReactNode } from 'react';

import { useSong } from '../../catalog/use-songs';
import { useFavoriteSnapshot } from '../../favorites/use-favorite-snapshot';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { Screen } from '../components/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { MissingSongState } from './MissingSongState';
import { SongDetail } from './SongDetail';
import { SongDetailSkeleton } from './SongDetailSkeleton';

export function SongDetailScreen({ navigation, route }: RootScreenProps<'SongDetail'>): ReactNode {
  const { songId, favoriteId } = route.params;
  const songState = useSong(songId);
  const snapshot = useFavoriteSnapshot(songId, favoriteId);

  if (snapshot) {
    return (
      <Screen>
        <SongDetail {...snapshot} />
      </Screen>
    );
  }
  if (songState.status === 'available') {
    return (
      <Screen>
        <SongDetail song={songState.song} source="catalog" />
      </Screen>
    );
  }
  return (
    <Screen>
      <CapsuleHeader onBack={navigation.goBack} />
      {songState.status === 'loading' ? <SongDetailSkeleton /> : <MissingSongState />}
    </Screen>
  );
}
