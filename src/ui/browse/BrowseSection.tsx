import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBrowseLists } from '../../browse/use-browse-lists';
import { useCompleteIndex } from '../../browse/use-complete-index';
import type { BrowseList } from '../../catalog/browse-lists';
import { useCatalogStatus } from '../../catalog/use-catalog-status';
import { hasHighestNotes } from '../../search/index/search-index';
import { Notice } from '../components/Notice';
import { SectionLabel } from '../components/SectionLabel';
import { Skeleton, SkeletonBlock } from '../components/Skeleton';
import { usePushScreen } from '../navigation/use-push-screen';
import { radii, ROW_GAP } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';
import { BrowseTile, TILE_HEIGHT } from './BrowseTile';
import { getListAppearance, getListName, RANGE_APPEARANCE } from './list-appearance';
import { PickForMeButton } from './PickForMeButton';

/** "In my range" is the last tile that a phone shows without scrolling. */
const RANGE_TILE_INDEX = 5;
const SKELETON_TILE_KEYS = [0, 1, 2, 3, 4, 5];
/** In effective points. With one more column, a name such as "Company night" would break in a word. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 240;
const MIN_WIDTH_FOR_THREE_COLUMNS = 435;

function getColumnCount(effectiveWidth: number): number {
  if (effectiveWidth >= MIN_WIDTH_FOR_THREE_COLUMNS) {
    return 3;
  }
  return effectiveWidth >= MIN_WIDTH_FOR_TWO_COLUMNS ? 2 : 1;
}

/** The tiles of the browse lists and "Pick for me", on Search while it has no query. */
export function BrowseSection(): ReactNode {
  const { t, i18n } = useTranslation();
  const pushScreen = usePushScreen();
  const lists = useBrowseLists();
  const { availability, isRefreshing } = useCatalogStatus();
  const brandIndex = useCompleteIndex();

  function renderTiles(browseLists: BrowseList[]): ReactNode {
    const tiles = browseLists.map(list => (
      <BrowseTile
        key={`list/${list.id}`}
        name={getListName(list, i18n.language)}
        {...getListAppearance(list)}
        onPress={() => pushScreen('BrowseList', { listId: list.id })}
      />
    ));
    // The tile is listed while the index is read, so that the others do not move.
    if (brandIndex === null || hasHighestNotes(brandIndex.index)) {
      tiles.splice(
        RANGE_TILE_INDEX,
        0,
        <BrowseTile
          key="range"
          name={t('range.list.title')}
          {...RANGE_APPEARANCE}
          onPress={() => pushScreen('InMyRange', undefined)}
        />,
      );
    }
    return <TileGrid tiles={tiles} />;
  }

  function renderMissingTiles(): ReactNode {
    const tiles = SKELETON_TILE_KEYS.map(key => (
      <SkeletonBlock key={key} width="100%" height={TILE_HEIGHT} radius={radii.row} />
    ));
    return availability === 'loading' || isRefreshing ? (
      <Skeleton>
        <TileGrid tiles={tiles} />
      </Skeleton>
    ) : (
      <Notice icon={CloudDownload} message={t('browse.notDownloaded')} />
    );
  }

  return (
    <View style={styles.section}>
      <SectionLabel text={t('browse.heading')}>
        <PickForMeButton />
      </SectionLabel>
      {lists ? renderTiles(lists) : renderMissingTiles()}
    </View>
  );
}

function TileGrid({ tiles }: { tiles: ReactElement[] }): ReactNode {
  const columnCount = getColumnCount(useEffectiveWidth());
  return (
    <View style={styles.grid}>
      {tiles.map(tile => (
        <View key={tile.key} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button makes this label taller than the others; the margin aligns their text.
  section: { marginTop: -6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -ROW_GAP / 2 },
  cell: { padding: ROW_GAP / 2 },
});
