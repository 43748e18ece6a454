import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, ROW_ARTWORK_SIZE, ROW_GAP, ROW_HEIGHT, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { useShowsArtwork } from './Artwork';
import { ScreenScrollView } from './ScreenScrollView';
import { Skeleton, SkeletonBlock } from './Skeleton';

const TITLE_WIDTH_PERCENTS = [62, 46, 72, 54, 66, 50, 58, 70];

export function SongListSkeleton(): ReactNode {
  const showsArtwork = useShowsArtwork();
  return (
    <ScreenScrollView scrollEnabled={false}>
      <Skeleton style={styles.list}>
        {TITLE_WIDTH_PERCENTS.map((widthPercent, index) => (
          <View
            key={widthPercent}
            style={[surfaces.row, styles.row, { opacity: 1 - index / TITLE_WIDTH_PERCENTS.length }]}
          >
            {showsArtwork && (
              <SkeletonBlock
                width={ROW_ARTWORK_SIZE}
                height={ROW_ARTWORK_SIZE}
                radius={radii.artwork}
              />
            )}
            <View style={styles.text}>
              <SkeletonBlock width={`${widthPercent}%`} height={14} color="outlineStrong" />
              <SkeletonBlock width="30%" height={12} />
            </View>
            <SkeletonBlock width={60} height={18} color="primaryContainer" />
          </View>
        ))}
      </Skeleton>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: ROW_GAP },
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  text: { flex: 1, gap: spacing.sm },
});
