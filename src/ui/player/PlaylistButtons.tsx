import Repeat from 'lucide-react-native/icons/repeat';
import RepeatOne from 'lucide-react-native/icons/repeat-1';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  cycleRepeatMode,
  getAdjacentIndex,
  moveToAdjacentSong,
  type Direction,
  type PlaylistController,
} from '../../videos/playlist';
import { useVideoPlatform } from '../../videos/video-platform';
import { IconButton } from '../components/IconButton';
import { colors } from '../theme/colors';
import { MIN_TARGET_SIZE, radii } from '../theme/metrics';

interface AdjacentSongButtonProps {
  controller: PlaylistController;
  direction: Direction;
}

export function AdjacentSongButton({ controller, direction }: AdjacentSongButtonProps): ReactNode {
  const { t } = useTranslation();
  const isDisabled = getAdjacentIndex(controller.state, direction) === undefined;
  return (
    <IconButton
      icon={direction === 1 ? SkipForward : SkipBack}
      label={t(direction === 1 ? 'videos.playlist.next' : 'videos.playlist.previous')}
      disabled={isDisabled}
      onPress={() => controller.updateState(state => moveToAdjacentSong(state, direction))}
      style={isDisabled && styles.disabled}
    />
  );
}

/** Absent if the platform's player does not report the end of a video. */
export function RepeatButton({ controller }: { controller: PlaylistController }): ReactNode {
  const { t } = useTranslation();
  const { repeatMode } = controller.state;
  if (useVideoPlatform()?.reportsEnd === false) {
    return null;
  }
  return (
    <IconButton
      icon={repeatMode === 'one' ? RepeatOne : Repeat}
      label={t(`videos.playlist.repeat.${repeatMode}`)}
      color={repeatMode === 'off' ? 'textSecondary' : 'primary'}
      onPress={() => controller.updateState(cycleRepeatMode)}
      style={repeatMode !== 'off' && styles.selected}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.35 },
  selected: {
    height: MIN_TARGET_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.primaryContainer,
  },
});
