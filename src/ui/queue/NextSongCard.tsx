import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFavorite } from '../../favorites/FavoritesProvider';
import type { QueueEntry } from '../../queue/queue';
import type { RepeatKind } from '../../queue/repeats';
import { formatSongName } from '../../songs/song-display';
import { AppText } from '../components/AppText';
import { Artwork, useShowsArtwork } from '../components/Artwork';
import { Card } from '../components/Card';
import { formatReadableCredit } from '../components/format-caption';
import { MachineNumber } from '../components/MachineNumber';
import type { MenuItem } from '../components/MenuSheet';
import { useOpenSongActions } from '../components/song-actions-context';
import { SongMenuButton } from '../components/SongMenuButton';
import { hasLongTitle, SongTitle } from '../components/SongTitle';
import { Touchable } from '../components/Touchable';
import { useBrandName } from '../components/use-brand-name';
import { formatChangedKey } from '../favorites/format-text';
import { SongNotes } from '../song/SongNotes';
import { useDisplayedSong } from '../song/use-displayed-song';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { SingerTag, useSingerLabel } from './SingerTag';

interface NextSongCardProps {
  entry: QueueEntry;
  repeat: RepeatKind | undefined;
  listItems: MenuItem[];
}

/** The first entry of the queue, with its number in the largest size. */
export function NextSongCard({ entry, repeat, listItems }: NextSongCardProps): ReactNode {
  const { t, i18n } = useTranslation();
  const getBrandName = useBrandName();
  const openSongActions = useOpenSongActions();
  const showsArtwork = useShowsArtwork();
  const singerLabel = useSingerLabel(entry.singerName);
  // The user's key and memo would mislead another singer.
  const favorite = useFavorite(entry.singerName === undefined ? entry.song : undefined);
  const { song, notes, openSong } = useDisplayedSong(entry.song, favorite?.memo);
  const keyText = formatChangedKey(t, favorite?.keyOffset);
  const repeatText = repeat && t(`queue.repeats.${repeat}`);
  const brandName = getBrandName(song.brand);
  const labelParts = [
    t('queue.upNext'),
    formatSongName(song),
    `${brandName} ${song.number}`,
    singerLabel,
    keyText,
    ...notes.map(note => note.text),
    repeatText,
  ];

  function openMenu(): void {
    openSongActions({ song, listItems });
  }

  const isKeyBesideTitle = showsArtwork && !hasLongTitle(song);
  const keyBadge = keyText && (
    <View style={styles.key}>
      <AppText variant="bodyStrong" color="primary">
        {keyText}
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      <Touchable
        testID="next-song"
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={openSong}
        onLongPress={openMenu}
        style={styles.content}
      >
        <View style={styles.labels}>
          <AppText variant="label" color="textSecondary" style={styles.flexible}>
            {`${t('queue.upNext')} · ${brandName}`}
          </AppText>
          <SingerTag singerName={entry.singerName} />
        </View>
        <MachineNumber number={song.number} size="huge" />
        <View style={styles.row}>
          {showsArtwork && <Artwork song={song} />}
          <View style={styles.flexible}>
            <SongTitle song={song} variant={hasLongTitle(song) ? 'title' : 'heading'} />
            <View style={styles.row}>
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={2}
                style={styles.flexible}
              >
                {formatReadableCredit(t, song, i18n.language)}
              </AppText>
              {!isKeyBesideTitle && keyBadge}
            </View>
          </View>
          {isKeyBesideTitle && keyBadge}
        </View>
        <SongNotes notes={notes} style={styles.note} />
        {repeatText && (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {repeatText}
          </AppText>
        )}
      </Touchable>
      <SongMenuButton song={song} onPress={openMenu} style={styles.menuButton} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { padding: spacing.lg + 2 },
  flexible: { flex: 1 },
  labels: { minHeight: 18, flexDirection: 'row', alignItems: 'center', marginRight: spacing.xxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  key: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.primaryOutline,
    backgroundColor: colors.primaryContainer,
  },
  note: { marginTop: spacing.sm },
  menuButton: { position: 'absolute', top: 5, right: 0, paddingRight: spacing.sm },
});
