import type { ReactNode } from 'react';

import type { SavedSong } from '../../songs/saved-song';
import { SongRow, type SongRowProps } from '../components/SongRow';
import { SongNotes } from './SongNotes';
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
      <SongNotes notes={notes} variant="caption" numberOfLines={2} />
    </SongRow>
  );
}
