import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface SectionLabelProps {
  text: string;
  /** Content at the trailing edge. */
  children?: ReactNode;
}

export function SectionLabel({ text, children }: SectionLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: 6,
  },
  text: { flexShrink: 1, paddingVertical: spacing.sm },
});
