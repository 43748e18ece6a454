import FolderIcon from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FolderSummary } from '../../favorites/FavoritesProvider';
import { createSongSummary } from '../../songs/saved-song';
import { Artwork } from '../components/Artwork';
import { Gradient } from '../components/Gradient';
import { colors } from '../theme/colors';
import { getArtworkGradient } from '../theme/get-artwork-gradient';
import { radii, ROW_ARTWORK_SIZE } from '../theme/metrics';

const MAX_TILE_COUNT = 4;

/** A mosaic of the artwork colors of the folder's oldest songs, or an icon if it has none. */
export function FolderArtwork({ folder }: { folder: FolderSummary }): ReactNode {
  const [firstFavorite] = folder.favorites;
  if (folder.isDefault || !firstFavorite) {
    const Icon = folder.isDefault ? Inbox : FolderIcon;
    return (
      <View style={[styles.frame, styles.iconFrame]}>
        <Icon size={22} color={colors.primary} />
      </View>
    );
  }
  const gradients = listDistinctGradients(folder);
  if (gradients.length === 1) {
    return <Artwork song={createSongSummary(firstFavorite.songSnapshot)} />;
  }

  const tileStyle = [styles.tile, gradients.length > 2 && styles.halfHeightTile];
  return (
    <View style={[styles.frame, styles.mosaic]}>
      {gradients.map(([startColor, endColor]) => (
        <Gradient
          key={startColor}
          startColor={startColor}
          endColor={endColor}
          isDiagonal
          style={tileStyle}
        />
      ))}
    </View>
  );
}

function listDistinctGradients(folder: FolderSummary): (readonly [string, string])[] {
  const gradients = new Set<readonly [string, string]>();
  for (const { songSnapshot } of folder.favorites) {
    gradients.add(getArtworkGradient(songSnapshot.performers?.[0]?.id ?? songSnapshot.artist));
    if (gradients.size === MAX_TILE_COUNT) {
      break;
    }
  }
  return [...gradients];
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
