import CloudDownload from 'lucide-react-native/icons/cloud-download';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useListDraft, useListDraftStore } from '../../list-import/ListDraftProvider';
import { applyChoices, type ReviewItem } from '../../list-import/review';
import { useMatchedList } from '../../list-import/use-matched-list';
import { MissingCatalogState } from '../charts/MissingCatalogState';
import { useIsCatalogMissing } from '../charts/use-is-catalog-missing';
import { useManualRefresh } from '../charts/use-manual-refresh';
import { BrandSwitch } from '../components/BrandSwitch';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { MatchProgress } from './MatchProgress';
import { ReviewList } from './ReviewList';
import { SaveBar } from './SaveBar';
import { useDestination, type Destination } from './use-destination';

export function ListReviewScreen({ navigation }: RootScreenProps<'ListReview'>): ReactNode {
  const { t } = useTranslation();
  // The draft is cleared on saving, while this screen is still closing.
  const [{ text }] = useState(useListDraftStore().getState);
  const choices = useListDraft(state => state.choices);
  const setText = useListDraft(state => state.setText);
  const state = useMatchedList(text);
  const list = state.status === 'matched' ? state.list : undefined;
  const items = useMemo(() => list && applyChoices(list.items, choices), [list, choices]);
  const [destination, setDestination] = useDestination(list?.folderNames);

  function formatFoundCount(reviewItems: ReviewItem[]): string {
    const songItems = reviewItems.filter(item => item.status !== 'skipped' || item.isSelected);
    const foundItems = songItems.filter(item => item.status === 'found' || item.isSelected);
    return t('listImport.foundCount', { found: foundItems.length, total: songItems.length });
  }

  function closeList({ kind }: Destination): void {
    navigation.popToTop();
    if (kind === 'queue') {
      navigation.navigate('Queue');
    }
    setText('');
  }

  return (
    <Screen>
      <CapsuleHeader
        title={t('listImport.reviewTitle')}
        subtitle={items?.length ? formatFoundCount(items) : undefined}
        onBack={navigation.goBack}
      >
        <BrandSwitch />
      </CapsuleHeader>
      {state.status === 'waitingForCatalog' && <CatalogWaitState />}
      {state.status === 'matching' && (
        <MatchProgress progress={state.progress} onCancel={navigation.goBack} />
      )}
      {items?.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('listImport.noSongs')}
          action={{ label: t('listImport.editList'), onPress: navigation.goBack }}
        />
      )}
      {list && items && items.length > 0 && (
        <>
          <ReviewList items={items} />
          <SaveBar
            items={items}
            folderNames={list.folderNames}
            destination={destination}
            onChangeDestination={setDestination}
            onSaved={() => closeList(destination)}
          />
        </>
      )}
    </Screen>
  );
}

function CatalogWaitState(): ReactNode {
  const { t } = useTranslation();
  const { startRefresh } = useManualRefresh();
  return useIsCatalogMissing() ? (
    <MissingCatalogState />
  ) : (
    <EmptyState
      icon={CloudDownload}
      title={t('listImport.waitingTitle')}
      message={t('listImport.waitingMessage')}
      action={{ label: t('common.retry'), onPress: startRefresh }}
    />
  );
}
