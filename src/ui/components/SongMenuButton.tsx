import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { getMainTitle, type SongSummary } from '../../songs/song';
import { IconButton } from './IconButton';

interface SongMenuButtonProps {
  song: SongSummary;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SongMenuButton({ song, onPress, style }: SongMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      testID="song-menu"
      icon={EllipsisVertical}
      label={t('songActions.open', { title: getMainTitle(song) })}
      color="textSecondary"
      onPress={() => onPress()}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  // The target is 44 pt wide and overlaps the number, so that it narrows the title by only 24 pt.
  button: { alignItems: 'flex-end', marginLeft: -20 },
});
