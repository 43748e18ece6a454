import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSavedVideos } from '../../favorites/FavoritesProvider';
import type { VideoRef } from '../../services/video-search';
import type { SongSummary } from '../../songs/song';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';

interface SaveVideoToggleProps {
  song: SongSummary;
  video: VideoRef;
  variant: 'icon' | 'button';
  onToggle: (video: VideoRef) => void;
}

export function SaveVideoToggle({
  song,
  video,
  variant,
  onToggle,
}: SaveVideoToggleProps): ReactNode {
  const { t } = useTranslation();
  const isSaved = useSavedVideos(song).some(({ videoId }) => videoId === video.videoId);
  const iconColor = isSaved ? 'primary' : 'textSecondary';
  return variant === 'icon' ? (
    <IconButton
      role="checkbox"
      aria-checked={isSaved}
      label={t('videos.saveWithFavorite')}
      accessibilityHint={video.title}
      icon={Bookmark}
      color={iconColor}
      isFilled={isSaved}
      onPress={() => onToggle(video)}
    />
  ) : (
    <Button
      variant="secondary"
      label={isSaved ? t('videos.saved') : t('common.save')}
      icon={Bookmark}
      iconColor={iconColor}
      isIconFilled={isSaved}
      onPress={() => onToggle(video)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
