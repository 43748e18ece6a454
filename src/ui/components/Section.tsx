import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { SectionLabel } from './SectionLabel';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A labeled block of a scrolling screen, with the gap to the next block. */
export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel text={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.md },
});
