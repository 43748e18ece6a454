import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { useCatalogStatus } from '../../catalog/use-catalog-status';
import type { ChartTag, Song } from '../../songs/song';
import { EmptyState } from '../components/EmptyState';
import { useTabAction } from '../navigation/use-tab-action';
import { SongList } from '../song/SongList';
import { colors } from '../theme/colors';
import { ChartRow } from './ChartRow';
import { useManualRefresh } from './use-manual-refresh';

interface ChartListProps {
  chartTag: ChartTag;
  songs: readonly Song[];
}

export function ChartList({ chartTag, songs }: ChartListProps): ReactNode {
  const { t } = useTranslation();
  const searchAction = useTabAction('Search');
  const { isRefreshing, startRefresh } = useManualRefresh();
  const isComplete = useCatalogStatus().availability === 'complete';
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceElevated}
    />
  );

  const [firstSong] = songs;
  if (!firstSong) {
    return (
      <EmptyState
        icon={ListMusic}
        title={t('catalog.emptyChart.title')}
        message={isComplete ? t('catalog.emptyChart.message') : t('catalog.incomplete')}
        action={searchAction}
        refreshControl={refreshControl}
      />
    );
  }

  return (
    <SongList
      contentKey={`${firstSong.brand}/${chartTag}`}
      data={songs}
      keyExtractor={song => song.id}
      renderItem={({ item, index }) => (
        <ChartRow song={item} rank={chartTag === 'new' ? undefined : index + 1} />
      )}
      refreshControl={refreshControl}
    />
  );
}
