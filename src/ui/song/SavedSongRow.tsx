import type { ReactNode } from 'react';

import type { SavedSong } from '../../songs/saved-song';
import { AppText } from '../components/AppText';
import { SongRow, type SongRowProps } from '../components/SongRow';
import { useDisplayedSong } from './use-displayed-song';

export interface SavedSongRowProps extends Omit<SongRowProps, 'song' | 'showsBrand' | 'children'> {
  savedSong: SavedSong;
  memo?: string;
}

/** A `SongRow` with the number of the selected brand. Without `onPress` it opens Song Detail. */
export function SavedSongRow({
  savedSong,
  memo,
  accessibilityDetail,
  onPress,
  ...rowProps
}: SavedSongRowProps): ReactNode {
  const { song, needsBrandLabel, notes, openSong } = useDisplayedSong(savedSong, memo);
  return (
    <SongRow
      song={song}
      showsBrand={needsBrandLabel}
      accessibilityDetail={[accessibilityDetail, ...notes.map(note => note.text)]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress ?? openSong}
      {...rowProps}
    >
      {notes.map(({ text, color }) => (
        <AppText key={color} variant="caption" color={color} numberOfLines={2}>
          {text}
        </AppText>
      ))}
    </SongRow>
  );
}
