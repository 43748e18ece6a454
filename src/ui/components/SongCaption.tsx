import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findMatchedName, findRanges, findSeriesRanges } from '../../search/highlights';
import type { Term } from '../../search/ranking';
import { getReadableSeries } from '../../songs/readable-names';
import { type DisplayedSong } from '../../songs/song-display';
import { colors } from '../theme/colors';
import { radii } from '../theme/metrics';
import { formatReadableCredit, joinCaption } from './format-caption';
import { HighlightedText } from './HighlightedText';

const CAPTION = { variant: 'caption', color: 'textSecondary' } as const;
const SEPARATOR_WIDTH = 10;
const SEPARATOR_DOT_SIZE = 2;
const SPACE_BEFORE_KEY_OFFSET = / (?=[−+]\d)/;

interface SongCaptionProps {
  song: DisplayedSong;
  terms: readonly Term[];
  /** Follows the artist, such as the user's key. */
  detail?: string;
  showsSeries: boolean;
}

/** The artist, their alias that matched, `detail` and the series. Only the series is shortened. */
export function SongCaption({ song, terms, detail, showsSeries }: SongCaptionProps): ReactNode {
  const { t, i18n } = useTranslation();
  const artist = formatReadableCredit(t, song, i18n.language);
  const matchedAlias = findMatchedName(song, terms, 'artist', [artist]);
  const unbrokenDetail = detail?.replace(SPACE_BEFORE_KEY_OFFSET, '\u00a0');
  const artistText = joinCaption(artist, matchedAlias, unbrokenDetail) ?? artist;
  const readableSeries = getReadableSeries(song, i18n.language);
  const series = findMatchedName(song, terms, 'series', [readableSeries]) ?? readableSeries;
  const seriesText = showsSeries && series && t('catalog.song.series', { series });

  return (
    <View style={styles.caption}>
      <HighlightedText
        {...CAPTION}
        text={artistText}
        ranges={findRanges(artistText, terms, 'artist')}
        style={styles.artist}
      />
      {seriesText ? (
        <View style={styles.series}>
          <View style={styles.separator} />
          <HighlightedText
            {...CAPTION}
            numberOfLines={1}
            text={seriesText}
            ranges={findSeriesRanges(seriesText, song, terms)}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SEPARATOR_WIDTH,
    overflow: 'hidden',
  },
  artist: { maxWidth: '100%' },
  // With less width left than this, the series moves to the next line.
  series: { flexGrow: 1, flexBasis: 48, minWidth: 0 },
  // It lies in the column gap, so `caption` clips it when the series starts a line.
  separator: {
    position: 'absolute',
    top: '45%',
    left: -(SEPARATOR_WIDTH + SEPARATOR_DOT_SIZE) / 2,
    width: SEPARATOR_DOT_SIZE,
    height: SEPARATOR_DOT_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.textSecondary,
  },
});
