import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { SongRow, type SongRowProps } from '../components/SongRow';
import { colors } from '../theme/colors';

interface MatchRowProps extends Pick<SongRowProps, 'song' | 'terms' | 'variant'> {
  isChosen?: boolean;
  onChoose: () => void;
}

export function MatchRow({ isChosen = false, onChoose, ...rowProps }: MatchRowProps): ReactNode {
  const Icon = isChosen ? CircleCheck : Circle;
  return (
    <SongRow
      {...rowProps}
      role="radio"
      aria-checked={isChosen}
      leading={<Icon size={24} color={isChosen ? colors.primary : colors.textSecondary} />}
      onPress={onChoose}
    />
  );
}
