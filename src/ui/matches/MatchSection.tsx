import Link from 'lucide-react-native/icons/link';
import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBrands } from '../../catalog/use-brands';
import { useOtherBrandResolver } from '../../catalog/use-saved-song';
import { createSavedSong, type SavedSong } from '../../songs/saved-song';
import type { SongSummary } from '../../songs/song';
import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { useBrandName } from '../components/use-brand-name';
import { usePushScreen } from '../navigation/use-push-screen';
import { spacing } from '../theme/metrics';
import { MatchRow } from './MatchRow';
import { useSongMatch } from './use-song-match';

const MAX_OFFERED_SONG_COUNT = 3;

interface MatchCardProps {
  savedSong: SavedSong;
  brand: string;
}

/** For each brand where `song` has no link, offers to choose its song there or to change the choice. */
export function MatchSection({ song }: { song: SongSummary }): ReactNode {
  const { t } = useTranslation();
  const getBrandName = useBrandName();
  const pushScreen = usePushScreen();
  const { selectedBrand } = useBrands();
  const savedSong = useMemo(() => createSavedSong(song), [song]);

  return useOtherBrandResolver()(savedSong).map(({ brand, song: brandSong, isUserMatch }) => {
    if (brandSong.brand === brand && !isUserMatch) {
      return null;
    }
    const textValues = { brand: getBrandName(brand), number: brandSong.number };
    const offersSongs = !isUserMatch && brand === selectedBrand;
    return (
      <View key={brand} style={styles.card}>
        <RowCard>
          <CardRow
            icon={isUserMatch ? Link : Search}
            title={t(isUserMatch ? 'matches.userMatch' : 'matches.notMatched', textValues)}
            detail={t(isUserMatch ? 'matches.change' : 'matches.find', textValues)}
            onPress={() => pushScreen('MatchSong', { savedSong, brand })}
          />
          {offersSongs && <ClosestSongRows savedSong={savedSong} brand={brand} />}
        </RowCard>
      </View>
    );
  });
}

function ClosestSongRows({ savedSong, brand }: MatchCardProps): ReactNode {
  const { closestSongs, chooseSong } = useSongMatch(savedSong, brand);
  return closestSongs
    .slice(0, MAX_OFFERED_SONG_COUNT)
    .map(song => (
      <MatchRow key={song.id} song={song} variant="compact" onChoose={() => chooseSong(song)} />
    ));
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
