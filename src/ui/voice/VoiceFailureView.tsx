import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { VoiceFailure } from '../../voice/voice-search-store';
import { AppText } from '../components/AppText';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';

const FAILURE_ICONS: Record<VoiceFailure, LucideIcon> = {
  no_speech: AudioLines,
  network: WifiOff,
  unavailable: MicOff,
  recognition_failed: CircleAlert,
};

export function VoiceFailureView({ failure }: { failure: VoiceFailure }): ReactNode {
  const { t } = useTranslation();
  const Icon = FAILURE_ICONS[failure];
  const title = t(`voice.failures.${failure}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.container}>
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <Icon size={36} color={colors.primary} />
        </View>
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {t(`voice.failures.${failure}.message`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  outerRing: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.capsule,
    backgroundColor: colors.primaryContainerSubtle,
  },
  innerRing: {
    padding: spacing.xxl,
    borderRadius: radii.capsule,
    backgroundColor: colors.primaryContainer,
  },
});
