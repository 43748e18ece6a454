import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useBrands } from '../../catalog/use-brands';
import { useFavorite } from '../../favorites/FavoritesProvider';
import { useRecentSongs } from '../../history/HistoryProvider';
import { addRecentSong } from '../../history/recent-songs';
import type { Song } from '../../songs/song';
import { joinCaption } from '../components/format-caption';
import { SongRow, type SongRowProps } from '../components/SongRow';
import { formatChangedKey } from '../favorites/format-text';
import { usePushScreen } from '../navigation/use-push-screen';

interface CatalogSongRowProps extends Omit<
  SongRowProps,
  'onPress' | 'onOpenActions' | 'isFavorite' | 'showsBrand'
> {
  song: Song;
  /** Called when Song Detail or the song actions open. */
  onOpen?: () => void;
}

/** A `SongRow` that shows the user's star and key, and opens Song Detail. */
export function CatalogSongRow({
  song,
  detail,
  onOpen,
  ...rowProps
}: CatalogSongRowProps): ReactNode {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { selectedBrand } = useBrands();
  const favorite = useFavorite(song);
  const editRecentSongs = useRecentSongs(state => state.applyEdit);

  function recordLookup(): void {
    onOpen?.();
    editRecentSongs(songs => addRecentSong(songs, song));
  }

  function openSong(): void {
    Keyboard.dismiss();
    recordLookup();
    pushScreen('SongDetail', { songId: song.id });
  }

  return (
    <SongRow
      song={song}
      isFavorite={favorite !== undefined}
      showsBrand={song.brand !== selectedBrand}
      detail={joinCaption(detail, formatChangedKey(t, favorite?.keyOffset))}
      onPress={openSong}
      onOpenActions={recordLookup}
      {...rowProps}
    />
  );
}
