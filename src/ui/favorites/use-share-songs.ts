import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { EquivalentSong } from '../../api/generated/types.gen';
import type { SongSummary } from '../../catalog/song';
import { useSongLookup } from '../../catalog/use-song-lookup';
import { isRemovedFromCatalog } from '../../favorites/song-snapshot';
import { logError } from '../../logging/logger';
import { showToast } from '../components/show-toast';
import { useBrandName } from '../components/use-brand-name';
import { formatSongName } from './format-text';

/** Returns a function that opens the system share sheet with one line of text per song. */
export function useShareSongs(): (songs: SongSummary[], heading?: string) => Promise<void> {
  const { t } = useTranslation();
  const getBrandName = useBrandName();
  const findSong = useSongLookup();

  function formatNumber(song: SongSummary, { songId, brand, number }: EquivalentSong): string {
    const text = `${getBrandName(brand)} ${number}`;
    const isRemoved = isRemovedFromCatalog(
      { songId: song.id, songSnapshot: song },
      songId,
      findSong,
    );
    return isRemoved ? `${text}: ${t('favorites.notInCatalog')}` : text;
  }

  function formatSongLine(song: SongSummary): string {
    const numbers = [{ ...song, songId: song.id }, ...song.equivalentSongs].map(entry =>
      formatNumber(song, entry),
    );
    return `${formatSongName(song)} (${numbers.join(', ')})`;
  }

  return async (songs, heading) => {
    const songLines = songs.map(formatSongLine).join('\n');
    try {
      await Share.share({ message: heading ? `${heading}\n\n${songLines}` : songLines });
    } catch (error) {
      logError(error);
      showToast({ icon: CircleAlert, message: t('favorites.shareFailed') });
    }
  };
}
