import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ style, children }: CardProps): ReactNode {
  return <View style={[surfaces.translucent, styles.card, style]}>{children}</View>;
}

/** A card of `CardRow` children with a divider between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.rowCard}>
      <View style={styles.rowClip}>
        <View style={styles.rows}>
          {Children.map(children, row => row && <View style={styles.dividedRow}>{row}</View>)}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
  rowCard: { paddingVertical: spacing.xs },
  // The negative margin moves the first row's divider outside the clipped area.
  rowClip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.outline },
});
