import Minimize from 'lucide-react-native/icons/minimize';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { VideoSource } from '../../videos/video-list';
import { AppText } from '../components/AppText';
import { BrandedNumber } from '../components/BrandedNumber';
import { IconButton } from '../components/IconButton';
import { colors } from '../theme/colors';
import { radii, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';

const TITLE_DURATION_MS = 4_000;

interface FullScreenHeaderProps {
  source: VideoSource;
  onExit: () => void;
}

/** A capsule over the video. Its exit button stays, because the WebView receives all other taps. */
export function FullScreenHeader({
  source: { song, query },
  onExit,
}: FullScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isTitleVisible, setIsTitleVisible] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTitleVisible(false), TITLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  const position = { top: insets.top + spacing.md, left: Math.max(insets.left, SCREEN_MARGIN) };
  return (
    <View style={[surfaces.translucent, styles.capsule, position]}>
      <IconButton icon={Minimize} label={t('videos.exitFullScreen')} onPress={onExit} />
      {isTitleVisible && (
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
            {song?.title ?? query}
          </AppText>
          {song && <BrandedNumber song={song} isInline />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    maxWidth: '80%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.capsule,
    // An opaque background keeps the text's contrast over any video frame.
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.lg,
  },
  title: { flexShrink: 1 },
});
