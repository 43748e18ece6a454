import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Favorite } from '../../favorites/collection';
import { AppText } from '../components/AppText';
import { CapsuleHeader } from '../components/CapsuleHeader';
import type { MenuItem } from '../components/MenuSheet';
import { TextButton } from '../components/TextButton';
import { Touchable } from '../components/Touchable';
import { useAddToQueue } from '../queue/use-add-to-queue';
import { colors } from '../theme/colors';
import { radii, SCREEN_MARGIN, spacing } from '../theme/metrics';
import type { Transfer } from './MoveSongSheet';

interface SelectionHeaderProps {
  selectedCount: number;
  onClose: () => void;
}

export function SelectionHeader({ selectedCount, onClose }: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CapsuleHeader title={t('favorites.selectedCount', { count: selectedCount })}>
      <TextButton label={t('favorites.done')} onPress={onClose} style={styles.doneButton} />
    </CapsuleHeader>
  );
}

interface SelectionBarProps {
  /** The selected favorites, in the order of the list. */
  favorites: Favorite[];
  onTransfer: (transfer: Transfer) => void;
  onRemove: (favorites: Favorite[]) => void;
  onQueue: () => void;
}

export function SelectionBar({
  favorites,
  onTransfer,
  onRemove,
  onQueue,
}: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const isDisabled = favorites.length === 0;
  const addToQueue = useAddToQueue();

  function queueSongs(): void {
    onQueue();
    addToQueue(favorites.map(favorite => favorite.songSnapshot));
  }

  const actions: MenuItem[] = [
    { icon: ListPlus, label: t('favorites.queue'), onPress: queueSongs },
    {
      icon: FolderInput,
      label: t('favorites.move'),
      onPress: () => onTransfer({ kind: 'move', favorites }),
    },
    {
      icon: Copy,
      label: t('favorites.copy'),
      onPress: () => onTransfer({ kind: 'copy', favorites }),
    },
    {
      icon: Trash2,
      label: t('favorites.remove'),
      isDestructive: true,
      onPress: () => onRemove(favorites),
    },
  ];

  return (
    <View style={styles.bar}>
      {actions.map(({ icon: Icon, label, isDestructive, onPress }) => {
        const enabledColor = isDestructive ? 'error' : 'primary';
        const color = isDisabled ? 'textSecondary' : enabledColor;
        return (
          <Touchable
            key={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.action}
          >
            <Icon size={22} color={colors[color]} />
            <AppText
              variant="tabLabel"
              color={isDisabled ? color : 'textPrimary'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  doneButton: { paddingHorizontal: spacing.md },
  bar: {
    flexDirection: 'row',
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceElevated,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
});
