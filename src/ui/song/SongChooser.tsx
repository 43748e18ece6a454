import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowSong } from '../../search/brand-index';
import { findMatches } from '../../search/find-matches';
import type { Term } from '../../search/ranking';
import { MAX_RESULT_COUNT, type BrandSearch } from '../../search/search-songs';
import { useIsIndexIncomplete } from '../../search/SearchProvider';
import type { SongSummary } from '../../songs/song';
import { MissingCatalogState } from '../charts/MissingCatalogState';
import { useIsCatalogMissing } from '../charts/use-is-catalog-missing';
import { FilterBar } from '../components/FilterBar';
import { SectionLabel } from '../components/SectionLabel';
import { SongListSkeleton } from '../components/SongListSkeleton';
import { IncompleteListNotice } from './IncompleteListNotice';
import { NoFilterResults } from './NoFilterResults';
import { SongList } from './SongList';

interface Choice {
  song: SongSummary;
  terms?: readonly Term[];
}

interface SongChooserProps {
  /** Null while the index is not ready. */
  search: BrandSearch | null;
  initialQuery?: string;
  /** Listed under `suggestionsLabel` while the field is empty. It must be memoized. */
  suggestions: readonly SongSummary[];
  suggestionsLabel: string;
  /** Replaces the list while there is no query and no suggestion. */
  emptyState: ReactNode;
  renderRow: (song: SongSummary, terms?: readonly Term[]) => ReactElement;
}

/** The body of a screen on which the user picks songs from one brand's catalog. */
export function SongChooser({
  search,
  initialQuery = '',
  suggestions,
  suggestionsLabel,
  emptyState,
  renderRow,
}: SongChooserProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const isCatalogMissing = useIsCatalogMissing();
  const isIncomplete = useIsIndexIncomplete(search?.brand ?? null);
  const choices = useMemo((): Choice[] => {
    if (search === null || query === '') {
      return suggestions.map(song => ({ song }));
    }
    // Versions are not folded as in Search, because the user picks one listing.
    return findMatches(search, query)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ row, terms }) => ({ song: getRowSong(search, row), terms }));
  }, [search, query, suggestions]);

  function renderChoices(): ReactNode {
    if (search === null && (query !== '' || choices.length === 0)) {
      return isCatalogMissing ? <MissingCatalogState /> : <SongListSkeleton />;
    }
    if (choices.length === 0) {
      return query === '' ? emptyState : <NoFilterResults />;
    }
    return (
      <SongList
        contentKey={query}
        data={choices}
        keyExtractor={({ song }) => song.id}
        renderItem={({ item }) => renderRow(item.song, item.terms)}
        ListHeaderComponent={query === '' ? <SectionLabel text={suggestionsLabel} /> : null}
      />
    );
  }

  return (
    <>
      {search && isIncomplete && <IncompleteListNotice />}
      {renderChoices()}
      <FilterBar
        label={t('search.fieldLabel')}
        initialText={initialQuery}
        onChangeQuery={setQuery}
      />
    </>
  );
}
