import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHistory } from '../../history/HistoryProvider';
import { listNights } from '../../history/summarize-history';
import { BrandSwitch, BrandSwitchRow, useHasHeaderSwitch } from '../components/BrandSwitch';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { EmptyStateContent } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { MenuSheet } from '../components/MenuSheet';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { SegmentedControl } from '../components/SegmentedControl';
import { DamageNotice, UnloadedState } from '../components/StorageStates';
import type { RootScreenProps } from '../navigation/routes';
import { SongList } from '../song/SongList';
import { spacing } from '../theme/metrics';
import { listMostSungItems, listNightItems, type HistoryItem } from './history-items';
import { HistoryRow, NightHeading } from './HistoryRows';
import { HistorySummary } from './HistorySummary';
import { useHistoryEdit } from './use-history-edit';

const ORDERS = ['byNight', 'mostSung'] as const;
/** The list grows by this many nights as it scrolls, so opening it does not build every item. */
const PAGE_NIGHT_COUNT = 30;

export function HistoryScreen({ navigation }: RootScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const isLoaded = useHistory(state => state.loadStatus === 'loaded');
  const hasSongs = useHistory(state => state.collection.songs.length > 0);
  const hasHeaderSwitch = useHasHeaderSwitch();

  function renderContent(): ReactNode {
    if (!isLoaded) {
      return <UnloadedState name="history" useCollection={useHistory} />;
    }
    return hasSongs ? (
      <HistoryList />
    ) : (
      <ScreenScrollView contentContainerStyle={styles.emptyContent}>
        <DamageNotice name="history" useCollection={useHistory} />
        <EmptyStateContent
          icon={MicVocal}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
          action={{ label: t('history.empty.action'), onPress: () => navigation.popTo('Queue') }}
        />
      </ScreenScrollView>
    );
  }

  return (
    <Screen>
      <CapsuleHeader title={t('history.title')} onBack={navigation.goBack}>
        {hasSongs && hasHeaderSwitch && <BrandSwitch />}
        {hasSongs && <HistoryMenu />}
      </CapsuleHeader>
      {renderContent()}
    </Screen>
  );
}

function renderItem({ item }: { item: HistoryItem }): ReactElement {
  return item.kind === 'night' ? <NightHeading item={item} /> : <HistoryRow item={item} />;
}

function HistoryList(): ReactNode {
  const { t } = useTranslation();
  const history = useHistory(state => state.collection);
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('byNight');
  const [nightCount, setNightCount] = useState(PAGE_NIGHT_COUNT);
  const hasMoreNights = order === 'byNight' && nightCount < listNights(history).length;
  const items = useMemo(
    () => (order === 'byNight' ? listNightItems(history, nightCount) : listMostSungItems(history)),
    [history, order, nightCount],
  );

  return (
    <SongList
      contentKey="history"
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={renderItem}
      onEndReached={hasMoreNights ? () => setNightCount(nightCount + PAGE_NIGHT_COUNT) : undefined}
      ListHeaderComponent={
        <View style={order === 'byNight' ? styles.headerAboveNight : styles.header}>
          <DamageNotice name="history" useCollection={useHistory} />
          <HistorySummary history={history} />
          <View style={styles.brandSwitch}>
            <BrandSwitchRow />
          </View>
          <SegmentedControl
            label={t('favorites.sortBy')}
            options={ORDERS.map(value => ({ value, label: t(`history.orders.${value}`) }))}
            selectedValue={order}
            onSelect={setOrder}
          />
        </View>
      }
    />
  );
}

function HistoryMenu(): ReactNode {
  const { t } = useTranslation();
  const editHistory = useHistoryEdit();
  const [openSheet, setOpenSheet] = useState<'menu' | 'confirmation'>();
  const clearItem = {
    icon: Trash2,
    label: t('history.clear'),
    isDestructive: true,
    onPress: () => setOpenSheet('confirmation'),
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('history.options')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isVisible={openSheet === 'menu'}
        title={t('history.title')}
        items={[clearItem]}
        onClose={() => setOpenSheet(undefined)}
      />
      <ConfirmSheet
        isVisible={openSheet === 'confirmation'}
        title={t('history.clearTitle')}
        message={t('history.clearMessage')}
        confirmLabel={t('history.clear')}
        isDestructive
        onConfirm={() => editHistory(() => ({ songs: [] }), t('history.cleared'))}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  header: { marginBottom: spacing.md },
  headerAboveNight: { marginBottom: spacing.xs },
  brandSwitch: { marginTop: spacing.md },
});
