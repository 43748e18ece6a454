import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../theme/colors';
import { CONTROL_HEIGHT, radii, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { AppText } from './AppText';
import type { LabeledAction } from './labeled-action';
import { TextButton } from './TextButton';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  detail?: string;
  action?: LabeledAction;
  /**
   * `row` replaces a section's missing content, and `strip` reports a status inside a list.
   * `banner` is a strip between a screen's header and its body, with the screen's margins.
   */
  variant?: 'row' | 'strip' | 'banner';
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  icon: Icon,
  message,
  detail,
  action,
  variant = 'row',
  style,
}: NoticeProps): ReactNode {
  const isStrip = variant !== 'row';
  return (
    <View
      aria-live="polite"
      style={[
        styles.notice,
        isStrip ? styles.strip : [surfaces.row, styles.row],
        variant === 'banner' && styles.banner,
        style,
      ]}
    >
      <Icon size={18} color={isStrip ? colors.primary : colors.textSecondary} />
      <View style={styles.text}>
        <AppText
          variant={isStrip ? 'button' : 'body'}
          color={isStrip ? 'textPrimary' : 'textSecondary'}
        >
          {message}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  row: { minHeight: CONTROL_HEIGHT, gap: spacing.md },
  strip: {
    gap: spacing.sm,
    borderRadius: radii.segment,
    backgroundColor: colors.surfaceTranslucent,
  },
  banner: { marginTop: spacing.md, marginHorizontal: SCREEN_MARGIN },
  text: { flex: 1, paddingVertical: spacing.sm },
});
