import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavorite } from '../../favorites/FavoritesProvider';
import { selectSong, type PlaylistController } from '../../videos/playlist';
import { SectionLabel } from '../components/SectionLabel';
import { formatChangedKey } from '../favorites/format-text';
import { SavedSongRow } from '../song/SavedSongRow';

interface PlaylistRowProps {
  controller: PlaylistController;
  index: number;
}

/** A song other than the current one. The first song is listed after the last, under a label. */
export function PlaylistRow({ controller, index }: PlaylistRowProps): ReactNode {
  const { t } = useTranslation();
  const entry = controller.playlist.entries[index];
  const favorite = useFavorite(entry?.song);
  return (
    entry && (
      <>
        {index === 0 && <SectionLabel text={t('videos.playlist.earlierSongs')} />}
        <SavedSongRow
          savedSong={entry.song}
          detail={entry.singerName ?? formatChangedKey(t, favorite?.keyOffset)}
          onPress={() => controller.updateState(state => selectSong(state, index))}
        />
      </>
    )
  );
}
