import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  icon: LucideIcon;
  text: string;
}

export function Chip({ icon: Icon, text, style, ...touchableProps }: ChipProps): ReactNode {
  return (
    <Touchable {...touchableProps} style={[surfaces.translucent, styles.chip, style]}>
      <Icon size={16} color={colors.textSecondary} />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

interface ChipRowProps {
  /** The horizontal padding of the parent, under which the row scrolls. */
  margin: number;
  children: ReactNode;
}

export function ChipRow({ margin, children }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -margin }]}
      contentContainerStyle={[styles.row, { paddingHorizontal: margin }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.capsule,
  },
  text: { flexShrink: 1 },
  scroller: { flexGrow: 0 },
  row: { alignItems: 'center', gap: spacing.sm },
});
