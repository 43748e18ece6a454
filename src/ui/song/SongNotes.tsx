import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '../components/AppText';
import type { SongNote } from './use-displayed-song';

interface SongNotesProps extends Pick<AppTextProps, 'variant' | 'numberOfLines' | 'style'> {
  notes: readonly SongNote[];
}

export function SongNotes({ notes, ...textProps }: SongNotesProps): ReactNode {
  return notes.map(({ text, color }) => (
    <AppText key={text} color={color} {...textProps}>
      {text}
    </AppText>
  ));
}
