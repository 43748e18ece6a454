import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VoiceFailure } from '../../voice/voice-search-store';
import { EmptyStateContent } from '../components/EmptyState';
import { useAnnouncement } from '../components/use-announcement';
import { spacing } from '../theme/metrics';

const FAILURE_ICONS: Record<VoiceFailure, LucideIcon> = {
  no_speech: AudioLines,
  network: WifiOff,
  unavailable: MicOff,
  service_permission_denied: MicOff,
  recognition_failed: CircleAlert,
};

export function VoiceFailureView({ failure }: { failure: VoiceFailure }): ReactNode {
  const { t } = useTranslation();
  const title = t(`voice.failures.${failure}.title`);
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <EmptyStateContent
        icon={FAILURE_ICONS[failure]}
        title={title}
        message={t(`voice.failures.${failure}.message`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm },
});
