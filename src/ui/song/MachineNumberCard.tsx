import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOtherBrandResolver } from '../../catalog/use-saved-song';
import { isPlayableOn } from '../../songs/resolve-saved-song';
import type { SongSummary } from '../../songs/song';
import { AppText } from '../components/AppText';
import { BrandedNumber } from '../components/BrandedNumber';
import { Card } from '../components/Card';
import { MachineNumber } from '../components/MachineNumber';
import { useBrandName } from '../components/use-brand-name';
import { spacing } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';

const MIN_WIDTH_FOR_ONE_ROW = 325;

interface MachineNumberCardProps {
  song: SongSummary;
  /** Content under the numbers. */
  children?: ReactNode;
}

export function MachineNumberCard({ song, children }: MachineNumberCardProps): ReactNode {
  const { t } = useTranslation();
  const getBrandName = useBrandName();
  const isOneRow = useEffectiveWidth() >= MIN_WIDTH_FOR_ONE_ROW;
  const otherResults = useOtherBrandResolver()(song);
  const otherSongs = otherResults
    .filter(result => isPlayableOn(result, result.brand))
    .map(result => result.song);
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="label" color="textSecondary">
          {t('catalog.song.machineNumber', { brand: getBrandName(song.brand) })}
        </AppText>
        <View style={isOneRow && styles.numberRow}>
          <MachineNumber number={song.number} size="large" />
          {otherSongs.map(otherSong => (
            <BrandedNumber
              key={otherSong.id}
              song={otherSong}
              isInline={!isOneRow}
              color="textPrimary"
              style={[styles.equivalentNumber, isOneRow && styles.trailingNumber]}
            />
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  numberRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.lg,
  },
  equivalentNumber: { paddingBottom: 6 },
  trailingNumber: { marginLeft: 'auto' },
});
