import type { ReactNode } from 'react';

import { RadioMark } from '../components/RadioMark';
import { SongRow, type SongRowProps } from '../components/SongRow';

interface MatchRowProps extends Pick<SongRowProps, 'song' | 'terms' | 'variant'> {
  isChosen?: boolean;
  onChoose: () => void;
}

export function MatchRow({ isChosen = false, onChoose, ...rowProps }: MatchRowProps): ReactNode {
  return (
    <SongRow
      {...rowProps}
      role="radio"
      aria-checked={isChosen}
      leading={<RadioMark isChecked={isChosen} />}
      onPress={onChoose}
    />
  );
}
