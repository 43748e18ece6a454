import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { radii } from '../theme/metrics';

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Groups `SkeletonBlock` elements into one loading indicator. */
export function Skeleton({ style, children }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {children}
    </View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
  radius?: number;
  color?: ColorName;
}

export function SkeletonBlock({
  width,
  height,
  radius = radii.capsule,
  color = 'outline',
}: SkeletonBlockProps): ReactNode {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors[color] }} />;
}
