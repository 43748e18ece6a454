import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasSavedVideo, removeSavedVideo, saveVideo } from '../../favorites/favorite-operations';
import { useFavorite } from '../../favorites/FavoritesProvider';
import type { VideoRef } from '../../services/video-search';
import type { SongSummary } from '../../songs/song';
import { FolderPicker } from './FolderPicker';
import { useCollectionEdit } from './use-collection-edit';

interface SavedVideoToggle {
  /** Opens `folderPicker` if `song` is not a favorite yet. */
  toggleSavedVideo: (video: VideoRef) => void;
  /** The caller renders it once. */
  folderPicker: ReactNode;
}

export function useSavedVideoToggle(song: SongSummary | undefined): SavedVideoToggle {
  const { t } = useTranslation();
  const favorite = useFavorite(song);
  const editCollection = useCollectionEdit();
  const [pendingVideo, setPendingVideo] = useState<VideoRef>();

  function toggleSavedVideo(video: VideoRef): void {
    if (!favorite) {
      setPendingVideo(video);
    } else if (hasSavedVideo(favorite, video.videoId)) {
      editCollection(
        collection => removeSavedVideo(collection, favorite.id, video.videoId),
        t('videos.removed'),
      );
    } else {
      editCollection(collection => saveVideo(collection, favorite.id, video), t('videos.saved'));
    }
  }

  const folderPicker = song && (
    <FolderPicker
      song={song}
      video={pendingVideo}
      isVisible={pendingVideo !== undefined}
      onClose={() => setPendingVideo(undefined)}
    />
  );
  return { toggleSavedVideo, folderPicker };
}
