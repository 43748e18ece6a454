import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardRowProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** Without it the row is not interactive. */
  onPress?: () => void;
  showsChevron?: boolean;
  isDestructive?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  /** Makes a row that has `isChecked` a switch instead. Its `children` show the state. */
  isSwitch?: boolean;
  isDisabled?: boolean;
  /** Replaces the chevron with a spinner and ignores presses. */
  isBusy?: boolean;
  /** Content at the trailing edge. */
  children?: ReactNode;
}

export function CardRow({
  icon: Icon,
  title,
  detail,
  onPress,
  showsChevron = onPress !== undefined,
  isDestructive = false,
  isChecked,
  isSwitch = false,
  isDisabled = false,
  isBusy = false,
  children,
}: CardRowProps): ReactNode {
  const content = (
    <>
      <Icon size={20} color={isDestructive ? colors.error : colors.primary} />
      <View style={styles.text}>
        <AppText variant="title" color={isDestructive ? 'error' : 'textPrimary'}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
      {isChecked && !isSwitch && <Check size={20} color={colors.primary} />}
      {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      {showsChevron && !isBusy && <ChevronRight size={20} color={colors.textSecondary} />}
    </>
  );

  const checkableRole = isSwitch ? 'switch' : 'radio';
  return onPress ? (
    <Touchable
      role={isChecked === undefined ? 'button' : checkableRole}
      aria-checked={isChecked}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disabled: { opacity: 0.5 },
  text: { flex: 1, gap: 1, paddingVertical: spacing.sm },
});
