import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useCatalogStatus } from '../../catalog/use-catalog-status';
import { getRowSong } from '../../search/brand-index';
import type { BrandSearch } from '../../search/search-songs';
import { useBrandSearch, useSongSearch } from '../../search/SearchProvider';
import { useRecordSearch } from '../../settings/SettingsProvider';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { SongListSkeleton } from '../components/SongListSkeleton';
import { SongList } from '../song/SongList';
import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { SearchResultRow } from './SearchResultRow';
import { SearchSummary } from './SearchSummary';

const NO_SONG_IDS: string[] = [];

export function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const search = useBrandSearch(NO_SONG_IDS);
  const { availability } = useCatalogStatus();
  return (
    <>
      {(availability === 'missing' || availability === 'partial') && (
        <Notice
          variant="strip"
          icon={CloudDownload}
          message={t('search.incomplete')}
          style={styles.notice}
        />
      )}
      {search ? <ResultList search={search} query={query} /> : <SongListSkeleton />}
    </>
  );
}

function ResultList({ search, query }: { search: BrandSearch; query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const response = useSongSearch(search, query);
  const results = [...(response.artistCard?.songs ?? []), ...response.results];
  const recordSearch = useRecordSearch();
  const recordQuery = useCallback(() => recordSearch(query), [recordSearch, query]);

  function searchVideos(): void {
    Keyboard.dismiss();
    recordQuery();
    navigation.navigate('VideoResults', { query });
  }

  return (
    <>
      <SearchSummary response={response} />
      {results.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('search.noResults.title')}
          message={t('search.noResults.message')}
          action={{ label: t('search.noResults.action'), onPress: searchVideos }}
        />
      ) : (
        <SongList
          contentKey={`${search.brand}/${query}`}
          data={results}
          keyExtractor={result => String(result.row)}
          renderItem={({ item }) => (
            <SearchResultRow
              song={getRowSong(search, item.row)}
              terms={item.terms}
              onOpen={recordQuery}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.md, marginHorizontal: SCREEN_MARGIN },
});
