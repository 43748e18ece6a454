import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBrands } from '../../catalog/use-brands';
import type { SongSummary } from '../../songs/song';
import { formatSongTitle } from '../../songs/song-display';
import { AppText } from '../components/AppText';
import { Artwork, useShowsArtwork } from '../components/Artwork';
import { BrandedNumber } from '../components/BrandedNumber';
import { formatReadableCredit } from '../components/format-caption';
import { MachineNumber } from '../components/MachineNumber';
import { hasLongTitle } from '../components/SongTitle';
import { spacing } from '../theme/metrics';

const ARTWORK_SIZE = 56;

export function SongSheetHeading({ song }: { song: SongSummary }): ReactNode {
  const { t, i18n } = useTranslation();
  const showsArtwork = useShowsArtwork();
  const { selectedBrand } = useBrands();
  return (
    <View style={styles.heading}>
      {showsArtwork && <Artwork song={song} size={ARTWORK_SIZE} />}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={showsArtwork && !hasLongTitle(song) ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {formatSongTitle(song)}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {formatReadableCredit(t, song, i18n.language)}
        </AppText>
      </View>
      {song.brand === selectedBrand ? (
        <MachineNumber number={song.number} size={showsArtwork ? 'medium' : 'small'} />
      ) : (
        <BrandedNumber song={song} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
