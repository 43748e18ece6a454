import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useBannerAd } from '../../ads/ad-hooks';
import { usePurchase } from '../../purchase/PurchaseProvider';
import type { Ad } from '../../services/ad-provider';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useIsKeyboardVisible } from '../components/use-is-keyboard-visible';
import { colors } from '../theme/colors';
import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { useEffectiveWidth } from '../theme/TextScaleProvider';
import { AdBadge } from './AdBadge';
import { useAdContent } from './use-ad-content';

const MIN_WIDTH_FOR_ACTION_LABEL = 340;

/** Occupies no space while there is no ad or the keyboard is open. */
export function AdBanner(): ReactNode {
  const ad = useBannerAd();
  const isKeyboardVisible = useIsKeyboardVisible();
  return ad && !isKeyboardVisible ? <BannerButton ad={ad} /> : null;
}

function BannerButton({ ad }: { ad: Ad }): ReactNode {
  const { t } = useTranslation();
  const { headline, action } = useAdContent(ad);
  const isPurchasing = usePurchase(state => state.activeAction === 'purchase');
  return (
    <Touchable
      testID="ad-banner"
      role={ad.kind === 'campaign' ? 'link' : 'button'}
      aria-label={`${t('ads.badge')}, ${headline}, ${action.label}`}
      aria-busy={isPurchasing}
      disabled={isPurchasing}
      onPress={() => action.onPress()}
      style={[surfaces.row, styles.banner]}
    >
      <AdBadge />
      <AppText variant="caption" numberOfLines={2} style={styles.headline}>
        {headline}
      </AppText>
      {isPurchasing ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <ActionLabel label={action.label} />
      )}
    </Touchable>
  );
}

function ActionLabel({ label }: { label: string }): ReactNode {
  const isNarrow = useEffectiveWidth() < MIN_WIDTH_FOR_ACTION_LABEL;
  if (isNarrow) {
    return <ChevronRight size={20} color={colors.primary} />;
  }
  return (
    <AppText variant="button" color="primary">
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  headline: { flex: 1 },
});
