import { useNavigation } from '@react-navigation/native';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createListPicker } from '../../browse/random-pick';
import { AppText } from '../components/AppText';
import { BrandSwitch } from '../components/BrandSwitch';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { IconButton } from '../components/IconButton';
import { useIsKeyboardVisible } from '../components/use-is-keyboard-visible';
import type { SongItems } from '../song/FilteredSongList';
import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';
import { RandomSongSheet } from './RandomSongSheet';
import { useRandomPick } from './use-random-pick';

// In a narrower header the brand switch would truncate a name such as "J-pop and anime".
const MIN_WIDTH_FOR_HEADER_SWITCH = 370;

interface ListHeaderProps<Item> {
  title: string | undefined;
  subtitle: string | undefined;
  /** What the random pick chooses from. */
  songs: SongItems<Item> | undefined;
}

/** The header of a browse list, with the brand switch and the random pick. */
export function ListHeader<Item>({ title, subtitle, songs }: ListHeaderProps<Item>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const randomPick = useRandomPick();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasHeaderSwitch = useEffectiveWidth() >= MIN_WIDTH_FOR_HEADER_SWITCH;

  function pickSong({ items, getSong }: SongItems<Item>): void {
    randomPick.startPicking(createListPicker(items, getSong), items.length);
  }

  return (
    <>
      <CapsuleHeader
        title={title}
        subtitle={hasHeaderSwitch ? subtitle : undefined}
        onBack={navigation.goBack}
      >
        {hasHeaderSwitch && <BrandSwitch />}
        {songs && songs.items.length > 0 && (
          <IconButton
            icon={Shuffle}
            label={t('browse.pick.randomSong')}
            onPress={() => pickSong(songs)}
          />
        )}
      </CapsuleHeader>
      {!hasHeaderSwitch && !isKeyboardVisible && (
        <View style={styles.toolbar}>
          <AppText variant="caption" color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </AppText>
          <BrandSwitch />
        </View>
      )}
      <RandomSongSheet {...randomPick} />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginHorizontal: SCREEN_MARGIN,
  },
  subtitle: { flex: 1, paddingLeft: spacing.sm },
});
