import { useNavigation } from '@react-navigation/native';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useCatalog } from '../../catalog/CatalogProvider';
import { getRowSong } from '../../search/brand-index';
import type { Match, Term } from '../../search/ranking';
import type { BrandSearch } from '../../search/search-songs';
import { useSongSearch } from '../../search/SearchProvider';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyStateContent } from '../components/EmptyState';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { SectionLabel } from '../components/SectionLabel';
import { SongList } from '../song/SongList';
import { spacing } from '../theme/metrics';
import { ArtistResultCard } from './ArtistResultCard';
import { OtherBrandCard } from './OtherBrandCard';
import { SearchResultRow } from './SearchResultRow';
import { SearchSummary } from './SearchSummary';
import { useQueryRecorder } from './use-query-recorder';

interface SearchResultListProps {
  search: BrandSearch;
  query: string;
  /** The searched brand may have songs that are not downloaded yet. */
  isIncomplete: boolean;
}

/** Returns the rows whose versions are unfolded. A change of `contentKey` folds them all. */
function useExpandedRows(contentKey: string): [rows: number[], toggleRow: (row: number) => void] {
  const [state, setState] = useState({ contentKey, rows: [] as number[] });
  if (state.contentKey !== contentKey) {
    setState({ contentKey, rows: [] });
  }
  const toggleRow = useCallback(
    (row: number) =>
      setState(({ rows, ...rest }) => ({
        ...rest,
        rows: rows.includes(row) ? rows.filter(other => other !== row) : [...rows, row],
      })),
    [],
  );
  return [state.rows, toggleRow];
}

export function SearchResultList({
  search,
  query,
  isIncomplete,
}: SearchResultListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const response = useSongSearch(search, query);
  const { results, artistCard, songCount, isTruncated } = response;
  const otherBrandSong = isIncomplete ? undefined : response.otherBrandSong;
  const contentKey = `${search.brand}/${query}`;
  const [expandedRows, toggleRow] = useExpandedRows(contentKey);
  // A query for an artist does not say which of their songs was read.
  const topMatch = artistCard ? undefined : results[0];
  const topSong = topMatch && getRowSong(search, topMatch.row);
  const recordQuery = useQueryRecorder({ query, song: topSong }, songCount > 0);
  const hasLyrics = useCatalog(state => state.catalog?.summary.hasLyrics ?? false);

  function openResults(routeName: 'VideoResults' | 'LyricsResults'): void {
    Keyboard.dismiss();
    recordQuery();
    navigation.navigate(routeName, { query });
  }

  function renderActions(videosVariant: 'primary' | 'secondary'): ReactNode {
    return (
      <View style={styles.actions}>
        <Button
          label={t('search.searchVideos')}
          icon={MonitorPlay}
          variant={videosVariant}
          onPress={() => openResults('VideoResults')}
        />
        {hasLyrics && (
          <Button
            label={t('search.lyrics.action')}
            icon={TextSearch}
            variant="secondary"
            onPress={() => openResults('LyricsResults')}
          />
        )}
      </View>
    );
  }

  /** The card shows how the query names its artist, so the rows of that artist do not repeat it. */
  function getTermsToShow({ isWhole, terms }: Match): readonly Term[] | undefined {
    return artistCard && isWhole && terms[0]?.field === 'artist' ? undefined : terms;
  }

  const header = (
    <>
      {otherBrandSong && (
        <OtherBrandCard song={otherBrandSong} searchedBrand={search.brand} onOpen={recordQuery} />
      )}
      <SearchSummary brandIndex={search} response={response} query={query} />
      {artistCard && (
        <ArtistResultCard brandIndex={search} card={artistCard} onOpen={recordQuery} />
      )}
      {artistCard && results.length > 0 && (
        <View style={styles.moreSongsLabel}>
          <SectionLabel text={t('search.moreSongs')} />
        </View>
      )}
    </>
  );

  if (songCount === 0) {
    return (
      <ScreenScrollView contentContainerStyle={styles.emptyContent}>
        {header}
        <EmptyStateContent
          icon={SearchX}
          title={t('search.noResults.title')}
          message={otherBrandSong ? undefined : t('search.noResults.message')}
        >
          {renderActions('primary')}
        </EmptyStateContent>
      </ScreenScrollView>
    );
  }

  return (
    <SongList
      contentKey={contentKey}
      data={results}
      keyExtractor={match => String(match.row)}
      renderItem={({ item }) => (
        <SearchResultRow
          brandIndex={search}
          row={item.row}
          terms={getTermsToShow(item)}
          isExpanded={expandedRows.includes(item.row)}
          onToggleVersions={toggleRow}
          onOpen={recordQuery}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={styles.footer}>
          {isTruncated && (
            <AppText variant="caption" color="textSecondary" isCentered style={styles.truncation}>
              {t('search.truncated')}
            </AppText>
          )}
          {renderActions('secondary')}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  moreSongsLabel: { marginTop: spacing.md, marginBottom: 2 },
  footer: { marginTop: spacing.xs },
  truncation: { marginTop: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
