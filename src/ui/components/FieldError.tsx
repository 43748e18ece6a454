import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <CircleAlert size={16} color={colors.error} />
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  message: { flex: 1 },
});
