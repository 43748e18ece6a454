import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useBannerAd } from '../../ads/ad-hooks';
import { useIsPurchasing } from '../../purchase/PurchaseProvider';
import type { Ad } from '../../services/ad-provider';
import { AppText } from '../components/AppText';
import { Sheet } from '../components/Sheet';
import { Touchable } from '../components/Touchable';
import { useIsKeyboardVisible } from '../components/use-is-keyboard-visible';
import { colors } from '../theme/colors';
import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { useEffectiveWidth } from '../theme/TextScaleProvider';
import { AdBadge } from './AdBadge';
import { AdReportForm } from './AdReportForm';
import { useAdContent } from './use-ad-content';

// The banner does not scroll and is never cut, so its text must leave room for the songs.
const MAX_FONT_SIZE_MULTIPLIER = 1.3;
const MIN_WIDTH_FOR_LEADING_BADGE = 290;

/** Occupies no space while there is no ad or the keyboard is open. */
export function AdBanner(): ReactNode {
  const ad = useBannerAd();
  const isKeyboardVisible = useIsKeyboardVisible();
  return ad && !isKeyboardVisible ? (
    <View testID="ad-banner" style={[surfaces.row, styles.banner]}>
      <AdButton ad={ad} />
      <ReportButton ad={ad} />
    </View>
  ) : null;
}

function AdButton({ ad }: { ad: Ad }): ReactNode {
  const { t } = useTranslation();
  const { headline, action } = useAdContent(ad);
  const isPurchasing = useIsPurchasing();
  // The badge then moves beside the action label, which leaves the headline a whole line.
  const isNarrow = useEffectiveWidth() < MIN_WIDTH_FOR_LEADING_BADGE;
  return (
    <Touchable
      role={ad.kind === 'campaign' ? 'link' : 'button'}
      aria-label={`${t('ads.badge')}, ${headline}, ${action.label}`}
      aria-busy={isPurchasing}
      disabled={isPurchasing}
      onPress={() => action.onPress()}
      style={styles.adButton}
    >
      {!isNarrow && <AdBadge />}
      <View style={styles.text}>
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          style={isNarrow ? styles.fullLine : styles.line}
        >
          {headline}
        </AppText>
        {isNarrow && <AdBadge />}
        <AppText
          variant="button"
          color="primary"
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          style={styles.line}
        >
          {action.label}
        </AppText>
      </View>
      {isPurchasing && <ActivityIndicator aria-hidden color={colors.primary} />}
    </Touchable>
  );
}

function ReportButton({ ad }: { ad: Ad }): ReactNode {
  const { t } = useTranslation();
  const { headline } = useAdContent(ad);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('ads.report.title')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.reportButton}
      >
        <Flag size={16} color={colors.textSecondary} />
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        title={t('ads.report.title')}
        subtitle={headline}
        onClose={() => setIsSheetVisible(false)}
      >
        <AdReportForm ad={ad} onReported={() => setIsSheetVisible(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 50,
    flexDirection: 'row',
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.sm,
  },
  adButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  // The action label moves under a headline that leaves it no room.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  line: { flexShrink: 1 },
  fullLine: { width: '100%' },
  reportButton: { alignItems: 'center', justifyContent: 'center' },
});
