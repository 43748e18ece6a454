import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { PulsingRing } from './PulsingRing';

const BUTTON_SIZE = 84;
const INNER_RING_SIZE = 116;
const OUTER_RING_SIZE = 156;
const MAX_DISPLAY_TRANSCRIPT_LENGTH = 14;

interface ListeningViewProps {
  isRecording: boolean;
  transcript: string;
  onAccept: () => void;
}

export function ListeningView({
  isRecording,
  transcript,
  onAccept,
}: ListeningViewProps): ReactNode {
  const { t } = useTranslation();
  const hasTranscript = transcript !== '';
  const placeholder = isRecording ? t('voice.speakNow') : t('voice.starting');

  return (
    <View style={styles.container}>
      <AppText role="heading" variant="label" color="textSecondary">
        {t('voice.listening')}
      </AppText>
      {/* Not a live region: the recognizer would transcribe the screen reader's speech. */}
      <AppText
        variant={transcript.length > MAX_DISPLAY_TRANSCRIPT_LENGTH ? 'heading' : 'display'}
        color={hasTranscript ? 'textPrimary' : 'textSecondary'}
        isCentered
        numberOfLines={3}
      >
        {hasTranscript ? transcript : placeholder}
      </AppText>
      <View style={styles.rings}>
        <PulsingRing size={OUTER_RING_SIZE} opacity={0.09} delayMs={180} isActive={isRecording} />
        <PulsingRing size={INNER_RING_SIZE} opacity={0.2} delayMs={0} isActive={isRecording} />
        <Touchable
          aria-label={t('voice.searchNow')}
          disabled={!hasTranscript}
          onPress={onAccept}
          style={styles.button}
        >
          <Mic size={36} color={colors.onPrimary} />
        </Touchable>
      </View>
      <AppText color="textSecondary" isCentered>
        {t('voice.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xl },
  rings: {
    width: OUTER_RING_SIZE,
    height: OUTER_RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.primary,
  },
});
