import type { ReactNode } from 'react';

import type { Song } from '../../songs/song';
import type { DisplayedSong } from '../../songs/song-display';
import { CatalogSongRow } from './CatalogSongRow';

interface VersionRowProps {
  song: Song;
  /** The listing of the same work under which this row appears. */
  parentSong: DisplayedSong;
  onOpen?: () => void;
}

function joinPerformerIds({ performers = [] }: DisplayedSong): string {
  return performers.map(({ id }) => id).join();
}

/** Shows only what distinguishes a version from `parentSong`: its label and any other performers. */
export function VersionRow({ song, parentSong, onOpen }: VersionRowProps): ReactNode {
  return (
    <CatalogSongRow
      song={song}
      variant="version"
      showsArtist={joinPerformerIds(song) !== joinPerformerIds(parentSong)}
      onOpen={onOpen}
    />
  );
}
