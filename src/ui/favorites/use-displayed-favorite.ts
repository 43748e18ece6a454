import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBrands } from '../../catalog/use-brands';
import { useSongLookup } from '../../catalog/use-songs';
import type { Favorite } from '../../favorites/collection';
import { getSongForBrand, isRemovedFromCatalog } from '../../favorites/song-snapshot';
import { useSettings } from '../../settings/SettingsProvider';
import type { SongSummary } from '../../songs/song';
import { useBrandName } from '../components/use-brand-name';
import type { ColorName } from '../theme/colors';
import { formatKeyOffset } from './format-text';

export interface FavoriteNote {
  text: string;
  color: ColorName;
}

interface DisplayedFavorite {
  song: SongSummary;
  /** False if the number belongs to the brand that the brand switch shows. */
  needsBrandLabel: boolean;
  /** Undefined for the original key. */
  keyText?: string;
  notes: FavoriteNote[];
  openSong: () => void;
}

/** Returns what to display for `favorite` under the selected brand. */
export function useDisplayedFavorite(favorite: Favorite): DisplayedFavorite {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getBrandName = useBrandName();
  const findSong = useSongLookup()?.findSong ?? null;
  const { selectedBrand } = useBrands();
  // `selectedBrand` is null without a catalog, but the snapshot still has each brand's number.
  const brand = useSettings(settings => selectedBrand ?? settings.selectedBrand);
  const song = getSongForBrand(favorite, brand);

  const notes: FavoriteNote[] = [];
  if (favorite.memo) {
    notes.push({ text: favorite.memo, color: 'textPrimary' });
  }
  if (isRemovedFromCatalog(favorite, song.id, findSong)) {
    notes.push({ text: t('favorites.notInCatalog'), color: 'error' });
  }
  if (brand !== null && song.brand !== brand) {
    notes.push({
      text: t('favorites.noBrandNumber', { brand: getBrandName(brand) }),
      color: 'primary',
    });
  }

  return {
    song,
    needsBrandLabel: song.brand !== selectedBrand,
    keyText: favorite.keyOffset === 0 ? undefined : formatKeyOffset(t, favorite.keyOffset),
    notes,
    openSong: () => navigation.navigate('SongDetail', { songId: song.id, favoriteId: favorite.id }),
  };
}
