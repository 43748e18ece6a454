import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlaylistController } from '../../videos/playlist';
import { SegmentedControl } from '../components/SegmentedControl';
import { spacing } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';

// Beyond these limits, the playlist's name would push the position out of its segment.
const MAX_NAME_LENGTH = 10;
const MIN_WIDTH_FOR_NAME = 360;

export type PlaylistTab = 'songs' | 'videos';

interface PlaylistTabsProps {
  controller: PlaylistController;
  selectedTab: PlaylistTab;
  onSelect: (tab: PlaylistTab) => void;
}

export function PlaylistTabs({
  controller: { playlist, state },
  selectedTab,
  onSelect,
}: PlaylistTabsProps): ReactNode {
  const { t } = useTranslation();
  const showsName =
    useEffectiveWidth() >= MIN_WIDTH_FOR_NAME && playlist.name.length <= MAX_NAME_LENGTH;
  const position = t('videos.playlist.position', {
    position: state.current.index + 1,
    total: state.songCount,
  });
  return (
    <SegmentedControl
      label={t('videos.playlist.lists')}
      options={[
        { value: 'songs', label: showsName ? `${playlist.name} · ${position}` : position },
        { value: 'videos', label: t('videos.moreVideos') },
      ]}
      selectedValue={selectedTab}
      onSelect={onSelect}
      style={styles.tabs}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.sm },
});
