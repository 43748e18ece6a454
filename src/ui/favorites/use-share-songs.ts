import { useTranslation } from 'react-i18next';

import { useOtherBrandResolver, useSongResolver } from '../../catalog/use-saved-song';
import { isPlayableOn } from '../../songs/resolve-saved-song';
import type { SavedSong } from '../../songs/saved-song';
import { useBrandName } from '../components/use-brand-name';
import { useShareText } from '../components/use-share-text';
import { formatSongName } from './format-text';

interface ShareOptions {
  heading?: string;
  /** The brand whose number comes first. It defaults to the selected brand. */
  brand?: string;
}

/** Returns a function that gives, for example, `밤편지 · 아이유 (TJ 48879, KY 49496)`. */
export function useFormatSongLine(): (song: SavedSong, firstBrand?: string) => string {
  const { t } = useTranslation();
  const getBrandName = useBrandName();
  const resolveSong = useSongResolver();
  const resolveOnOtherBrands = useOtherBrandResolver();

  function formatNumber({ brand, number }: SavedSong): string {
    return `${getBrandName(brand)} ${number}`;
  }

  return (savedSong, firstBrand) => {
    const { song, status } = resolveSong(savedSong, firstBrand);
    const warning = status === 'removed' ? `: ${t('favorites.notInCatalog')}` : '';
    const otherNumbers = resolveOnOtherBrands(song)
      .filter(result => isPlayableOn(result, result.brand))
      .map(result => formatNumber(result.song));
    return `${formatSongName(song)} (${[formatNumber(song) + warning, ...otherNumbers].join(', ')})`;
  };
}

/** Returns a function that opens the system share sheet with one line of text per song. */
export function useShareSongs(): (songs: SavedSong[], options?: ShareOptions) => Promise<void> {
  const shareText = useShareText();
  const formatSongLine = useFormatSongLine();
  return (songs, { heading, brand } = {}) => {
    const songLines = songs.map(song => formatSongLine(song, brand)).join('\n');
    return shareText(heading ? `${heading}\n\n${songLines}` : songLines);
  };
}
