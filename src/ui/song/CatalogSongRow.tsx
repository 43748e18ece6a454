import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { Song } from '../../songs/song';
import { useIsFavorite } from '../../favorites/FavoritesProvider';
import { SongRow } from '../components/SongRow';
import { ROW_GAP } from '../theme/metrics';

interface CatalogSongRowProps extends Omit<
  ComponentProps<typeof SongRow>,
  'onPress' | 'isFavorite'
> {
  song: Song;
  onOpen?: () => void;
}

/** A row of a `SongList` that marks a favorite and opens Song Detail. */
export function CatalogSongRow({ song, onOpen, ...rowProps }: CatalogSongRowProps): ReactNode {
  const navigation = useNavigation();
  const isFavorite = useIsFavorite(song);

  function openSong(): void {
    Keyboard.dismiss();
    onOpen?.();
    navigation.navigate('SongDetail', { songId: song.id });
  }

  return (
    <SongRow
      song={song}
      isFavorite={isFavorite}
      onPress={openSong}
      style={styles.row}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: ROW_GAP },
});
