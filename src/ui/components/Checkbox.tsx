import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';

interface CheckboxProps {
  isChecked: boolean;
  uncheckedIcon?: LucideIcon;
}

/** Only the box. The row that contains it is the control, with the role and the state. */
export function Checkbox({ isChecked, uncheckedIcon: Icon }: CheckboxProps): ReactNode {
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Check size={17} strokeWidth={3} color={colors.onPrimary} />}
      {!isChecked && Icon && <Icon size={17} color={colors.textSecondary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
});
