import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '../../i18n/use-date-formatter';
import { getReadableSeries } from '../../songs/readable-names';
import { type SongSummary } from '../../songs/song';
import { AppText } from '../components/AppText';
import { Artwork, useShowsArtwork } from '../components/Artwork';
import { formatCredit } from '../components/format-caption';
import { hasLongTitle, SongTitle } from '../components/SongTitle';
import { SungLine } from '../history/SungLine';
import { spacing } from '../theme/metrics';
import { PerformerChips, PerformerLink } from './PerformerLinks';

const ARTWORK_SIZE = 88;

export function SongHeading({ song }: { song: SongSummary }): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatDate } = useDateFormatter();
  const showsArtwork = useShowsArtwork();
  const { performers = [], releaseDate } = song;
  const [firstPerformer] = performers;
  const series = getReadableSeries(song, i18n.language);

  return (
    <>
      <View style={styles.heading}>
        {showsArtwork && <Artwork song={song} size={ARTWORK_SIZE} />}
        <View style={styles.text}>
          <SongTitle song={song} isHeading variant={hasLongTitle(song) ? 'heading' : 'display'} />
          {!firstPerformer && <AppText variant="bodyStrong">{formatCredit(t, song)}</AppText>}
          {firstPerformer && performers.length === 1 && (
            <PerformerLink performer={firstPerformer} song={song} style={styles.performerLink} />
          )}
          {series ? (
            <AppText variant="caption" color="textSecondary">
              {t('catalog.song.series', { series })}
            </AppText>
          ) : null}
          {releaseDate ? (
            <AppText variant="caption" color="textSecondary">
              {t('catalog.song.released', { date: formatDate(releaseDate) })}
            </AppText>
          ) : null}
          <SungLine song={song} />
        </View>
      </View>
      {performers.length > 1 && <PerformerChips song={song} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.lg, margin: spacing.xs, marginBottom: spacing.lg },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  // The negative margin keeps the line spacing while the target is 44 pt high.
  performerLink: { zIndex: 1, marginVertical: -11, paddingVertical: 11 },
});
