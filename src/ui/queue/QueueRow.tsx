import type { ReactNode } from 'react';

import type { QueueEntry } from '../../queue/queue';
import { SavedSongRow, type SavedSongRowProps } from '../song/SavedSongRow';
import { StarredSongRow } from '../song/StarredSongRow';
import { SingerTag, useSingerLabel } from './SingerTag';

interface QueueRowProps extends Omit<SavedSongRowProps, 'savedSong'> {
  entry: QueueEntry;
}

/** Shows the user's star and key only on the user's own songs. */
export function QueueRow({ entry, ...rowProps }: QueueRowProps): ReactNode {
  const singerLabel = useSingerLabel(entry.singerName);
  const Row = entry.singerName === undefined ? StarredSongRow : SavedSongRow;
  return (
    <Row
      savedSong={entry.song}
      tag={singerLabel !== undefined && <SingerTag singerName={entry.singerName} />}
      accessibilityDetail={singerLabel}
      {...rowProps}
    />
  );
}
