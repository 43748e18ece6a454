import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '../components/ScreenScrollView';
import { Skeleton, SkeletonBlock } from '../components/Skeleton';
import { radii, spacing } from '../theme/metrics';

export function SongDetailSkeleton(): ReactNode {
  return (
    <ScreenScrollView scrollEnabled={false}>
      <Skeleton style={styles.column}>
        <View style={styles.heading}>
          <SkeletonBlock width={88} height={88} radius={radii.card} />
          <View style={styles.column}>
            <SkeletonBlock width={160} height={24} color="outlineStrong" />
            <SkeletonBlock width={96} height={14} />
          </View>
        </View>
        <SkeletonBlock width="100%" height={176} radius={radii.card} />
      </Skeleton>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, margin: spacing.xs },
});
