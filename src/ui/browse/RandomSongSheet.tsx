import Dices from 'lucide-react-native/icons/dices';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PickReason } from '../../browse/random-pick';
import { useFavorite } from '../../favorites/FavoritesProvider';
import { useDateFormatter } from '../../i18n/use-date-formatter';
import type { SavedSong } from '../../songs/saved-song';
import { AppText } from '../components/AppText';
import { Artwork, useShowsArtwork } from '../components/Artwork';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { formatReadableCredit, joinCaption } from '../components/format-caption';
import { MachineNumber } from '../components/MachineNumber';
import { Notice } from '../components/Notice';
import { Sheet } from '../components/Sheet';
import { hasLongTitle, SongTitle } from '../components/SongTitle';
import { TextButton } from '../components/TextButton';
import { useBrandName } from '../components/use-brand-name';
import { formatChangedKey } from '../favorites/format-text';
import { useAddToQueue } from '../queue/use-add-to-queue';
import { SongNotes } from '../song/SongNotes';
import { useDisplayedSong } from '../song/use-displayed-song';
import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import type { RandomPick } from './use-random-pick';

const ARTWORK_SIZE = 64;

/** Shows the result of "Pick for me", and a random song of a folder or a list. */
export function RandomSongSheet({ isVisible, pick, pickAgain, close }: RandomPick): ReactNode {
  const { t } = useTranslation();
  const addToQueue = useAddToQueue();

  function queueSong(song: SavedSong): void {
    close();
    addToQueue([song]);
  }

  const footer = pick ? (
    <View style={styles.buttons}>
      {pickAgain && (
        <Button
          icon={Dices}
          label={t('browse.pick.again')}
          variant="secondary"
          onPress={pickAgain}
          style={styles.button}
        />
      )}
      <Button
        icon={ListPlus}
        label={t('queue.add')}
        onPress={() => queueSong(pick.song)}
        style={styles.button}
      />
    </View>
  ) : (
    <Button label={t('common.close')} variant="secondary" onPress={close} />
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t(pick ? 'browse.pick.title' : 'browse.pick.noneLeft')}
      footer={footer}
      onClose={close}
    >
      {pick?.reason && <ReasonLine reason={pick.reason} />}
      {pick ? (
        <PickedSongCard savedSong={pick.song} onOpen={close} />
      ) : (
        <Notice icon={MoonStar} message={t('browse.pick.noneLeftDetail')} />
      )}
    </Sheet>
  );
}

function ReasonLine({ reason }: { reason: PickReason }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();

  function describeReason(): string {
    if (reason.kind !== 'favorite') {
      return t(`browse.pick.reasons.${reason.kind}`, { ...reason });
    }
    return reason.lastNight === undefined
      ? t('browse.pick.reasons.unsungFavorite')
      : t('browse.pick.reasons.favorite', { date: formatDate(reason.lastNight) });
  }

  return (
    <View aria-live="polite" style={styles.reason}>
      <Sparkles size={16} color={colors.primary} />
      <AppText color="textSecondary" style={styles.flexible}>
        {describeReason()}
      </AppText>
    </View>
  );
}

interface PickedSongCardProps {
  savedSong: SavedSong;
  onOpen: () => void;
}

function PickedSongCard({ savedSong, onOpen }: PickedSongCardProps): ReactNode {
  const { t, i18n } = useTranslation();
  const getBrandName = useBrandName();
  const showsArtwork = useShowsArtwork();
  const favorite = useFavorite(savedSong);
  const { song, notes, openSong } = useDisplayedSong(savedSong, favorite?.memo);
  const keyText = formatChangedKey(t, favorite?.keyOffset);

  function closeAndOpenSong(): void {
    onOpen();
    openSong();
  }

  return (
    <Card>
      <View aria-live="polite" style={styles.song}>
        {showsArtwork && <Artwork song={song} size={ARTWORK_SIZE} />}
        <View style={styles.flexible}>
          <SongTitle
            song={song}
            variant={showsArtwork && !hasLongTitle(song) ? 'heading' : 'title'}
          />
          <AppText color="textSecondary" numberOfLines={1}>
            {formatReadableCredit(t, song, i18n.language)}
          </AppText>
        </View>
      </View>
      <View style={styles.numberLabel}>
        <AppText variant="label" color="textSecondary" style={styles.flexible}>
          {joinCaption(getBrandName(song.brand), keyText)}
        </AppText>
        <TextButton label={t('browse.pick.openSong')} onPress={closeAndOpenSong} />
      </View>
      <MachineNumber number={song.number} size="large" />
      <SongNotes notes={notes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  song: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  flexible: { flex: 1 },
  // The button makes this row taller than its label; the margin keeps the label on the number.
  numberLabel: { zIndex: 1, flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
