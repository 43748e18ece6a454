import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '../ads/AdBanner';
import { BrowseSection } from '../browse/BrowseSection';
import { MissingCatalogState } from '../charts/MissingCatalogState';
import { useIsCatalogMissing } from '../charts/use-is-catalog-missing';
import { BrandSwitch } from '../components/BrandSwitch';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { QueueButton } from '../queue/QueueButton';
import { PastedListOffer, usePastedText } from '../list-import/PastedListOffer';
import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { VoiceSearchButton } from '../voice/VoiceSearchButton';
import { RecentSearches } from './RecentSearches';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useSearchQuery } from './use-search-query';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, replacement, changeText, submitText, replaceText } = useSearchQuery();
  const [pastedText, trackText] = usePastedText(query);
  return (
    <Screen>
      <CapsuleHeader title={t('common.tabs.Search')}>
        <QueueButton />
        <BrandSwitch />
      </CapsuleHeader>
      {pastedText !== '' && <PastedListOffer pastedText={pastedText} />}
      <SearchContent query={query} onSelectQuery={replaceText} />
      <View style={styles.searchBar}>
        <SearchField
          key={replacement.revision}
          initialText={replacement.text}
          onChangeText={text => {
            trackText(text);
            changeText(text);
          }}
          onSubmit={submitText}
        />
        <VoiceSearchButton onTranscript={replaceText} />
      </View>
      <AdBanner />
    </Screen>
  );
}

interface SearchContentProps {
  query: string;
  onSelectQuery: (query: string) => void;
}

function SearchContent({ query, onSelectQuery }: SearchContentProps): ReactNode {
  const isCatalogMissing = useIsCatalogMissing();
  if (isCatalogMissing) {
    return <MissingCatalogState />;
  }
  if (query !== '') {
    return <SearchResults query={query} />;
  }
  return (
    <ScreenScrollView>
      <RecentSearches onSelect={onSelectQuery} />
      <BrowseSection />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.sm,
  },
});
