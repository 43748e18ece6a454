import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SongSummary } from '../../songs/song';
import { useIsFavorite } from '../../favorites/FavoritesProvider';
import { IconButton } from '../components/IconButton';
import { FolderPicker } from './FolderPicker';

export function FavoriteButton({ song }: { song: SongSummary }): ReactNode {
  const { t } = useTranslation();
  const isFavorite = useIsFavorite(song);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <IconButton
        icon={Star}
        label={isFavorite ? t('favorites.editFavorite') : t('favorites.addToFavorites')}
        color={isFavorite ? 'primary' : 'textPrimary'}
        isFilled={isFavorite}
        onPress={() => setIsPickerVisible(true)}
      />
      <FolderPicker
        song={song}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
