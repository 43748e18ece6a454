import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useBrands } from '../../catalog/use-brands';
import { useResolvedSong } from '../../catalog/use-saved-song';
import type { SavedSong } from '../../songs/saved-song';
import type { SongSummary } from '../../songs/song';
import { useBrandName } from '../components/use-brand-name';
import { usePushScreen } from '../navigation/use-push-screen';
import type { ColorName } from '../theme/colors';

export interface SongNote {
  text: string;
  color: ColorName;
}

interface SavedSongDisplay {
  song: SongSummary;
  /** False if the number belongs to the brand that the brand switch shows. */
  needsBrandLabel: boolean;
  /** `memo`, then each reason why the number may not play the song on the selected brand. */
  notes: SongNote[];
  openSong: () => void;
}

/** Returns what to display for `savedSong` under the selected brand. */
export function useDisplayedSong(savedSong: SavedSong, memo?: string): SavedSongDisplay {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const getBrandName = useBrandName();
  const { selectedBrand } = useBrands();
  const { song, status } = useResolvedSong(savedSong);

  const notes: SongNote[] = [];
  if (memo) {
    notes.push({ text: memo, color: 'textPrimary' });
  }
  if (status === 'removed') {
    notes.push({ text: t('favorites.notInCatalog'), color: 'error' });
  }
  if (selectedBrand !== null && song.brand !== selectedBrand) {
    const brand = getBrandName(selectedBrand);
    notes.push({ text: t('matches.notMatched', { brand }), color: 'primary' });
  }

  function openSong(): void {
    Keyboard.dismiss();
    pushScreen('SongDetail', { savedSong });
  }

  return { song, needsBrandLabel: song.brand !== selectedBrand, notes, openSong };
}
