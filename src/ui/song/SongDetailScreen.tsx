import type { ReactNode } from 'react';

import { useSong } from '../../catalog/use-song';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { Screen } from '../components/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { MissingSongState } from './MissingSongState';
import { SongDetail } from './SongDetail';
import { SongDetailSkeleton } from './SongDetailSkeleton';

export function SongDetailScreen({ navigation, route }: RootScreenProps<'SongDetail'>): ReactNode {
  const songState = useSong(route.params.songId);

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
