import Minimize from 'lucide-react-native/icons/minimize';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { colors } from '../theme/colors';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/metrics';

interface FullScreenRailProps {
  keyLabel?: string;
  onExit: () => void;
  children?: ReactNode;
}

/** The controls beside the full-screen video. They use the margin of a 16:9 picture on a phone. */
export function FullScreenRail({ keyLabel, onExit, children }: FullScreenRailProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.lg,
    paddingLeft: Math.max(insets.left, spacing.sm),
  };
  return (
    <View style={[styles.rail, padding]}>
      <IconButton
        icon={Minimize}
        label={t('videos.exitFullScreen')}
        onPress={onExit}
        style={styles.button}
      />
      {children}
      {keyLabel && (
        <AppText
          variant="button"
          color="primary"
          isCentered
          maxFontSizeMultiplier={1}
          style={styles.key}
        >
          {keyLabel}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { gap: spacing.sm, paddingRight: spacing.sm, backgroundColor: colors.videoBackground },
  button: { borderRadius: radii.capsule, backgroundColor: colors.surface },
  key: { width: MIN_TARGET_SIZE },
});
