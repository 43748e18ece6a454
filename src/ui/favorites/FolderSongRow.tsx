import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Favorite } from '../../favorites/collection';
import { usePerformanceLookup } from '../../history/HistoryProvider';
import type { Term } from '../../search/ranking';
import { Checkbox } from '../components/Checkbox';
import { joinCaption } from '../components/format-caption';
import type { MenuItem } from '../components/MenuSheet';
import { SwipeableCard, type OpenCardRef } from '../components/SwipeableCard';
import { SavedSongRow, type SavedSongRowProps } from '../song/SavedSongRow';
import { formatChangedKey } from './format-text';

interface FavoriteProps {
  favorite: Favorite;
  terms: readonly Term[] | undefined;
  showsSungCount: boolean;
}

function FavoriteRow({
  favorite,
  showsSungCount,
  ...rowProps
}: FavoriteProps & Omit<SavedSongRowProps, 'savedSong'>): ReactNode {
  const { t } = useTranslation();
  const listPerformances = usePerformanceLookup();
  const sungCount = showsSungCount ? listPerformances(favorite.songSnapshot).length : 0;
  const detail = joinCaption(
    formatChangedKey(t, favorite.keyOffset),
    sungCount > 0 && t('favorites.sungCount', { count: sungCount }),
  );
  return (
    <SavedSongRow
      savedSong={favorite.songSnapshot}
      memo={favorite.memo}
      detail={detail}
      {...rowProps}
    />
  );
}

interface FolderSongRowProps extends FavoriteProps {
  dragHandle: ReactNode;
  openCardRef: OpenCardRef;
  listItems: MenuItem[];
  onMove: () => void;
  onRemove: () => void;
}

export function FolderSongRow({
  dragHandle,
  openCardRef,
  listItems,
  onMove,
  onRemove,
  ...favoriteProps
}: FolderSongRowProps): ReactNode {
  const { t } = useTranslation();
  const actions = [
    { name: 'move', icon: FolderInput, label: t('favorites.move'), onPress: onMove },
    {
      name: 'remove',
      icon: Trash2,
      label: t('favorites.remove'),
      isDestructive: true,
      onPress: onRemove,
    },
  ];

  return (
    <SwipeableCard
      actions={actions}
      openCardRef={openCardRef}
      renderRow={rowProps => (
        <FavoriteRow {...favoriteProps} {...rowProps} listItems={listItems} trailing={dragHandle} />
      )}
    />
  );
}

interface SelectableSongRowProps extends FavoriteProps {
  isSelected: boolean;
  onToggle: (favoriteId: string) => void;
}

export const SelectableSongRow = memo(function SelectableSongRowView({
  isSelected,
  onToggle,
  ...favoriteProps
}: SelectableSongRowProps): ReactNode {
  return (
    <FavoriteRow
      {...favoriteProps}
      role="checkbox"
      aria-checked={isSelected}
      leading={<Checkbox isChecked={isSelected} />}
      onPress={() => onToggle(favoriteProps.favorite.id)}
    />
  );
});
