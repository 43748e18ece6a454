import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Favorite } from '../../favorites/collection';
import { AppText } from '../components/AppText';
import { SongRow } from '../components/SongRow';
import { SwipeableCard, type OpenCardRef } from './SwipeableCard';
import { useDisplayedFavorite } from './use-displayed-favorite';

interface FolderSongRowProps {
  favorite: Favorite;
  dragHandle: ReactNode;
  openCardRef: OpenCardRef;
  onMove: (favorite: Favorite) => void;
  onRemove: (favorite: Favorite) => void;
  onOpenMenu: (favorite: Favorite) => void;
}

export function FolderSongRow({
  favorite,
  dragHandle,
  openCardRef,
  onMove,
  onRemove,
  onOpenMenu,
}: FolderSongRowProps): ReactNode {
  const { t } = useTranslation();
  const { song, needsBrandLabel, keyText, notes, openSong } = useDisplayedFavorite(favorite);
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
        <SongRow
          song={song}
          showsBrand={needsBrandLabel}
          detail={keyText}
          trailing={dragHandle}
          onPress={() => !isRevealed && openSong()}
          onLongPress={() => !isRevealed && onOpenMenu(favorite)}
          accessibilityDetail={notes.map(note => note.text).join(', ')}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
          }
          style={cardStyle}
        >
          {notes.map(({ text, color }) => (
            <AppText key={color} variant="caption" color={color} numberOfLines={2}>
              {text}
            </AppText>
          ))}
        </SongRow>
      )}
    />
  );
}
