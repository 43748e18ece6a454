import Megaphone from 'lucide-react-native/icons/megaphone';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { colors } from '../theme/colors';
import { getArtworkGradient } from '../theme/get-artwork-gradient';
import { radii, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { AdArtwork } from './AdArtwork';
import { AdBadge } from './AdBadge';
import type { AdContent } from './use-ad-content';

const PROMOTION_GRADIENT = [colors.primary, colors.backgroundGradientStart] as const;

interface InterstitialContentProps {
  content: AdContent;
  isPromotion: boolean;
  onAccept: () => void;
  onClose: () => void;
}

export function InterstitialContent({
  content: { headline, body, imageUrl, action },
  isPromotion,
  onAccept,
  onClose,
}: InterstitialContentProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View style={styles.header}>
        <AdBadge />
        <IconButton
          icon={X}
          label={t('ads.closeAd')}
          onPress={onClose}
          style={[surfaces.translucent, styles.closeButton]}
        />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AdArtwork
          icon={isPromotion ? MicVocal : Megaphone}
          gradient={isPromotion ? PROMOTION_GRADIENT : getArtworkGradient(headline)}
          imageUrl={imageUrl}
        />
        <AppText role="heading" variant="heading" isCentered style={styles.headline}>
          {headline}
        </AppText>
        {body ? (
          <AppText color="textSecondary" isCentered>
            {body}
          </AppText>
        ) : null}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <Button label={action.label} onPress={onAccept} />
        <Button label={t('common.close')} variant="secondary" onPress={onClose} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xxl,
    paddingRight: SCREEN_MARGIN,
  },
  closeButton: { borderRadius: radii.capsule },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.lg,
  },
  headline: { marginTop: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
