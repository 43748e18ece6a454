import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useResolvedSong } from '../../catalog/use-saved-song';
import { formatSongName } from '../../songs/song-display';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { TextButton } from '../components/TextButton';
import { useBrandName } from '../components/use-brand-name';
import type { RootScreenProps } from '../navigation/routes';
import { SongChooser } from '../song/SongChooser';
import { spacing } from '../theme/metrics';
import { MatchRow } from './MatchRow';
import { useSongMatch } from './use-song-match';

export function MatchSongScreen({ navigation, route }: RootScreenProps<'MatchSong'>): ReactNode {
  const { savedSong, brand } = route.params;
  const { t } = useTranslation();
  const brandName = useBrandName()(brand);
  const { search, closestSongs, chooseSong, removeMatch } = useSongMatch(savedSong, brand);
  const { song, isUserMatch } = useResolvedSong(savedSong, brand);
  const chosenSong = isUserMatch ? song : undefined;
  const suggestions = useMemo(
    () =>
      chosenSong
        ? [chosenSong, ...closestSongs.filter(({ id }) => id !== chosenSong.id)]
        : closestSongs,
    [chosenSong, closestSongs],
  );

  function closeIfSaved(isSaved: boolean): void {
    // The second tap of a double tap must not also leave Song Detail.
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <CapsuleHeader
        title={t('matches.title', { brand: brandName })}
        subtitle={formatSongName(savedSong)}
        onBack={navigation.goBack}
      >
        {isUserMatch && (
          <TextButton
            label={t('matches.remove')}
            onPress={() => removeMatch().then(closeIfSaved)}
            style={styles.removeButton}
          />
        )}
      </CapsuleHeader>
      <SongChooser
        search={search}
        suggestions={suggestions}
        suggestionsLabel={t('matches.closest', { brand: brandName })}
        emptyState={
          <EmptyState
            icon={Search}
            title={t('matches.noneClose')}
            message={t('matches.noneCloseDetail', { brand: brandName })}
          />
        }
        renderRow={(candidate, terms) => (
          <MatchRow
            song={candidate}
            terms={terms}
            isChosen={candidate.id === chosenSong?.id}
            onChoose={() => chooseSong(candidate).then(closeIfSaved)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  removeButton: { paddingHorizontal: spacing.sm },
});
