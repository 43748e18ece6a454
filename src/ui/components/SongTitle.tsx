import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findMatchedName, findRanges } from '../../search/highlights';
import type { Term } from '../../search/ranking';
import { findReadableTitle } from '../../songs/readable-names';
import { getMainTitle } from '../../songs/song';
import { getDistinctSubtitle, type DisplayedSong } from '../../songs/song-display';
import { colors } from '../theme/colors';
import { radii } from '../theme/metrics';
import type { TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { HighlightedText } from './HighlightedText';

const MAX_SHORT_TITLE_LENGTH = 16;

/** Returns whether the title needs the next smaller text variant wherever it is set large. */
export function hasLongTitle(song: DisplayedSong): boolean {
  return getMainTitle(song).length > MAX_SHORT_TITLE_LENGTH;
}

interface SongTitleProps {
  song: DisplayedSong;
  variant?: TextVariant;
  /** A heading limits each annotation to two lines, and a row to one. */
  isHeading?: boolean;
  /** What a query matched, to highlight. */
  terms?: readonly Term[];
  /** Replaces the reading and the subtitle. */
  annotation?: string;
}

/** The title proper, then in smaller type its version label, reading and subtitle. */
export function SongTitle({
  song,
  variant = 'title',
  isHeading = false,
  terms = [],
  annotation,
}: SongTitleProps): ReactNode {
  const { i18n } = useTranslation();
  const title = getMainTitle(song);
  const subtitle = getDistinctSubtitle(song);
  const reading = findReadableTitle(song, i18n.language);
  const matchedTitle = findMatchedName(song, terms, 'title', [title, subtitle, reading]);

  function renderAnnotation(text: string | undefined): ReactNode {
    return text ? (
      <HighlightedText
        variant="caption"
        color="textSecondary"
        numberOfLines={isHeading ? 2 : 1}
        text={text}
        ranges={findRanges(text, terms, 'title')}
        style={styles.part}
      />
    ) : null;
  }

  return (
    <View style={styles.parts}>
      <HighlightedText
        role={isHeading ? 'heading' : undefined}
        variant={variant}
        text={title}
        ranges={findRanges(title, terms, 'title')}
        style={styles.part}
      />
      {song.versionLabel ? (
        <View style={[styles.part, styles.badge]}>
          <AppText variant="badge">{song.versionLabel}</AppText>
        </View>
      ) : null}
      {renderAnnotation(annotation ?? matchedTitle ?? reading)}
      {annotation === undefined && renderAnnotation(subtitle && `(${subtitle})`)}
    </View>
  );
}

const styles = StyleSheet.create({
  // A part that does not fit beside the previous one moves to the next line whole.
  parts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  part: { maxWidth: '100%' },
  badge: {
    alignSelf: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.outlineStrong,
  },
});
