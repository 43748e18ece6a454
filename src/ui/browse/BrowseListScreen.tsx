import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrowseList } from '../../browse/use-browse-lists';
import { useBrands } from '../../catalog/use-brands';
import { useCatalogStatus } from '../../catalog/use-catalog-status';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { SongListSkeleton } from '../components/SongListSkeleton';
import { useBrandName } from '../components/use-brand-name';
import type { RootScreenProps } from '../navigation/routes';
import { FilteredSongList, getDecodedSong } from '../song/FilteredSongList';
import { IncompleteListNotice } from '../song/IncompleteListNotice';
import { getListName, isBuiltInList } from './list-appearance';
import { ListHeader } from './ListHeader';

export function BrowseListScreen({ navigation, route }: RootScreenProps<'BrowseList'>): ReactNode {
  const { t, i18n } = useTranslation();
  const brand = useBrands().selectedBrand ?? '';
  const brandName = useBrandName()(brand);
  const { availability } = useCatalogStatus();
  const { list, songs } = useBrowseList(route.params.listId);
  const songItems = songs && { items: songs, getSong: getDecodedSong };

  function getSubtitle(): string | undefined {
    if (!list || !songs?.length) {
      return undefined;
    }
    // The order of an imported list is the operator's own.
    return isBuiltInList(list)
      ? t('browse.bestKnownFirst')
      : t('common.songCount', { count: songs.length });
  }

  function renderSongs(): ReactNode {
    if (!songItems) {
      return <SongListSkeleton />;
    }
    return songItems.items.length > 0 ? (
      <FilteredSongList {...songItems} contentKey={brand} filterLabel={t('browse.filterLabel')} />
    ) : (
      <EmptyState
        icon={ListMusic}
        title={t('browse.missingList.title', { brand: brandName })}
        message={t('browse.missingList.message')}
        action={{ label: t('browse.missingList.action'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen>
      <ListHeader
        title={list && getListName(list, i18n.language)}
        subtitle={getSubtitle()}
        songs={songItems}
      />
      {availability === 'partial' && <IncompleteListNotice />}
      {renderSongs()}
    </Screen>
  );
}
