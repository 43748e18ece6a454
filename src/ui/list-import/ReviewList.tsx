import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListDraft } from '../../list-import/ListDraftProvider';
import { listSections, type ReviewItem, type ReviewSection } from '../../list-import/review';
import { SectionLabel } from '../components/SectionLabel';
import { TextButton } from '../components/TextButton';
import { usePushScreen } from '../navigation/use-push-screen';
import { SongList } from '../song/SongList';
import { MIN_TARGET_SIZE, ROW_GAP } from '../theme/metrics';
import { LineRow, ReviewSongRow } from './ReviewRows';

type Row = ReviewSection | ReviewItem;

function getRowType(row: Row): string {
  if ('items' in row) {
    return 'section';
  }
  return row.song ? 'song' : 'line';
}

export function ReviewList({ items }: { items: readonly ReviewItem[] }): ReactNode {
  const pushScreen = usePushScreen();
  const addChoices = useListDraft(state => state.addChoices);
  const rows = useMemo(
    () => listSections(items).flatMap((section): Row[] => [section, ...section.items]),
    [items],
  );

  function selectItems(changedItems: readonly ReviewItem[], isSelected: boolean): void {
    addChoices(
      Object.fromEntries(
        changedItems.flatMap(({ key, song }) => (song ? [[key, { song, isSelected }]] : [])),
      ),
    );
  }

  function renderRow(row: Row): ReactElement {
    if ('items' in row) {
      return (
        <SectionRow section={row} onSelect={isSelected => selectItems(row.items, isSelected)} />
      );
    }
    const openItem = (): void => pushScreen('ListLine', { item: row });
    return row.song ? (
      <ReviewSongRow
        song={row.song}
        entry={row.entry}
        isSelected={row.isSelected}
        onToggle={() => selectItems([row], !row.isSelected)}
        onOpen={openItem}
      />
    ) : (
      <LineRow text={row.entry.text} isSkipped={row.status === 'skipped'} onSearch={openItem} />
    );
  }

  return (
    <SongList
      contentKey=""
      data={rows}
      keyExtractor={row => ('items' in row ? row.status : row.key)}
      getItemType={getRowType}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}

interface SectionRowProps {
  section: ReviewSection;
  onSelect: (isSelected: boolean) => void;
}

function SectionRow({ section: { status, items }, onSelect }: SectionRowProps): ReactNode {
  const { t } = useTranslation();
  const areAllSelected = items.every(item => item.isSelected);
  return (
    <View style={styles.section}>
      <SectionLabel text={t(`listImport.sections.${status}`, { lineCount: items.length })}>
        {status === 'found' && items.length > 1 && (
          <TextButton
            label={t(areAllSelected ? 'favorites.deselectAll' : 'favorites.selectAll')}
            onPress={() => onSelect(!areAllSelected)}
          />
        )}
      </SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', marginBottom: -ROW_GAP },
});
