import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { colors } from '../theme/colors';

/** Only the mark. The row that contains it is the control, with the role and the state. */
export function RadioMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const Icon = isChecked ? CircleCheck : Circle;
  return <Icon size={24} color={isChecked ? colors.primary : colors.textSecondary} />;
}
