import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useBrands } from '../../catalog/use-brands';
import { useCatalogStatus } from '../../catalog/use-catalog-status';
import { useSongSearch } from '../../catalog/use-song-search';
import { useRecordSearch } from '../../settings/SettingsProvider';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { SongListSkeleton } from '../components/SongListSkeleton';
import { SongList } from '../song/SongList';
import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { SearchResultRow } from './SearchResultRow';
import { SearchSummary } from './SearchSummary';

export function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const response = useSongSearch(query);
  const { selectedBrand } = useBrands();
  const { availability } = useCatalogStatus();
  const recordSearch = useRecordSearch();
  const recordQuery = useCallback(() => recordSearch(query), [recordSearch, query]);

  function searchVideos(): void {
    Keyboard.dismiss();
    recordQuery();
    navigation.navigate('VideoResults', { query });
  }

  if (response === null) {
    return <SongListSkeleton />;
  }

  const incompleteNotice = availability !== 'complete' && (
    <Notice
      variant="strip"
      icon={CloudDownload}
      message={t('search.incomplete')}
      style={styles.notice}
    />
  );
  if (availability === 'missing') {
    return (
      <>
        {incompleteNotice}
        <SongListSkeleton />
      </>
    );
  }

  return (
    <>
      {incompleteNotice}
      <SearchSummary response={response} />
      {response.results.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('search.noResults.title')}
          message={t('search.noResults.message')}
          action={{ label: t('search.noResults.action'), onPress: searchVideos }}
        />
      ) : (
        <SongList
          contentKey={`${selectedBrand}/${query}`}
          data={response.results}
          keyExtractor={result => result.song.id}
          renderItem={({ item }) => <SearchResultRow result={item} onOpen={recordQuery} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.md, marginHorizontal: SCREEN_MARGIN },
});
