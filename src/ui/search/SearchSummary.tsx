import type { TFunction } from 'i18next';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRowSong, type BrandIndex } from '../../search/brand-index';
import { isSoundMatch } from '../../search/highlights';
import type { SearchResponse } from '../../search/search-songs';
import { useIsOnline } from '../../services/device-status';
import { AppText } from '../components/AppText';
import { SectionLabel } from '../components/SectionLabel';
import { colors } from '../theme/colors';

interface SearchSummaryProps {
  brandIndex: BrandIndex;
  response: SearchResponse;
  query: string;
}

function describeResults(
  { brandIndex, response, query }: SearchSummaryProps,
  t: TFunction,
): string {
  const { results, songCount: count, isApproximate, isTruncated } = response;
  const [bestMatch] = results;
  const countText = t(isTruncated ? 'search.firstResults' : 'common.songCount', { count });
  if (isApproximate) {
    return `${t('search.similarResults')} · ${countText}`;
  }
  const isFoundBySound =
    bestMatch && isSoundMatch(getRowSong(brandIndex, bestMatch.row), bestMatch, query);
  return isFoundBySound && !isTruncated ? t('search.soundsLike', { query }) : countText;
}

/** The line above the results: their count or how they were found, and whether they are offline. */
export function SearchSummary(props: SearchSummaryProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { songCount, artistCard, isApproximate } = props.response;
  const needsDescription = artistCard ? isApproximate : songCount > 0;
  if (isOnline && !needsDescription) {
    return null;
  }

  return (
    <View aria-live="polite" style={styles.summary}>
      <SectionLabel
        text={artistCard && !isApproximate ? t('search.artist') : describeResults(props, t)}
      >
        {!isOnline && (
          <View style={styles.offlineMark}>
            <WifiOff size={14} color={colors.primary} />
            <AppText variant="caption">{t('search.offlineResults')}</AppText>
          </View>
        )}
      </SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: 2 },
  offlineMark: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 7 },
});
