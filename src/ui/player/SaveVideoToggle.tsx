import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedVideos } from '../../favorites/FavoritesProvider';
import type { VideoRef } from '../../services/video-search';
import type { SongSummary } from '../../songs/song';
import { IconButton } from '../components/IconButton';

interface SaveVideoToggleProps {
  song: SongSummary;
  video: VideoRef;
  onToggle: (video: VideoRef) => void;
}

export function SaveVideoToggle({ song, video, onToggle }: SaveVideoToggleProps): ReactNode {
  const { t } = useTranslation();
  const isSaved = useSavedVideos(song).some(({ videoId }) => videoId === video.videoId);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isSaved}
      label={t('videos.saveWithFavorite')}
      accessibilityHint={video.title}
      icon={Bookmark}
      color={isSaved ? 'primary' : 'textSecondary'}
      isFilled={isSaved}
      onPress={() => onToggle(video)}
    />
  );
}
