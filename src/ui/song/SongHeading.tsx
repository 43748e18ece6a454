import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Song, SongSummary } from '../../songs/song';
import { useDateFormatter } from '../../i18n/use-date-formatter';
import { AppText } from '../components/AppText';
import { Artwork } from '../components/Artwork';
import { SongTitle } from '../components/SongTitle';
import { Touchable } from '../components/Touchable';
import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';

const ARTWORK_SIZE = 88;
const MIN_WIDTH_FOR_ARTWORK = 270;
const MAX_DISPLAY_TITLE_LENGTH = 16;
// The aliases of a dozen guest singers would push the machine number off the screen.
const MAX_ARTIST_LINE_COUNT = 5;

interface SongHeadingProps {
  song: SongSummary & Partial<Song>;
  /** Without it the artist is plain text. */
  onOpenArtist?: () => void;
}

export function SongHeading({ song, onOpenArtist }: SongHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const showsArtwork = useEffectiveWidth() >= MIN_WIDTH_FOR_ARTWORK;
  const { title, artist, artistAliases = [], titleAliases = [], releaseDate } = song;
  const artistNames = (
    <AppText variant="bodyStrong" numberOfLines={MAX_ARTIST_LINE_COUNT} style={styles.artistNames}>
      {artist || t('catalog.unknownArtist')}
      <AppText color="textSecondary">{artistAliases.map(alias => ` · ${alias}`).join('')}</AppText>
    </AppText>
  );

  return (
    <View style={styles.heading}>
      {showsArtwork && <Artwork song={song} size={ARTWORK_SIZE} />}
      <View style={styles.text}>
        <SongTitle
          role="heading"
          title={title}
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'heading' : 'display'}
          suffixVariant="body"
        />
        {titleAliases.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {titleAliases.join(' · ')}
          </AppText>
        )}
        {onOpenArtist ? (
          <Touchable
            accessibilityHint={t('catalog.song.allSongsBy', { artist })}
            testID="artist-link"
            onPress={onOpenArtist}
            style={styles.artistLink}
          >
            {artistNames}
            <ChevronRight size={16} color={colors.primary} />
          </Touchable>
        ) : (
          artistNames
        )}
        {releaseDate ? (
          <AppText variant="caption" color="textSecondary">
            {t('catalog.song.released', { date: formatDate(releaseDate) })}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.lg, margin: spacing.xs, marginBottom: spacing.lg },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  // The negative margin keeps the line spacing while the target is 44 pt high.
  artistLink: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginVertical: -11,
    paddingVertical: 11,
  },
  artistNames: { flexShrink: 1 },
});
