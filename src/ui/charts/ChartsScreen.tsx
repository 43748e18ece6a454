import Disc3 from 'lucide-react-native/icons/disc-3';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CHART_TAGS, type ChartTag } from '../../songs/song';
import { useCatalogStatus } from '../../catalog/use-catalog-status';
import { useCharts } from '../../catalog/use-songs';
import { AdBanner } from '../ads/AdBanner';
import { BrandSwitch } from '../components/BrandSwitch';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { SongListSkeleton } from '../components/SongListSkeleton';
import { QueueButton } from '../queue/QueueButton';
import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { CatalogStatusBanner } from './CatalogStatusBanner';
import { ChartList } from './ChartList';
import { MissingCatalogState } from './MissingCatalogState';
import { useIsCatalogMissing } from './use-is-catalog-missing';

const CHART_ICONS = { new: Sparkles, popular: Flame, classic: Disc3 };

export function ChartsScreen(): ReactNode {
  const { t } = useTranslation();
  const isCatalogMissing = useIsCatalogMissing();
  return (
    <Screen>
      <CapsuleHeader title={t('common.tabs.Charts')}>
        <QueueButton />
        <BrandSwitch />
      </CapsuleHeader>
      {isCatalogMissing ? <MissingCatalogState /> : <ChartBrowser />}
      <AdBanner />
    </Screen>
  );
}

function ChartBrowser(): ReactNode {
  const { t } = useTranslation();
  const charts = useCharts();
  const { availability } = useCatalogStatus();
  const [selectedTag, setSelectedTag] = useState<ChartTag>();
  const chartTag = selectedTag ?? CHART_TAGS.find(tag => charts[tag].length > 0) ?? 'new';

  return (
    <>
      <SegmentedControl
        label={t('common.tabs.Charts')}
        options={CHART_TAGS.map(tag => ({
          value: tag,
          label: t(`catalog.charts.${tag}`),
          icon: CHART_ICONS[tag],
        }))}
        selectedValue={chartTag}
        onSelect={setSelectedTag}
        style={styles.segments}
      />
      <CatalogStatusBanner />
      {availability === 'loading' || availability === 'missing' ? (
        <SongListSkeleton />
      ) : (
        <ChartList chartTag={chartTag} songs={charts[chartTag]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { marginTop: spacing.md, marginHorizontal: SCREEN_MARGIN },
});
