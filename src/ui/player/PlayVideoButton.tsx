import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoRef } from '../../services/video-search';
import type { SongSummary } from '../../songs/song';
import { useVideoList } from '../../videos/use-video-list';
import { findPlayableVideo } from '../../videos/video-list';
import { useVideos } from '../../videos/VideosProvider';
import { Button } from '../components/Button';
import { showToast } from '../components/show-toast';

/** Plays the first saved video, or else the first playable result, waiting for the search if needed. */
export function PlayVideoButton({ song }: { song: SongSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { videos, loadResults } = useVideoList({ song });
  const blockedVideos = useVideos(state => state.blockedVideos);
  const [isSearching, setIsSearching] = useState(false);

  function playFirstVideo(candidates: VideoRef[]): void {
    // If every video is blocked, the Player still offers to open one outside the app.
    const video = findPlayableVideo(candidates, blockedVideos) ?? candidates[0];
    if (video) {
      navigation.navigate('Player', { source: { song }, video });
    } else {
      showToast({ icon: SearchX, message: t('videos.emptyTitle') });
    }
  }

  async function searchAndPlay(): Promise<void> {
    setIsSearching(true);
    const results = await loadResults();
    setIsSearching(false);
    if (!navigation.isFocused()) {
      return;
    }
    if (results) {
      playFirstVideo(results);
    } else {
      showToast({ icon: WifiOff, message: t('videos.connectionTitle') });
    }
  }

  return (
    <Button
      label={t('videos.play')}
      icon={Play}
      isIconFilled
      isBusy={isSearching}
      onPress={
        findPlayableVideo(videos, blockedVideos) ? () => playFirstVideo(videos) : searchAndPlay
      }
    />
  );
}
