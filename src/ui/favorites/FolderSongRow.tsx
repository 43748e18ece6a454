import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Favorite } from '../../favorites/collection';
import { SavedSongRow } from '../song/SavedSongRow';
import { formatChangedKey } from './format-text';
import { SwipeableCard, type OpenCardRef } from './SwipeableCard';

interface FolderSongRowProps {
  favorite: Favorite;
  dragHandle: ReactNode;
  openCardRef: OpenCardRef;
  onMove: (favorite: Favorite) => void;
  onRemove: (favorite: Favorite) => void;
  onOpenMenu: (favorite: Favorite) => void;
}

/** The swipe that reveals the actions ends in a press of the card. */
function ignorePress(): void {}

export function FolderSongRow({
  favorite,
  dragHandle,
  openCardRef,
  onMove,
  onRemove,
  onOpenMenu,
}: FolderSongRowProps): ReactNode {
  const { t } = useTranslation();
  const actions = [
    {
      name: 'move',
      icon: FolderInput,
      label: t('favorites.move'),
      onPress: () => onMove(favorite),
    },
    {
      name: 'remove',
      icon: Trash2,
      label: t('favorites.remove'),
      isDestructive: true,
      onPress: () => onRemove(favorite),
    },
  ];

  return (
    <SwipeableCard
      actions={actions}
      openCardRef={openCardRef}
      renderCard={(cardStyle, isRevealed) => (
        <SavedSongRow
          savedSong={favorite.songSnapshot}
          memo={favorite.memo}
          detail={formatChangedKey(t, favorite.keyOffset)}
          trailing={dragHandle}
          onPress={isRevealed ? ignorePress : undefined}
          onLongPress={() => !isRevealed && onOpenMenu(favorite)}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
          }
          style={cardStyle}
        />
      )}
    />
  );
}
