import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdBanner } from '../ads/AdBanner';
import { BrowseSection } from '../browse/BrowseSection';
import { MissingCatalogState } from '../charts/MissingCatalogState';
import { useIsCatalogMissing } from '../charts/use-is-catalog-missing';
import { BottomBar } from '../components/BottomBar';
import { BrandSwitch } from '../components/BrandSwitch';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { QueueButton } from '../queue/QueueButton';
import { PastedListOffer, usePastedText } from '../list-import/PastedListOffer';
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
      <BottomBar>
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
      </BottomBar>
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
