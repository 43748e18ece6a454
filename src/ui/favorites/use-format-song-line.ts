import { useTranslation } from 'react-i18next';

import { useOtherBrandResolver, useSongResolver } from '../../catalog/use-saved-song';
import type { SharedNumber } from '../../list-import/list-entry';
import { formatSharedLine, type SharedLine } from '../../list-import/shared-text';
import { isPlayableOn, type ResolvedSong } from '../../songs/resolve-saved-song';
import type { SavedSong } from '../../songs/saved-song';
import { formatSongName } from '../../songs/song-display';

interface LineOptions extends Pick<SharedLine, 'keyLabel' | 'memo'> {
  /** The brand whose number comes first. It defaults to the selected brand. */
  brand?: string;
}

function createSharedNumber({ song, status, isUserMatch }: ResolvedSong): SharedNumber {
  const matchNote = isUserMatch ? 'userMatch' : undefined;
  return {
    brand: song.brand,
    number: song.number,
    note: status === 'removed' ? 'removed' : matchNote,
  };
}

/** Returns a function that gives, for example, `밤편지 · 아이유 (TJ 48879, KY 49492)`. */
export function useFormatSongLine(): (song: SavedSong, options?: LineOptions) => string {
  const { t } = useTranslation();
  const resolveSong = useSongResolver();
  const resolveOnOtherBrands = useOtherBrandResolver();

  return (savedSong, { brand, ...notes } = {}) => {
    const result = resolveSong(savedSong, brand);
    const otherNumbers = resolveOnOtherBrands(result.song)
      .filter(other => isPlayableOn(other, other.brand))
      .map(createSharedNumber);
    return formatSharedLine(t, {
      name: formatSongName(result.song),
      numbers: [createSharedNumber(result), ...otherNumbers],
      ...notes,
    });
  };
}
