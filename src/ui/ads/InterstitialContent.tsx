import Megaphone from 'lucide-react-native/icons/megaphone';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Ad } from '../../services/ad-provider';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { TextButton } from '../components/TextButton';
import { useIsLandscape } from '../components/use-is-landscape';
import { colors } from '../theme/colors';
import { getArtworkGradient } from '../theme/get-artwork-gradient';
import { radii, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { AdArtwork } from './AdArtwork';
import { AdBadge } from './AdBadge';
import { AdReportForm } from './AdReportForm';
import type { AdContent } from './use-ad-content';

const PROMOTION_GRADIENT = [colors.primary, colors.backgroundGradientStart] as const;

interface InterstitialContentProps {
  ad: Ad;
  content: AdContent;
  onAccept: () => void;
  onClose: () => void;
}

/** The report form replaces the ad, because a sheet cannot open over this modal. */
export function InterstitialContent({
  ad,
  content,
  onAccept,
  onClose,
}: InterstitialContentProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const buttonStyle = isLandscape && styles.flexible;
  const [isReporting, setIsReporting] = useState(false);
  return (
    <Screen>
      <View style={styles.header}>
        <AdBadge />
        {!isReporting && (
          <TextButton label={t('ads.report.title')} onPress={() => setIsReporting(true)} />
        )}
        <IconButton
          icon={X}
          label={t('ads.closeAd')}
          onPress={onClose}
          style={[surfaces.translucent, styles.closeButton]}
        />
      </View>
      {isReporting ? (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.form}>
          <AppText role="heading" variant="heading" isCentered>
            {t('ads.report.title')}
          </AppText>
          <AdReportForm ad={ad} onReported={onClose} />
        </ScrollView>
      ) : (
        <AdMessage
          content={content}
          isPromotion={ad.kind === 'remove_ads_promotion'}
          isLandscape={isLandscape}
        />
      )}
      <View
        style={[
          styles.footer,
          isLandscape && styles.row,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        {!isReporting && (
          <Button label={content.action.label} onPress={onAccept} style={buttonStyle} />
        )}
        <Button
          label={t('common.close')}
          variant="secondary"
          onPress={onClose}
          style={buttonStyle}
        />
      </View>
    </Screen>
  );
}

interface AdMessageProps {
  content: AdContent;
  isPromotion: boolean;
  isLandscape: boolean;
}

function AdMessage({
  content: { headline, body, imageUrl },
  isPromotion,
  isLandscape,
}: AdMessageProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, isLandscape && styles.row]}
    >
      <AdArtwork
        icon={isPromotion ? MicVocal : Megaphone}
        gradient={isPromotion ? PROMOTION_GRADIENT : getArtworkGradient(headline)}
        imageUrl={imageUrl}
      />
      <View style={[styles.text, isLandscape && styles.flexible]}>
        <AppText role="heading" variant="heading" isCentered>
          {headline}
        </AppText>
        {body ? (
          <AppText color="textSecondary" isCentered>
            {body}
          </AppText>
        ) : null}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xxl,
    paddingRight: SCREEN_MARGIN,
  },
  closeButton: { marginLeft: 'auto', borderRadius: radii.capsule },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.lg,
  },
  form: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: SCREEN_MARGIN },
  text: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
