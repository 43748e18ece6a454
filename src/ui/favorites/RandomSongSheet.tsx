import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Favorite } from '../../favorites/collection';
import { formatArtist } from '../../songs/song-display';
import { AppText } from '../components/AppText';
import { Artwork } from '../components/Artwork';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { MachineNumber } from '../components/MachineNumber';
import { Sheet } from '../components/Sheet';
import { SongTitle } from '../components/SongTitle';
import { useBrandName } from '../components/use-brand-name';
import { useDisplayedSong } from '../song/use-displayed-song';
import { spacing } from '../theme/metrics';
import { formatChangedKey } from './format-text';

const ARTWORK_SIZE = 64;

interface RandomSongProps {
  favorite: Favorite;
  /** Undefined if the folder has no other song. */
  onPickAgain?: () => void;
  onClose: () => void;
}

type RandomSongSheetProps = Omit<RandomSongProps, 'favorite'> & {
  /** Undefined while the sheet is closed. */
  favorite: Favorite | undefined;
};

export function RandomSongSheet({
  favorite,
  onPickAgain,
  onClose,
}: RandomSongSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={favorite !== undefined}
      title={t('favorites.randomSongTitle')}
      footer={
        favorite && (
          <RandomSongButtons favorite={favorite} onPickAgain={onPickAgain} onClose={onClose} />
        )
      }
      onClose={onClose}
    >
      {favorite && <RandomSongCard favorite={favorite} />}
    </Sheet>
  );
}

function RandomSongCard({ favorite }: { favorite: Favorite }): ReactNode {
  const { t } = useTranslation();
  const getBrandName = useBrandName();
  const { song, notes } = useDisplayedSong(favorite.songSnapshot, favorite.memo);
  const keyText = formatChangedKey(t, favorite.keyOffset);
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.song}>
        <Artwork song={song} size={ARTWORK_SIZE} />
        <View style={styles.songText}>
          <SongTitle song={song} variant="heading" />
          <AppText color="textSecondary" numberOfLines={1}>
            {formatArtist(song)}
          </AppText>
        </View>
      </View>
      <View>
        <AppText variant="label" color="textSecondary">
          {[getBrandName(song.brand), keyText].filter(Boolean).join(' · ')}
        </AppText>
        <MachineNumber number={song.number} size="large" />
        {notes.map(({ text, color }) => (
          <AppText key={color} color={color}>
            {text}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

function RandomSongButtons({ favorite, onPickAgain, onClose }: RandomSongProps): ReactNode {
  const { t } = useTranslation();
  const { openSong } = useDisplayedSong(favorite.songSnapshot);

  function closeAndOpenSong(): void {
    onClose();
    openSong();
  }

  return (
    <View style={styles.buttons}>
      {onPickAgain && (
        <Button
          icon={Dices}
          label={t('favorites.pickAgain')}
          variant="secondary"
          onPress={onPickAgain}
          style={styles.button}
        />
      )}
      <Button label={t('favorites.openSong')} onPress={closeAndOpenSong} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginTop: spacing.sm },
  song: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  songText: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
