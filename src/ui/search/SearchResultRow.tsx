import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Layers from 'lucide-react-native/icons/layers';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRowSong, listOtherVersions, type BrandIndex } from '../../search/brand-index';
import { getOriginalRow } from '../../search/index/search-index';
import type { Term } from '../../search/ranking';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { CatalogSongRow } from '../song/CatalogSongRow';
import { VersionRow } from '../song/VersionRow';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';

interface SearchResultRowProps {
  brandIndex: BrandIndex;
  row: number;
  terms: readonly Term[] | undefined;
  isExpanded: boolean;
  onToggleVersions: (row: number) => void;
  onOpen: () => void;
}

/** A result, with its other versions folded under it if it is their original. */
export const SearchResultRow = memo(function SearchResultRowView({
  brandIndex,
  row,
  terms,
  isExpanded,
  onToggleVersions,
  onOpen,
}: SearchResultRowProps): ReactNode {
  const { t } = useTranslation();
  const song = getRowSong(brandIndex, row);
  const isOriginal = getOriginalRow(brandIndex.index, row) === row;
  const versions = isOriginal ? listOtherVersions(brandIndex, row) : [];
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <View style={versions.length > 0 && styles.group}>
      <CatalogSongRow song={song} terms={terms} onOpen={onOpen} />
      {versions.length > 0 && (
        <View style={styles.versions}>
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => onToggleVersions(row)}
            style={styles.toggle}
          >
            <Layers size={16} color={colors.textSecondary} />
            <AppText variant="button" color="textSecondary" style={styles.toggleLabel}>
              {t('search.moreVersions', { count: versions.length })}
            </AppText>
            <Chevron size={18} color={colors.textSecondary} />
          </Touchable>
          {isExpanded &&
            versions.map(version => (
              <View key={version.id} style={styles.dividedRow}>
                <VersionRow song={version} parentSong={song} onOpen={onOpen} />
              </View>
            ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  group: { borderRadius: radii.row, backgroundColor: colors.surfaceGroup },
  versions: { paddingHorizontal: spacing.lg },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  toggleLabel: { flex: 1 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.outline },
});
