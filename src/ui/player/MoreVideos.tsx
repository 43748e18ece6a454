import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playback } from '../../videos/use-playback';
import type { VideoList } from '../../videos/use-video-list';
import { getKaraokeSong, type VideoSource } from '../../videos/video-source';
import { SectionLabel } from '../components/SectionLabel';
import { TextButton } from '../components/TextButton';
import { VideoRows } from './VideoRows';

interface MoreVideosProps {
  source: VideoSource;
  videoList: VideoList;
  playback: Playback;
  /** False under a control that already names the list. */
  showsLabel?: boolean;
  onToggleOriginal: () => void;
}

/** The videos other than the playing one, and the switch between karaoke and the original. */
export function MoreVideos({
  source,
  videoList,
  playback: { video, playVideo },
  showsLabel = true,
  onToggleOriginal,
}: MoreVideosProps): ReactNode {
  const { t } = useTranslation();
  const { song, isOriginal } = source;
  const sourceSwitch = song && (
    <TextButton
      label={t(isOriginal ? 'videos.play' : 'videos.listenToOriginal')}
      onPress={onToggleOriginal}
    />
  );

  // The frame explains why the search found no video.
  if (!video && videoList.status !== 'pending') {
    return sourceSwitch;
  }
  return (
    <>
      {showsLabel ? (
        <SectionLabel text={t('videos.moreVideos')}>{sourceSwitch}</SectionLabel>
      ) : (
        sourceSwitch
      )}
      <VideoRows
        videoList={videoList}
        song={getKaraokeSong(source)}
        hiddenVideoId={video?.videoId}
        onSelectVideo={playVideo}
      />
    </>
  );
}
