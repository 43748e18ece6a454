import FolderIcon from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSongForBrand } from '../../favorites/song-snapshot';
import type { FolderSummary } from '../../favorites/use-folder-summaries';
import { Artwork } from '../components/Artwork';
import { Gradient } from '../components/Gradient';
import { colors } from '../theme/colors';
import { getArtworkGradient } from '../theme/get-artwork-gradient';
import { radii, ROW_ARTWORK_SIZE } from '../theme/metrics';

const MAX_TILE_COUNT = 4;

/** A mosaic of the artwork colors of the folder's oldest songs, or an icon if it has none. */
export function FolderArtwork({ folder }: { folder: FolderSummary }): ReactNode {
  const [firstFavorite, secondFavorite] = folder.favorites;
  if (folder.isDefault || !firstFavorite) {
    const Icon = folder.isDefault ? Inbox : FolderIcon;
    return (
      <View style={[styles.frame, styles.iconFrame]}>
        <Icon size={22} color={colors.primary} />
      </View>
    );
  }
  if (!secondFavorite) {
    return <Artwork song={getSongForBrand(firstFavorite, null)} />;
  }

  const tileStyle = [styles.tile, folder.favorites.length > 2 && styles.halfHeightTile];
  return (
    <View style={[styles.frame, styles.mosaic]}>
      {folder.favorites.slice(0, MAX_TILE_COUNT).map(({ id, songSnapshot }) => {
        const [startColor, endColor] = getArtworkGradient(songSnapshot.artist);
        return (
          <Gradient
            key={id}
            startColor={startColor}
            endColor={endColor}
            isDiagonal
            style={tileStyle}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: ROW_ARTWORK_SIZE,
    height: ROW_ARTWORK_SIZE,
    overflow: 'hidden',
    borderRadius: radii.artwork,
  },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  mosaic: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '50%', height: '100%', flexGrow: 1 },
  halfHeightTile: { height: '50%' },
});
