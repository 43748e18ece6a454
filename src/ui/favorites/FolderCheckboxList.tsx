import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFolderSummaries } from '../../favorites/FavoritesProvider';
import type { NewFolder } from '../../favorites/folder-operations';
import { AppText } from '../components/AppText';
import { Checkbox } from '../components/Checkbox';
import { Touchable } from '../components/Touchable';
import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { formatFolderName } from './format-text';

interface FolderCheckboxListProps {
  checkedFolderIds: string[];
  /** Listed after the stored folders. */
  newFolders: NewFolder[];
  onToggle: (folderId: string) => void;
}

export function FolderCheckboxList({
  checkedFolderIds,
  newFolders,
  onToggle,
}: FolderCheckboxListProps): ReactNode {
  const { t } = useTranslation();
  const folders = useFolderSummaries();
  const options = [
    ...folders.map(folder => ({
      id: folder.id,
      name: formatFolderName(t, folder),
      songCount: folder.favorites.length,
    })),
    // While Save is being written, a new folder is already among `folders`.
    ...newFolders
      .filter(({ id }) => !folders.some(folder => folder.id === id))
      .map(({ id, name }) => ({ id, name, songCount: 0 })),
  ];

  return (
    <View>
      {options.map(({ id, name, songCount }, index) => {
        const isChecked = checkedFolderIds.includes(id);
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={isChecked}
            aria-label={`${name}, ${t('common.songCount', { count: songCount })}`}
            onPress={() => onToggle(id)}
            style={[styles.row, index > 0 && styles.dividedRow]}
          >
            <Checkbox isChecked={isChecked} />
            <AppText variant="title" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {songCount}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.outline },
  name: { flex: 1, paddingVertical: spacing.sm },
});
