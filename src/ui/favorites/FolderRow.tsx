import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FolderSummary } from '../../favorites/FavoritesProvider';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { ROW_HEIGHT, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { useEffectiveWidth } from '../theme/TextScaleProvider';
import { FolderArtwork } from './FolderArtwork';
import { formatFolderName } from './format-text';

const MIN_WIDTH_FOR_ARTWORK = 260;

interface FolderRowProps {
  folder: FolderSummary;
  onPress: () => void;
  /** Separate controls at the trailing edge. */
  children?: ReactNode;
}

export function FolderRow({ folder, onPress, children }: FolderRowProps): ReactNode {
  const { t } = useTranslation();
  const showsArtwork = useEffectiveWidth() >= MIN_WIDTH_FOR_ARTWORK;
  const name = formatFolderName(t, folder);
  const songCountText = t('common.songCount', { count: folder.favorites.length });
  return (
    <View style={[surfaces.row, styles.row]}>
      <Touchable
        testID="folder-row"
        aria-label={`${name}, ${songCountText}`}
        onPress={() => onPress()}
        style={styles.content}
      >
        {showsArtwork && <FolderArtwork folder={folder} />}
        <View style={styles.text}>
          <AppText variant="title">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {songCountText}
          </AppText>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  text: { flex: 1, gap: 1, paddingVertical: 10 },
});
