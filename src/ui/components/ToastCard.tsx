import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, shadows } from '../theme/colors';
import { MAX_CONTENT_WIDTH, radii, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';
import { AppText } from './AppText';
import type { ToastProps } from './show-toast';
import { TextButton } from './TextButton';

const MIN_WIDTH_FOR_ONE_ROW = 290;

interface ToastCardProps extends ToastProps {
  onDismiss: () => void;
}

/** A press dismisses the toast, because it covers part of a list. */
export function ToastCard({
  icon: Icon,
  message,
  detail,
  action: ownAction,
  onUndo,
  earlierUndoCount,
  onDismiss,
}: ToastCardProps): ReactNode {
  const { t } = useTranslation();
  const action = onUndo ? { label: t('common.undo'), onPress: onUndo } : ownAction;
  const hasEarlierUndo = onUndo && earlierUndoCount > 0;
  const caption =
    detail ?? (hasEarlierUndo && t('common.earlierUndo', { count: earlierUndoCount }));
  const isOneRow = useEffectiveWidth() >= MIN_WIDTH_FOR_ONE_ROW;
  return (
    <View style={styles.container}>
      <Pressable
        role="alert"
        accessible={false}
        onPress={onDismiss}
        style={[styles.toast, isOneRow && styles.row]}
      >
        <View style={[styles.row, isOneRow && styles.flexible]}>
          <Icon size={20} color={colors.primary} />
          <View style={[styles.flexible, styles.message]}>
            <AppText variant="bodyStrong">{message}</AppText>
            {caption ? (
              <AppText variant="caption" color="textSecondary">
                {caption}
              </AppText>
            ) : null}
          </View>
        </View>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={!isOneRow && styles.stackedAction}
          />
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SCREEN_MARGIN },
  toast: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.elevated,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  message: { paddingVertical: spacing.md },
  stackedAction: { alignSelf: 'flex-end', marginTop: -spacing.md },
});
