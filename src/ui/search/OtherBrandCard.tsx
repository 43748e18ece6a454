import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Song } from '../../songs/song';
import { AppText } from '../components/AppText';
import { RowCard } from '../components/Card';
import { useBrandName } from '../components/use-brand-name';
import { CatalogSongRow } from '../song/CatalogSongRow';
import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';

interface OtherBrandCardProps {
  song: Song;
  searchedBrand: string;
  onOpen: () => void;
}

export function OtherBrandCard({ song, searchedBrand, onOpen }: OtherBrandCardProps): ReactNode {
  const { t } = useTranslation();
  const getBrandName = useBrandName();
  const brandNames = { brand: getBrandName(searchedBrand), otherBrand: getBrandName(song.brand) };
  return (
    <View style={styles.container}>
      <RowCard>
        <View style={styles.heading}>
          <Info size={18} color={colors.primary} />
          <AppText role="heading" variant="button" style={styles.message}>
            {t('search.otherBrand', brandNames)}
          </AppText>
        </View>
        <CatalogSongRow song={song} variant="compact" onOpen={onOpen} />
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  message: { flex: 1 },
});
