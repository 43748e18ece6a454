import { useTranslation } from 'react-i18next';

import { useSongLookup } from '../../catalog/use-songs';
import { isRemovedFromCatalog } from '../../favorites/song-snapshot';
import type { EquivalentSong } from '../../songs/saved-song';
import type { SongSummary } from '../../songs/song';
import { useBrandName } from '../components/use-brand-name';
import { useShareText } from '../components/use-share-text';
import { formatSongName } from './format-text';

/** Returns a function that opens the system share sheet with one line of text per song. */
export function useShareSongs(): (songs: SongSummary[], heading?: string) => Promise<void> {
  const { t } = useTranslation();
  const getBrandName = useBrandName();
  const shareText = useShareText();
  const findSong = useSongLookup()?.findSong ?? null;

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

  return (songs, heading) => {
    const songLines = songs.map(formatSongLine).join('\n');
    return shareText(heading ? `${heading}\n\n${songLines}` : songLines);
  };
}
