import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useQueue } from '../../queue/QueueProvider';
import { AppText } from '../components/AppText';
import { colors, SINGER_COLORS } from '../theme/colors';
import { radii } from '../theme/metrics';

/** Returns the name to show for an entry's singer, or undefined while the user sings alone. */
export function useSingerLabel(singerName: string | undefined): string | undefined {
  const { t } = useTranslation();
  const hasSingers = useQueue(state => state.collection.singers.length > 0);
  return singerName ?? (hasSingers ? t('queue.singers.me') : undefined);
}

/** The user and a singer who was removed have a neutral color. */
export function useSingerColor(singerName: string | undefined): string {
  const index = useQueue(({ collection }) =>
    collection.singers.findIndex(({ name }) => name === singerName),
  );
  return SINGER_COLORS[index % SINGER_COLORS.length] ?? colors.outlineStrong;
}

export function SingerTag({ singerName }: { singerName: string | undefined }): ReactNode {
  const label = useSingerLabel(singerName);
  const backgroundColor = useSingerColor(singerName);
  return label ? (
    <View style={[styles.tag, { backgroundColor }]}>
      <AppText variant="badge" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  tag: { maxWidth: '55%', paddingHorizontal: 7, borderRadius: radii.capsule },
});
