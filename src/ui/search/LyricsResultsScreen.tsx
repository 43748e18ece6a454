import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCatalogStatus } from '../../catalog/use-catalog-status';
import { useLyricsSearch, type LyricsResult } from '../../lyrics/use-lyrics-search';
import { BrandSwitch } from '../components/BrandSwitch';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { EmptyState } from '../components/EmptyState';
import { HighlightedText } from '../components/HighlightedText';
import { Screen } from '../components/Screen';
import { SongListSkeleton } from '../components/SongListSkeleton';
import type { RootScreenProps } from '../navigation/routes';
import { CatalogSongRow } from '../song/CatalogSongRow';
import { IncompleteListNotice } from '../song/IncompleteListNotice';
import { SongList } from '../song/SongList';
import { spacing } from '../theme/metrics';

const STATE_ICONS = {
  empty: SearchX,
  invalid: TextSearch,
  offline: WifiOff,
  limited: Hourglass,
  failed: CloudOff,
};

export function LyricsResultsScreen({
  navigation,
  route,
}: RootScreenProps<'LyricsResults'>): ReactNode {
  const { t } = useTranslation();
  const { query } = route.params;
  const { availability } = useCatalogStatus();
  return (
    <Screen>
      <CapsuleHeader title={query} subtitle={t('search.lyrics.title')} onBack={navigation.goBack}>
        <BrandSwitch />
      </CapsuleHeader>
      {availability === 'partial' && <IncompleteListNotice />}
      <LyricsResults query={query} />
    </Screen>
  );
}

function LyricsResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, results, retry } = useLyricsSearch(query);
  if (status === 'loading') {
    return <SongListSkeleton />;
  }
  if (status === 'success') {
    return (
      <SongList
        contentKey={query}
        data={results}
        keyExtractor={result => result.songId}
        renderItem={({ item }) => <LyricsResultRow {...item} />}
      />
    );
  }
  return (
    <EmptyState
      icon={STATE_ICONS[status]}
      title={t(`search.lyrics.${status}.title`)}
      message={t(`search.lyrics.${status}.message`)}
      action={
        status === 'failed' || status === 'limited'
          ? { label: t('common.retry'), onPress: retry }
          : { label: t('videos.editSearch'), onPress: navigation.goBack }
      }
    />
  );
}

function LyricsResultRow({ song, line, matchedText }: LyricsResult): ReactNode {
  const start = line.indexOf(matchedText);
  return (
    <CatalogSongRow song={song} accessibilityDetail={line}>
      <HighlightedText
        variant="caption"
        text={line}
        ranges={[{ start, end: start + matchedText.length }]}
        style={styles.line}
      />
    </CatalogSongRow>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: spacing.xs },
});
