import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { radii, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

// The header does not scroll, so its text must leave room for the content.
const MAX_FONT_SIZE_MULTIPLIER = 1.3;

interface CapsuleHeaderProps {
  title?: string;
  subtitle?: string;
  /** Follows `subtitle`, which is shortened to leave room for it. */
  subtitleSuffix?: string;
  onBack?: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function CapsuleHeader({
  title,
  subtitle,
  subtitleSuffix,
  onBack,
  children,
}: CapsuleHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[surfaces.translucent, styles.header]}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => onBack()} />
      )}
      <View style={[styles.titles, !onBack && styles.indentedTitles]}>
        {title ? (
          <AppText
            role="heading"
            variant={onBack ? 'title' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          >
            {title}
          </AppText>
        ) : null}
        <View style={styles.subtitles}>
          {subtitle ? <Subtitle text={subtitle} style={styles.subtitle} /> : null}
          {subtitleSuffix ? (
            <Subtitle text={subtitle ? `\u00a0· ${subtitleSuffix}` : subtitleSuffix} />
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

function Subtitle({ text, style }: { text: string; style?: TextStyle }): ReactNode {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      style={style}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
  },
  titles: { flex: 1 },
  subtitles: { flexDirection: 'row' },
  subtitle: { flexShrink: 1 },
  indentedTitles: { paddingLeft: spacing.lg },
});
