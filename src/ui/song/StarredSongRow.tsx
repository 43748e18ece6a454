import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavorite } from '../../favorites/FavoritesProvider';
import { joinCaption } from '../components/format-caption';
import { formatChangedKey } from '../favorites/format-text';
import { SavedSongRow, type SavedSongRowProps } from './SavedSongRow';

/** A `SavedSongRow` outside the favorites, with the user's star and key if the song has them. */
export function StarredSongRow({ detail, ...rowProps }: SavedSongRowProps): ReactNode {
  const { t } = useTranslation();
  const favorite = useFavorite(rowProps.savedSong);
  return (
    <SavedSongRow
      {...rowProps}
      isFavorite={favorite !== undefined}
      detail={joinCaption(formatChangedKey(t, favorite?.keyOffset), detail)}
    />
  );
}
