import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findMatchedName, findRanges, findSeriesRanges } from '../../search/highlights';
import type { Term } from '../../search/ranking';
import { type DisplayedSong } from '../../songs/song-display';
import { formatCredit, joinCaption } from './format-caption';
import { HighlightedText } from './HighlightedText';

const CAPTION = { variant: 'caption', color: 'textSecondary' } as const;

interface SongCaptionProps {
  song: DisplayedSong;
  terms: readonly Term[];
  /** Follows the artist, such as the user's key. */
  detail?: string;
}

/** The artist, their alias that matched, `detail` and the series. Only the series is shortened. */
export function SongCaption({ song, terms, detail }: SongCaptionProps): ReactNode {
  const { t } = useTranslation();
  const artist = formatCredit(t, song);
  const matchedAlias = findMatchedName(song, terms, 'artist', [artist]);
  const artistText = joinCaption(artist, matchedAlias, detail) ?? artist;
  const series = findMatchedName(song, terms, 'series', [song.series]) ?? song.series;
  const seriesText = series && `· ${t('catalog.song.series', { series })}`;

  return (
    <View style={styles.caption}>
      <HighlightedText
        {...CAPTION}
        text={artistText}
        ranges={findRanges(artistText, terms, 'artist')}
        style={styles.artist}
      />
      {seriesText ? (
        <HighlightedText
          {...CAPTION}
          numberOfLines={1}
          text={seriesText}
          ranges={findSeriesRanges(seriesText, song, terms)}
          style={styles.series}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, minWidth: 0, flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  artist: { maxWidth: '100%' },
  // With less width left than this, the series moves to the next line.
  series: { flexGrow: 1, flexBasis: 56, minWidth: 0 },
});
