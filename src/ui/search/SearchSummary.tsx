import type { TFunction } from 'i18next';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SearchResponse } from '../../search/search-songs';
import { useIsOnline } from '../../services/device-status';
import { AppText } from '../components/AppText';
import { SectionLabel } from '../components/SectionLabel';
import { colors } from '../theme/colors';
import { SCREEN_MARGIN, spacing } from '../theme/metrics';

function describeResults(
  { songCount: count, isApproximate, isTruncated }: SearchResponse,
  t: TFunction,
): string {
  const countText = isTruncated
    ? t('search.firstResults', { count })
    : t('common.songCount', { count });
  return isApproximate ? `${t('search.similarResults')} · ${countText}` : countText;
}

/** The line above the results: their count, and whether they are approximate or offline. */
export function SearchSummary({ response }: { response: SearchResponse }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && response.songCount === 0) {
    return null;
  }

  return (
    <View aria-live="polite" style={styles.summary}>
      <SectionLabel text={describeResults(response, t)}>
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
  // The label's bottom padding overlaps the list's top padding.
  summary: { marginTop: spacing.md, marginBottom: -spacing.sm, marginHorizontal: SCREEN_MARGIN },
  offlineMark: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 7 },
});
