import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecentSongs } from '../../history/HistoryProvider';
import { addRecentSearch } from '../../settings/recent-searches';
import { useSettings, useSettingsStore } from '../../settings/SettingsProvider';
import { Chip, ChipRow } from '../components/Chip';
import { SectionLabel } from '../components/SectionLabel';
import { showToast } from '../components/show-toast';
import { TextButton } from '../components/TextButton';
import { StarredSongRow } from '../song/StarredSongRow';
import { ROW_GAP, SCREEN_MARGIN, spacing } from '../theme/metrics';

const COLLAPSED_SONG_COUNT = 3;

/** The recent queries, and under them the songs that were looked up. */
export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactNode {
  const { t } = useTranslation();
  const recentSearches = useSettings(settings => settings.recentSearches);
  const settingsStore = useSettingsStore();
  const songs = useRecentSongs(state => state.collection.songs);
  const editSongs = useRecentSongs(state => state.applyEdit);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownSongs = isExpanded ? songs : songs.slice(0, COLLAPSED_SONG_COUNT);
  if (recentSearches.length === 0 && songs.length === 0) {
    return null;
  }

  async function clearAll(): Promise<void> {
    const { updateSettings } = settingsStore.getState();
    updateSettings({ recentSearches: [] });
    const result = await editSongs(() => ({ songs: [] }));
    showToast({
      icon: History,
      message: t('search.recentCleared'),
      onUndo: () => {
        const newerSearches = settingsStore.getState().recentSearches;
        updateSettings({
          recentSearches: newerSearches.reduceRight(addRecentSearch, recentSearches),
        });
        if (result.status === 'saved') {
          result.undo();
        }
      },
    });
  }

  return (
    <View style={styles.section}>
      <SectionLabel text={t('search.recentSearches')}>
        <TextButton label={t('search.clearRecent')} onPress={clearAll} />
      </SectionLabel>
      <View style={styles.items}>
        {recentSearches.length > 0 && (
          <ChipRow margin={SCREEN_MARGIN}>
            {recentSearches.map(query => (
              <Chip
                key={query}
                testID="recent-search"
                icon={History}
                text={query}
                onPress={() => onSelect(query)}
              />
            ))}
          </ChipRow>
        )}
        {shownSongs.map(({ id, song }) => (
          <StarredSongRow key={id} savedSong={song} />
        ))}
        {shownSongs.length < songs.length && (
          <TextButton
            label={t('search.moreRecentSongs', { count: songs.length - shownSongs.length })}
            onPress={() => setIsExpanded(true)}
            style={styles.moreButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The Clear button makes this label taller than the others; the margin aligns their text.
  section: { marginTop: -6, marginBottom: spacing.lg },
  items: { gap: ROW_GAP },
  moreButton: { marginTop: -ROW_GAP, marginBottom: -spacing.lg },
});
