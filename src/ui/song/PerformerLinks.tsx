import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { findMainAlias } from '../../songs/readable-names';
import type { Performer } from '../../songs/song';
import { type DisplayedSong } from '../../songs/song-display';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { usePushScreen } from '../navigation/use-push-screen';
import { colors } from '../theme/colors';
import { radii, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';

const MAX_LINE_COUNT = 3;

interface PerformerLinkProps {
  performer: Performer;
  song: DisplayedSong;
  style: StyleProp<ViewStyle>;
}

/** A performer's name and main alias, which open their songs on the brand of `song`. */
export function PerformerLink({ performer, song, style }: PerformerLinkProps): ReactNode {
  const { t, i18n } = useTranslation();
  const pushScreen = usePushScreen();
  const alias = findMainAlias(performer, song, i18n.language);
  return (
    <Touchable
      accessibilityHint={t('catalog.song.allSongsBy', { artist: performer.name })}
      testID="artist-link"
      onPress={() => pushScreen('Artist', { performerId: performer.id, brand: song.brand })}
      style={[styles.link, style]}
    >
      <AppText variant="bodyStrong" numberOfLines={MAX_LINE_COUNT} style={styles.names}>
        {performer.name}
        {alias ? <AppText color="textSecondary">{` · ${alias}`}</AppText> : null}
      </AppText>
      <ChevronRight size={16} color={colors.primary} />
    </Touchable>
  );
}

/** One scrolling line, because a dozen performers would push the machine number off the screen. */
export function PerformerChips({ song }: { song: DisplayedSong }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {song.performers?.map(performer => (
        <PerformerLink
          key={performer.id}
          performer={performer}
          song={song}
          style={[surfaces.translucent, styles.chip]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  names: { flexShrink: 1 },
  scrollView: { marginHorizontal: -SCREEN_MARGIN, marginBottom: spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  chip: { paddingLeft: spacing.lg, paddingRight: spacing.md, borderRadius: radii.capsule },
});
