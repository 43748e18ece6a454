import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { ArtistCard } from '../../search/artist-card';
import { getRowSong, type BrandIndex } from '../../search/brand-index';
import { useIsIndexIncomplete } from '../../search/SearchProvider';
import { findMainAlias } from '../../songs/readable-names';
import { AppText } from '../components/AppText';
import { PerformerArtwork, useShowsArtwork } from '../components/Artwork';
import { RowCard } from '../components/Card';
import { Touchable } from '../components/Touchable';
import { usePushScreen } from '../navigation/use-push-screen';
import { CatalogSongRow } from '../song/CatalogSongRow';
import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';

const ARTWORK_SIZE = 56;

interface ArtistResultCardProps {
  brandIndex: BrandIndex;
  card: ArtistCard;
  /** Called when the artist or one of the songs is opened. */
  onOpen: () => void;
}

export function ArtistResultCard({ brandIndex, card, onOpen }: ArtistResultCardProps): ReactNode {
  const { performer, matchedName, songCount } = card;
  const { t, i18n } = useTranslation();
  const pushScreen = usePushScreen();
  const showsArtwork = useShowsArtwork();
  const isIncomplete = useIsIndexIncomplete(brandIndex.brand);
  const songs = card.songs.map(({ row }) => getRowSong(brandIndex, row));
  const isAliasMatched = matchedName !== performer.name;
  const alias = isAliasMatched
    ? matchedName
    : songs.map(song => findMainAlias(performer, song, i18n.language)).find(Boolean);

  function openArtist(): void {
    Keyboard.dismiss();
    onOpen();
    pushScreen('Artist', { performerId: performer.id, brand: brandIndex.brand });
  }

  return (
    <RowCard>
      <Touchable
        testID="artist-card"
        accessibilityHint={t('catalog.song.allSongsBy', { artist: performer.name })}
        onPress={openArtist}
        style={styles.heading}
      >
        {showsArtwork && <PerformerArtwork performer={performer} size={ARTWORK_SIZE} />}
        <View style={styles.names}>
          <AppText variant="heading">{performer.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            <AppText variant="caption" color={isAliasMatched ? 'primary' : 'textSecondary'}>
              {alias}
            </AppText>
            {alias && ' · '}
            {t(isIncomplete ? 'catalog.songCountSoFar' : 'common.songCount', { count: songCount })}
          </AppText>
        </View>
        <ChevronRight size={20} color={colors.textSecondary} />
      </Touchable>
      {songs.map(song => (
        <CatalogSongRow
          key={song.id}
          song={song}
          variant="compact"
          showsArtist={song.performers.some(({ id, isGuest }) => id !== performer.id && !isGuest)}
          onOpen={onOpen}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  names: { flex: 1 },
});
